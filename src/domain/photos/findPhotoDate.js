import { getDayKey } from '../time/japanTime';

/** Returns when the draft's first dated photo was taken, or null if a photo is from its day. */
export function findPhotoDate({ visitedAt, photos }, now) {
  const photoDates = photos
    .map((photo) => photo.takenAt)
    .filter((takenAt) => takenAt && new Date(takenAt) <= now);
  const matchesVisitDay = photoDates.some((takenAt) => getDayKey(takenAt) === getDayKey(visitedAt));
  return matchesVisitDay ? null : (photoDates[0] ?? null);
}
