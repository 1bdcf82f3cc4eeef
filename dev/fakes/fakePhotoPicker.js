import { AppError } from '../../src/domain/errors/AppError';

/** Both pickers return `photos`. `pendingPhotos` is the result that Android kept across a restart. */
export function createFakePhotoPicker({ photos = [], isDenied = false } = {}) {
  const picker = {
    photos,
    pendingPhotos: [],
    async takePhoto() {
      if (isDenied) throw new AppError('camera_denied', 'Fake camera permission was denied');
      return picker.photos.slice(0, 1);
    },
    async pickPhotos(maxCount) {
      if (isDenied) throw new AppError('library_denied', 'Fake library permission was denied');
      return picker.photos.slice(0, maxCount);
    },
    getPendingPhotos: async () => picker.pendingPhotos.splice(0),
  };
  return picker;
}
