import type { ImageEncoder, ImageFile } from '@/platform/interfaces';
import { AppError } from '@/utils/app-error';
import type { FakeFileSystem } from '../../fakes/fake-file-system';
import type { ExternalFile } from '../../fakes/fake-sharing';
import { drawJpeg } from '../../samples/draw-jpeg';

/** Fails to decode, as a missing file does, without a request that the console would report. */
const EMPTY_IMAGE_URI = 'data:image/jpeg,';

/** The browser applies the EXIF orientation. */
function decodeImage(bytes: Uint8Array): Promise<ImageBitmap> {
  return createImageBitmap(new Blob([new Uint8Array(bytes)])).catch((cause: unknown) => {
    throw new AppError('imageUnreadable', `bytes of length ${bytes.length} are not an image`, { cause });
  });
}

/** Copies a picture into the cache directory, as a picker does. */
export async function importImage(fileSystem: FakeFileSystem, { bytes }: ExternalFile): Promise<ImageFile> {
  const { width, height } = await decodeImage(bytes);
  return { uri: fileSystem.writeCacheFile(bytes, '.jpg'), width, height };
}

export function createCanvasImageEncoder(fileSystem: FakeFileSystem): ImageEncoder {
  return {
    async encodeJpeg(sourceUri, quality, getTargetSize) {
      const source = await decodeImage(fileSystem.readFile(sourceUri));
      const { width, height } = getTargetSize({ width: source.width, height: source.height });
      const bytes = drawJpeg({ width, height }, quality, (context) =>
        context.drawImage(source, 0, 0, width, height),
      );
      return { uri: fileSystem.writeCacheFile(bytes, '.jpg'), width, height };
    },
  };
}

/** Returns a `getImageUri` that serves the files of `fileSystem` as object URLs. */
export function createImageUriResolver(fileSystem: FakeFileSystem): (uri: string) => string {
  const objectUrls = new Map<string, string>();
  return (uri) => {
    const size = fileSystem.getFileSize(uri);
    if (size === null) return EMPTY_IMAGE_URI;
    const cacheKey = `${size}:${uri}`;
    const objectUrl = objectUrls.get(cacheKey) ?? URL.createObjectURL(new Blob([fileSystem.readFile(uri)]));
    objectUrls.set(cacheKey, objectUrl);
    return objectUrl;
  };
}
