import { findNearest, isPointWithinRadius } from 'geolib';
import trainData from 'japan-train-data';
import { readTable } from './sourceFiles.js';

const SAME_STATION_RADIUS_METERS = 1500;

/** Converts `獨協大学前駅〈草加松原〉` to `獨協大学前`, and `ＪＲ難波` to `JR難波`. */
function normalizeStationName(name) {
  return name
    .normalize('NFKC')
    .replace(/[(〈].*$/, '')
    .replace(/駅$/, '');
}

function findAddressPrefecture(location, prefectures) {
  return prefectures.find(({ nameJa }) => nameJa === location.administrativeArea1?.ja);
}

/**
 * The source's `prefecture` is any prefecture that the line crosses, so the address decides.
 * A station with a missing or corrupt address takes that of the nearest station.
 */
function getPrefectureCode(location, prefectures) {
  const prefecture = findAddressPrefecture(location, prefectures);
  if (prefecture) return prefecture.code;
  const candidates = trainData.stations
    .map((row) => row.location)
    .filter((candidate) => findAddressPrefecture(candidate, prefectures));
  return findAddressPrefecture(findNearest(location, candidates), prefectures).code;
}

/** The source repeats a station for each of its lines. */
function readDistinctStations(prefectures) {
  const stationsByName = new Map();
  for (const row of trainData.stations) {
    const nameJa = normalizeStationName(row.name.ja);
    const position = { lat: row.location.lat, lng: row.location.lng };
    const homonyms = stationsByName.get(nameJa) ?? [];
    const isDuplicate = homonyms.some((station) =>
      isPointWithinRadius(station, position, SAME_STATION_RADIUS_METERS)
    );
    if (isDuplicate) continue;
    const prefectureCode = getPrefectureCode(row.location, prefectures);
    const station = { nameJa, prefectureCode, ...position, lineCount: row.lines.length };
    stationsByName.set(nameJa, [...homonyms, station]);
  }
  return [...stationsByName.values()].flat();
}

/**
 * Returns every station, those with the most lines first. The source's English names are machine
 * translations, so `nameEn` comes from our table or from the municipality of the same name.
 */
export function buildStations(prefectures, municipalities) {
  const englishNames = new Map();
  for (const { prefectureCode, nameJa, nameEn } of municipalities) {
    englishNames.set(`${prefectureCode}:${nameJa.slice(0, -1)}`, nameEn);
  }
  for (const { prefectureCode, nameJa, nameEn } of readTable('stationNames')) {
    englishNames.set(`${prefectureCode}:${nameJa}`, nameEn);
  }
  return readDistinctStations(prefectures)
    .map((station) => ({
      ...station,
      nameEn: englishNames.get(`${station.prefectureCode}:${station.nameJa}`),
    }))
    .sort((first, second) => second.lineCount - first.lineCount);
}
