import { screen, within } from '@testing-library/react-native';
import { createFakeCatalogFeed } from '../../dev/fakes/fakeCatalogFeed';
import { createFakeNetwork } from '../../dev/fakes/fakeNetwork';
import { buildStores, STORES } from '../support/fixtures';
import {
  getButton,
  listLabels,
  openScreen,
  pressButton,
  pressElement,
  queryButton,
  renderApp,
  selectTab,
} from '../support/renderApp';

describe('acceptance check 1: no catalog, offline', () => {
  test('shows "Store list needs a connection" and Retry on the map', async () => {
    await renderApp({
      network: createFakeNetwork({ isOffline: true }),
      catalogFeed: createFakeCatalogFeed({ errorCode: 'network' }),
    });

    expect(screen.getByText('Store list needs a connection')).toBeOnTheScreen();
    expect(getButton('Retry')).toBeOnTheScreen();
  });
});

describe('acceptance check 2: fresh sync', () => {
  beforeEach(() => renderApp());

  test('shows zero markers under the Visited filter', async () => {
    expect(listLabels(/marker/)).toHaveLength(4);

    await selectTab('Visited');

    expect(listLabels(/marker/)).toEqual([]);
  });

  test('shows the empty state in History', async () => {
    await openScreen('History');

    expect(screen.getByText('No visits yet — check in from the map')).toBeOnTheScreen();
  });
});

describe('acceptance check 7: prefecture progress', () => {
  test('shows 1/10 after one visit in a prefecture with 10 open stores', async () => {
    await renderApp({
      stores: buildStores('sapporo', 10, { prefectureCode: 1 }),
      visits: [{ storeId: 'sapporo-1' }],
    });

    await openScreen('Search');
    await selectTab('By prefecture');

    expect(
      within(getButton('Hokkaido, 1 of 10 stores visited')).getByText('1/10')
    ).toBeOnTheScreen();
  });
});

describe('acceptance check 8: closed store', () => {
  beforeEach(async () => {
    const services = await renderApp({ visits: [{ storeId: 'toyama-park' }] });
    services.catalogFeed.stores = STORES.filter(({ id }) => id !== 'toyama-park');
    await openScreen('Settings');
    await pressButton(/Refresh store catalog/);
  });

  test('keeps the visit in History', async () => {
    await openScreen('History');

    expect(getButton('富山運河公園店, Sat, Jan 9, 4 stars')).toBeOnTheScreen();
  });

  test('leaves the store out of the Store list by default', async () => {
    await openScreen('Search');

    expect(screen.getByText('3 stores')).toBeOnTheScreen();
    expect(queryButton(/富山運河公園店/)).not.toBeOnTheScreen();
  });

  test('lists the store with a Closed tag under Include closed', async () => {
    await openScreen('Search');
    await pressElement(screen.getByRole('checkbox', { name: 'Include closed' }));

    expect(within(getButton(/富山運河公園店/)).getByText('Closed')).toBeOnTheScreen();
  });

  test('leaves the store out of prefecture progress', async () => {
    await openScreen('Search');
    await selectTab('By prefecture');

    expect(getButton('Toyama, 0 of 1 stores visited')).toBeOnTheScreen();
  });

  test('leaves the store out of national progress', async () => {
    await openScreen('Review');

    expect(screen.getByLabelText('National progress, 0 of 3 stores visited')).toBeOnTheScreen();
  });
});
