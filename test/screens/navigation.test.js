import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal, Platform } from 'react-native';
import { createFakePlaceSearch } from '../../dev/fakes/fakePlaceSearch';
import {
  advanceTime,
  enterText,
  getButton,
  getHeading,
  openCheckInForm,
  openScreen,
  openStoreDetail,
  pressButton,
  pressMarker,
  queryButton,
  renderApp,
  restartApp,
  saveWithRating,
} from '../support/renderApp';

/** A native modal receives the back button instead of BackHandler. */
async function pressHardwareBack() {
  const modal = screen.UNSAFE_queryAllByType(Modal).find(({ props }) => props.visible);
  act(() => {
    if (modal) modal.props.onRequestClose();
    else DeviceEventEmitter.emit('hardwareBackPress');
  });
  await advanceTime();
}

let services;

beforeEach(async () => {
  services = await renderApp({
    placeSearch: createFakePlaceSearch(),
    visits: [{ storeId: 'kyoto', photoNames: ['latte'] }],
  });
});

test('the drawer has five entries', () => {
  const items = screen.getAllByRole('menuitem', { includeHiddenElements: true });

  expect(items.map(({ props }) => props.accessibilityLabel)).toEqual([
    'Map',
    'Search',
    'History',
    'Review',
    'Settings',
  ]);
});

if (Platform.OS === 'android') {
  describe("Android's back button", () => {
    test('closes the marker sheet before leaving the map', async () => {
      await openScreen('Settings');
      await openScreen('Map');
      await pressMarker('kyoto');

      await pressHardwareBack();

      expect(queryButton('Details')).not.toBeOnTheScreen();
      expect(getButton('My location')).toBeOnTheScreen();
    });

    test('closes the map style sheet', async () => {
      await pressButton('Map style');

      await pressHardwareBack();

      expect(screen.queryByText('Aerial')).not.toBeOnTheScreen();
    });

    test('closes the place search results', async () => {
      await enterText('Search a region or landmark', 'zzz');

      await pressHardwareBack();

      expect(screen.queryByText('No places found')).not.toBeOnTheScreen();
    });

    test('closes the History filter before leaving History', async () => {
      await openScreen('History');
      await pressButton('Search visits');

      await pressHardwareBack();

      expect(getButton('Search visits')).toBeOnTheScreen();
    });

    test('leaves History when a deletion has removed the open filter', async () => {
      await openScreen('History');
      await pressButton('Search visits');
      await pressButton(/^京都四条店/);
      await pressButton('Delete visit');
      await pressButton('Delete');

      await pressHardwareBack();

      expect(getButton('My location')).toBeOnTheScreen();
    });

    test('closes the photo viewer and stays on Store detail', async () => {
      await openStoreDetail('kyoto');
      await pressButton('Photo 1 of 1');

      await pressHardwareBack();

      expect(screen.getByLabelText('Visits: 1')).toBeOnTheScreen();
    });

    test('asks before leaving a changed form', async () => {
      await openCheckInForm();
      await pressButton('4 stars');

      await pressHardwareBack();

      expect(getHeading('Discard this check-in?')).toBeOnTheScreen();
    });

    test('closes the discard prompt and keeps the form', async () => {
      await openCheckInForm();
      await pressButton('4 stars');
      await pressButton('Close');

      await pressHardwareBack();

      expect(getButton('4 stars')).toBeSelected();
    });

    test('closes the discard prompt of a restored form', async () => {
      await openCheckInForm();
      await pressButton('4 stars');
      await restartApp(services);
      await pressButton('Close');

      await pressHardwareBack();

      expect(getButton('4 stars')).toBeSelected();
    });

    test('closes the deletion prompt and stays on Visit detail', async () => {
      await openScreen('History');
      await pressButton(/^京都四条店/);
      await pressButton('Delete visit');

      await pressHardwareBack();

      expect(getButton('Edit visit')).toBeOnTheScreen();
    });

    test('closes the celebration and stays on Store detail', async () => {
      await openCheckInForm();
      await saveWithRating();

      await pressHardwareBack();

      expect(screen.getByLabelText('Visits: 1')).toBeOnTheScreen();
    });
  });
}
