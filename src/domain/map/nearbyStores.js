import { getDistance } from 'geolib';
import { isOpen } from '../catalog/storeStatus';

// Positions drift by this much inside stations and shopping centres.
const AT_STORE_RADIUS_METERS = 150;
// An approximate location permission gives positions that are kilometres off.
const MAX_ACCURACY_METERS = 500;
const DISTANCE_PRECISION_METERS = 0.01;
const MIN_METERS_PER_LATITUDE_DEGREE = 110_000;

export function getDistanceMeters(from, to) {
  return getDistance([from.lng, from.lat], [to.lng, to.lat], DISTANCE_PRECISION_METERS);
}

/** Returns `{ store, distanceMeters }` for each store, nearest first. */
export function sortByDistance(stores, position) {
  return stores
    .map((store) => ({ store, distanceMeters: getDistanceMeters(position, store) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}

export function findStoresWithinRadius(stores, position, radiusMeters) {
  const maxLatitudeDifference = radiusMeters / MIN_METERS_PER_LATITUDE_DEGREE;
  const candidates = stores.filter(
    (store) => Math.abs(store.lat - position.lat) <= maxLatitudeDifference
  );
  return sortByDistance(candidates, position).filter(
    ({ distanceMeters }) => distanceMeters <= radiusMeters
  );
}

/**
 * Returns the open store that the user is at, else the nearest unvisited one, else null.
 * `storesByDistance` is a result of sortByDistance.
 */
export function suggestNearestStore(storesByDistance, statisticsByStoreId, accuracyMeters) {
  const nearest = storesByDistance.find(({ store }) => isOpen(store));
  const isApproximate = accuracyMeters > MAX_ACCURACY_METERS;
  if (nearest && nearest.distanceMeters <= AT_STORE_RADIUS_METERS && !isApproximate) {
    return { ...nearest, isAtStore: true };
  }
  const nearestUnvisited = storesByDistance.find(
    ({ store }) => isOpen(store) && !statisticsByStoreId.has(store.id)
  );
  return nearestUnvisited ? { ...nearestUnvisited, isAtStore: false } : null;
}
