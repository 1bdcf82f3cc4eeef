// A point is `[x, y]` in a plane whose y axis points down, and a ring is a closed list of points.

const DEGREES_TO_RADIANS = Math.PI / 180;

/** Projects a ring of `[lng, lat]` so that shapes keep their proportions at `referenceLat`. */
export function projectRing(ring, referenceLat) {
  const lngScale = Math.cos(referenceLat * DEGREES_TO_RADIANS);
  return ring.map(([lng, lat]) => [lng * lngScale, -lat]);
}

function getBoundingBox(points) {
  const xValues = points.map((point) => point[0]);
  const yValues = points.map((point) => point[1]);
  return {
    left: Math.min(...xValues),
    top: Math.min(...yValues),
    right: Math.max(...xValues),
    bottom: Math.max(...yValues),
  };
}

export function getBoundingBoxCenter(points) {
  const { left, top, right, bottom } = getBoundingBox(points);
  return [(left + right) / 2, (top + bottom) / 2];
}

export function getPointDistance(first, second) {
  return Math.hypot(first[0] - second[0], first[1] - second[1]);
}

/** Scales `rings` about the point `from`, and moves that point to `to`. */
export function transformRings(rings, { from, to, scale }) {
  return rings.map((ring) =>
    ring.map(([x, y]) => [to[0] + (x - from[0]) * scale, to[1] + (y - from[1]) * scale])
  );
}

/** Returns the `d` attribute of an SVG path that draws `rings`. */
export function toPathData(rings) {
  return rings
    .map((ring) => `M${ring.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`)
    .join('');
}
