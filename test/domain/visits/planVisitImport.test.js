import { planVisitImport } from '../../../src/domain/visits/planVisitImport';

const STORE = { id: 's', sourceId: '101' };
const VISIT = { id: 'a', storeId: 's' };
const PARSED = { visits: [VISIT], missingStores: [STORE] };

test('an existing visit adds neither itself nor its store', () => {
  expect(planVisitImport(PARSED, { visitIds: ['a'], stores: [] })).toEqual({
    newVisits: [],
    newStores: [],
  });
});

test('a repeated visit id adds only its first record', () => {
  const parsed = { ...PARSED, visits: [VISIT, { ...VISIT, comment: 'second' }] };

  expect(planVisitImport(parsed, { visitIds: [], stores: [] })).toEqual({
    newVisits: [VISIT],
    newStores: [STORE],
  });
});

test('a missing store that was synced after parsing receives its visits', () => {
  const stores = [{ id: 'synced', sourceId: '101' }];

  expect(planVisitImport(PARSED, { visitIds: [], stores })).toEqual({
    newVisits: [{ id: 'a', storeId: 'synced' }],
    newStores: [],
  });
});

test('a missing store gets another id when a sync took its id after parsing', () => {
  const stores = [{ id: 's', sourceId: '202' }];

  expect(planVisitImport(PARSED, { visitIds: [], stores })).toEqual({
    newVisits: [{ id: 'a', storeId: 's:101' }],
    newStores: [{ id: 's:101', sourceId: '101' }],
  });
});
