import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader, ZipWriter } from '@zip.js/zip.js/index-native.js';
import { crc32 } from 'node:zlib';

import type { BackupErrorCode } from '@/services/backup/backup-error';
import { INDEX_PATH } from '@/services/backup/backup-format';
import type { ProgressListener } from '@/services/backup/backup-operation';
import type { Protection } from '@/services/backup/passphrase-schemas';
import { ZIP_OPTIONS } from '@/services/backup/zip-source';

import { hashBytes } from '../helpers/attachments';
import type { DeviceNetwork, TestPhone } from '../helpers/device-network';
import { dumpTables } from '../helpers/test-network';

/** The content of each entry, by path. A path that ends with a slash is a directory. */
export type ZipEntries = Map<string, Uint8Array>;

export const PROTECTION = { passphrase: 'göl kenarında kamp', hint: 'Where we met' };

export function matchBackupError(code: BackupErrorCode | 'storageFull') {
  return expect.objectContaining({ code });
}

export async function createBackupBytes(
  phone: TestPhone,
  protection: Protection | null = null,
  onProgress: ProgressListener = () => {},
) {
  const { uri } = await phone.backup.createBackup(protection, onProgress);
  const bytes = phone.device.fileSystem.readFile(uri);
  await phone.backup.deleteTemporaryData();
  return bytes;
}

export function openBytes(phone: TestPhone, bytes: Uint8Array, name = 'backup.zip') {
  return phone.backup.openRestoreFile({
    uri: phone.device.fileSystem.writeCacheFile(bytes),
    name,
    mime: null,
  });
}

export async function stageBytes(
  phone: TestPhone,
  bytes: Uint8Array,
  passphrase = '',
  onProgress: ProgressListener = () => {},
) {
  return phone.backup.stageRestore(await openBytes(phone, bytes), passphrase, onProgress);
}

export async function restoreBytes(
  network: DeviceNetwork,
  phone: TestPhone,
  bytes: Uint8Array,
  passphrase = '',
) {
  const { identity } = await stageBytes(phone, bytes, passphrase);
  await phone.backup.commitRestore();
  await network.restartPhone(phone);
  Object.assign(phone, identity);
}

/** Takes `oldPhone` out of use, and restores `bytes` on a new one. */
export async function restoreOnNewPhone(network: DeviceNetwork, oldPhone: TestPhone, bytes: Uint8Array) {
  await network.setInRange(oldPhone, false);
  const newPhone = await network.addPhone('New phone');
  await restoreBytes(network, newPhone, bytes);
  return newPhone;
}

/** Returns everything that a restore replaces. */
export function dumpData(phone: TestPhone) {
  const { databaseStorage, fileSystem } = phone.device;
  const { sqlite_sequence, ...tables } = dumpTables(phone);
  const { lastBackupAt, ...settings } = phone.settings.getSettings();
  const files = fileSystem
    .listFileUris(fileSystem.dataDirectoryUri)
    .map((uri) => [uri, hashBytes(fileSystem.readFile(uri))]);
  return {
    databaseNames: databaseStorage.listDatabaseNames(),
    tables,
    settings,
    files: Object.fromEntries(files),
  };
}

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
