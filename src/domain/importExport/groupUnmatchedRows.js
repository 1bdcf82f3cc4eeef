import { getStoreNameKey } from './storeNameMatching';

/**
 * Groups the rows that name one store in one prefecture, in file order, so that the user decides
 * once for all of them. `storeName` is the first row's spelling.
 */
export function groupUnmatchedRows(unmatchedRows) {
  const storeNames = new Set(unmatchedRows.map((row) => row.storeName));
  const nameKeys = new Map([...storeNames].map((name) => [name, getStoreNameKey(name)]));

  const rowsByKey = new Map();
  for (const row of unmatchedRows) {
    const key = `${row.prefectureCode ?? ''}:${nameKeys.get(row.storeName)}`;
    if (!rowsByKey.has(key)) rowsByKey.set(key, []);
    rowsByKey.get(key).push(row);
  }

  return [...rowsByKey].map(([key, rows]) => {
    const { storeName, prefectureCode } = rows[0];
    // Spellings with and without a final 店 can have different suggestions.
    const suggestedIds = [...new Set(rows.map((row) => row.suggestedStoreId).filter(Boolean))];
    const suggestedStoreId = suggestedIds.length === 1 ? suggestedIds[0] : null;
    return { key, storeName, prefectureCode, suggestedStoreId, rows };
  });
}
