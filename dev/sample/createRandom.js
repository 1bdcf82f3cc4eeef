import seedrandom from 'seedrandom/lib/alea';

/** Returns seeded random functions, so that the sample data is the same on every run. */
export function createRandom(seed) {
  const getFraction = seedrandom(seed);
  const getInteger = (min, max) => min + Math.floor(getFraction() * (max - min + 1));
  const pickItem = (items) => items[getInteger(0, items.length - 1)];
  return { getFraction, getInteger, pickItem };
}
