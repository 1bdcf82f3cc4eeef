import { toRomaji } from 'wanakana';
import { getSearchKey } from './searchKey';

const ACCENTS_AND_SEPARATORS = /[\u0300-\u036f]|[\s.,/'’-]/g;
const LATIN_LETTERS = /^[a-z]+$/;

/**
 * Returns the Latin `text` without the differences between romanizations: `Tōkyō` and `toukyou`
 * are both `tokyo`, and `Namba` is `nanba`.
 */
export function getRomajiKey(text) {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(ACCENTS_AND_SEPARATORS, '')
    .replace(/o[ou]+/g, 'o')
    .replace(/uu+/g, 'u')
    .replace(/m(?=[bmp])/g, 'n');
}

/** Returns the romaji key of kana or Latin `text`, or null when it has kanji or digits. */
export function transliterateToRomajiKey(text) {
  const romajiKey = getRomajiKey(toRomaji(getSearchKey(text).replace(/駅$/, 'えき')));
  return LATIN_LETTERS.test(romajiKey) ? romajiKey : null;
}
