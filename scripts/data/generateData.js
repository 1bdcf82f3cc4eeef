import { writeFileSync } from 'node:fs';
import { buildMunicipalities } from './municipalities.js';
import { buildOutlines } from './outlines.js';
import { readTable } from './sourceFiles.js';
import { buildStations } from './stations.js';

const OUTPUT_DIRECTORY = new URL('../../src/data/', import.meta.url);
// About 100 m, which is enough to centre a map.
const COORDINATE_DECIMALS = 3;

function roundPosition({ lat, lng }) {
  return [lat, lng].map((degrees) => Number(degrees.toFixed(COORDINATE_DECIMALS)));
}

function toPrefecture({ code, nameJa, nameEn, capital }, municipalities) {
  const [lat, lng] = roundPosition(
    municipalities.find((row) => row.prefectureCode === code && row.nameJa === capital)
  );
  return { code, nameJa, nameEn, lat, lng };
}

function toPlaceRow(place) {
  return [place.nameJa, place.nameEn, place.prefectureCode, ...roundPosition(place)];
}

function toStationRow(station) {
  const row = [station.nameJa, station.prefectureCode, ...roundPosition(station)];
  return station.nameEn ? [...row, station.nameEn] : row;
}

function toLandmarkRow(landmark) {
  return [...toPlaceRow(landmark), landmark.aliases?.split('|') ?? []];
}

function writeDataFile(fileName, data) {
  const json = `${JSON.stringify(data)}\n`;
  writeFileSync(new URL(fileName, OUTPUT_DIRECTORY), json);
  console.log(`Wrote src/data/${fileName} (${Buffer.byteLength(json)} bytes)`);
}

const prefectures = readTable('prefectures');
const municipalities = buildMunicipalities(prefectures);

writeDataFile(
  'prefectures.json',
  prefectures.map((prefecture) => toPrefecture(prefecture, municipalities))
);
writeDataFile('prefectureOutlines.json', buildOutlines(prefectures));
writeDataFile('gazetteer.json', {
  municipalities: municipalities.map(toPlaceRow),
  stations: buildStations(prefectures, municipalities).map(toStationRow),
  landmarks: readTable('landmarks').map(toLandmarkRow),
  airports: readTable('airports').map(toLandmarkRow),
});
