import { screen, within } from '@testing-library/react-native';
import {
  getHeading,
  listRowLabels,
  openScreen,
  pressButton,
  renderApp,
  selectOption,
  selectTab,
} from '../support/renderApp';

const VISITS = [
  { storeId: 'kyoto', visitedAt: '2024-03-01T03:00:00.000Z', comment: 'Private note' },
  { storeId: 'kyoto', visitedAt: '2027-01-01T03:00:00.000Z' },
  { storeId: 'shibuya', visitedAt: '2025-03-01T03:00:00.000Z' },
  { storeId: 'toyama-park', visitedAt: '2026-03-01T03:00:00.000Z' },
];
const KYOTO_STAMP = '京都四条店, Mar 1, 2024';
const TOKYO_STAMP = '渋谷坂上店, Mar 1, 2025';
const TOYAMA_STAMP = '富山運河公園店, Mar 1, 2026';

async function renderStamps(visits) {
  await renderApp({ visits });
  await openScreen('Review');
  await selectTab('Stamps');
}

describe('stamps', () => {
  test('has an empty state', async () => {
    await renderStamps([]);

    expect(getHeading('No stamps yet')).toBeOnTheScreen();
  });

  test.each([
    ['Newest first', [TOYAMA_STAMP, TOKYO_STAMP, KYOTO_STAMP]],
    ['Oldest first', [KYOTO_STAMP, TOKYO_STAMP, TOYAMA_STAMP]],
    ['By prefecture', [TOKYO_STAMP, TOYAMA_STAMP, KYOTO_STAMP]],
  ])('shows the first visit of each store in the order "%s"', async (order, expectedLabels) => {
    await renderStamps(VISITS);

    await pressButton('Newest first');
    await selectOption(order);

    expect(listRowLabels(/店,/)).toEqual(expectedLabels);
  });

  test('opens the store of a stamp', async () => {
    await renderStamps(VISITS);

    await pressButton(KYOTO_STAMP);

    expect(getHeading('京都四条店')).toBeOnTheScreen();
  });
});

describe('achievements', () => {
  beforeEach(async () => {
    await renderStamps(VISITS);
    await pressButton('See all');
  });

  test('marks an earned achievement', () => {
    expect(screen.getByLabelText('First store, Earned')).toBeOnTheScreen();
  });

  test('shows the progress of a locked achievement', () => {
    expect(screen.getByLabelText('10 stores, 3/10')).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({ visits: VISITS });
    await openScreen('Review');
    await pressButton('Share your progress');
  });

  test("previews the map, the national progress and the app's name", () => {
    const picture = within(screen.getByTestId('share-picture'));

    expect(picture.getByLabelText(/^Map of Japan/)).toBeOnTheScreen();
    expect(picture.getByText('75%')).toBeOnTheScreen();
    expect(picture.getByText('Mameguri')).toBeOnTheScreen();
  });

  test('leaves dates, comments and store names out of the picture', () => {
    expect(screen.getByTestId('share-picture')).not.toHaveTextContent(/202\d|Private note|四条/);
  });

  test('opens the share sheet with a PNG file', async () => {
    await pressButton('Share picture');

    expect(services.fileSharing.sharedFiles).toMatchObject([
      { name: 'mameguri-progress-2027-01-09.png', mimeType: 'image/png' },
    ]);
  });

  test('reports a failed capture', async () => {
    jest.spyOn(services.viewCapture, 'capturePng').mockRejectedValue(new Error('Snapshot failed'));

    await pressButton('Share picture');

    expect(screen.getByText("Sharing didn't work. Try again.")).toBeOnTheScreen();
  });
});
