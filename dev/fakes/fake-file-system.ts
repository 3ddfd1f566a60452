import { utf8ToBytes } from '@noble/ciphers/utils.js';
import type { FileHandle, FileSystem } from '@/platform/interfaces';
import type { FakeDisk } from './fake-disk';
import { FakeFile, FakeFileHandle } from './fake-file';

const CONTAINER_URI = 'file:///earshot/';
const MAX_NAME_BYTES = 255;

export class FakeFileSystem implements FileSystem {
  readonly dataDirectoryUri = `${CONTAINER_URI}data/`;
  readonly cacheDirectoryUri = `${CONTAINER_URI}cache/`;
  openHandleCount = 0;
  private readonly files = new Map<string, FakeFile>();
  private readonly directoryUris = new Set([this.dataDirectoryUri, this.cacheDirectoryUri]);
  private cacheFileCount = 0;

  constructor(private readonly disk: FakeDisk) {}

  getImageUri(uri: string): string {
    return uri;
  }

  getFileSize(uri: string): number | null {
    assertValidUri(uri);
    return this.files.get(uri)?.size ?? null;
  }

  getAvailableBytes(): number {
    return this.disk.isFull ? 0 : this.disk.availableBytes;
  }

  createFile(uri: string): void {
    this.disk.allocateBytes(0);
    this.deleteFile(uri);
    this.createDirectory(getParentUri(uri));
    this.files.set(uri, new FakeFile(this.disk));
  }

  openFile(uri: string): FileHandle {
    const handle = new FakeFileHandle(this.getFile(uri), () => this.openHandleCount--);
    this.openHandleCount++;
    return handle;
  }

  createDirectory(uri: string): void {
    const directoryUri = toDirectoryUri(uri);
    if (directoryUri === CONTAINER_URI || this.directoryUris.has(directoryUri)) return;
    this.assertUnused(directoryUri);
    this.disk.allocateBytes(0);
    this.createDirectory(getParentUri(directoryUri));
    this.directoryUris.add(directoryUri);
  }

  listDirectory(uri: string): string[] {
    const directoryUri = toDirectoryUri(uri);
    return [...this.directoryUris, ...this.files.keys()].filter(
      (entryUri) => getParentUri(entryUri) === directoryUri,
    );
  }

  async copyFile(sourceUri: string, targetUri: string): Promise<void> {
    this.assertValidTarget(targetUri);
    const copy = new FakeFile(this.disk);
    copy.writeBytes(0, this.readFile(sourceUri));
    this.files.set(targetUri, copy);
  }

  async moveFile(sourceUri: string, targetUri: string): Promise<void> {
    this.assertValidTarget(targetUri);
    this.renameFile(sourceUri, targetUri);
  }

  async moveDirectory(sourceUri: string, targetUri: string): Promise<void> {
    const sourcePrefix = toDirectoryUri(sourceUri);
    if (!this.directoryUris.has(sourcePrefix)) throw new Error(`No such directory: ${sourceUri}`);
    this.assertValidTarget(targetUri);
    const getMovedUri = (uri: string): string => toDirectoryUri(targetUri) + uri.slice(sourcePrefix.length);
    for (const uri of this.listFileUris(sourcePrefix)) this.renameFile(uri, getMovedUri(uri));
    for (const uri of this.listDirectoryUris(sourcePrefix)) {
      this.directoryUris.delete(uri);
      this.directoryUris.add(getMovedUri(uri));
    }
  }

  deleteFile(uri: string): void {
    if (uri.endsWith('/') || this.directoryUris.has(`${uri}/`)) throw new Error(`Is a directory: ${uri}`);
    this.disk.releaseBytes(this.getFileSize(uri) ?? 0);
    this.files.delete(uri);
  }

  deleteDirectory(uri: string): void {
    assertValidUri(uri);
    if (this.files.has(uri)) throw new Error(`Not a directory: ${uri}`);
    const prefix = toDirectoryUri(uri);
    for (const fileUri of this.listFileUris(prefix)) this.deleteFile(fileUri);
    for (const directoryUri of this.listDirectoryUris(prefix)) this.directoryUris.delete(directoryUri);
  }

  /** Returns the files at any depth whose URI starts with `prefix`. */
  listFileUris(prefix: string = CONTAINER_URI): string[] {
    return [...this.files.keys()].filter((uri) => uri.startsWith(prefix));
  }

  listDirectoryUris(prefix: string = CONTAINER_URI): string[] {
    return [...this.directoryUris].filter((uri) => uri.startsWith(prefix));
  }

  readFile(uri: string): Uint8Array<ArrayBuffer> {
    const file = this.getFile(uri);
    return file.readBytes(0, file.size);
  }

  writeFile(uri: string, bytes: Uint8Array): void {
    this.createFile(uri);
    this.getFile(uri).writeBytes(0, bytes);
  }

  /** Writes `bytes` under an unused name, as the pickers and the recorder do, and returns the URI. */
  writeCacheFile(bytes: Uint8Array, extension: string = ''): string {
    let uri: string;
    do {
      uri = `${this.cacheDirectoryUri}temporary-${++this.cacheFileCount}${extension}`;
    } while (this.files.has(uri));
    this.writeFile(uri, bytes);
    return uri;
  }

  private getFile(uri: string): FakeFile {
    const file = this.files.get(uri);
    if (!file) throw new Error(`No such file: ${uri}`);
    return file;
  }

  private renameFile(sourceUri: string, targetUri: string): void {
    this.files.set(targetUri, this.getFile(sourceUri));
    this.files.delete(sourceUri);
  }

  private assertValidTarget(targetUri: string): void {
    this.assertUnused(targetUri);
    if (!this.directoryUris.has(getParentUri(targetUri))) {
      throw new Error(`The parent directory of targetUri ${targetUri} does not exist`);
    }
  }

  private assertUnused(uri: string): void {
    assertValidUri(uri);
    const directoryUri = toDirectoryUri(uri);
    if (this.directoryUris.has(directoryUri) || this.files.has(directoryUri.slice(0, -1))) {
      throw new Error(`uri ${uri} already exists`);
    }
  }
}

function assertValidUri(uri: string): void {
  if (!uri.startsWith(CONTAINER_URI) || uri.split('/').includes('..')) {
    throw new Error(`uri ${uri} is outside the app container ${CONTAINER_URI}`);
  }
  if (/[#?[\]]/.test(uri)) throw new Error(`uri ${uri} is not percent-encoded`);
  if (uri.split('/').some((segment) => utf8ToBytes(decodeURIComponent(segment)).length > MAX_NAME_BYTES)) {
    throw new Error(`A segment of uri ${uri} exceeds MAX_NAME_BYTES ${MAX_NAME_BYTES}`);
  }
}

function toDirectoryUri(uri: string): string {
  return uri.endsWith('/') ? uri : `${uri}/`;
}

function getParentUri(uri: string): string {
  return uri.slice(0, uri.lastIndexOf('/', uri.length - 2) + 1);
}
