import { screen } from '@testing-library/react-native';
import { createFakeLocation } from '../../dev/fakes/fakeLocation';
import { queryRows } from '../support/actions';
import {
  getHeading,
  openScreen,
  pressButton,
  renderApp,
  returnToForeground,
} from '../support/renderApp';

const AT_KYOTO_STORE = { lat: 35.004, lng: 135.765 };

function createGrantedLocation(position) {
  return createFakeLocation({ permission: 'granted', position });
}

describe('My location', () => {
  test('moves the map to the position', async () => {
    await renderApp({ location: createFakeLocation({ position: AT_KYOTO_STORE }) });

    await pressButton('My location');

    expect(screen.getByTestId('store-map')).toHaveProp('camera', {
      lat: 35.004,
      lng: 135.765,
      zoom: 15,
    });
  });

  test.each([
    [{ permission: 'denied' }, "Location is off. Allow it in your phone's settings."],
    [{ errorCode: 'location_services_off' }, 'Location services are off on this phone'],
    [{ errorCode: 'location_timeout' }, /couldn't be found in time/],
  ])('shows a toast and leaves the map in position for %j', async (options, expectedText) => {
    await renderApp({ location: createFakeLocation(options) });

    await pressButton('My location');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByTestId('store-map')).toHaveProp('camera', null);
  });

  test('never prompts on launch, on return to the foreground or in Search', async () => {
    const services = await renderApp();

    await returnToForeground();
    await openScreen('Search');

    expect(services.location.permission).toBe('undetermined');
  });
});

describe('nearest-store card', () => {
  test('is absent until the position is known', async () => {
    await renderApp();

    expect(screen.queryByText(/^NEAREST/)).not.toBeOnTheScreen();
  });

  test('checks in with three taps from launch', async () => {
    const services = await renderApp({ location: createGrantedLocation(AT_KYOTO_STORE) });

    await pressButton('Check in');
    await pressButton('5 stars');
    await pressButton('Save');

    expect(await queryRows(services, 'SELECT store_id, rating, source FROM visits')).toEqual([
      { store_id: 'kyoto', rating: 5, source: 'checkin' },
    ]);
  });

  test('shows the nearest unvisited store and its distance away from any store', async () => {
    await renderApp({
      location: createGrantedLocation({ lat: 36.72, lng: 137.21 }),
      visits: [{ storeId: 'toyama-park' }],
    });

    expect(screen.getByText('NEAREST UNVISITED · 1.9 km')).toBeOnTheScreen();
    expect(screen.getByText('富山駅前店')).toBeOnTheScreen();
  });

  test('opens the marker sheet on Show', async () => {
    await renderApp({ location: createGrantedLocation({ lat: 36.72, lng: 137.21 }) });

    await pressButton('Show');

    expect(getHeading('富山運河公園店')).toBeOnTheScreen();
  });

  test('follows the position on return to the foreground', async () => {
    const services = await renderApp({ location: createGrantedLocation(AT_KYOTO_STORE) });

    services.location.position = { lat: 35.658, lng: 139.699 };
    await returnToForeground();

    expect(screen.getByText('渋谷坂上店')).toBeOnTheScreen();
  });

  test('disappears once the permission is revoked', async () => {
    const services = await renderApp({ location: createGrantedLocation(AT_KYOTO_STORE) });

    services.location.permission = 'denied';
    await returnToForeground();

    expect(screen.queryByText('京都四条店')).not.toBeOnTheScreen();
  });
});
