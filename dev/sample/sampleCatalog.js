import gazetteer from '../../src/data/gazetteer.json';
import { PREFECTURES } from '../../src/domain/geography/prefectures';
import { createRandom } from './createRandom';

// Invented store counts, by prefecture code.
const URBAN_STORE_COUNTS = {
  1: 60,
  8: 45,
  11: 110,
  12: 100,
  13: 400,
  14: 150,
  22: 50,
  23: 150,
  26: 50,
  27: 170,
  28: 80,
  34: 35,
  40: 85,
};
const NAME_SUFFIXES = [
  '駅前店',
  '駅東口店',
  '駅西口店',
  '中央通り店',
  '公園店',
  'テラス店',
  '本町店',
  'モール店',
];
const LONG_NAME_SUFFIX = ' ティー＆カフェ グランドセントラルタワー アネックス２階店';
const CLOSED_STORE_INTERVAL = 97;
const MAX_OFFSET_DEGREES = 0.002;

function getSquaredDistance(first, second) {
  return (first.lat - second.lat) ** 2 + (first.lng - second.lng) ** 2;
}

function sortNearestFirst(places, origin) {
  return places.toSorted(
    (first, second) => getSquaredDistance(first, origin) - getSquaredDistance(second, origin)
  );
}

function createPrefectureStores(prefecture, random) {
  const stations = gazetteer.stations
    .filter(([, code]) => code === prefecture.code)
    .map(([name, , lat, lng]) => ({ name, lat, lng }));
  const towns = gazetteer.municipalities
    .filter(([, , code]) => code === prefecture.code)
    .map(([name, , , lat, lng]) => ({ name, lat, lng }));
  const centralStations = sortNearestFirst(stations, prefecture);
  const storeCount = URBAN_STORE_COUNTS[prefecture.code] ?? random.getInteger(9, 27);
  const addOffset = (degrees) => degrees + (random.getFraction() - 0.5) * MAX_OFFSET_DEGREES;

  const storesByName = new Map();
  while (storesByName.size < storeCount) {
    // Squaring favours the stations near the capital.
    const station = centralStations[Math.floor(random.getFraction() ** 2 * stations.length)];
    const suffix = random.getFraction() < 0.005 ? LONG_NAME_SUFFIX : random.pickItem(NAME_SUFFIXES);
    const [town] = sortNearestFirst(towns, station);
    const block = `${random.getInteger(1, 5)}-${random.getInteger(1, 20)}-${random.getInteger(1, 12)}`;
    storesByName.set(`${station.name}${suffix}`, {
      address: `${prefecture.nameJa} ${town.name} ${station.name}${block}`,
      prefectureCode: prefecture.code,
      lat: addOffset(station.lat),
      lng: addOffset(station.lng),
    });
  }
  return [...storesByName].map(([name, store]) => ({ name, ...store }));
}

/** Returns about 2,100 invented stores at real stations, as a feed. */
export function createSampleCatalog(seed = 'sample') {
  const random = createRandom(seed);
  return PREFECTURES.flatMap((prefecture) => createPrefectureStores(prefecture, random)).map(
    (store, index) => ({
      ...store,
      sourceId: `${seed}-${index + 1}`,
      status: (index + 1) % CLOSED_STORE_INTERVAL === 0 ? 'closed' : 'open',
      officialUrl: `https://example.com/stores/${index + 1}`,
    })
  );
}

/** Returns a position about 40 m from a sample store in Tokyo. */
export function getSamplePosition() {
  const { lat, lng } = createSampleCatalog().find((store) => store.prefectureCode === 13);
  return { lat: lat + 0.00036, lng };
}
