import {
  buildStoreNameIndex,
  matchStoreName,
} from '../../../src/domain/importExport/storeNameMatching';

const nameIndex = buildStoreNameIndex([
  { id: 'jiyugaoka-station', name: '自由が丘駅前店', prefectureCode: 13 },
  { id: 'ueno', name: 'ＪＲ上野駅・中央口店', prefectureCode: 13 },
  { id: 'fuchu-tokyo', name: '府中店', prefectureCode: 13 },
  { id: 'fuchu-hiroshima', name: '府中店', prefectureCode: 34 },
  { id: 'kamakura', name: '鎌倉店', prefectureCode: 14 },
  { id: 'kita-kamakura', name: '北鎌倉店', prefectureCode: 14 },
  { id: 'mall-1f', name: '港モール 1階店', prefectureCode: 14 },
  { id: 'mall-2f', name: '港モール 2階店', prefectureCode: 14 },
]);

test.each([
  ['自由が丘駅前', 'jiyugaoka-station'],
  ['自由ヶ丘 駅前店', 'jiyugaoka-station'],
  ['jr上野駅 中央口店', 'ueno'],
  ['港ﾓｰﾙ１階', 'mall-1f'],
])('matches the spelling %s', (name, storeId) => {
  expect(matchStoreName(nameIndex, name, null)).toEqual({ storeId });
});

test.each(['自由が丘店', '鎌倉駅前店'])(
  'neither matches nor suggests a neighbour of %s',
  (name) => {
    expect(matchStoreName(nameIndex, name, null)).toEqual({ suggestedStoreId: null });
  }
);

test('chooses between stores of one name by prefecture', () => {
  expect(matchStoreName(nameIndex, '府中店', 34)).toEqual({ storeId: 'fuchu-hiroshima' });
});

test('does not choose between stores of one name without a prefecture', () => {
  expect(matchStoreName(nameIndex, '府中店', null)).toEqual({ suggestedStoreId: null });
});

test('only suggests a store whose prefecture differs from the given one', () => {
  expect(matchStoreName(nameIndex, '鎌倉店', 13)).toEqual({ suggestedStoreId: 'kamakura' });
});

test('suggests the longest store name that follows a prefix', () => {
  expect(matchStoreName(nameIndex, 'まめ珈琲 北鎌倉', null)).toEqual({
    suggestedStoreId: 'kita-kamakura',
  });
});

test('suggests the store whose name is followed by a note', () => {
  expect(matchStoreName(nameIndex, '鎌倉店(2回目)', null)).toEqual({
    suggestedStoreId: 'kamakura',
  });
});

test('suggests the only store that contains the name', () => {
  expect(matchStoreName(nameIndex, '上野駅', null)).toEqual({ suggestedStoreId: 'ueno' });
});

test('suggests nothing when several stores contain the name', () => {
  expect(matchStoreName(nameIndex, '港モール', null)).toEqual({ suggestedStoreId: null });
});
