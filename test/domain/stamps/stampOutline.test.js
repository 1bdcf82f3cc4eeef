import { PREFECTURES } from '../../../src/domain/geography/prefectures';
import { getStampOutline } from '../../../src/domain/stamps/stampOutline';

function getRadius(pathData) {
  const points = pathData.split(/[MLZ]/).filter(Boolean);
  return Math.max(...points.map((point) => Math.hypot(...point.split(' ').map(Number))));
}

function countRings(pathData) {
  return pathData.match(/M/g).length;
}

test('scales every prefecture to a radius of 51', () => {
  const radii = PREFECTURES.map(({ code }) => Math.round(getRadius(getStampOutline(code))));

  expect(new Set(radii)).toEqual(new Set([51]));
});

test('drops the distant islands of Tokyo', () => {
  expect(countRings(getStampOutline(13))).toBe(1);
});

test('keeps Sado beside Niigata', () => {
  expect(countRings(getStampOutline(15))).toBe(2);
});
