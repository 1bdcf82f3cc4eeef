import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { advanceTime } from '../../support/renderApp';

/** The centre of the 320 by 640 frame of the safe area mock. */
const CENTER = { x: 160, y: 320 };

async function fireGesture(testId, startEvent, endEvent, endState = State.END) {
  act(() =>
    fireGestureHandler(getByGestureTestId(testId), [
      { ...startEvent, state: State.BEGAN },
      { ...startEvent, state: State.ACTIVE },
      { ...endEvent, state: State.ACTIVE },
      { ...endEvent, state: endState },
    ])
  );
  await advanceTime();
}

export function pinchPhoto(scale) {
  const focalPoint = { focalX: CENTER.x, focalY: CENTER.y };
  return fireGesture('photo-pinch', { ...focalPoint, scale: 1 }, { ...focalPoint, scale });
}

export function doubleTapPhoto() {
  return fireGesture('photo-double-tap', CENTER, CENTER);
}

export function dragPhoto(translation, endState) {
  const startEvent = { translationX: 0, translationY: 0, velocityX: 0, velocityY: 0 };
  return fireGesture('photo-drag', startEvent, { ...startEvent, ...translation }, endState);
}

/** Returns `{ translateX, translateY, scale }`. */
export function getPhotoTransform() {
  return Object.assign({}, ...getAnimatedStyle(screen.getByTestId('current-photo')).transform);
}
