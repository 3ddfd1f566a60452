import { createStore, set, values } from 'idb-keyval';
import type { ExternalFile } from '../../fakes/fake-sharing';
import { createSampleDocuments } from '../../samples/documents';
import { drawPicture, PICTURE_NAMES } from '../../samples/pictures';
import type { PickerRequest } from '../device-host';

const downloadsStore = createStore('earshot-downloads', 'files');

export async function listPickerFiles(source: PickerRequest['source']): Promise<ExternalFile[]> {
  if (source !== 'files') return PICTURE_NAMES.map(drawPicture);
  const files = [...(await values<ExternalFile>(downloadsStore)), ...createSampleDocuments()];
  return files.filter((file, index) => files.findIndex(({ name }) => name === file.name) === index);
}

/** Also adds `file` to the file picker of every phone, so that a backup can be restored on another one. */
export async function downloadFile(file: ExternalFile): Promise<void> {
  await set(file.name, file, downloadsStore);
  const href = URL.createObjectURL(
    new Blob([new Uint8Array(file.bytes)], { type: 'application/octet-stream' }),
  );
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  URL.revokeObjectURL(href);
}

export async function readBrowserFile(file: File): Promise<ExternalFile> {
  return { name: file.name, mime: file.type || null, bytes: new Uint8Array(await file.arrayBuffer()) };
}
