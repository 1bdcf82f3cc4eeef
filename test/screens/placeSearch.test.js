import { screen } from '@testing-library/react-native';
import { createFakePlaceSearch } from '../../dev/fakes/fakePlaceSearch';
import {
  advanceTime,
  enterText,
  getButton,
  getHeading,
  listRowLabels,
  pressButton,
  queryButton,
  renderApp,
  selectTab,
  setOffline,
  user,
} from '../support/renderApp';

const FIELD_LABEL = 'Search a region or landmark';
const NARA = { name: '奈良市', kind: 'municipality', prefectureCode: 29, lat: 34.68, lng: 135.8 };

test('searches once for a quickly typed query', async () => {
  const searchPlaces = jest.fn(async () => []);
  await renderApp({ placeSearch: { searchPlaces } });

  await user.type(screen.getByLabelText(FIELD_LABEL), 'nara');
  await advanceTime();

  expect(searchPlaces.mock.calls.map(([query]) => query)).toEqual(['nara']);
});

test('recentres the map at zoom 13 on the tapped result', async () => {
  await renderApp({ placeSearch: createFakePlaceSearch({ places: [NARA] }) });
  await enterText(FIELD_LABEL, 'nara');

  await pressButton(/^奈良市/);

  expect(screen.getByTestId('store-map')).toHaveProp('camera', {
    lat: 34.68,
    lng: 135.8,
    zoom: 13,
  });
  expect(queryButton(/^奈良市/)).not.toBeOnTheScreen();
});

test('distinguishes places with the same name by kind and prefecture', async () => {
  await renderApp();

  await enterText(FIELD_LABEL, '府中市');

  expect(getButton(/^府中市, .*Municipality · Tokyo$/)).toBeOnTheScreen();
  expect(getButton(/^府中市, .*Municipality · Hiroshima$/)).toBeOnTheScreen();
});

test('opens the marker sheet of a store result', async () => {
  await renderApp();
  await enterText(FIELD_LABEL, '渋谷坂上');

  await pressButton(/^渋谷坂上店/);

  expect(getHeading('渋谷坂上店')).toBeOnTheScreen();
});

test('says when no place matches', async () => {
  await renderApp({ placeSearch: createFakePlaceSearch() });

  await enterText(FIELD_LABEL, 'zzz');

  expect(screen.getByText('No places found')).toBeOnTheScreen();
});

describe('offline', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp();
    await setOffline(services, true);
    await enterText(FIELD_LABEL, '渋谷');
  });

  test('shows "Search needs a connection"', () => {
    expect(screen.getByText('Search needs a connection')).toBeOnTheScreen();
  });

  test('passes the query to the Store list', async () => {
    await pressButton('Search the store list');

    expect(listRowLabels(/店,/)).toEqual(['渋谷坂上店, Tokyo, Not visited yet']);
  });

  test('shows the results on reconnection', async () => {
    await setOffline(services, false);

    expect(getButton(/^渋谷区/)).toBeOnTheScreen();
  });
});

describe('a slow reply', () => {
  let resolveSlowReply;

  beforeEach(async () => {
    const slowReply = new Promise((resolve) => {
      resolveSlowReply = resolve;
    });
    const searchPlaces = jest.fn().mockReturnValueOnce(slowReply).mockResolvedValue([NARA]);
    await renderApp({ placeSearch: { searchPlaces } });
    await enterText(FIELD_LABEL, 'na');
  });

  test('never replaces a later reply', async () => {
    await enterText(FIELD_LABEL, 'nara');

    resolveSlowReply([]);
    await advanceTime();

    expect(getButton(/^奈良市/)).toBeOnTheScreen();
  });

  test('does not reopen a cleared search', async () => {
    await pressButton('Clear text');

    resolveSlowReply([NARA]);
    await advanceTime();

    expect(queryButton(/^奈良市/)).not.toBeOnTheScreen();
  });
});

test('shows the marker of a chosen store that the filter hides', async () => {
  await renderApp();
  await selectTab('Visited');
  await enterText(FIELD_LABEL, '京都四条店');

  await pressButton(/^京都四条店/);

  expect(screen.getByLabelText('unvisited marker kyoto')).toBeOnTheScreen();
});
