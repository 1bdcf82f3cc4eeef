import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { clampOffset, getZoomedOffset } from '../../domain/photos/viewerGeometry';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
// A pinch that ends below this scale returns to 1, which enables swiping again.
const MIN_ZOOMED_SCALE = 1.1;

export function usePhotoZoom(photo, viewport) {
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  function getOffsetAtScale(nextScale, point) {
    'worklet';
    const zoomedOffset = getZoomedOffset(offset.get(), nextScale / scale.get(), point, viewport);
    return clampOffset(zoomedOffset, nextScale, photo, viewport);
  }

  function animateToScale(nextScale, point) {
    'worklet';
    offset.set(withTiming(getOffsetAtScale(nextScale, point)));
    scale.set(withTiming(nextScale));
  }

  function panPhoto({ changeX, changeY }) {
    'worklet';
    const { x, y } = offset.get();
    offset.set(clampOffset({ x: x + changeX, y: y + changeY }, scale.get(), photo, viewport));
  }

  const pinchGesture = Gesture.Pinch()
    .withTestId('photo-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      offset.set(getOffsetAtScale(nextScale, { x: focalX, y: focalY }));
      scale.set(nextScale);
    })
    .onEnd(({ focalX, focalY }) => {
      if (scale.get() < MIN_ZOOMED_SCALE) animateToScale(1, { x: focalX, y: focalY });
    });

  const doubleTapGesture = Gesture.Tap()
    .withTestId('photo-double-tap')
    .numberOfTaps(2)
    .onEnd((event) => animateToScale(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE, event));

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: scale.get() },
    ],
  }));

  return { scale, panPhoto, pinchGesture, doubleTapGesture, zoomStyle };
}
