import fc from 'fast-check';
import { buildGazetteerIndex, findPlaces } from '../../../src/domain/search/placeSearch';

function createStore(fields) {
  return { prefectureCode: 13, lat: 35.55, lng: 139.54, status: 'open', ...fields };
}

const gazetteerIndex = buildGazetteerIndex([
  createStore({
    id: '1',
    name: 'こもれび坂店',
    address: '神奈川県 横浜市青葉区 若木台1-1',
    prefectureCode: 14,
  }),
  createStore({ id: '2', name: '渋谷テラス店', address: '東京都 渋谷区 2-2' }),
  createStore({ id: '3', name: 'まぼろし店', address: '東京都 港区 3-3', status: 'closed' }),
]);

function findNames(query) {
  return findPlaces(gazetteerIndex, query).map((place) => place.name);
}

test.each([
  ['渋谷', '渋谷区'],
  ['しぶや', '渋谷区'],
  ['Shibuya', '渋谷区'],
  ['Shibuya-ku', '渋谷区'],
  ['Tōkyō', '東京都'],
  ['とうきょう', '東京都'],
  ['Osaka Prefecture', '大阪府'],
  ['茅ケ崎', '茅ヶ崎市'],
  ['新宿駅', '新宿駅'],
  ['しんじゅくえき', '新宿駅'],
  ['JR新宿駅東口', '新宿駅'],
  ['Shibuya station', '渋谷駅'],
  ['Namba', '難波駅'],
  ['なんば', '難波駅'],
  ['金閣寺', '金閣寺'],
  ['きんかくじ', '金閣寺'],
  ['Mt. Fuji', '富士山'],
  ['Skytree', '東京スカイツリー'],
  ['羽田空港', '羽田空港'],
  ['KIX', '関西国際空港'],
  ['横浜市青葉区', '横浜市青葉区'],
  ['広島県安芸郡府中町', '府中町'],
  ['〒150-0001 東京都渋谷区神宮前9-9', '渋谷区'],
])('the first result for %s is %s', (query, expected) => {
  expect(findNames(query)[0]).toBe(expected);
});

test('lists both cities named 府中市', () => {
  expect(findPlaces(gazetteerIndex, '府中市')).toMatchObject([
    { name: '府中市', kind: 'municipality', prefectureCode: 13 },
    { name: '府中市', kind: 'municipality', prefectureCode: 34 },
  ]);
});

test.each([
  ['東京都 府中市', 13],
  ['東京都府中市', 13],
  ['広島 府中市', 34],
  ['Fuchu, Hiroshima', 34],
])('%s selects the 府中市 of prefecture %i', (query, prefectureCode) => {
  expect(findPlaces(gazetteerIndex, query)[0]).toMatchObject({ name: '府中市', prefectureCode });
});

test('falls back to the city for a ward with no store', () => {
  expect(findNames('神戸市北区')[0]).toBe('神戸市');
});

test('ranks exact names, then prefixes, then substrings', () => {
  expect(findNames('渋谷')).toEqual([
    '渋谷区',
    '渋谷駅',
    '渋谷スクランブル交差点',
    '渋谷テラス店',
    '高座渋谷駅',
  ]);
});

test('ranks a main station above a village of the same name', () => {
  expect(findNames('上野').slice(0, 2)).toEqual(['上野駅', '上野村']);
});

test.each(['京都', 'Kyoto'])('lists nothing in Tokyo for %s', (query) => {
  const prefectureCodes = findPlaces(gazetteerIndex, query).map((place) => place.prefectureCode);

  expect(prefectureCodes).not.toContain(13);
});

test('returns a store with its id', () => {
  expect(findPlaces(gazetteerIndex, 'コモレビ')).toEqual([
    {
      name: 'こもれび坂店',
      nameEn: null,
      kind: 'store',
      prefectureCode: 14,
      lat: 35.55,
      lng: 139.54,
      storeId: '1',
    },
  ]);
});

test('finds a store by its address', () => {
  expect(findNames('若木台')).toEqual(['こもれび坂店']);
});

test('omits a closed store', () => {
  expect(findNames('まぼろし店')).toEqual([]);
});

test.each(['', '　', 'zzzz'])('returns nothing for "%s"', (query) => {
  expect(findNames(query)).toEqual([]);
});

test('returns at most 12 distinct places for any query', () => {
  fc.assert(
    fc.property(fc.string({ maxLength: 4 }), (query) => {
      const places = findPlaces(gazetteerIndex, query);
      return places.length <= 12 && new Set(places).size === places.length;
    })
  );
});
