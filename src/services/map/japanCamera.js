import { JAPAN_BOUNDS, JAPAN_FIT_PADDING, MIN_ZOOM } from '../../constants/map';

// The width of the world at zoom 0, in points.
const WORLD_SIZE = 512;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the Web Mercator y of a latitude, on the scale of degrees of longitude. */
function projectLatitude(lat) {
  return Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

function unprojectLatitude(y) {
  return Math.atan(Math.sinh(y * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

/**
 * Returns the camera that fits Japan into a map of the given size. Mapbox can fit bounds itself,
 * but the padding then stays on the camera and offsets the centres that it reports.
 */
export function getJapanCamera({ width, height }) {
  const { west, south, east, north } = JAPAN_BOUNDS;
  const { top, right, bottom, left } = JAPAN_FIT_PADDING;
  const northY = projectLatitude(north);
  const southY = projectLatitude(south);

  const fittingScale = Math.min(
    (width - left - right) / (east - west),
    (height - top - bottom) / (northY - southY)
  );
  const pointsPerDegree = Math.max(fittingScale, (WORLD_SIZE * 2 ** MIN_ZOOM) / 360);
  const centerY = (northY + southY) / 2 + (top - bottom) / 2 / pointsPerDegree;

  return {
    lat: unprojectLatitude(centerY),
    lng: (west + east) / 2 + (right - left) / 2 / pointsPerDegree,
    zoom: Math.log2((pointsPerDegree * 360) / WORLD_SIZE),
  };
}
