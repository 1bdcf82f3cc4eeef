// These functions run on the UI thread, inside gesture callbacks.

const CLOSE_DISTANCE = 120;
const PAGE_TURN_FRACTION = 0.3;
// A fling counts as the distance that it would cover in this time.
const FLING_SECONDS = 0.15;

/** Limits `offset` so that a zoomed photo leaves no gap at an edge that it can cover. */
export function clampOffset(offset, scale, photo, viewport) {
  'worklet';
  const fitScale = Math.min(viewport.width / photo.width, viewport.height / photo.height);
  const maxX = Math.max((photo.width * fitScale * scale - viewport.width) / 2, 0);
  const maxY = Math.max((photo.height * fitScale * scale - viewport.height) / 2, 0);
  return {
    x: Math.min(Math.max(offset.x, -maxX), maxX),
    y: Math.min(Math.max(offset.y, -maxY), maxY),
  };
}

/** Returns the offset that keeps the photo still under `point` as its scale is multiplied. */
export function getZoomedOffset(offset, scaleChange, point, viewport) {
  'worklet';
  const x = point.x - viewport.width / 2;
  const y = point.y - viewport.height / 2;
  return { x: x - (x - offset.x) * scaleChange, y: y - (y - offset.y) * scaleChange };
}

export function isCloseSwipe({ translationY, velocityY }) {
  'worklet';
  return translationY + velocityY * FLING_SECONDS > CLOSE_DISTANCE;
}

export function getIndexAfterSwipe({ translationX, velocityX }, index, photoCount, viewport) {
  'worklet';
  const distance = translationX + velocityX * FLING_SECONDS;
  if (Math.abs(distance) < viewport.width * PAGE_TURN_FRACTION) return index;
  return Math.min(Math.max(index - Math.sign(distance), 0), photoCount - 1);
}
