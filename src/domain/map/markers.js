import { isOpen, matchesVisitFilter } from '../catalog/storeStatus';

/** Returns a GeoJSON point for each open store that passes `markerFilter` or is `extraStoreId`. */
export function buildMarkers(stores, statisticsByStoreId, markerFilter, extraStoreId = null) {
  const visibleStores = stores.filter(
    (store) =>
      isOpen(store) &&
      (store.id === extraStoreId ||
        matchesVisitFilter(markerFilter, statisticsByStoreId.has(store.id)))
  );
  return buildFeatureCollection(visibleStores, statisticsByStoreId);
}

export function buildFeatureCollection(stores, statisticsByStoreId) {
  return {
    type: 'FeatureCollection',
    features: stores.map((store) => ({
      type: 'Feature',
      properties: { storeId: store.id, isVisited: statisticsByStoreId.has(store.id) },
      geometry: { type: 'Point', coordinates: [store.lng, store.lat] },
    })),
  };
}
