import { getAreaOfPolygon } from 'geolib';
import {
  getBoundingBoxCenter,
  getPointDistance,
  projectRing,
  toPathData,
  transformRings,
} from '../geography/planarGeometry';
import { getOutlineRings } from '../geography/prefectureOutlines';
import { getPrefecture } from '../geography/prefectures';

const OUTLINE_RADIUS = 51;

// An island further than this multiple of the mainland's radius would shrink the mainland too much.
const MAX_ISLAND_DISTANCE_RATIO = 1.25;
// A smaller island is a speck that only pulls the outline off centre.
const MIN_ISLAND_AREA_RATIO = 0.003;

const pathDataByCode = new Map();

function getMaxDistance(points, center) {
  return Math.max(...points.map((point) => getPointDistance(point, center)));
}

function getRingsNearMainland(prefectureCode) {
  const rings = getOutlineRings(prefectureCode);
  const areas = rings.map((ring) => getAreaOfPolygon(ring));
  const projectedRings = rings.map((ring) => projectRing(ring, getPrefecture(prefectureCode).lat));
  const mainlandArea = Math.max(...areas);
  const mainland = projectedRings[areas.indexOf(mainlandArea)];
  const center = getBoundingBoxCenter(mainland);
  const maxDistance = getMaxDistance(mainland, center) * MAX_ISLAND_DISTANCE_RATIO;
  return projectedRings
    .filter((_, index) => areas[index] >= mainlandArea * MIN_ISLAND_AREA_RATIO)
    .filter((ring) => getMaxDistance(ring, center) <= maxDistance);
}

function createPathData(prefectureCode) {
  const rings = getRingsNearMainland(prefectureCode);
  const points = rings.flat();
  const center = getBoundingBoxCenter(points);
  const scale = OUTLINE_RADIUS / getMaxDistance(points, center);
  return toPathData(transformRings(rings, { from: center, to: [0, 0], scale }));
}

/** Returns the SVG path data of a prefecture, fitted within `OUTLINE_RADIUS` of the origin. */
export function getStampOutline(prefectureCode) {
  if (!pathDataByCode.has(prefectureCode)) {
    pathDataByCode.set(prefectureCode, createPathData(prefectureCode));
  }
  return pathDataByCode.get(prefectureCode);
}
