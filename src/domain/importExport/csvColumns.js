import { AppError } from '../errors/AppError';
import { getSearchKey } from '../search/searchKey';

export const REQUIRED_COLUMNS = ['store', 'date'];

// When a file has several headers of one column, the earliest in its list is used. Comments are the
// exception: all of their columns are read.
const HEADERS_BY_COLUMN = {
  store: [
    ...['店舗名', '店舗名称', '店名', '訪問店舗', '訪問店', '支店名', '店舗', 'お店', 'お店の名前'],
    ...['store name', 'shop name', 'branch name', 'branch', 'store', 'shop', 'cafe'],
    ...['ストア名', 'ストア', '店', '訪問先', '名称', '名前', 'name', '場所', 'location', 'place'],
  ],
  date: [
    ...['訪問日時', '訪問日', '訪問年月日', '訪問日付', '来店日時', '来店日', '利用日', '行った日'],
    ...['visited at', 'visit date', 'date visited', 'visited on', 'visited date', 'date of visit'],
    ...['日時', '日付', '年月日', '日にち', 'date time', 'date', '初訪問日', '初回訪問日'],
    ...['タイムスタンプ', 'timestamp'],
  ],
  time: ['訪問時刻', '来店時刻', '訪問時間', '来店時間', 'visit time', '時刻', 'time', '時間'],
  prefecture: ['都道府県', '都道府県名', '県名', '県', 'prefecture', 'pref'],
  rating: ['評価', 'rating', '評点', '満足度', '点数', '星', '星の数', '★', '☆', 'stars', 'score'],
  comment: ['コメント', 'メモ', '感想', 'comment', 'comments', 'memo', '備考', 'note', 'notes'],
};

/** Ignores punctuation and a note in brackets, as in `visit_date` and `評価 (1-5)`. */
function getHeaderKey(header) {
  return getSearchKey(header).replace(/\([^()]*\)$|[-_./:*?"【】[\]]/g, '');
}

const COLUMNS = Object.entries(HEADERS_BY_COLUMN).map(([column, headers]) => ({
  column,
  headerKeys: headers.map(getHeaderKey),
}));

/** Returns the index in `cells` of each column that they name, keyed by column. */
export function findColumnIndexes(cells) {
  const cellKeys = cells.map(getHeaderKey);
  const columnIndexes = {};
  for (const { column, headerKeys } of COLUMNS) {
    const headerKey = headerKeys.find((key) => cellKeys.includes(key));
    if (headerKey) columnIndexes[column] = cellKeys.indexOf(headerKey);
  }
  return columnIndexes;
}

export function findCommentIndexes(cells) {
  const { headerKeys } = COLUMNS.find(({ column }) => column === 'comment');
  return [...cells.keys()].filter((index) => headerKeys.includes(getHeaderKey(cells[index])));
}

/** Throws when a header in use is repeated, since reading one of its columns would lose the other. */
export function assertUniqueHeaders(cells, columnIndexes) {
  const cellKeys = cells.map(getHeaderKey);
  for (const index of Object.values(columnIndexes)) {
    if (cellKeys.lastIndexOf(cellKeys[index]) === index) continue;
    const header = cells[index].trim();
    throw new AppError('duplicate_columns', `Header "${header}" names more than one column`, {
      details: { header },
    });
  }
}
