import prefectures from '../../data/prefectures.json';

/** The 47 prefectures, ordered by code. `lat` and `lng` locate the capital. */
export const PREFECTURES = prefectures;

const POSTAL_CODE_PREFIX = /^〒?\s*[0-9０-９]{3}[-－−‐ー]?[0-9０-９]{4}\s*/;
const JAPANESE_SUFFIX = /[都府県]$/;
const ENGLISH_SUFFIX = /[\s-](prefecture|metropolis|ken|fu|to)$/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

const CODES_BY_FULL_NAME = new Map(PREFECTURES.map(({ nameJa, code }) => [nameJa, code]));
const CODES_BY_SHORT_NAME = new Map(
  PREFECTURES.flatMap(({ nameJa, nameEn, code }) => [
    [nameJa.replace(JAPANESE_SUFFIX, ''), code],
    [nameEn.toLowerCase(), code],
  ])
);

export function getPrefecture(code) {
  return PREFECTURES[code - 1];
}

/** Trims `address` and removes a leading postal code. */
export function removePostalCode(address) {
  return address.trim().replace(POSTAL_CODE_PREFIX, '');
}

function toShortName(text) {
  return text
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(ENGLISH_SUFFIX, '');
}

/**
 * Returns the code of the prefecture that starts the address `text` (`〒150-0001 東京都渋谷区…`) or
 * that `text` names (`東京`, `Osaka Prefecture`), or null.
 */
export function findPrefectureCode(text) {
  const address = removePostalCode(text);
  // Every full name has three or four characters.
  return (
    CODES_BY_FULL_NAME.get(address.slice(0, 3)) ??
    CODES_BY_FULL_NAME.get(address.slice(0, 4)) ??
    CODES_BY_SHORT_NAME.get(toShortName(address)) ??
    null
  );
}
