import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { emitEvent, openStoreDetail, pressButton, renderApp } from '../support/renderApp';
import { doubleTapPhoto, dragPhoto, getPhotoTransform, pinchPhoto } from './support/photoGestures';

function getViewer() {
  return screen.getByRole('adjustable');
}

beforeEach(async () => {
  await renderApp({ visits: [{ storeId: 'toyama-park', photoNames: ['a', 'b', 'c'] }] });
  await openStoreDetail('toyama-park');
  await pressButton('Photo 2 of 3');
});

test('opens on the tapped photo, with its date', () => {
  expect(screen.getByText('Jan 9, 2027 · 2/3')).toBeOnTheScreen();
});

test('zooms in on a double tap', async () => {
  await doubleTapPhoto();

  expect(getPhotoTransform().scale).toBe(2.5);
});

test('zooms out on a second double tap', async () => {
  await doubleTapPhoto();
  await doubleTapPhoto();

  expect(getPhotoTransform().scale).toBe(1);
});

test('limits a pinch to a scale of 5', async () => {
  await pinchPhoto(20);

  expect(getPhotoTransform().scale).toBe(5);
});

test('pans a zoomed photo no further than its edge', async () => {
  await pinchPhoto(2);
  await dragPhoto({ translationX: -500 });

  expect(getPhotoTransform().translateX).toBe(-160);
});

test('stays open when a zoomed photo is dragged down', async () => {
  await pinchPhoto(2);
  await dragPhoto({ translationY: 300 });

  expect(getViewer()).toHaveAccessibleName('Photo 2 of 3');
});

test('stays open after a short drag down', async () => {
  await dragPhoto({ translationY: 40 });

  expect(getViewer()).toHaveAccessibleName('Photo 2 of 3');
});

test('stays open when the system cancels a drag down', async () => {
  await dragPhoto({ translationY: 200 }, State.CANCELLED);

  expect(getViewer()).toHaveAccessibleName('Photo 2 of 3');
});

test('shows the next photo after a swipe left', async () => {
  await dragPhoto({ translationX: -200 });

  expect(getViewer()).toHaveAccessibleName('Photo 3 of 3');
});

test('stops at the first photo', async () => {
  await dragPhoto({ translationX: 200 });
  await dragPhoto({ translationX: 200 });

  expect(getViewer()).toHaveAccessibleName('Photo 1 of 3');
});

test("shows the next photo on a screen reader's increment action", async () => {
  await emitEvent(getViewer(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(getViewer()).toHaveAccessibleName('Photo 3 of 3');
});
