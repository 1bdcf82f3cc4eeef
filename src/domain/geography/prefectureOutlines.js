import outlines from '../../data/prefectureOutlines.json';

/** Returns the outer ring of each of a prefecture's land masses, as lists of `[lng, lat]`. */
export function getOutlineRings(prefectureCode) {
  const { coordinates } = outlines.features[prefectureCode - 1].geometry;
  return coordinates.map(([outerRing]) => outerRing);
}
