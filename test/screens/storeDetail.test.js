import { screen } from '@testing-library/react-native';
import {
  getHeading,
  listLabels,
  listRowLabels,
  openStoreDetail,
  pressButton,
  pressMarker,
  queryButton,
  renderApp,
} from '../support/renderApp';

const VISITS = [
  { storeId: 'toyama-park', visitedAt: '2024-03-01T03:00:00.000Z', comment: 'Canal view' },
  { storeId: 'toyama-park', visitedAt: '2026-12-24T09:00:00.000Z', rating: 5 },
];

async function renderStoreDetail(storeId, options) {
  const services = await renderApp(options);
  await openStoreDetail(storeId);
  return services;
}

test('shows the name, address, status and map', async () => {
  await renderStoreDetail('toyama-park');

  expect(getHeading('富山運河公園店')).toBeOnTheScreen();
  expect(screen.getByText('富山県 富山市 湊町5')).toBeOnTheScreen();
  expect(screen.getByText('Open')).toBeOnTheScreen();
  expect(screen.getByTestId('store-map-static')).toHaveProp('camera', {
    lat: 36.71,
    lng: 137.21,
    zoom: 15,
  });
});

test('invites a check-in at an unvisited store', async () => {
  await renderStoreDetail('kyoto');

  expect(screen.getByText(/^No visits here yet/)).toBeOnTheScreen();
});

test('shows the visit count and the first and last dates', async () => {
  await renderStoreDetail('toyama-park', { visits: VISITS });

  expect(listLabels(/visits?: /i)).toEqual([
    'Visits: 2',
    'First visit: Mar 1, 2024',
    'Last visit: Dec 24, 2026',
  ]);
});

test("lists only this store's visits, newest first", async () => {
  await renderStoreDetail('toyama-park', { visits: [...VISITS, { storeId: 'kyoto' }] });

  expect(listRowLabels(/, \d stars$/)).toEqual([
    'Dec 24, 2026, 18:00, 5 stars',
    'Mar 1, 2024, 12:00, Canal view, 4 stars',
  ]);
});

test('shows six photos until See all is tapped', async () => {
  await renderStoreDetail('kyoto', {
    visits: Array(2).fill({ storeId: 'kyoto', photoNames: ['a', 'b', 'c', 'd'] }),
  });
  expect(listLabels(/^Photo \d/)).toHaveLength(6);

  await pressButton('See all');

  expect(listLabels(/^Photo \d/)).toHaveLength(8);
});

test('opens the official page', async () => {
  const { urlLauncher } = await renderStoreDetail('toyama-park');

  await pressButton('Official page');

  expect(urlLauncher.openWebPage).toHaveBeenCalledWith('https://example.com/toyama-park');
});

test('hides Official page for a store without one', async () => {
  await renderStoreDetail('kyoto');

  expect(queryButton('Official page')).not.toBeOnTheScreen();
});

test('opens directions to the store', async () => {
  const { urlLauncher } = await renderStoreDetail('kyoto');

  await pressButton('Directions');

  expect(urlLauncher.openDirections).toHaveBeenCalledWith(
    expect.objectContaining({ name: '京都四条店', lat: 35.004, lng: 135.765 })
  );
});

test('says when no app can open directions', async () => {
  const { urlLauncher } = await renderStoreDetail('kyoto');
  urlLauncher.openDirections.mockRejectedValue(new Error('No activity handles geo:'));

  await pressButton('Directions');

  expect(screen.getByText('No app on this phone could open that')).toBeOnTheScreen();
});

test.each([
  ['a visited store', 'toyama-park', 1],
  ['an unvisited store', 'kyoto', 0],
])('shows a stamp only once it is earned: %s', async (description, storeId, expectedCount) => {
  await renderStoreDetail(storeId, { visits: [{ storeId: 'toyama-park', photoNames: ['latte'] }] });

  expect(screen.queryAllByTestId('store-stamp', { includeHiddenElements: true })).toHaveLength(
    expectedCount
  );
});

test('shows only the date of a visit at 00:00', async () => {
  await renderApp({ visits: [{ storeId: 'kyoto', visitedAt: '2024-02-29T15:00:00.000Z' }] });
  await pressMarker('kyoto');

  await pressButton('Details');

  expect(screen.getByRole('button', { name: 'Mar 1, 2024, 4 stars' })).toBeOnTheScreen();
});
