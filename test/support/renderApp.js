import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import App from '../../App';
import { syncCatalog } from '../../src/actions/syncCatalog';
import { startApp } from '../../src/bootstrap/startApp';
import { createFakeServices } from '../fakes/createFakeServices';
import FakeDateTimePicker from '../fakes/FakeDateTimePicker';
import FakeStoreMap from '../fakes/FakeStoreMap';
import { addVisit } from './actions';

const ANIMATION_TIMEOUT_MS = 600;

jest.useFakeTimers();

export const user = userEvent.setup();

/** Runs pending promises, then the timers of debounces and sheet animations. */
export async function advanceTime(durationMs = ANIMATION_TIMEOUT_MS) {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** `visits` are stored before the app starts. Other options go to createFakeServices. */
export async function createAppServices({ visits = [], ...serviceOptions } = {}) {
  const services = await createFakeServices({
    haptics: { playSuccess: jest.fn(), playSelection: jest.fn() },
    splashScreen: { hideSplash: jest.fn() },
    urlLauncher: { openWebPage: jest.fn(), openDirections: jest.fn(), openAppSettings: jest.fn() },
    DateTimePicker: FakeDateTimePicker,
    StoreMap: FakeStoreMap,
    ...serviceOptions,
  });
  if (visits.length > 0) {
    const { context } = await startApp(services);
    await syncCatalog(context);
    for (const visit of visits) await addVisit(context, visit);
  }
  return services;
}

export async function launchApp(services) {
  render(<App services={services} />);
  await advanceTime();
}

export async function renderApp(options) {
  const services = await createAppServices(options);
  await launchApp(services);
  return services;
}

export async function restartApp(services) {
  screen.unmount();
  await launchApp(services);
}

export async function pressElement(element) {
  await user.press(element);
  await advanceTime();
}

export function pressButton(name) {
  return pressElement(screen.getByRole('button', { name }));
}

export function selectTab(name) {
  return pressElement(screen.getByRole('tab', { name }));
}

export function pressMarker(storeId) {
  return pressElement(screen.getByLabelText(new RegExp(`marker ${storeId}$`)));
}

export async function openScreen(name) {
  fireEvent.press(screen.getByRole('menuitem', { name, includeHiddenElements: true }));
  await advanceTime();
}

export async function longPressMap(position) {
  fireEvent(screen.getByTestId('store-map'), 'longPress', position);
  await advanceTime();
}
