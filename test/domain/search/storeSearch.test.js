import fc from 'fast-check';
import { buildStoreIndex, findStores } from '../../../src/domain/search/storeSearch';

const STORES = Object.freeze([
  { name: '鴨川テラス店', address: '京都府 京都市中京区 1-1' },
  { name: 'イオン海岸店', address: '神奈川県 茅ヶ崎市 2-2' },
  { name: 'ＪＲ東京駅北店', address: '東京都 千代田区 3-3' },
]);

function findNames(query) {
  return findStores(buildStoreIndex(STORES), query).map((store) => store.name);
}

test('returns every store in name order for an empty query', () => {
  expect(findNames(' ')).toEqual(['ＪＲ東京駅北店', 'イオン海岸店', '鴨川テラス店']);
});

test('ignores the width and case of letters', () => {
  expect(findNames('jr東京')).toEqual(['ＪＲ東京駅北店']);
});

test.each(['ｲｵﾝ', 'いおん', 'イオン'])('finds a katakana name from %s', (query) => {
  expect(findNames(query)).toEqual(['イオン海岸店']);
});

test.each(['茅ヶ崎', '茅ケ崎', '茅が崎'])('finds an address from %s', (query) => {
  expect(findNames(query)).toEqual(['イオン海岸店']);
});

test('lists no Tokyo store for 京都', () => {
  expect(findNames('京都')).toEqual(['鴨川テラス店']);
});

test('lists Tokyo stores for 東京都', () => {
  expect(findNames('東京都千代田区')).toEqual(['ＪＲ東京駅北店']);
});

test('matches one term in the name and another in the address', () => {
  expect(findNames('神奈川 イオン')).toEqual(['イオン海岸店']);
});

test('requires every term to match', () => {
  expect(findNames('千代田 イオン')).toEqual([]);
});

test('does not match a term across the name and the address', () => {
  expect(findNames('店神奈川')).toEqual([]);
});

test('finds any store by its own name', () => {
  fc.assert(
    fc.property(fc.string(), (name) => {
      const store = { name, address: '' };
      expect(findStores(buildStoreIndex([...STORES, store]), name)).toContain(store);
    })
  );
});
