import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { AppError } from '../domain/errors/AppError';

const JPEG_QUALITY = 0.85;

/** Returns the size that limits the long edge, or null when `resize` would enlarge the image. */
function getTargetSize({ width, height }, maxEdgePx) {
  if (Math.max(width, height) <= maxEdgePx) return null;
  return width >= height ? { width: maxEdgePx } : { height: maxEdgePx };
}

export const imageResizer = {
  async resizeToJpeg(uri, maxEdgePx) {
    let context, originalImage, resizedImage;
    try {
      context = ImageManipulator.manipulate(uri);
      // Only a rendered image has its dimensions with the EXIF orientation applied.
      originalImage = await context.renderAsync();
      const targetSize = getTargetSize(originalImage, maxEdgePx);
      if (targetSize) resizedImage = await context.resize(targetSize).renderAsync();

      // An image that already fits is encoded too, because encoding removes its EXIF data.
      const image = resizedImage ?? originalImage;
      const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
      return { uri: result.uri, width: result.width, height: result.height };
    } catch (cause) {
      throw new AppError('unreadable_photo', `Could not convert ${uri} to JPEG`, { cause });
    } finally {
      // Decoded bitmaps are too large to leave to the garbage collector.
      resizedImage?.release();
      originalImage?.release();
      context?.release();
    }
  },
};
