// Place names spell one particle as ヶ, ケ or が (茅ヶ崎, 茅ケ崎, 自由が丘).
const PARTICLE_BETWEEN_KANJI = /([一-鿿々])ケ(?=[一-鿿])/g;
const SMALL_PARTICLE = /[ヶヵゖゕ]/g;
const KATAKANA = /[ァ-ヴ]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

function toHiragana(katakanaCharacter) {
  return String.fromCharCode(katakanaCharacter.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET);
}

/**
 * Returns `text` without the differences that people do not mean: width, case, kana script and
 * spaces. `visits.comment_key` stores this key, so a change here needs a migration.
 */
export function getSearchKey(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s+/g, '')
    .replace(PARTICLE_BETWEEN_KANJI, '$1が')
    .replace(SMALL_PARTICLE, 'が')
    .replace(KATAKANA, toHiragana);
}

/** Returns the key of each space-separated term of `query`. */
export function getSearchTerms(query) {
  return query.split(/\s+/).map(getSearchKey).filter(Boolean);
}
