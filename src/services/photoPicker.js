import * as ImagePicker from 'expo-image-picker';
import { AppError } from '../domain/errors/AppError';
import { parseJapanTime } from '../domain/time/japanTime';

const PICKER_OPTIONS = { mediaTypes: ['images'], exif: true };
const EXIF_DATE_FORMAT = 'YYYY:MM:DD HH:mm:ss';
const EXIF_OFFSET_PATTERN = /^[+-]\d{2}:\d{2}$/;

// Both platforms return the tags in one flat object. Only iOS includes OffsetTimeOriginal.
function getTakenAt(exif) {
  if (!exif?.DateTimeOriginal) return null;
  const takenAt = parseJapanTime(exif.DateTimeOriginal, EXIF_DATE_FORMAT);
  if (!takenAt.isValid()) return null;
  if (EXIF_OFFSET_PATTERN.test(exif.OffsetTimeOriginal)) {
    const keepLocalTime = true;
    takenAt.utcOffset(exif.OffsetTimeOriginal, keepLocalTime);
  }
  return takenAt.toISOString();
}

function getPhotos(pickerResult) {
  const assets = pickerResult?.assets ?? [];
  return assets.map(({ uri, exif }) => ({ uri, takenAt: getTakenAt(exif) }));
}

export const photoPicker = {
  async takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) throw new AppError('camera_denied', 'The camera permission was denied');
    try {
      return getPhotos(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
    } catch (cause) {
      // Android 9 and earlier request the storage permission as the camera opens.
      if (cause.code !== 'ERR_USER_REJECTED_PERMISSIONS') throw cause;
      throw new AppError('camera_denied', 'The storage permission was denied', { cause });
    }
  },

  async pickPhotos(maxCount) {
    // A `selectionLimit` of 0 means no limit.
    if (maxCount < 1) return [];
    const result = await ImagePicker.launchImageLibraryAsync({
      ...PICKER_OPTIONS,
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxCount,
    });
    return getPhotos(result).slice(0, maxCount);
  },

  async getPendingPhotos() {
    return getPhotos(await ImagePicker.getPendingResultAsync());
  },
};
