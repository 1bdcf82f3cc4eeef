import { MAX_PHOTO_COUNT } from '../../constants/limits';
import { isRecord, isUuid, toNumber, toText } from './jsonValues';

function isValidEdge(pixelCount) {
  return Number.isSafeInteger(pixelCount) && pixelCount > 0;
}

/** The id becomes a file name, so only a UUID is accepted. */
function isValidPhoto({ id, width, height }) {
  return isUuid(id) && isValidEdge(width) && isValidEdge(height);
}

function toPhoto(record, index) {
  const order = toNumber(record.order);
  return {
    id: toText(record.id).toLowerCase(),
    width: toNumber(record.width),
    height: toNumber(record.height),
    order: Number.isInteger(order) ? order : index,
  };
}

function hasValidOrders(photos) {
  const orders = photos.map((photo) => photo.order);
  const areUnique = new Set(orders).size === orders.length;
  return areUnique && orders.every((order) => order >= 0 && order < MAX_PHOTO_COUNT);
}

/**
 * Returns the valid photos among one visit's `records`, sorted, and adds their ids to
 * `usedPhotoIds`. An id that is already used is skipped. Invalid orders are renumbered.
 */
export function parsePhotoRecords(records, usedPhotoIds) {
  const candidates = records.filter(isRecord).map(toPhoto).filter(isValidPhoto);
  candidates.sort((first, second) => first.order - second.order);

  const photos = [];
  for (const photo of candidates) {
    if (photos.length === MAX_PHOTO_COUNT || usedPhotoIds.has(photo.id)) continue;
    usedPhotoIds.add(photo.id);
    photos.push(photo);
  }
  return hasValidOrders(photos) ? photos : photos.map((photo, order) => ({ ...photo, order }));
}
