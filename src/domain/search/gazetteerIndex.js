import { PREFECTURES } from '../geography/prefectures';
import { getRomajiKey } from './romajiKey';
import { getSearchKey } from './searchKey';
import { separateTokyoSuffix } from './separateTokyoSuffix';
import { extractWards } from './wards';

/** The romaji keys of what people type for each suffix of a Japanese name. */
const SUFFIX_ROMAJI_KEYS = {
  都: ['to', 'prefecture'],
  府: ['fu', 'prefecture'],
  県: ['ken', 'prefecture'],
  市: ['shi', 'city'],
  区: ['ku', 'ward', 'city'],
  町: ['machi', 'cho', 'town'],
  村: ['mura', 'son', 'village'],
  駅: ['eki', 'station'],
};
const CITY_SUFFIX = /[市区]$/;
const LATIN_NAME = /^[a-z ]+$/i;

/**
 * `nameKeys` is ` key1 key2 `. Keys contain no spaces, so one `includes` call finds an exact match
 * (` term `) or a prefix (` term`) among all of them. `searchText` is for substring matches, and
 * omits romaji, whose substrings are mostly coincidences (`kyoto` in `tokyotower`).
 */
function createEntry(place, { keys, romajiKeys = [], addressKey = '' }) {
  const joinedKeys = separateTokyoSuffix(keys.join(' '));
  return {
    place,
    nameKeys: ` ${joinedKeys} ${romajiKeys.join(' ')} `,
    searchText: `${joinedKeys} ${addressKey}`,
  };
}

/** Returns the keys of a name with and without its suffix: 渋谷駅, 渋谷, shibuya, shibuyaeki… */
function getNameKeys(name, nameEn) {
  const nameKey = getSearchKey(name);
  const suffixKeys = SUFFIX_ROMAJI_KEYS[name.slice(-1)] ?? [];
  const keys = suffixKeys.length > 0 ? [nameKey, nameKey.slice(0, -1)] : [nameKey];
  if (!nameEn) return { keys };
  const romajiKey = getRomajiKey(nameEn);
  return { keys, romajiKeys: [romajiKey, ...suffixKeys.map((suffixKey) => romajiKey + suffixKey)] };
}

function createPrefectureEntry({ nameJa: name, nameEn, code, lat, lng }) {
  const place = { name, nameEn, kind: 'prefecture', prefectureCode: code, lat, lng };
  return createEntry(place, getNameKeys(name, nameEn));
}

function createMunicipalityEntry([name, nameEn, prefectureCode, lat, lng]) {
  const place = { name, nameEn, kind: 'municipality', prefectureCode, lat, lng };
  return createEntry(place, getNameKeys(name, nameEn));
}

function createWardEntry({ name, wardName, prefectureCode, lat, lng }) {
  const place = { name, nameEn: null, kind: 'municipality', prefectureCode, lat, lng };
  return createEntry(place, { keys: [getSearchKey(name), ...getNameKeys(wardName, null).keys] });
}

function createStationEntry([shortName, prefectureCode, lat, lng, shortNameEn]) {
  const name = `${shortName}駅`;
  const nameEn = shortNameEn ? `${shortNameEn} Station` : null;
  const place = { name, nameEn, kind: 'station', prefectureCode, lat, lng };
  return createEntry(place, getNameKeys(name, shortNameEn));
}

function createLandmarkEntry([name, nameEn, prefectureCode, lat, lng, aliases], kind) {
  // Any word can start the query: `Skytree` finds Tokyo Skytree.
  const words = nameEn.split(' ');
  const englishNames = words.map((_, index) => words.slice(index).join(' '));
  const englishAliases = aliases.filter((alias) => LATIN_NAME.test(alias));
  const japaneseAliases = aliases.filter((alias) => !LATIN_NAME.test(alias));
  const place = { name, nameEn, kind, prefectureCode, lat, lng };
  return createEntry(place, {
    keys: [name, ...japaneseAliases].map(getSearchKey),
    romajiKeys: [...englishNames, ...englishAliases].map(getRomajiKey),
  });
}

function createStoreEntry({ id, name, address, prefectureCode, lat, lng }) {
  const place = { name, nameEn: null, kind: 'store', prefectureCode, lat, lng, storeId: id };
  return createEntry(place, {
    keys: [getSearchKey(name)],
    addressKey: separateTokyoSuffix(getSearchKey(address)),
  });
}

/**
 * Indexes the bundled places and the open `stores`. The entries are ordered by prominence, which
 * breaks ties between equally good matches.
 */
export function buildGazetteerIndex(stores) {
  // Required here so that the file is evaluated on the first search, not at startup.
  const gazetteer = require('../../data/gazetteer.json');
  const openStores = stores.filter((store) => store.status !== 'closed');
  const municipalities = gazetteer.municipalities.map(createMunicipalityEntry);
  const stations = gazetteer.stations.map(createStationEntry);

  return [
    ...PREFECTURES.map(createPrefectureEntry),
    ...municipalities.filter(({ place }) => CITY_SUFFIX.test(place.name)),
    // Only the main stations have an English name.
    ...stations.filter(({ place }) => place.nameEn),
    ...gazetteer.landmarks.map((row) => createLandmarkEntry(row, 'landmark')),
    ...gazetteer.airports.map((row) => createLandmarkEntry(row, 'airport')),
    ...extractWards(openStores).map(createWardEntry),
    ...municipalities.filter(({ place }) => !CITY_SUFFIX.test(place.name)),
    ...stations.filter(({ place }) => !place.nameEn),
    ...openStores.map(createStoreEntry),
  ];
}
