import { listStamps } from '../../../src/domain/progress/listStamps';
import { buildStore } from '../../support/fixtures';
import { buildStatistics } from '../../support/statistics';

const STORES = [
  buildStore('toyama'),
  buildStore('closed', { status: 'closed' }),
  buildStore('tokyo', { prefectureCode: 13 }),
  buildStore('unvisited'),
];
const STORES_BY_ID = new Map(STORES.map((store) => [store.id, store]));
const STATISTICS = buildStatistics(['tokyo', 'toyama', 'closed'], {
  closed: { firstVisitedAt: '2020-01-01T00:00:00.000Z' },
  tokyo: { firstVisitedAt: '2021-01-01T00:00:00.000Z' },
  toyama: { firstVisitedAt: '2022-01-01T00:00:00.000Z' },
});

test.each([
  ['newest', ['toyama', 'tokyo', 'closed']],
  ['oldest', ['closed', 'tokyo', 'toyama']],
  ['prefecture', ['tokyo', 'closed', 'toyama']],
])('lists every visited store in %s order', (order, expectedIds) => {
  expect(listStamps(STORES_BY_ID, STATISTICS, order).map(({ store }) => store.id)).toEqual(
    expectedIds
  );
});
