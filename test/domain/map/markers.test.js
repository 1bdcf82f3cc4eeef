import { buildMarkers } from '../../../src/domain/map/markers';
import { buildStore } from '../../support/fixtures';

const STORES = [buildStore('a'), buildStore('b'), buildStore('closed', { status: 'closed' })];
const VISITED_STORE_IDS = new Set(['a', 'closed']);

test.each([
  ['all', ['a', 'b']],
  ['visited', ['a']],
  ['unvisited', ['b']],
])('the %s filter marks the open stores %j', (filter, expectedIds) => {
  const { features } = buildMarkers(STORES, VISITED_STORE_IDS, filter);

  expect(features.map(({ properties }) => properties.storeId)).toEqual(expectedIds);
});

test('a marker is a GeoJSON point with the longitude first', () => {
  expect(buildMarkers(STORES, VISITED_STORE_IDS, 'visited').features).toEqual([
    {
      type: 'Feature',
      properties: { storeId: 'a', isVisited: true },
      geometry: { type: 'Point', coordinates: [137.21, 36.7] },
    },
  ]);
});
