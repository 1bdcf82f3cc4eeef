import {
  findStoresWithinRadius,
  getDistanceMeters,
  sortByDistance,
  suggestNearestStore,
} from '../../../src/domain/map/nearbyStores';
import { buildStore } from '../../support/fixtures';
import { buildStatistics } from '../../support/statistics';

const POSITION = { lat: 36.7, lng: 137.21 };
const METERS_PER_LATITUDE_DEGREE = 111_319;

function buildStoreAt(distanceMeters, fields) {
  return buildStore(`${distanceMeters}m`, {
    lat: POSITION.lat + distanceMeters / METERS_PER_LATITUDE_DEGREE,
    ...fields,
  });
}

test('the distance between equal positions is zero', () => {
  expect(getDistanceMeters(POSITION, POSITION)).toBeCloseTo(0, 0);
});

test.each([
  [300, ['20m', '299m']],
  [1000, ['20m', '299m', '301m', 'east']],
  [10, []],
])('a radius of %i m holds %j, nearest first', (radiusMeters, expectedIds) => {
  const stores = [
    buildStoreAt(1001),
    buildStore('east', { lng: 137.22 }),
    buildStoreAt(301),
    buildStoreAt(299),
    buildStoreAt(20),
  ];

  expect(
    findStoresWithinRadius(stores, POSITION, radiusMeters).map(({ store }) => store.id)
  ).toEqual(expectedIds);
});

describe('suggestNearestStore', () => {
  function getSuggestion(stores, visitedIds, accuracyMeters = 10) {
    return suggestNearestStore(
      sortByDistance(stores, POSITION),
      buildStatistics(visitedIds),
      accuracyMeters
    );
  }

  test('suggests a store within 150 m even when it is visited', () => {
    expect(getSuggestion([buildStoreAt(149), buildStoreAt(900)], ['149m'])).toMatchObject({
      store: { id: '149m' },
      isAtStore: true,
    });
  });

  test('suggests the nearest unvisited store beyond 150 m', () => {
    expect(getSuggestion([buildStoreAt(151), buildStoreAt(900)], ['151m'])).toMatchObject({
      store: { id: '900m' },
      isAtStore: false,
    });
  });

  test('an approximate position is never at a store', () => {
    expect(getSuggestion([buildStoreAt(10)], [], 501).isAtStore).toBe(false);
  });

  test('never suggests a closed store', () => {
    expect(getSuggestion([buildStoreAt(10, { status: 'closed' })], [])).toBeNull();
  });
});
