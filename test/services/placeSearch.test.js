import { buildGazetteerIndex, findPlaces } from '../../src/domain/search/placeSearch';
import { createPlaceSearch } from '../../src/services/placeSearch';

jest.mock('../../src/domain/search/placeSearch', () => ({
  buildGazetteerIndex: jest.fn(() => 'index'),
  findPlaces: jest.fn(() => [{ name: '京都府', lat: 35.02, lng: 135.76 }]),
}));

const STORES = [{ id: 'a' }];

function createSearch({ isOffline = false } = {}) {
  return createPlaceSearch({ network: { isOffline: async () => isOffline } });
}

beforeEach(() => jest.clearAllMocks());

test('returns the places that the index has for the query', async () => {
  const places = await createSearch().searchPlaces('京都', STORES);

  expect(findPlaces).toHaveBeenCalledWith('index', '京都');
  expect(places).toEqual([{ name: '京都府', lat: 35.02, lng: 135.76 }]);
});

test('rejects with offline when there is no network', async () => {
  const result = createSearch({ isOffline: true }).searchPlaces('京都', STORES);

  await expect(result).rejects.toMatchObject({ code: 'offline' });
});

test('reuses the index for the same stores', async () => {
  const placeSearch = createSearch();

  await placeSearch.searchPlaces('京', STORES);
  await placeSearch.searchPlaces('京都', STORES);

  expect(buildGazetteerIndex).toHaveBeenCalledTimes(1);
});

test('rebuilds the index when the stores change', async () => {
  const placeSearch = createSearch();

  await placeSearch.searchPlaces('京都', STORES);
  await placeSearch.searchPlaces('京都', [{ id: 'b' }]);

  expect(buildGazetteerIndex).toHaveBeenLastCalledWith([{ id: 'b' }]);
});
