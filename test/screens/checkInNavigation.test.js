import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeLocation } from '../../dev/fakes/fakeLocation';
import {
  emitEvent,
  getButton,
  longPressMap,
  openCheckInForm,
  openScreen,
  pressButton,
  pressMarker,
  renderApp,
  restartApp,
  saveWithRating,
} from '../support/renderApp';

async function openFromStoreList() {
  await openScreen('Search');
  await pressButton(/^京都四条店/);
  await pressButton('Check in');
}

async function openFromLongPress() {
  await longPressMap({ lat: 35.004, lng: 135.765 });
  await pressButton(/^京都四条店/);
}

async function openFromRestart(services) {
  await openCheckInForm('kyoto');
  await pressButton('1 star');
  await restartApp(services);
}

describe.each([
  ['the marker sheet', () => openCheckInForm('kyoto')],
  ['the nearest-store card', () => pressButton('Check in')],
  ['Store detail', openFromStoreList],
  ['a long press', openFromLongPress],
  ['a restored draft', openFromRestart],
])('a check-in from %s', (entryPoint, openForm) => {
  test("ends on Store detail, one step from the drawer's screen", async () => {
    const location = createFakeLocation({
      permission: 'granted',
      position: { lat: 35.004, lng: 135.765 },
    });
    await openForm(await renderApp({ location }));

    await saveWithRating();
    await pressButton('Done');
    expect(screen.getByLabelText('Visits: 1')).toBeOnTheScreen();

    await pressButton('Back');
    expect(getButton('Open menu')).toBeOnTheScreen();
  });
});

test('closes without a prompt when a double tap opened the form', async () => {
  await renderApp();
  await pressMarker('kyoto');
  const button = getButton('Check in');
  // The second press lands while the form slides in.
  fireEvent.press(button);
  await emitEvent(button, 'press');

  await pressButton('Close');

  expect(screen.queryByText('Discard this check-in?')).not.toBeOnTheScreen();
  expect(getButton('My location')).toBeOnTheScreen();
});
