import { base64 } from '@scure/base';
import type { ImageSize } from '@/platform/interfaces';

export function drawJpeg(
  size: ImageSize,
  quality: number,
  drawContent: (context: CanvasRenderingContext2D) => void,
): Uint8Array {
  const canvas = Object.assign(document.createElement('canvas'), size);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`No 2D context for a canvas of ${size.width}x${size.height}`);
  drawContent(context);
  // Chromium defers `toBlob` until the page is idle, which can take seconds.
  const dataUrl = canvas.toDataURL('image/jpeg', quality);
  return base64.decode(dataUrl.slice(dataUrl.indexOf(',') + 1));
}
