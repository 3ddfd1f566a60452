import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import type { ImageEncoder, ImageFile, ImageSize } from '@/platform/interfaces';

export const imageEncoder: ImageEncoder = {
  async encodeJpeg(
    sourceUri: string,
    quality: number,
    getTargetSize: (sourceSize: ImageSize) => ImageSize,
  ): Promise<ImageFile> {
    const context = ImageManipulator.manipulate(sourceUri);
    let source: ImageRef | undefined;
    let resized: ImageRef | undefined;
    try {
      // Rendering applies the EXIF orientation, so `source` has the upright size.
      source = await context.renderAsync();
      resized = await context
        .resize(getTargetSize({ width: source.width, height: source.height }))
        .renderAsync();
      const { uri, width, height } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      return { uri, width, height };
    } finally {
      // A decoded photo holds tens of megabytes of native memory until it is released.
      source?.release();
      resized?.release();
      context.release();
    }
  },
};
