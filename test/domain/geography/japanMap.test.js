import { findPrefectureCodeAtPoint, getMapShapes } from '../../../src/domain/geography/japanMap';

test('draws land for all 47 prefectures', () => {
  expect(getMapShapes().filter(({ rings }) => rings.length > 0)).toHaveLength(47);
});

test('keeps all land within the 320 by 330 map', () => {
  const points = getMapShapes().flatMap(({ rings }) => rings.flat());

  expect(points.filter(([x, y]) => x < 0 || x > 320 || y < 0 || y > 330)).toEqual([]);
});

describe('findPrefectureCodeAtPoint', () => {
  test('returns the prefecture that contains the point', () => {
    expect(findPrefectureCodeAtPoint([174, 210])).toBe(20);
  });

  test('returns the nearest prefecture off the coast', () => {
    expect(findPrefectureCodeAtPoint([98, 278])).toBe(39);
  });

  test('returns Okinawa within the inset', () => {
    expect(findPrefectureCodeAtPoint([270, 289])).toBe(47);
  });

  test('returns null in the open sea', () => {
    expect(findPrefectureCodeAtPoint([40, 40])).toBeNull();
  });
});
