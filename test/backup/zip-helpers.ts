import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader, ZipWriter } from '@zip.js/zip.js/index-native.js';
import { crc32 } from 'node:zlib';

import { INDEX_PATH } from '@/services/backup/backup-format';
import { ZIP_OPTIONS } from '@/services/backup/zip-source';

/** The content of each entry, by path. A path that ends with a slash is a directory. */
export type ZipEntries = Map<string, Uint8Array>;

export async function readZip(bytes: Uint8Array): Promise<ZipEntries> {
  const entries: ZipEntries = new Map();
  for (const entry of await new ZipReader(new Uint8ArrayReader(bytes), ZIP_OPTIONS).getEntries()) {
    if (!entry.directory) entries.set(entry.filename, await entry.getData(new Uint8ArrayWriter()));
  }
  return entries;
}

/** Deflates the entries, as desktop tools do. */
export async function writeZip(entries: Iterable<[string, Uint8Array]>) {
  const zipWriter = new ZipWriter(new Uint8ArrayWriter(), ZIP_OPTIONS);
  for (const [path, bytes] of entries) {
    await zipWriter.add(path, path.endsWith('/') ? undefined : new Uint8ArrayReader(bytes));
  }
  return zipWriter.close();
}

export function readJsonEntry(entries: ZipEntries, path: string) {
  return JSON.parse(new TextDecoder().decode(entries.get(path)));
}

export function writeJsonEntry(entries: ZipEntries, path: string, value: unknown) {
  entries.set(path, new TextEncoder().encode(JSON.stringify(value)));
}

/** Returns the backup with the changes of `editEntries`, and an index that agrees with them. */
export async function rebuildBackup(bytes: Uint8Array, editEntries: (entries: ZipEntries) => unknown) {
  const entries = await readZip(bytes);
  entries.delete(INDEX_PATH);
  editEntries(entries);
  const index = [...entries].map(([path, content]) => ({
    path,
    sizeBytes: content.length,
    crc32: crc32(content),
  }));
  writeJsonEntry(entries, INDEX_PATH, index);
  return writeZip(entries);
}
