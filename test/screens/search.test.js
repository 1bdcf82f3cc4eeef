import { screen, within } from '@testing-library/react-native';
import { createFakeLocation } from '../../dev/fakes/fakeLocation';
import { buildStores } from '../support/fixtures';
import {
  enterText,
  getButton,
  getHeading,
  listLabels,
  listRowLabels,
  openScreen,
  pressButton,
  renderApp,
  selectOption,
  selectTab,
} from '../support/renderApp';

const VISITS = [
  { storeId: 'shibuya', visitedAt: '2025-01-01T03:00:00.000Z' },
  { storeId: 'shibuya', visitedAt: '2025-02-01T03:00:00.000Z' },
  { storeId: 'toyama-station', visitedAt: '2026-01-01T03:00:00.000Z' },
];

async function renderSearch(options) {
  await renderApp({ visits: VISITS, ...options });
  await openScreen('Search');
}

function listStoreNames() {
  return listRowLabels(/店,/).map((label) => label.split(',')[0]);
}

describe('filters', () => {
  beforeEach(() => renderSearch());

  test('shows a visit-count badge on a visited store', () => {
    expect(within(getButton('渋谷坂上店, Tokyo, 2 visits')).getByText('×2')).toBeOnTheScreen();
  });

  test.each([
    ['駅前', '富山駅前店'],
    ['道玄坂', '渋谷坂上店'],
    ['京都', '京都四条店'],
    ['富山 公園', '富山運河公園店'],
  ])('matches "%s" to %s only', async (query, expectedName) => {
    await enterText('Name or address', query);

    expect(listStoreNames()).toEqual([expectedName]);
    expect(screen.getByText('1 store')).toBeOnTheScreen();
  });

  test('leaves the input uncontrolled, for IME composition', async () => {
    await enterText('Name or address', 'とやま');

    const { value, defaultValue } = screen.getByRole('searchbox').props;
    expect({ value, defaultValue }).toEqual({ defaultValue: '' });
  });

  test('filters by prefecture', async () => {
    await pressButton('Prefecture');
    await selectOption('Toyama');

    expect(listStoreNames()).toEqual(['富山運河公園店', '富山駅前店']);
  });

  test.each([
    ['Visited', ['富山駅前店', '渋谷坂上店']],
    ['Unvisited', ['京都四条店', '富山運河公園店']],
  ])('filters to %s stores', async (label, expectedNames) => {
    await pressButton('All stores');
    await selectOption(label);

    expect(listStoreNames()).toEqual(expectedNames);
  });

  test('offers to clear the filters when no store matches', async () => {
    await pressButton('All stores');
    await selectOption('Visited');
    await enterText('Name or address', '四条');

    await pressButton('Clear filters');

    expect(screen.getByText('4 stores')).toBeOnTheScreen();
    expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  });

  test('keeps the filter after a return from Store detail', async () => {
    await enterText('Name or address', '四条');
    await pressButton(/^京都四条店/);
    await pressButton('Back');

    expect(listStoreNames()).toEqual(['京都四条店']);
  });
});

describe('sorting', () => {
  test.each([
    ['Name', ['京都四条店', '富山運河公園店', '富山駅前店', '渋谷坂上店']],
    ['Distance', ['富山駅前店', '富山運河公園店', '京都四条店', '渋谷坂上店']],
    ['Visit count', ['渋谷坂上店', '富山駅前店', '京都四条店', '富山運河公園店']],
    ['Last visit', ['富山駅前店', '渋谷坂上店', '京都四条店', '富山運河公園店']],
  ])('sorts by %s', async (label, expectedNames) => {
    await renderSearch({
      location: createFakeLocation({ permission: 'granted', position: { lat: 36.6, lng: 137.1 } }),
    });

    await pressButton(/^Sort by/);
    await selectOption(label);

    expect(listStoreNames()).toEqual(expectedNames);
  });

  test('disables Distance while the position is unknown', async () => {
    await renderSearch();

    await pressButton('Sort by: Name');

    expect(screen.getByRole('radio', { name: 'Distance' })).toBeDisabled();
  });
});

test('mounts only the rows near the viewport', async () => {
  await renderSearch({ stores: buildStores('a', 300), visits: [] });

  expect(screen.getByText('300 stores')).toBeOnTheScreen();
  expect(listStoreNames().length).toBeGreaterThan(8);
  expect(listStoreNames().length).toBeLessThan(30);
});

describe('By prefecture', () => {
  beforeEach(async () => {
    await renderSearch();
    await selectTab('By prefecture');
  });

  test('lists 47 prefectures under their regions', () => {
    expect(listLabels(/stores visited$/)).toHaveLength(47);
    expect(getHeading('Kyushu & Okinawa')).toBeOnTheScreen();
  });

  test('opens the Store list filtered to the tapped prefecture', async () => {
    await pressButton('Toyama, 1 of 2 stores visited');

    expect(listStoreNames()).toEqual(['富山運河公園店', '富山駅前店']);
  });
});

test('offers the closed stores when only they match', async () => {
  const stores = [...buildStores('open', 1), ...buildStores('former', 1, { status: 'closed' })];
  await renderSearch({ stores, visits: [] });
  await enterText('Name or address', 'former');

  await pressButton('Show 1 closed store');

  expect(listStoreNames()).toEqual(['former-1店']);
});
