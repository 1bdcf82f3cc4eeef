import { DEFAULT_STORE_FILTERS, listStoreRows } from '../../../src/domain/catalog/storeList';
import { buildStoreIndex } from '../../../src/domain/search/storeSearch';
import { buildStore } from '../../support/fixtures';
import { buildStatistics } from '../../support/statistics';

const CATALOG = {
  storeIndex: buildStoreIndex([
    buildStore('e', { status: 'closed' }),
    buildStore('d'),
    buildStore('c', { prefectureCode: 13 }),
    buildStore('b'),
    buildStore('a'),
  ]),
  statisticsByStoreId: buildStatistics(['b', 'c', 'e'], {
    b: { visitCount: 3 },
    c: { lastVisitedAt: '2027-01-01T00:00:00.000Z' },
  }),
  distancesByStoreId: new Map(Object.entries({ a: 1000, b: 90, c: 200, d: 5, e: 1 })),
};

function listIds(filters, sort = 'name') {
  return listStoreRows(CATALOG, { ...DEFAULT_STORE_FILTERS, ...filters }, sort).map(
    ({ store }) => store.id
  );
}

test.each([
  [{}, ['a', 'b', 'c', 'd']],
  [{ includeClosed: true }, ['a', 'b', 'c', 'd', 'e']],
  [{ query: 'Ｂ店' }, ['b']],
  [{ prefectureCode: 13 }, ['c']],
  [{ visitFilter: 'visited' }, ['b', 'c']],
  [{ visitFilter: 'unvisited' }, ['a', 'd']],
  [{ visitFilter: 'visited', prefectureCode: 16, includeClosed: true }, ['b', 'e']],
])('the filters %j list %j', (filters, expectedIds) => {
  expect(listIds(filters)).toEqual(expectedIds);
});

test.each([
  ['distance', ['d', 'b', 'c', 'a']],
  ['visitCount', ['b', 'c', 'a', 'd']],
  ['lastVisit', ['c', 'b', 'a', 'd']],
])('sorts by %s, then by name', (sort, expectedIds) => {
  expect(listIds({}, sort)).toEqual(expectedIds);
});
