import { screen, within } from '@testing-library/react-native';
import { buildStore, buildStores, STORES } from '../support/fixtures';
import {
  emitEvent,
  enterText,
  getHeading,
  listLabels,
  listRowLabels,
  openScreen,
  pressButton,
  renderApp,
} from '../support/renderApp';

const VISITS = [
  { storeId: 'kyoto', visitedAt: '2026-01-31T03:00:00.000Z' },
  { storeId: 'kyoto', visitedAt: '2026-02-01T03:00:00.000Z' },
  { storeId: 'shibuya', visitedAt: '2027-01-02T03:00:00.000Z' },
  { storeId: 'toyama-park', visitedAt: '2027-01-03T03:00:00.000Z' },
];

function getChart() {
  return screen.getByRole('img', { name: /^Visits per month/ });
}

test('shows the progress and the chart at 0 without visits', async () => {
  await renderApp();
  await openScreen('Review');

  expect(screen.getByLabelText('National progress, 0 of 4 stores visited')).toBeOnTheScreen();
  expect(within(getChart()).getAllByText('0')).toHaveLength(12);
  expect(screen.queryByText('Closest to complete')).not.toBeOnTheScreen();
});

test('ranks at most ten stores', async () => {
  const stores = buildStores('a', 11);
  await renderApp({ stores, visits: stores.map(({ id }) => ({ storeId: id })) });
  await openScreen('Review');

  expect(listLabels(/^\d+\. .*店/)).toHaveLength(10);
});

describe('with visits', () => {
  beforeEach(async () => {
    await renderApp({
      stores: [...STORES, buildStore('sapporo', { prefectureCode: 1 })],
      visits: VISITS,
    });
    await openScreen('Review');
  });

  test('shows the national progress', () => {
    expect(screen.getByLabelText('National progress, 3 of 5 stores visited')).toBeOnTheScreen();
    expect(screen.getByText('60%')).toBeOnTheScreen();
  });

  test('charts the last 12 months', () => {
    expect(getChart()).toHaveAccessibleName(
      /^Visits per month\. February 2026: 1, March 2026: 0, .* January 2027: 2$/
    );
  });

  test('ranks stores by count, then by last visit', () => {
    expect(listLabels(/^\d\. .*店/)).toEqual([
      '1. 京都四条店, 2 visits',
      '2. 富山運河公園店, 1 visit',
      '3. 渋谷坂上店, 1 visit',
    ]);
  });

  test('ranks prefectures by count, then by last visit', () => {
    expect(listLabels(/^\d\. [A-Z]/)).toEqual([
      '1. Kyoto, 2 visits',
      '2. Toyama, 1 visit',
      '3. Tokyo, 1 visit',
    ]);
  });

  test('opens a ranked store', async () => {
    await pressButton('1. 京都四条店, 2 visits');

    expect(getHeading('京都四条店')).toBeOnTheScreen();
  });

  test('opens the stores of a ranked prefecture', async () => {
    await pressButton('2. Toyama, 1 visit');

    expect(listRowLabels(/店,/)).toEqual([
      '富山運河公園店, Toyama, 1 visit',
      '富山駅前店, Toyama, Not visited yet',
    ]);
  });

  test('applies the same prefecture again after its filter was changed', async () => {
    await pressButton('3. Tokyo, 1 visit');
    await enterText('Name or address', 'zzz');
    await openScreen('Review');

    await pressButton('3. Tokyo, 1 visit');

    expect(listRowLabels(/店,/)).toEqual(['渋谷坂上店, Tokyo, 1 visit']);
  });

  test("leads from a tap on the map to that prefecture's stores", async () => {
    await emitEvent(screen.getByTestId('japan-progress-map'), 'responderRelease', {
      nativeEvent: { locationX: 255, locationY: 50 },
    });

    await pressButton('Hokkaido, 0 of 1 stores visited');

    expect(listRowLabels(/店,/)).toEqual(['sapporo店, Hokkaido, Not visited yet']);
  });

  test('opens the unvisited stores of the prefecture closest to complete', async () => {
    expect(screen.getByText('1 to go')).toBeOnTheScreen();

    await pressButton('Toyama, 1 of 2 stores visited');

    expect(listRowLabels(/店,/)).toEqual(['富山駅前店, Toyama, Not visited yet']);
  });
});
