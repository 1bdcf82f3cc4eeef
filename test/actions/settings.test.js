import { updateSettings } from '../../src/actions/settings';
import { createFreshContext, restartContext } from '../support/storedData';

test('two simultaneous changes both persist across a restart', async () => {
  const context = await createFreshContext();

  await Promise.all([
    updateSettings(context, { mapStyle: 'hybrid' }),
    updateSettings(context, { markerFilter: 'visited' }),
  ]);

  const { state } = await restartContext(context);
  expect(state.settings.getState()).toMatchObject({ mapStyle: 'hybrid', markerFilter: 'visited' });
});

test('a change that cannot be stored rejects and still applies to the session', async () => {
  const context = await createFreshContext();
  jest.spyOn(context.services.settingsStorage, 'setItem').mockRejectedValue(new Error('ENOSPC'));

  await expect(updateSettings(context, { diagnosticsEnabled: false })).rejects.toThrow('ENOSPC');
  expect(context.state.settings.getState().diagnosticsEnabled).toBe(false);
});
