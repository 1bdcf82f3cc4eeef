import * as ImagePicker from 'expo-image-picker';
import { photoPicker } from '../../src/services/photoPicker';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

function createResult(exif) {
  return { canceled: false, assets: [{ uri: 'file:///a.jpg', exif }] };
}

beforeEach(() => {
  jest.clearAllMocks();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue(createResult(null));
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
});

describe('takePhoto', () => {
  test('returns the photo', async () => {
    expect(await photoPicker.takePhoto()).toEqual([{ uri: 'file:///a.jpg', takenAt: null }]);
  });

  test('rejects with camera_denied when the camera permission is denied', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    await expect(photoPicker.takePhoto()).rejects.toMatchObject({ code: 'camera_denied' });
  });

  test('rejects with camera_denied when the storage permission of Android 9 is denied', async () => {
    ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

    await expect(photoPicker.takePhoto()).rejects.toMatchObject({ code: 'camera_denied' });
  });
});

describe('pickPhotos', () => {
  test('limits the selection to maxCount', async () => {
    await photoPicker.pickPhotos(3);

    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 3 })
    );
  });

  test('does not open the library when maxCount is 0', async () => {
    await photoPicker.pickPhotos(0);

    expect(ImagePicker.launchImageLibraryAsync).not.toHaveBeenCalled();
  });

  test('returns no photos when cancelled', async () => {
    expect(await photoPicker.pickPhotos(4)).toEqual([]);
  });

  test.each([
    ['2027:01:09 08:30:00', undefined, '2027-01-08T23:30:00.000Z'],
    ['2027:01:09 08:30:00', '-05:00', '2027-01-09T13:30:00.000Z'],
    ['2027:01:09 08:30:00', '+00:00', '2027-01-09T08:30:00.000Z'],
    ['2027:01:09 08:30:00', '   :  ', '2027-01-08T23:30:00.000Z'],
    ['0000:00:00 00:00:00', undefined, null],
    [undefined, undefined, null],
  ])('reads the EXIF time %s with offset %s as %s', async (dateTime, offset, expected) => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(
      createResult({ DateTimeOriginal: dateTime, OffsetTimeOriginal: offset })
    );

    const [photo] = await photoPicker.pickPhotos(1);

    expect(photo.takenAt).toBe(expected);
  });
});

describe('getPendingPhotos', () => {
  test('returns the photo of a destroyed activity', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(createResult(null));

    expect(await photoPicker.getPendingPhotos()).toEqual([{ uri: 'file:///a.jpg', takenAt: null }]);
  });

  test('returns no photos when there is no pending result', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(null);

    expect(await photoPicker.getPendingPhotos()).toEqual([]);
  });
});
