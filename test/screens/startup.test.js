import { screen } from '@testing-library/react-native';
import { createFakeCatalogFeed } from '../../dev/fakes/fakeCatalogFeed';
import { createFakeNetwork } from '../../dev/fakes/fakeNetwork';
import FakeStoreMap from '../fakes/FakeStoreMap';
import { queryRows } from '../support/actions';
import { STORES } from '../support/fixtures';
import {
  createAppServices,
  getHeading,
  launchApp,
  listLabels,
  openScreen,
  pressButton,
  renderApp,
  restartApp,
  selectTab,
  setOffline,
} from '../support/renderApp';

afterEach(() => {
  console.error.mockRestore?.();
});

describe('a startup failure', () => {
  let services;

  beforeEach(async () => {
    services = await createAppServices({ visits: [{ storeId: 'kyoto' }] });
    jest
      .spyOn(services.database, 'openConnection')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await launchApp(services);
  });

  test('replaces the splash screen with the failure screen', () => {
    expect(getHeading('Something went wrong')).toBeOnTheScreen();
    expect(services.splashScreen.hideSplash).toHaveBeenCalledTimes(1);
  });

  test('starts with the stored visits after Retry', async () => {
    await pressButton('Retry');

    expect(screen.getByLabelText('visited marker kyoto')).toBeOnTheScreen();
  });
});

test('recovers from a render error with the stored visits after Retry', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const StoreMap = jest.fn(() => {
    throw new Error('StoreMap failed to render');
  });
  await renderApp({ StoreMap, visits: [{ storeId: 'kyoto' }] });

  StoreMap.mockImplementation(FakeStoreMap);
  await pressButton('Retry');

  expect(screen.getByLabelText('visited marker kyoto')).toBeOnTheScreen();
});

test('refuses a database from a newer version and leaves it unchanged', async () => {
  const services = await createAppServices({ visits: [{ storeId: 'kyoto' }] });
  await queryRows(services, 'PRAGMA user_version = 99');

  await launchApp(services);

  expect(screen.getByText(/saved by a newer version of Mameguri/)).toBeOnTheScreen();
  expect(await queryRows(services, 'PRAGMA user_version')).toEqual([{ user_version: 99 }]);
  expect(await queryRows(services, 'SELECT store_id FROM visits')).toEqual([{ store_id: 'kyoto' }]);
});

test('shows that the first catalog is downloading', async () => {
  await renderApp({ catalogFeed: createFakeCatalogFeed({ stores: STORES, delayMs: 5000 }) });

  expect(screen.getByText('Getting the store list')).toBeOnTheScreen();
});

test('distinguishes a server failure from a missing connection', async () => {
  await renderApp({ catalogFeed: createFakeCatalogFeed({ errorCode: 'http_status' }) });

  expect(screen.getByText('The server had a problem. Try again later.')).toBeOnTheScreen();
});

test('does not download the catalog on a second launch', async () => {
  const services = await renderApp();

  await restartApp(services);

  expect(services.catalogFeed.requestCount).toBe(1);
});

describe('an offline first launch', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({
      network: createFakeNetwork({ isOffline: true }),
      catalogFeed: createFakeCatalogFeed({ stores: STORES, errorCode: 'network' }),
    });
    services.catalogFeed.errorCode = null;
  });

  test.each(['Store list', 'By prefecture'])('asks for a connection on the %s tab', async (tab) => {
    await openScreen('Search');
    await selectTab(tab);

    expect(screen.getByText('Store list needs a connection')).toBeOnTheScreen();
  });

  test('downloads the catalog on Retry', async () => {
    await pressButton('Retry');

    expect(listLabels(/marker/)).toHaveLength(4);
  });

  test('downloads the catalog on reconnection', async () => {
    await setOffline(services, false);

    expect(listLabels(/marker/)).toHaveLength(4);
  });
});
