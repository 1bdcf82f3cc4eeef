import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { AppState } from 'react-native';
import App from '../../App';
import { syncCatalog } from '../../src/actions/syncCatalog';
import { startApp } from '../../src/bootstrap/startApp';
import { createFakeServices } from '../fakes/createFakeServices';
import FakeDateTimePicker from '../fakes/FakeDateTimePicker';
import FakeStoreMap from '../fakes/FakeStoreMap';
import { addVisit } from './actions';

const ANIMATION_TIMEOUT_MS = 600;

jest.useFakeTimers();

const appStateListeners = new Set();

AppState.addEventListener.mockImplementation((eventName, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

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

/** The drawer's `aria-hidden` is an animated prop, which the test renderer never updates. */
export async function openScreen(name) {
  const items = screen.getAllByRole('menuitem', { includeHiddenElements: true });
  await emitEvent(
    items.find((item) => getLabel(item) === name),
    'press'
  );
}

export async function longPressMap(position) {
  fireEvent(screen.getByTestId('store-map'), 'longPress', position);
  await advanceTime();
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

export function getHeading(name) {
  return screen.getByRole('heading', { name });
}

function getLabel({ props }) {
  return props['aria-label'] ?? props.accessibilityLabel;
}

/** Returns the accessibility labels that match `pattern`, in rendering order. */
export function listLabels(pattern) {
  return screen.queryAllByLabelText(pattern).map(getLabel);
}

function getRowIndex(element) {
  return element.props.index ?? getRowIndex(element.parent);
}

/** Like listLabels, in the order of a FlashList's data, which recycling does not render in. */
export function listRowLabels(pattern) {
  return screen
    .queryAllByLabelText(pattern)
    .sort((first, second) => getRowIndex(first) - getRowIndex(second))
    .map(getLabel);
}

export function selectOption(name) {
  return pressElement(screen.getByRole('radio', { name }));
}

export async function emitEvent(element, eventName, ...eventArguments) {
  fireEvent(element, eventName, ...eventArguments);
  await advanceTime();
}

export function enterText(label, text) {
  return emitEvent(screen.getByLabelText(label), 'changeText', text);
}

/** Delivers both presses before the next render. */
export async function doublePressButton(name) {
  const button = getButton(name);
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();
}

export async function openStoreDetail(storeId) {
  await pressMarker(storeId);
  await pressButton('Details');
}

export async function openCheckInForm(storeId = 'toyama-park') {
  await pressMarker(storeId);
  await pressButton('Check in');
}

export async function saveWithRating() {
  await pressButton('4 stars');
  await pressButton('Save');
}

export async function returnToForeground() {
  act(() => appStateListeners.forEach((listener) => listener('active')));
  await advanceTime();
}

export async function setOffline(services, isOffline) {
  act(() => services.network.setOffline(isOffline));
  await advanceTime();
}

/** Returns what a picker returns for an image. An empty `content` is unreadable. */
export function createPickedPhoto(services, content, takenAt = null) {
  return { uri: services.fileStorage.addTemporaryFile(content), takenAt };
}
