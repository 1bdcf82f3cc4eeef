import memoizeOne from 'memoize-one';
import { useMemo } from 'react';
import { listStoreRows } from '../domain/catalog/storeList';
import { getDistanceMeters } from '../domain/map/nearbyStores';
import { buildStoreIndex } from '../domain/search/storeSearch';
import { useStatisticsByStoreId, useStores } from './useCatalog';

// Shared by every list, so the search keys are computed once for each catalog.
const getStoreIndex = memoizeOne(buildStoreIndex);

/** Filters and sorts the catalog. `origin` is the position that distances start from, or null. */
export function useStoreRows(filters, sort, origin) {
  const stores = useStores();
  const statisticsByStoreId = useStatisticsByStoreId();
  const storeIndex = getStoreIndex(stores);
  const distancesByStoreId = useMemo(
    () => origin && new Map(stores.map((store) => [store.id, getDistanceMeters(origin, store)])),
    [stores, origin]
  );
  return useMemo(
    () => listStoreRows({ storeIndex, statisticsByStoreId, distancesByStoreId }, filters, sort),
    [storeIndex, statisticsByStoreId, distancesByStoreId, filters, sort]
  );
}
