import type { ImageEncoder, ImageFile, ImageSize } from '@/platform/interfaces';
import type { FakeFileSystem } from './fake-file-system';

const JPEG_SIGNATURE = 0xffd8ffe0;
const HEADER_BYTES = 12;
const DEFAULT_IMAGE_BYTES = 4096;

/** Returns a file that only `FakeImageEncoder` decodes: a signature, the size, and padding. */
export function createFakeImageBytes(size: ImageSize, byteCount: number = DEFAULT_IMAGE_BYTES): Uint8Array {
  const bytes = new Uint8Array(byteCount);
  const header = new DataView(bytes.buffer);
  header.setUint32(0, JPEG_SIGNATURE);
  header.setUint32(4, size.width);
  header.setUint32(8, size.height);
  return bytes;
}

export class FakeImageEncoder implements ImageEncoder {
  outputByteCount = DEFAULT_IMAGE_BYTES;
  readonly encodedImages: (ImageSize & { quality: number })[] = [];

  constructor(private readonly fileSystem: FakeFileSystem) {}

  async encodeJpeg(
    sourceUri: string,
    quality: number,
    getTargetSize: (sourceSize: ImageSize) => ImageSize,
  ): Promise<ImageFile> {
    if (!(quality >= 0 && quality <= 1)) throw new Error(`quality ${quality} is not between 0 and 1`);
    const header = new DataView(this.fileSystem.readFile(sourceUri).buffer);
    if (header.byteLength < HEADER_BYTES || header.getUint32(0) !== JPEG_SIGNATURE) {
      throw new Error(`sourceUri ${sourceUri} is not an image`);
    }
    const { width, height } = getTargetSize({ width: header.getUint32(4), height: header.getUint32(8) });
    if (![width, height].every((length) => Number.isInteger(length) && length > 0)) {
      throw new Error(`Target size ${width}x${height} is not a pair of positive integers`);
    }
    const bytes = createFakeImageBytes({ width, height }, this.outputByteCount);
    const uri = this.fileSystem.writeCacheFile(bytes, '.jpg');
    this.encodedImages.push({ width, height, quality });
    return { uri, width, height };
  }
}
