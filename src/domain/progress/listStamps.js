import { compareText } from '../collections/compare';

function compareNewestFirst(first, second) {
  return compareText(second.firstVisitedAt, first.firstVisitedAt);
}

const COMPARATORS = {
  newest: compareNewestFirst,
  oldest: (first, second) => compareNewestFirst(second, first),
  prefecture: (first, second) =>
    first.store.prefectureCode - second.store.prefectureCode || compareNewestFirst(second, first),
};

export const STAMP_ORDERS = Object.keys(COMPARATORS);

/** Returns `{ store, firstVisitedAt }` for each visited store, closed ones included. */
export function listStamps(storesById, statisticsByStoreId, order) {
  return Array.from(statisticsByStoreId.values(), ({ storeId, firstVisitedAt }) => ({
    store: storesById.get(storeId),
    firstVisitedAt,
  })).sort(COMPARATORS[order]);
}
