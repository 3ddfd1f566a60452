import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileHandle, FileSystem } from '@/platform/interfaces';

import { DATA_DIRECTORY_URI } from './data-directory';

export const fileSystem: FileSystem = {
  dataDirectoryUri: DATA_DIRECTORY_URI,
  cacheDirectoryUri: Paths.cache.uri,

  getImageUri(uri: string): string {
    return uri;
  },

  getFileSize(uri: string): number | null {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },

  getAvailableBytes(): number {
    return Paths.availableDiskSpace;
  },

  createFile(uri: string): void {
    new File(uri).create({ intermediates: true, overwrite: true });
  },

  openFile(uri: string): FileHandle {
    const file = new File(uri);
    // Android would create a missing file.
    if (!file.exists) throw new Error(`no file exists at uri ${uri}`);
    return file.open(FileMode.ReadWrite);
  },

  createDirectory(uri: string): void {
    new Directory(uri).create({ intermediates: true, idempotent: true });
  },

  listDirectory(uri: string): string[] {
    const directory = new Directory(uri);
    if (!directory.exists) return [];
    // Callers compare URIs, and a listing can spell the parent differently (/private/var for /var on iOS).
    return directory.list().map((child) => {
      const childUri = directory.uri + encodeURIComponent(child.name);
      return child instanceof Directory ? `${childUri}/` : childUri;
    });
  },

  copyFile(sourceUri: string, targetUri: string): Promise<void> {
    return new File(sourceUri).copy(new File(targetUri));
  },

  moveFile(sourceUri: string, targetUri: string): Promise<void> {
    return new File(sourceUri).move(new File(targetUri));
  },

  moveDirectory(sourceUri: string, targetUri: string): Promise<void> {
    return new Directory(sourceUri).move(new Directory(targetUri));
  },

  deleteFile(uri: string): void {
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  deleteDirectory(uri: string): void {
    const directory = new Directory(uri);
    if (directory.exists) directory.delete();
  },
};
