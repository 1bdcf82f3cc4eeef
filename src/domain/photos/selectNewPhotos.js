/** Returns the photo rows that a restore adds: those of visits that have no photo yet. */
export function selectNewPhotos(visits, existingPhotos) {
  const usedPhotoIds = new Set(existingPhotos.map((photo) => photo.id));
  const skippedVisitIds = new Set(existingPhotos.map((photo) => photo.visitId));
  const newPhotos = [];
  for (const visit of visits) {
    if (skippedVisitIds.has(visit.id)) continue;
    // A file can repeat a visit id, and only the first occurrence is imported.
    skippedVisitIds.add(visit.id);
    for (const photo of visit.photos) {
      if (!usedPhotoIds.has(photo.id)) newPhotos.push({ ...photo, visitId: visit.id });
    }
  }
  return newPhotos;
}
