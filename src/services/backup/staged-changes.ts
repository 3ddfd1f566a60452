import { DATABASE_NAME } from '@/database/open-database';
import type { PlatformAdapters } from '@/platform/interfaces';

import { ATTACHMENT_DIRECTORY } from '../attachments/attachment-files';
import { saveSettings, type Settings } from '../settings/settings';
import { clearStoredKeys, SECURE_KEYS } from '../storage-keys';

// A restore and a deletion each have one commit point, and startup completes whichever has passed it:
// a restore is committed when its marker is in secure storage, and a deletion when no database exists.
// Every later step can be repeated, so a crash leaves all the old data or all the new.

export const STAGED_DATABASE_NAME = 'restore.db';
const STAGING_DIRECTORY = 'restore/';
/** expo-asset copies the bundled fonts into the cache under this prefix, and they are in use at startup. */
const BUNDLED_ASSET_PREFIX = 'ExponentAsset-';
/** iOS keeps its launch, shader and URL caches, which are in use, in directories with reverse-DNS names. */
const SYSTEM_DIRECTORY_PATTERN = /\..+\/$/;

/** The restored values that are stored outside the database. They are the content of the marker. */
export interface RestoredKeys {
  privateKey: string;
  passphraseHint: string;
  settings: Settings;
}

/** The cache directory for the file that is being written or restored. */
export function getBackupDirectoryUri({ fileSystem }: PlatformAdapters): string {
  return `${fileSystem.cacheDirectoryUri}backup/`;
}

export function getStagedUri({ fileSystem }: PlatformAdapters, localPath: string): string {
  return fileSystem.dataDirectoryUri + STAGING_DIRECTORY + localPath;
}

/** A backup without attachments needs the directory too, because it replaces the current one. */
export function createStagingDirectory(adapters: PlatformAdapters): void {
  adapters.fileSystem.createDirectory(getStagedUri(adapters, ATTACHMENT_DIRECTORY));
}

export function commitStagedRestore({ secureStorage }: PlatformAdapters, keys: RestoredKeys): Promise<void> {
  return secureStorage.setItem(SECURE_KEYS.restoreMarker, JSON.stringify(keys));
}

export async function deleteStagedRestore(adapters: PlatformAdapters): Promise<void> {
  // The marker is first: without the staged data it would put the restored key beside the current database.
  await adapters.secureStorage.removeItem(SECURE_KEYS.restoreMarker);
  adapters.databaseStorage.deleteDatabase(STAGED_DATABASE_NAME);
  adapters.fileSystem.deleteDirectory(getStagedUri(adapters, ''));
}

/** Commits the deletion of all data while no services run. It writes nothing, so it works on a full disk. */
export function commitDeletion({ databaseStorage }: PlatformAdapters): void {
  databaseStorage.deleteDatabase(DATABASE_NAME);
  databaseStorage.deleteDatabase(STAGED_DATABASE_NAME);
}

async function completeRestore(adapters: PlatformAdapters, keys: RestoredKeys): Promise<void> {
  const { databaseStorage, fileSystem, secureStorage } = adapters;
  if (fileSystem.listDirectory(getStagedUri(adapters, '')).length > 0) {
    const attachmentDirectoryUri = fileSystem.dataDirectoryUri + ATTACHMENT_DIRECTORY;
    fileSystem.deleteDirectory(attachmentDirectoryUri);
    await fileSystem.moveDirectory(getStagedUri(adapters, ATTACHMENT_DIRECTORY), attachmentDirectoryUri);
  }
  if (databaseStorage.hasDatabase(STAGED_DATABASE_NAME)) {
    databaseStorage.deleteDatabase(DATABASE_NAME);
    await databaseStorage.renameDatabase(STAGED_DATABASE_NAME, DATABASE_NAME);
  }
  await secureStorage.setItem(SECURE_KEYS.privateKey, keys.privateKey);
  await secureStorage.setItem(SECURE_KEYS.passphraseHint, keys.passphraseHint);
  await saveSettings(adapters, keys.settings);
}

/** Deletes the backup files, picker copies and recordings that an earlier run left behind. */
function clearCache({ fileSystem, system }: PlatformAdapters): void {
  for (const uri of fileSystem.listDirectory(fileSystem.cacheDirectoryUri)) {
    const name = uri.slice(fileSystem.cacheDirectoryUri.length);
    if (name.startsWith(BUNDLED_ASSET_PREFIX) || SYSTEM_DIRECTORY_PATTERN.test(name)) continue;
    try {
      if (uri.endsWith('/')) fileSystem.deleteDirectory(uri);
      else fileSystem.deleteFile(uri);
    } catch (error) {
      // The operating system also keeps entries here, and one that it protects must not prevent startup.
      system.logError(error);
    }
  }
}

/** Also runs after a reinstall, which the iOS keychain survives. */
async function completeDeletion(adapters: PlatformAdapters): Promise<void> {
  const { fileSystem } = adapters;
  // Files are first, because removing a key can need free space.
  fileSystem.deleteDirectory(fileSystem.dataDirectoryUri + ATTACHMENT_DIRECTORY);
  fileSystem.deleteDirectory(getStagedUri(adapters, ''));
  await clearStoredKeys(adapters);
}

/** Runs at startup, before the database is opened. */
export async function completeStagedChanges(adapters: PlatformAdapters): Promise<void> {
  const { databaseStorage, secureStorage } = adapters;
  clearCache(adapters);
  if (databaseStorage.hasDatabase(DATABASE_NAME) || databaseStorage.hasDatabase(STAGED_DATABASE_NAME)) {
    const marker = await secureStorage.getItem(SECURE_KEYS.restoreMarker);
    if (marker !== null) await completeRestore(adapters, JSON.parse(marker) as RestoredKeys);
    await deleteStagedRestore(adapters);
  }
  if (!databaseStorage.hasDatabase(DATABASE_NAME)) await completeDeletion(adapters);
}
