import { screen, within } from '@testing-library/react-native';
import {
  emitEvent,
  enterText,
  getButton,
  getHeading,
  listLabels,
  listRowLabels,
  openScreen,
  pressButton,
  renderApp,
  restartApp,
} from '../support/renderApp';

const VISITS = [
  { storeId: 'kyoto', visitedAt: '2026-12-24T03:00:00.000Z', comment: '抹茶ラテ' },
  { storeId: 'shibuya', visitedAt: '2027-01-02T03:00:00.000Z', photoNames: ['latte'] },
  { storeId: 'toyama-park', visitedAt: '2026-12-01T03:00:00.000Z', rating: 5 },
];

/** Returns hourly visits from the newest, with the comments "note 1", "note 2" and so on. */
function buildVisits(visitCount) {
  return Array.from({ length: visitCount }, (_, index) => ({
    visitedAt: new Date(Date.UTC(2026, 11, 20, -index)).toISOString(),
    comment: `note ${index + 1}`,
  }));
}

async function renderHistory(visits) {
  const services = await renderApp({ visits });
  await openScreen('History');
  return services;
}

function scrollList(y) {
  return emitEvent(screen.getByTestId('visit-list'), 'scroll', {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize: { width: 390, height: y + 900 },
      layoutMeasurement: { width: 390, height: 900 },
    },
  });
}

test('leads from the empty state to the map', async () => {
  await renderHistory([]);

  await pressButton('Open the map');

  expect(getButton('My location')).toBeOnTheScreen();
});

describe('cards', () => {
  beforeEach(() => renderHistory(VISITS));

  test('lists the newest visit first', () => {
    expect(listRowLabels(/店,/)).toEqual([
      '渋谷坂上店, Sat, Jan 2, 4 stars',
      '京都四条店, Thu, Dec 24, 2026, 4 stars, 抹茶ラテ',
      '富山運河公園店, Tue, Dec 1, 2026, 5 stars',
    ]);
  });

  test('has one heading for each month, with its visit count', () => {
    expect(getHeading('January 2027')).toBeOnTheScreen();
    expect(getHeading('December 2026')).toBeOnTheScreen();
    expect(screen.getByText('2 visits')).toBeOnTheScreen();
  });

  test("shows the first photo's thumbnail", () => {
    const { source } = within(getButton(/^渋谷坂上店/)).getByTestId('photo').props;

    expect(JSON.stringify(source)).toContain('-thumbnail.jpg');
  });

  test('shows the stamp for a visit without a photo', () => {
    const card = within(getButton(/^京都四条店/));

    expect(card.getByTestId('store-stamp', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

describe('filter', () => {
  beforeEach(async () => {
    await renderHistory(VISITS);
    await pressButton('Search visits');
  });

  test.each([
    ['store name', '四条'],
    ['comment', '抹茶'],
  ])('matches a %s', async (field, query) => {
    await enterText('Store name or comment', query);

    expect(listRowLabels(/店,/)).toEqual(['京都四条店, Thu, Dec 24, 2026, 4 stars, 抹茶ラテ']);
  });

  test('treats % as a literal character', async () => {
    await enterText('Store name or comment', '%');

    expect(getHeading('No visits match')).toBeOnTheScreen();
  });

  test('offers to show all visits when none matches', async () => {
    await enterText('Store name or comment', 'zzz');

    await pressButton('Show all visits');

    expect(listRowLabels(/店,/)).toHaveLength(3);
  });
});

test('mounts only the cards near the viewport', async () => {
  await renderHistory(buildVisits(40));

  expect(listLabels(/note \d+$/).length).toBeLessThan(25);
});

test('loads the second page on scrolling', async () => {
  await renderHistory(buildVisits(40));

  await scrollList(2100);
  await scrollList(3100);

  expect(getButton(/note 40$/)).toBeOnTheScreen();
});

test('offers Retry after a failed query', async () => {
  const services = await renderApp({ visits: VISITS });
  const getAllAsync = jest
    .spyOn(services.database.connection, 'getAllAsync')
    .mockRejectedValue(new Error('disk I/O error'));
  await openScreen('History');

  getAllAsync.mockRestore();
  await pressButton('Retry');

  expect(listRowLabels(/店,/)).toHaveLength(3);
});

describe('backup reminder', () => {
  test('is absent at 24 visits', async () => {
    await renderHistory(buildVisits(24));

    expect(screen.queryByText('Back up now')).not.toBeOnTheScreen();
  });

  test('leads to the backup screen at 25 visits', async () => {
    await renderHistory(buildVisits(25));

    await pressButton(/25 visits aren't in a backup yet/);

    expect(getHeading('Keep your 25 visits safe')).toBeOnTheScreen();
  });

  test('stays dismissed after a restart', async () => {
    const services = await renderHistory(buildVisits(25));
    await pressButton('Dismiss reminder');

    await restartApp(services);
    await openScreen('History');

    expect(screen.queryByText('Back up now')).not.toBeOnTheScreen();
  });

  test('disappears after a confirmed backup', async () => {
    await renderHistory(buildVisits(25));

    await pressButton(/Back up now/);
    await pressButton('Make a backup');
    await pressButton('Yes, I saved it');

    expect(getHeading('History')).toBeOnTheScreen();
    expect(screen.queryByText('Back up now')).not.toBeOnTheScreen();
  });
});
