import type { Sharing } from '@/platform/interfaces';
import type { FakeFileSystem } from './fake-file-system';

/** A file outside the app container: the output of sharing and the input of the file picker. */
export interface ExternalFile {
  name: string;
  mime: string | null;
  bytes: Uint8Array;
}

export function exportFile(fileSystem: FakeFileSystem, uri: string, mime: string | null): ExternalFile {
  const name = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
  return { name, mime, bytes: fileSystem.readFile(uri) };
}

export class FakeSharing implements Sharing {
  readonly sharedFiles: ExternalFile[] = [];
  readonly savedFiles: ExternalFile[] = [];
  /** Whether the user cancels the directory picker. */
  cancelsSave = false;

  constructor(private readonly fileSystem: FakeFileSystem) {}

  async shareFile(uri: string, mime: string): Promise<void> {
    this.sharedFiles.push(exportFile(this.fileSystem, uri, mime));
  }

  async saveFileToDirectory(uri: string): Promise<boolean> {
    if (this.cancelsSave) return false;
    const file = exportFile(this.fileSystem, uri, null);
    if (this.savedFiles.some(({ name }) => name === file.name)) {
      throw new Error(`The directory already contains a file named "${file.name}"`);
    }
    this.savedFiles.push(file);
    return true;
  }
}
