import fc from 'fast-check';
import {
  findPrefectureCode,
  getPrefecture,
  PREFECTURES,
} from '../../../src/domain/geography/prefectures';

test('PREFECTURES has the codes 1 to 47 in order', () => {
  expect(PREFECTURES.map(({ code }) => code)).toEqual(
    Array.from({ length: 47 }, (_, index) => index + 1)
  );
});

test('getPrefecture returns the prefecture of a code', () => {
  expect(getPrefecture(16)).toMatchObject({ code: 16, nameJa: '富山県', nameEn: 'Toyama' });
});

describe('findPrefectureCode', () => {
  test.each([
    ['東京都渋谷区1-1', 13],
    ['京都府 京都市', 26],
    ['〒150-0001 東京都渋谷区', 13],
    ['〒２２０－００１１　神奈川県横浜市', 14],
    ['0600001北海道札幌市', 1],
    [' 東京 ', 13],
    ['京都', 26],
    ['TOKYO', 13],
    ['Kyoto', 26],
    ['Osaka Prefecture', 27],
    ['Hyōgo-ken', 28],
  ])('reads "%s" as %i', (text, expected) => {
    expect(findPrefectureCode(text)).toBe(expected);
  });

  test.each(['', '渋谷区1-1', '東京タワー', 'Tokyo Tower', '北海'])(
    'returns null for "%s"',
    (text) => {
      expect(findPrefectureCode(text)).toBeNull();
    }
  );

  test('ignores whatever follows a full name', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...PREFECTURES),
        fc.string(),
        ({ nameJa, code }, suffix) => findPrefectureCode(nameJa + suffix) === code
      )
    );
  });
});
