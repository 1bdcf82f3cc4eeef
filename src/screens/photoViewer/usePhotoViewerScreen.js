import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getIndexAfterSwipe, isCloseSwipe } from '../../domain/photos/viewerGeometry';
import { usePhotoZoom } from './usePhotoZoom';

const MIN_DIRECTION_DISTANCE = 4;

/** A drag pans a zoomed photo. Otherwise its first direction decides: `page` or `close`. */
function selectDragMode({ translationX, translationY }, scale) {
  'worklet';
  if (scale > 1) return 'pan';
  if (Math.hypot(translationX, translationY) < MIN_DIRECTION_DISTANCE) return null;
  return Math.abs(translationX) > Math.abs(translationY) ? 'page' : 'close';
}

export function usePhotoViewerScreen({ photos, initialIndex }, viewport) {
  const navigation = useNavigation();
  const [index, setIndex] = useState(initialIndex);
  const { scale, panPhoto, pinchGesture, doubleTapGesture, zoomStyle } = usePhotoZoom(
    photos[index],
    viewport
  );
  const pagerX = useSharedValue(-initialIndex * viewport.width);
  const pagerY = useSharedValue(0);
  const dragMode = useSharedValue(null);
  const photoCount = photos.length;
  const closeViewer = () => navigation.goBack();

  function showPhoto(nextIndex) {
    'worklet';
    pagerX.set(withTiming(-nextIndex * viewport.width));
    pagerY.set(withTiming(0));
    scheduleOnRN(setIndex, nextIndex);
  }

  const dragGesture = Gesture.Pan()
    .withTestId('photo-drag')
    .averageTouches(true)
    .onStart(() => dragMode.set(null))
    .onChange((event) => {
      if (dragMode.get() === null || scale.get() > 1) {
        dragMode.set(selectDragMode(event, scale.get()));
      }
      if (dragMode.get() === 'pan') panPhoto(event);
      if (dragMode.get() === 'page') pagerX.set(event.translationX - index * viewport.width);
      if (dragMode.get() === 'close') pagerY.set(Math.max(event.translationY, 0));
    })
    .onEnd((event, isCompleted) => {
      if (isCompleted && dragMode.get() === 'close' && isCloseSwipe(event)) {
        scheduleOnRN(closeViewer);
      } else if (dragMode.get() === 'page') {
        showPhoto(getIndexAfterSwipe(event, index, photoCount, viewport));
      } else {
        showPhoto(index);
      }
    });

  const pagerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: pagerX.get() }, { translateY: pagerY.get() }],
  }));
  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - pagerY.get() / viewport.height }));
  const gesture = Gesture.Race(doubleTapGesture, Gesture.Simultaneous(pinchGesture, dragGesture));

  return { index, showPhoto, gesture, zoomStyle, pagerStyle, backdropStyle };
}
