import { isPointInPolygon } from 'geolib';
import { getPointDistance, projectRing, toPathData, transformRings } from './planarGeometry';
import { getOutlineRings } from './prefectureOutlines';
import { PREFECTURES } from './prefectures';

/** The size of the map in its own units. */
export const MAP_WIDTH = 320;
export const MAP_HEIGHT = 330;

/** The line that separates the Okinawa inset from the rest of the map. */
export const INSET_LINE_PATH_DATA = 'M220 324V276L252 244H314';

const OKINAWA_CODE = 47;
const MAX_TAP_DISTANCE = 20;

// A frame draws the land within its bounds around `center`, at `scale` units per degree of latitude.
const MAIN_FRAME = {
  bounds: { west: 128.5, south: 30.9, east: 145.9, north: 45.6 },
  center: [MAP_WIDTH / 2, MAP_HEIGHT / 2],
  scale: 22,
};
const OKINAWA_FRAME = {
  bounds: { west: 127.2, south: 26, east: 128.4, north: 26.9 },
  center: [270, 289],
  scale: 70,
};

let cachedShapes = null;

function isRingWithinBounds(ring, { west, south, east, north }) {
  return ring.every(([lng, lat]) => lng >= west && lng <= east && lat >= south && lat <= north);
}

function createShape({ code }) {
  const { bounds, center, scale } = code === OKINAWA_CODE ? OKINAWA_FRAME : MAIN_FRAME;
  const centerLng = (bounds.west + bounds.east) / 2;
  const centerLat = (bounds.south + bounds.north) / 2;
  const [projectedCenter] = projectRing([[centerLng, centerLat]], centerLat);
  const projectedRings = getOutlineRings(code)
    .filter((ring) => isRingWithinBounds(ring, bounds))
    .map((ring) => projectRing(ring, centerLat));
  const rings = transformRings(projectedRings, { from: projectedCenter, to: center, scale });
  return { code, rings, pathData: toPathData(rings) };
}

/** Returns `{ code, rings, pathData }` in map units for each prefecture, ordered by code. */
export function getMapShapes() {
  cachedShapes ??= PREFECTURES.map(createShape);
  return cachedShapes;
}

function findNearestPrefectureCode(point) {
  let nearest = { code: null, distance: MAX_TAP_DISTANCE };
  for (const { code, rings } of getMapShapes()) {
    const distance = Math.min(...rings.flat().map((vertex) => getPointDistance(vertex, point)));
    if (distance < nearest.distance) nearest = { code, distance };
  }
  return nearest.code;
}

/**
 * Returns the code of the prefecture at `point` (`[x, y]` in map units). Off the coast it is the
 * nearest prefecture, which enlarges the small ones' targets, and in the open sea it is null.
 */
export function findPrefectureCodeAtPoint(point) {
  const containingShape = getMapShapes().find(({ rings }) =>
    rings.some((ring) => isPointInPolygon(point, ring))
  );
  return containingShape?.code ?? findNearestPrefectureCode(point);
}
