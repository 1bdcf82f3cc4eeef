import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import App from '../../App';
import { createFakePlaceSearch } from '../../dev/fakes/fakePlaceSearch';
import FakeStoreMap from '../fakes/FakeStoreMap';
import { buildStore, buildStores } from '../support/fixtures';
import {
  advanceTime,
  createAppServices,
  emitEvent,
  getHeading,
  listLabels,
  listRowLabels,
  longPressMap,
  pressButton,
  pressMarker,
  queryButton,
  renderApp,
  restartApp,
  selectOption,
  selectTab,
  setOffline,
  user,
} from '../support/renderApp';

const OVERLAP = { storeIds: ['toyama-park', 'toyama-station'], lat: 36.7, lng: 137.2 };

function getMap() {
  return screen.getByTestId('store-map');
}

describe('style', () => {
  test.each([
    ['Aerial', 'aerial'],
    ['Hybrid', 'hybrid'],
  ])('switches to %s', async (label, expectedStyle) => {
    await renderApp();

    await pressButton('Map style');
    await selectOption(label);

    expect(getMap()).toHaveProp('mapStyle', expectedStyle);
  });

  test('returns to the default after a restart', async () => {
    const services = await renderApp();
    await pressButton('Map style');
    await selectOption('Aerial');

    await restartApp(services);

    expect(getMap()).toHaveProp('mapStyle', 'standard');
  });
});

describe('markers', () => {
  test('hides closed stores', async () => {
    await renderApp({ stores: [buildStore('a'), buildStore('b', { status: 'closed' })] });

    expect(listLabels(/marker/)).toEqual(['unvisited marker a']);
  });

  test('hides visited stores under the Unvisited filter', async () => {
    await renderApp({ stores: buildStores('a', 2), visits: [{ storeId: 'a-1' }] });

    await selectTab('Unvisited');

    expect(listLabels(/marker/)).toEqual(['unvisited marker a-2']);
  });

  test('keeps the filter after a restart', async () => {
    const services = await renderApp({ visits: [{ storeId: 'kyoto' }] });
    await selectTab('Visited');

    await restartApp(services);

    expect(listLabels(/marker/)).toEqual(['visited marker kyoto']);
  });

  test('keeps the markers under the offline banner', async () => {
    const services = await renderApp();

    await setOffline(services, true);

    expect(screen.getByText('Offline · check-ins still work')).toBeOnTheScreen();
    expect(listLabels(/marker/)).toHaveLength(4);
  });

  test('opens a sheet with the name, address and visit count', async () => {
    await renderApp({ visits: [{ storeId: 'kyoto' }, { storeId: 'kyoto' }] });

    await pressMarker('kyoto');

    expect(getHeading('京都四条店')).toBeOnTheScreen();
    expect(screen.getByText('京都府 京都市下京区 四条通3')).toBeOnTheScreen();
    expect(screen.getByText('2 visits · last Jan 9, 2027')).toBeOnTheScreen();
  });

  test('closes the sheet on a tap on the map', async () => {
    await renderApp();
    await pressMarker('kyoto');

    await emitEvent(getMap(), 'press');

    expect(screen.queryByText('京都四条店')).not.toBeOnTheScreen();
  });

  test('zooms in on a tap that hits several markers', async () => {
    await renderApp();

    await emitEvent(getMap(), 'markersPress', { ...OVERLAP, zoom: 6 });

    expect(getMap()).toHaveProp('camera', { lat: 36.7, lng: 137.2, zoom: 9 });
  });

  test('offers a choice among overlapping markers at street level', async () => {
    await renderApp();
    await emitEvent(getMap(), 'markersPress', { ...OVERLAP, zoom: 15 });
    expect(getHeading('2 stores here')).toBeOnTheScreen();

    await pressButton(/^富山駅前店/);

    expect(getHeading('富山駅前店')).toBeOnTheScreen();
  });
});

describe('camera', () => {
  test('has no stored region on the first launch', async () => {
    await renderApp();

    expect(getMap()).toHaveProp('initialCamera', null);
  });

  test('reopens at the last region', async () => {
    const services = await renderApp();
    await emitEvent(getMap(), 'cameraChange', { lat: 35, lng: 135, zoom: 11 });

    await restartApp(services);

    expect(getMap()).toHaveProp('camera', { lat: 35, lng: 135, zoom: 11 });
  });
});

describe('rendering', () => {
  test('does not render the map while a query is typed', async () => {
    const StoreMap = jest.fn(FakeStoreMap);
    await renderApp({ StoreMap, placeSearch: createFakePlaceSearch() });
    StoreMap.mockClear();

    await user.type(screen.getByRole('searchbox'), 'kyoto');
    await advanceTime();

    expect(StoreMap).toHaveBeenCalledTimes(0);
  });

  test('renders nothing while the map is panned', async () => {
    const services = await createAppServices();
    const onRender = jest.fn();
    render(
      <Profiler id="app" onRender={onRender}>
        <App services={services} />
      </Profiler>
    );
    await advanceTime();
    await advanceTime();
    onRender.mockClear();

    await emitEvent(getMap(), 'cameraChange', { lat: 35, lng: 135, zoom: 11 });

    expect(onRender).toHaveBeenCalledTimes(0);
  });
});

describe('manual check-in', () => {
  beforeEach(() => renderApp());

  test('shows the chosen coordinates', async () => {
    await longPressMap({ lat: 36.704, lng: 137.21 });

    expect(screen.getByText('36.70400, 137.21000')).toBeOnTheScreen();
  });

  test('lists only the stores within 300 m', async () => {
    await longPressMap({ lat: 36.704, lng: 137.21 });

    expect(listRowLabels(/店,/)).toEqual(['富山駅前店, Toyama, 110 m, Not visited yet']);
  });

  test('lists the stores within 1 km, nearest first, after widening', async () => {
    await longPressMap({ lat: 36.706, lng: 137.21 });

    await pressButton('Widen to 1 km');

    expect(listRowLabels(/店,/)).toEqual([
      '富山駅前店, Toyama, 330 m, Not visited yet',
      '富山運河公園店, Toyama, 450 m, Not visited yet',
    ]);
  });

  test('offers no further widening when no store is within 1 km', async () => {
    await longPressMap({ lat: 39, lng: 134 });

    await pressButton('Widen to 1 km');

    expect(screen.getByText('There is no store within 1 km of this spot.')).toBeOnTheScreen();
    expect(queryButton('Widen to 1 km')).not.toBeOnTheScreen();
  });
});
