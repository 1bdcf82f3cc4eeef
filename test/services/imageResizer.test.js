import { ImageManipulator } from 'expo-image-manipulator';
import { imageResizer } from '../../src/services/imageResizer';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function createImage(width, height) {
  const saveAsync = async ({ format }) => ({ uri: `file:///output.${format}`, width, height });
  return { width, height, saveAsync, release: jest.fn() };
}

/** Mocks a context that renders the given images in order. */
function mockContext(...images) {
  const context = {
    renderAsync: jest.fn(async () => images.shift()),
    resize: jest.fn().mockReturnThis(),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

test.each([
  [4000, 3000, { width: 2048 }],
  [3000, 4000, { height: 2048 }],
])('limits only the long edge of a %i by %i image', async (width, height, expectedSize) => {
  const context = mockContext(createImage(width, height), createImage(1, 1));

  await imageResizer.resizeToJpeg('file:///a.heic', 2048);

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test('returns the resized JPEG', async () => {
  mockContext(createImage(4000, 3000), createImage(2048, 1536));

  const result = await imageResizer.resizeToJpeg('file:///a.heic', 2048);

  expect(result).toEqual({ uri: 'file:///output.jpeg', width: 2048, height: 1536 });
});

test('encodes a small image without enlarging it', async () => {
  const context = mockContext(createImage(800, 600));

  const result = await imageResizer.resizeToJpeg('file:///a.jpg', 2048);

  expect(context.resize).not.toHaveBeenCalled();
  expect(result).toEqual({ uri: 'file:///output.jpeg', width: 800, height: 600 });
});

test('rejects with unreadable_photo when decoding fails', async () => {
  mockContext().renderAsync.mockRejectedValue(new Error('Could not load the image'));

  const result = imageResizer.resizeToJpeg('file:///a.heic', 2048);

  await expect(result).rejects.toMatchObject({ code: 'unreadable_photo' });
});

test('releases the context and both images when saving fails', async () => {
  const originalImage = createImage(4000, 3000);
  const resizedImage = createImage(2048, 1536);
  resizedImage.saveAsync = () => Promise.reject(new Error('No space left'));
  const context = mockContext(originalImage, resizedImage);

  await expect(imageResizer.resizeToJpeg('file:///a.heic', 2048)).rejects.toThrow();

  expect(context.release).toHaveBeenCalledTimes(1);
  expect(originalImage.release).toHaveBeenCalledTimes(1);
  expect(resizedImage.release).toHaveBeenCalledTimes(1);
});
