import { findPrefectureCode, getPrefecture, removePostalCode } from '../geography/prefectures';
import { transliterateToRomajiKey } from './romajiKey';
import { getSearchTerms } from './searchKey';
import { separateTokyoSuffix } from './separateTokyoSuffix';

export { buildGazetteerIndex } from './gazetteerIndex';

const MAX_RESULT_COUNT = 12;
const RANKS = { exactName: 0, namePrefix: 1, nameSubstring: 2, address: 3 };
const COMMAS = /[,，、]/g;
// The gazetteer names a town without its district: 府中町, not 安芸郡府中町.
const DISTRICT_BEFORE_TOWN = /[^\s都道府県]{1,4}郡(?=[^市]+[町村]$)/;

/** A term matches a name as typed, or through its romaji from the start of the name. */
function createTerm(text) {
  const key = separateTokyoSuffix(text);
  const romajiKey = transliterateToRomajiKey(text);
  return { key, romajiKey };
}

function filterEntries(entries, { key, romajiKey }) {
  const romajiPrefix = ` ${romajiKey}`;
  return entries.filter(
    (entry) =>
      entry.searchText.includes(key) || (romajiKey && entry.nameKeys.includes(romajiPrefix))
  );
}

function getKeyRank(nameKeys, key) {
  if (!nameKeys.includes(key)) return RANKS.address;
  if (!nameKeys.includes(` ${key}`)) return RANKS.nameSubstring;
  return nameKeys.includes(` ${key} `) ? RANKS.exactName : RANKS.namePrefix;
}

function getRank({ nameKeys }, { key, romajiKey }) {
  const rank = getKeyRank(nameKeys, key);
  return romajiKey ? Math.min(rank, getKeyRank(nameKeys, romajiKey)) : rank;
}

/** Returns the places that match all of `keys`. The last key, the most specific, sets the rank. */
function findMatches(entries, keys) {
  const terms = keys.map(createTerm);
  let matchingEntries = entries;
  for (const term of terms) {
    matchingEntries = filterEntries(matchingEntries, term);
  }
  const lastTerm = terms[terms.length - 1];
  return matchingEntries.map((entry) => ({ place: entry.place, rank: getRank(entry, lastTerm) }));
}

/** Reads `東京都府中市`, `東京 府中` or `Fuchu Tokyo` as a search within one prefecture. */
function findMatchesInPrefecture(gazetteerIndex, keys) {
  const prefectureKey = keys.find(findPrefectureCode);
  if (!prefectureKey) return [];
  const { code, nameJa } = getPrefecture(findPrefectureCode(prefectureKey));
  const remainder = prefectureKey.split(nameJa)[1];
  const otherKeys = [remainder, ...keys.filter((key) => key !== prefectureKey)].filter(Boolean);
  if (otherKeys.length === 0) return [];
  const entries = gazetteerIndex.filter((entry) => entry.place.prefectureCode === code);
  return findMatches(entries, otherKeys);
}

/**
 * Returns the places whose names occur within `text`, such as an address or `JR新宿駅東口`.
 * The longest name comes first, which puts a ward before its city.
 */
function findPlacesNamedInText(gazetteerIndex, text) {
  const prefectureCode = findPrefectureCode(text);
  return gazetteerIndex
    .filter((entry) => text.includes(entry.place.name))
    .map((entry) => entry.place)
    .filter((place) => place.kind !== 'prefecture')
    .filter((place) => prefectureCode === null || place.prefectureCode === prefectureCode)
    .sort((first, second) => second.name.length - first.name.length)
    .slice(0, MAX_RESULT_COUNT);
}

/**
 * Returns the places that match `query`, best first, as
 * `{ name, nameEn, kind, prefectureCode, lat, lng }`. A place of kind `store` also has `storeId`.
 */
export function findPlaces(gazetteerIndex, query) {
  const text = removePostalCode(query).replace(COMMAS, ' ').replace(DISTRICT_BEFORE_TOWN, '');
  const keys = getSearchTerms(text);
  if (keys.length === 0) return [];

  // Several words can be one name (`Tokyo Tower`) or separate terms (`イオン 札幌`).
  const matches = [
    ...findMatches(gazetteerIndex, [keys.join('')]),
    ...findMatchesInPrefecture(gazetteerIndex, keys),
    ...(keys.length > 1 ? findMatches(gazetteerIndex, keys) : []),
  ];
  if (matches.length === 0) return findPlacesNamedInText(gazetteerIndex, text.replace(/\s+/g, ''));

  const places = new Set();
  for (const { place } of matches.sort((first, second) => first.rank - second.rank)) {
    places.add(place);
    if (places.size === MAX_RESULT_COUNT) break;
  }
  return [...places];
}
