import { groupUnmatchedRows } from '../../../src/domain/importExport/groupUnmatchedRows';

function createRow(overrides) {
  return { storeName: '港店', prefectureCode: null, suggestedStoreId: null, ...overrides };
}

test('groups the spellings of one name under the first', () => {
  const rows = [createRow({ storeName: 'ＪＲ港店' }), createRow({ storeName: 'jr 港' })];

  expect(groupUnmatchedRows(rows)).toEqual([
    { key: ':jr港', storeName: 'ＪＲ港店', prefectureCode: null, suggestedStoreId: null, rows },
  ]);
});

test('separates one name in two prefectures', () => {
  const rows = [createRow({ prefectureCode: 13 }), createRow({ prefectureCode: 34 })];

  expect(groupUnmatchedRows(rows).map((group) => group.key)).toEqual(['13:港', '34:港']);
});

test('keeps the only suggestion among the rows of a group', () => {
  const rows = [createRow(), createRow({ suggestedStoreId: 'a' })];

  expect(groupUnmatchedRows(rows)[0].suggestedStoreId).toBe('a');
});

test('suggests nothing when the rows of a group disagree', () => {
  const rows = [createRow({ suggestedStoreId: 'a' }), createRow({ suggestedStoreId: 'b' })];

  expect(groupUnmatchedRows(rows)[0].suggestedStoreId).toBeNull();
});
