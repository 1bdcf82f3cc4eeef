import { selectProgress } from '../state/selectProgress';
import { useCatalogState, useVisitState } from '../providers/AppContextProvider';

export function useStores() {
  return useCatalogState((catalog) => catalog.stores);
}

export function useStoresById() {
  return useCatalogState((catalog) => catalog.storesById);
}

export function useStoreById(storeId) {
  return useCatalogState((catalog) => catalog.storesById.get(storeId));
}

export function useHasCatalog() {
  return useCatalogState((catalog) => catalog.sync.lastSyncAt !== null);
}

export function useStatisticsByStoreId() {
  return useVisitState((visits) => visits.statisticsByStoreId);
}

/** Returns undefined for an unvisited store. */
export function useStoreStatistics(storeId) {
  return useVisitState((visits) => visits.statisticsByStoreId.get(storeId));
}

export function useVisitedStoreIds() {
  return useVisitState((visits) => visits.visitedStoreIds);
}

export function useHasVisits() {
  return useVisitState((visits) => visits.statisticsByStoreId.size > 0);
}

export function useProgress() {
  return selectProgress(useStores(), useStatisticsByStoreId());
}
