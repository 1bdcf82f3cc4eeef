import { getRomajiKey, transliterateToRomajiKey } from '../../../src/domain/search/romajiKey';

test.each([
  ['Tōkyō', 'tokyo'],
  ['toukyou', 'tokyo'],
  ['Oosaka', 'osaka'],
  ['Fuchuu', 'fuchu'],
  ['Namba', 'nanba'],
  ['Shin-Osaka', 'shinosaka'],
])('getRomajiKey folds %s to %s', (text, expected) => {
  expect(getRomajiKey(text)).toBe(expected);
});

test.each([
  ['とうきょう', 'tokyo'],
  ['サッポロ', 'sapporo'],
  ['しんおおさか', 'shinosaka'],
  ['しぶや駅', 'shibuyaeki'],
])('transliterateToRomajiKey converts %s to %s', (text, expected) => {
  expect(transliterateToRomajiKey(text)).toBe(expected);
});

test.each(['渋谷', '109', '-'])('transliterateToRomajiKey returns null for %s', (text) => {
  expect(transliterateToRomajiKey(text)).toBeNull();
});
