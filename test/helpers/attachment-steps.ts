import type { ImageSize } from '@/platform/interfaces';

import type { RenderedApp } from './render-app';

export async function attachFile(app: RenderedApp, name: string, sizeBytes: number) {
  app.device.pickers.nextFile = { name, mime: 'application/pdf', bytes: new Uint8Array(sizeBytes) };
  await app.press('Attach');
  await app.press('File');
}

export async function attachPhotos(app: RenderedApp, photos: ImageSize[], source = 'Library') {
  app.device.pickers.nextPhotos = photos;
  await app.press('Attach');
  await app.press(source);
}
