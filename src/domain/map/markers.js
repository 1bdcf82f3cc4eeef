import { isOpen, matchesVisitFilter } from '../catalog/storeStatus';

/** Returns a GeoJSON point for each open store that passes `markerFilter` or is `extraStoreId`. */
export function buildMarkers(stores, visitedStoreIds, markerFilter, extraStoreId = null) {
  const isIncluded = ({ id }) =>
    id === extraStoreId || matchesVisitFilter(markerFilter, visitedStoreIds.has(id));
  return buildFeatureCollection(stores.filter(isOpen).filter(isIncluded), visitedStoreIds);
}

export function buildFeatureCollection(stores, visitedStoreIds) {
  return {
    type: 'FeatureCollection',
    features: stores.map((store) => ({
      type: 'Feature',
      properties: { storeId: store.id, isVisited: visitedStoreIds.has(store.id) },
      geometry: { type: 'Point', coordinates: [store.lng, store.lat] },
    })),
  };
}
