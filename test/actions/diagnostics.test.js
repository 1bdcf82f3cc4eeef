import { reportError } from '../../src/actions/diagnostics';
import { saveCheckIn } from '../../src/actions/saveCheckIn';
import { updateSettings } from '../../src/actions/settings';
import { syncCatalog } from '../../src/actions/syncCatalog';
import { AppError } from '../../src/domain/errors/AppError';
import { buildDraft, createSyncedContext } from '../support/actions';
import { getVisitCounts, restartContext } from '../support/storedData';

let context;
let events;
beforeEach(async () => {
  context = await createSyncedContext();
  events = context.services.diagnostics.events;
  events.length = 0;
});

test('an event has only a name, an error code, the app version and the platform', async () => {
  await saveCheckIn(context, await buildDraft(context, { comment: 'private' }));

  expect(events).toStrictEqual([
    { name: 'visit_saved', errorCode: null, appVersion: '1.0.0', platform: 'ios' },
  ]);
});

test.each([
  ['timeout', new AppError('timeout', 'private', { details: { query: 'private' } })],
  ['unknown', Object.assign(new Error('private'), { code: 'private' })],
])('an error is reduced to the code %s', (errorCode, error) => {
  reportError(context, 'query_failed', error);

  expect(events).toStrictEqual([
    { name: 'query_failed', errorCode, appVersion: '1.0.0', platform: 'ios' },
  ]);
});

test('nothing is sent after opting out', async () => {
  await updateSettings(context, { diagnosticsEnabled: false });

  await saveCheckIn(context, await buildDraft(context));
  await syncCatalog(context);
  reportError(context, 'query_failed', new Error('disk I/O error'));

  expect(events).toEqual([]);
});

test('nothing is sent during the startup after opting out, even about its failures', async () => {
  await updateSettings(context, { diagnosticsEnabled: false });
  jest.spyOn(context.services.fileStorage, 'deleteDirectory').mockRejectedValue(new Error('EPERM'));

  await restartContext(context);

  expect(events).toEqual([]);
});

test('a failing report does not fail a check-in', async () => {
  jest.spyOn(context.services.diagnostics, 'report').mockRejectedValue(new Error('Network Error'));

  await saveCheckIn(context, await buildDraft(context));

  expect(getVisitCounts(context)).toEqual({ 'toyama-park': 1 });
});
