import { AppError } from '../../src/domain/errors/AppError';

/** Answers every query with `places`, or fails with `errorCode`. */
export function createFakePlaceSearch({ places = [], errorCode = null } = {}) {
  return {
    async searchPlaces() {
      if (errorCode) throw new AppError(errorCode, `Fake place search failed: ${errorCode}`);
      return places;
    },
  };
}
