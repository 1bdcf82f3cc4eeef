import { screen } from '@testing-library/react-native';
import { buildStores, STORES } from '../support/fixtures';
import {
  emitEvent,
  getButton,
  getHeading,
  openScreen,
  pressButton,
  queryButton,
  renderApp,
  restartApp,
  selectTab,
} from '../support/renderApp';

async function renderSettings(options) {
  const services = await renderApp(options);
  await openScreen('Settings');
  return services;
}

function refreshCatalog(services, feedChanges) {
  Object.assign(services.catalogFeed, feedChanges);
  return pressButton(/Refresh store catalog/);
}

test('starts the map in the default style', async () => {
  const services = await renderSettings();
  await selectTab('Hybrid');

  await restartApp(services);

  expect(screen.getByTestId('store-map')).toHaveProp('mapStyle', 'hybrid');
});

test('reports a setting that could not be stored', async () => {
  const services = await renderSettings();
  jest.spyOn(services.settingsStorage, 'setItem').mockRejectedValue(new Error('ENOSPC'));

  await selectTab('Hybrid');

  expect(screen.getByText(/^The setting couldn't be saved/)).toBeOnTheScreen();
});

describe('catalog refresh', () => {
  test('shows the store count and the last sync time', async () => {
    await renderSettings();

    expect(screen.getByText('4 stores · synced today 14:00')).toBeOnTheScreen();
  });

  test('shows that it is running', async () => {
    await refreshCatalog(await renderSettings(), { delayMs: 5000 });

    expect(getButton(/Checking for new stores/)).toBeBusy();
  });

  test('says when nothing changed', async () => {
    await refreshCatalog(await renderSettings(), {});

    expect(screen.getByText('Up to date: no new or closed stores')).toBeOnTheScreen();
  });

  test('counts the new and the closed stores', async () => {
    await refreshCatalog(await renderSettings(), {
      stores: [...STORES.slice(1), ...buildStores('new', 2)],
    });

    expect(screen.getByText('2 new, 1 closed')).toBeOnTheScreen();
  });

  test('gives the reason for a failure and keeps the catalog', async () => {
    await refreshCatalog(await renderSettings(), { errorCode: 'network' });

    expect(
      screen.getByText('Not refreshed. Check your connection and try again.')
    ).toBeOnTheScreen();
    expect(screen.getByText('4 stores · synced today 14:00')).toBeOnTheScreen();
  });

  test('applies a mass closure only on confirmation', async () => {
    const services = await renderSettings({ stores: buildStores('a', 120) });
    await refreshCatalog(services, { stores: buildStores('a', 69) });
    expect(screen.getByText(/would close 51 stores, so it may be incomplete/)).toBeOnTheScreen();

    await pressButton('Apply it anyway');

    expect(screen.getByText('0 new, 51 closed')).toBeOnTheScreen();
  });

  test('does not offer to apply a different feed', async () => {
    const services = await renderSettings({ stores: buildStores('a', 60) });

    await refreshCatalog(services, { stores: buildStores('b', 60) });

    expect(screen.getByText(/doesn't match your store list/)).toBeOnTheScreen();
    expect(queryButton('Apply it anyway')).not.toBeOnTheScreen();
  });
});

describe('diagnostics', () => {
  test('sends events by default', async () => {
    const services = await renderSettings();

    expect(services.diagnostics.events.map(({ name }) => name)).toEqual([
      'app_started',
      'catalog_synced',
    ]);
  });

  test('sends nothing after the opt-out, including during the next startup', async () => {
    const services = await renderSettings();
    services.diagnostics.events.length = 0;

    await emitEvent(screen.getByLabelText('Send diagnostics'), 'valueChange', false);
    await refreshCatalog(services, { errorCode: 'network' });
    await restartApp(services);

    expect(services.diagnostics.events).toEqual([]);
  });
});

test('About shows the disclaimer, the collected data, the credits and the version', async () => {
  await renderSettings();

  await pressButton(/About Mameguri/);

  expect(
    screen.getByText("An unofficial fan app, with no tie to the chain's operating company.")
  ).toBeOnTheScreen();
  expect(getHeading('What the app collects')).toBeOnTheScreen();
  expect(getHeading('Credits')).toBeOnTheScreen();
  expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
});
