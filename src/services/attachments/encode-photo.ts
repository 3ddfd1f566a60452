import type { ImageEncoder, ImageFile, ImageSize } from '@/platform/interfaces';
import { AppError, getErrorCode } from '@/utils/app-error';

const JPEG_QUALITY = 0.8;
const MAX_LONG_EDGE_PIXELS = 2048;

/** Scales down to MAX_LONG_EDGE_PIXELS and never enlarges. */
function getTargetSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, MAX_LONG_EDGE_PIXELS / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Always re-encodes, because that removes the location and the other metadata. */
export async function encodePhoto(imageEncoder: ImageEncoder, sourceUri: string): Promise<ImageFile> {
  try {
    return await imageEncoder.encodeJpeg(sourceUri, JPEG_QUALITY, getTargetSize);
  } catch (error) {
    throw new AppError(getErrorCode(error) ?? 'imageUnreadable', `sourceUri ${sourceUri} cannot be encoded`, {
      cause: error,
    });
  }
}
