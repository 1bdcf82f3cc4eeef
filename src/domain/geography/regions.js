function createRegion(id, firstCode, lastCode) {
  const length = lastCode - firstCode + 1;
  return { id, prefectureCodes: Array.from({ length }, (_, index) => firstCode + index) };
}

/** Japan's eight regions, north to south. Okinawa is part of Kyushu, and Mie of Kansai. */
export const REGIONS = [
  createRegion('hokkaido', 1, 1),
  createRegion('tohoku', 2, 7),
  createRegion('kanto', 8, 14),
  createRegion('chubu', 15, 23),
  createRegion('kansai', 24, 30),
  createRegion('chugoku', 31, 35),
  createRegion('shikoku', 36, 39),
  createRegion('kyushu', 40, 47),
];

export function getRegion(prefectureCode) {
  return REGIONS.find((region) => region.prefectureCodes.includes(prefectureCode));
}
