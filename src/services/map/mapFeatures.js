import { getDistance } from 'geolib';

function createFeatureCollection(features) {
  return { type: 'FeatureCollection', features };
}

export function getSelectionShape(markers, selectedStoreId) {
  return createFeatureCollection(
    markers.features.filter((feature) => feature.properties.storeId === selectedStoreId)
  );
}

export function getUserPositionShape(userPosition) {
  if (!userPosition) return createFeatureCollection([]);
  const geometry = { type: 'Point', coordinates: [userPosition.lng, userPosition.lat] };
  return createFeatureCollection([{ type: 'Feature', properties: {}, geometry }]);
}

/** Returns the distinct store ids, nearest first. A hit test lists a marker once for each layer. */
export function getPressedStoreIds(features, { lat, lng }) {
  const hits = features.map(({ properties, geometry }) => ({
    storeId: properties.storeId,
    distance: getDistance([lng, lat], geometry.coordinates),
  }));
  hits.sort((first, second) => first.distance - second.distance);
  return [...new Set(hits.map((hit) => hit.storeId))];
}
