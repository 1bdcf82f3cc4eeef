import { deleteVisit } from '../../src/actions/deleteVisit';
import { saveVisit } from '../../src/actions/saveVisit';
import { addVisit, createSyncedContext } from '../support/actions';

let context, visit;
const getVisitedStoreIds = () => context.state.visits.getState().visitedStoreIds;

beforeEach(async () => {
  context = await createSyncedContext();
  visit = await addVisit(context, { storeId: 'kyoto' });
});

test('keeps its identity after a return visit', async () => {
  const previousIds = getVisitedStoreIds();

  await addVisit(context, { storeId: 'kyoto' });

  expect(getVisitedStoreIds()).toBe(previousIds);
});

test('follows a visit that moves to another store', async () => {
  await saveVisit(context, { ...visit, storeId: 'shibuya' });

  expect(getVisitedStoreIds()).toEqual(new Set(['shibuya']));
});

test('loses a store whose only visit is deleted', async () => {
  await deleteVisit(context, visit);

  expect(getVisitedStoreIds()).toEqual(new Set());
});
