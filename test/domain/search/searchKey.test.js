import fc from 'fast-check';
import { getSearchKey, getSearchTerms } from '../../../src/domain/search/searchKey';

describe('getSearchKey', () => {
  test.each([
    ['full-width letters and digits', 'ＪＲ１号店', 'jr1号店'],
    ['katakana', 'イオン', 'いおん'],
    ['half-width katakana with voicing marks', 'ｶﾞｰﾃﾞﾝ', 'がーでん'],
    ['spaces of either width', '東京 駅　前', '東京駅前'],
    ['a small ヶ', '茅ヶ崎', '茅が崎'],
    ['a ケ between kanji', '茅ケ崎', '茅が崎'],
  ])('normalizes %s', (_, text, expected) => {
    expect(getSearchKey(text)).toBe(expected);
  });

  test('does not treat the ケ of a katakana word as a particle', () => {
    expect(getSearchKey('マーケット')).toBe('まーけっと');
  });
});

describe('getSearchTerms', () => {
  test('splits at spaces of either width', () => {
    expect(getSearchTerms(' イオン　札幌 1F ')).toEqual(['いおん', '札幌', '1f']);
  });

  test('returns only nonempty terms without whitespace', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (query) =>
        getSearchTerms(query).every((term) => /^\S+$/.test(term))
      )
    );
  });
});
