import { isPointInPolygon } from 'geolib';
import { getOutlineRings } from '../../../src/domain/geography/prefectureOutlines';
import { PREFECTURES } from '../../../src/domain/geography/prefectures';

test.each([
  ['Sapporo', 1, [141.35, 43.06]],
  ['Shinjuku', 13, [139.7, 35.69]],
  ['Amami Oshima', 46, [129.4, 28.3]],
  ['Okinawa Island', 47, [128.22, 26.72]],
])('%s lies only in the outline of prefecture %i', (_, expectedCode, point) => {
  const prefectures = PREFECTURES.filter(({ code }) =>
    getOutlineRings(code).some((ring) => isPointInPolygon(point, ring))
  );

  expect(prefectures).toMatchObject([{ code: expectedCode }]);
});
