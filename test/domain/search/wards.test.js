import { extractWards } from '../../../src/domain/search/wards';

function createStore(address, prefectureCode, lat = 35.5) {
  return { address, prefectureCode, lat, lng: 139.5 };
}

test.each([
  ['神奈川県 横浜市青葉区 1-1', 14, '横浜市青葉区'],
  ['〒604-0000 京都府京都市中京区1-1', 26, '京都市中京区'],
  ['横浜市保土ケ谷区1-1', 14, '横浜市保土ケ谷区'],
])('extracts the ward of %s', (address, prefectureCode, expected) => {
  expect(extractWards([createStore(address, prefectureCode)])).toMatchObject([{ name: expected }]);
});

test('does not mistake a plot number for a ward', () => {
  expect(extractWards([createStore('神奈川県 藤沢市 北部区画1', 14)])).toEqual([]);
});

test('locates a ward at the centre of its stores', () => {
  const stores = [createStore('横浜市西区1', 14, 35.4), createStore('横浜市西区2', 14, 35.6)];

  expect(extractWards(stores)).toMatchObject([
    { lat: expect.closeTo(35.5), lng: expect.closeTo(139.5) },
  ]);
});
