import { AppError } from '../domain/errors/AppError';
import { buildGazetteerIndex, findPlaces } from '../domain/search/placeSearch';

export function createPlaceSearch({ network }) {
  let indexedStores = null;
  let gazetteerIndex = null;

  return {
    async searchPlaces(query, stores) {
      if (await network.isOffline()) {
        throw new AppError('offline', 'Place search requires a network connection');
      }
      if (stores !== indexedStores) {
        gazetteerIndex = buildGazetteerIndex(stores);
        indexedStores = stores;
      }
      return findPlaces(gazetteerIndex, query);
    },
  };
}
