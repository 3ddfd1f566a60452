import type { BackupErrorCode } from '@/services/backup/backup-error';
import type { ProgressListener } from '@/services/backup/backup-operation';
import type { Protection } from '@/services/backup/passphrase-schemas';

import type { DeviceNetwork, SimulatedPhone } from '../../dev/network/device-network';
import { hashBytes } from '../helpers/attachments';
import { dumpTables } from '../helpers/test-network';

export const PROTECTION = { passphrase: 'göl kenarında kamp', hint: 'Where we met' };

export function matchBackupError(code: BackupErrorCode | 'storageFull') {
  return expect.objectContaining({ code });
}

export async function createBackupBytes(
  phone: SimulatedPhone,
  protection: Protection | null = null,
  onProgress: ProgressListener = () => {},
) {
  const { uri } = await phone.backup.createBackup(protection, onProgress);
  const bytes = phone.device.fileSystem.readFile(uri);
  await phone.backup.deleteTemporaryData();
  return bytes;
}

export function openBytes(phone: SimulatedPhone, bytes: Uint8Array, name = 'backup.zip') {
  return phone.backup.openRestoreFile({
    uri: phone.device.fileSystem.writeCacheFile(bytes),
    name,
    mime: null,
  });
}

export async function stageBytes(
  phone: SimulatedPhone,
  bytes: Uint8Array,
  passphrase = '',
  onProgress: ProgressListener = () => {},
) {
  return phone.backup.stageRestore(await openBytes(phone, bytes), passphrase, onProgress);
}

export async function restoreBytes(
  network: DeviceNetwork,
  phone: SimulatedPhone,
  bytes: Uint8Array,
  passphrase = '',
) {
  const { identity } = await stageBytes(phone, bytes, passphrase);
  await phone.backup.commitRestore();
  await network.restartPhone(phone);
  Object.assign(phone, identity);
}

/** Takes `oldPhone` out of use, and restores `bytes` on a new one. */
export async function restoreOnNewPhone(network: DeviceNetwork, oldPhone: SimulatedPhone, bytes: Uint8Array) {
  await network.setInRange(oldPhone, false);
  const newPhone = await network.addPhone('New phone');
  await restoreBytes(network, newPhone, bytes);
  return newPhone;
}

/** Returns everything that a restore replaces. */
export function dumpData(phone: SimulatedPhone) {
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
