import { createBackup } from '../../src/actions/backup';
import { deleteVisit } from '../../src/actions/deleteVisit';
import { importSpreadsheetRows } from '../../src/actions/import/importSpreadsheetRows';
import { saveCheckIn } from '../../src/actions/saveCheckIn';
import { saveVisit } from '../../src/actions/saveVisit';
import { syncCatalog } from '../../src/actions/syncCatalog';
import { addVisit, buildDraft, createSyncedContext } from '../support/actions';
import {
  createSequentialIdGenerator,
  rollBackOpenTransaction,
  runWithFaults,
} from '../support/faultInjection';
import { buildStore, STORES } from '../support/fixtures';
import { buildVisit, loadEditDraft, readStoredData, restartContext } from '../support/storedData';
import { buildExportText, createBackupBytes, importContent } from '../support/transfers';

let backupBytes;

beforeAll(async () => {
  const source = await createSyncedContext({ stores: [...STORES, buildStore('former')] });
  await addVisit(source, { storeId: 'former', photoNames: ['mocha', 'scone'] });
  await addVisit(source, { storeId: 'kyoto', photoNames: ['matcha'] });
  backupBytes = await createBackupBytes(source);
});

// Each entry receives a context with one stored visit, and returns the operation to interrupt.
const OPERATIONS = {
  async save(context) {
    const draft = await buildDraft(context, { storeId: 'kyoto', photoNames: ['tea', 'tart'] });
    return () => saveCheckIn(context, draft);
  },
  async edit(context, visit) {
    const draft = await loadEditDraft(context, visit.id);
    const { photos: newPhotos } = await buildDraft(context, { photoNames: ['tea'] });
    const photos = [draft.photos[1], ...newPhotos];
    return () => saveVisit(context, { ...draft, storeId: 'kyoto', photos });
  },
  delete: (context, visit) => () => deleteVisit(context, visit),
  sync: (context) => async () => {
    context.services.catalogFeed.stores = [...STORES.slice(1), buildStore('new')];
    await syncCatalog(context);
    const { sync } = context.state.catalog.getState();
    if (sync.status === 'failed') throw new Error(sync.error);
  },
  'JSON import': (context) => () => {
    const visits = [buildVisit('a', { storeId: 'former' }), buildVisit('b')];
    return importContent(context, buildExportText(visits, { stores: [buildStore('former')] }));
  },
  'spreadsheet import': (context) => async () => {
    const text = '店舗名,訪問日\n京都四条店,2024/3/1\n渋谷坂上店,2024/3/2';
    const { spreadsheet } = await importContent(context, text);
    await importSpreadsheetRows(context, spreadsheet.visits, 3);
  },
  restore: (context) => () => importContent(context, backupBytes),
  backup: (context) => () => createBackup(context),
};

function readState({ state }) {
  return {
    stores: state.catalog.getState().stores,
    statistics: state.visits.getState().statisticsByStoreId,
  };
}

async function runScenario(operationName, shouldFail) {
  const context = await createSyncedContext({ idGenerator: createSequentialIdGenerator() });
  const visit = await addVisit(context, { photoNames: ['latte', 'cake'] });
  const operation = await OPERATIONS[operationName](context, visit);
  const initialData = await readStoredData(context);
  const outcome = await runWithFaults(context.services, shouldFail, operation);
  return { context, operation, initialData, ...outcome };
}

/** Runs the operation once for each of its calls, and passes each outcome to `verifyOutcome`. */
async function forEachFault(operationName, isFailingCall, verifyOutcome) {
  const faultless = await runScenario(operationName, () => false);
  expect(faultless.isRejected).toBe(false);
  expect(faultless.callCount).toBeGreaterThan(4);
  const completedData = await readStoredData(faultless.context);

  for (let faultIndex = 0; faultIndex < faultless.callCount; faultIndex += 1) {
    const outcome = await runScenario(operationName, (index) => isFailingCall(index, faultIndex));
    await verifyOutcome({ ...outcome, completedData, faultIndex });
  }
}

async function expectAtomicOutcome({
  context,
  isRejected,
  initialData,
  completedData,
  faultIndex,
}) {
  await rollBackOpenTransaction(context.services);
  const restarted = await restartContext(context);

  const expectedData = isRejected ? initialData : completedData;
  expect({ faultIndex, ...(await readStoredData(restarted)) }).toEqual({
    faultIndex,
    ...expectedData,
  });
  expect(readState(context)).toEqual(readState(restarted));
  expect(context.services.fileStorage.listPaths('drafts')).toEqual([]);
  expect(context.services.fileStorage.listPaths('cache')).toEqual([]);
}

const isFaultCall = (callIndex, faultIndex) => callIndex === faultIndex;
const isAfterCrash = (callIndex, faultIndex) => callIndex >= faultIndex;

describe.each(Object.keys(OPERATIONS))('%s', (operationName) => {
  test('completes or changes nothing when any one call fails', () =>
    forEachFault(operationName, isFaultCall, expectAtomicOutcome));

  test('completes or changes nothing when the app crashes at any call', () =>
    forEachFault(operationName, isAfterCrash, expectAtomicOutcome));
});

test.each(['save', 'edit', 'delete', 'sync', 'JSON import', 'restore'])(
  '%s completes when it is retried after any one call failed',
  (operationName) =>
    forEachFault(operationName, isFaultCall, async ({ context, operation, completedData }) => {
      await operation();

      expect(await readStoredData(context)).toEqual(completedData);
    })
);
