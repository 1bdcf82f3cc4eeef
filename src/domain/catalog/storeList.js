import { compareText } from '../collections/compare';
import { findStores } from '../search/storeSearch';
import { isOpen, matchesVisitFilter } from './storeStatus';

export const STORE_SORTS = ['name', 'distance', 'visitCount', 'lastVisit'];

export const DEFAULT_STORE_FILTERS = {
  query: '',
  prefectureCode: null,
  visitFilter: 'all',
  includeClosed: false,
};

// findStores returns name order and the sort is stable, so ties stay in name order.
const COMPARATORS = {
  name: () => 0,
  distance: (first, second) => first.distanceMeters - second.distanceMeters,
  visitCount: (first, second) => second.visitCount - first.visitCount,
  lastVisit: (first, second) => compareText(second.lastVisitedAt, first.lastVisitedAt),
};

/** Returns the filtered and sorted rows of the Store list. */
export function listStoreRows(
  { storeIndex, statisticsByStoreId, distancesByStoreId },
  { query, prefectureCode, visitFilter, includeClosed },
  sort
) {
  return findStores(storeIndex, query)
    .filter(
      (store) =>
        (includeClosed || isOpen(store)) &&
        (prefectureCode === null || store.prefectureCode === prefectureCode) &&
        matchesVisitFilter(visitFilter, statisticsByStoreId.has(store.id))
    )
    .map((store) => {
      const statistics = statisticsByStoreId.get(store.id);
      return {
        store,
        visitCount: statistics?.visitCount ?? 0,
        lastVisitedAt: statistics?.lastVisitedAt ?? '',
        distanceMeters: distancesByStoreId?.get(store.id),
      };
    })
    .sort(COMPARATORS[sort]);
}
