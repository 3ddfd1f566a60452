import { concatBytes } from '@noble/hashes/utils.js';
import { ERR_INVALID_UNCOMPRESSED_SIZE, type FileEntry, ZipReader } from '@zip.js/zip.js/index-native.js';

import { BackupError, readBackupPart } from './backup-error';
import { type IndexEntry, MANIFEST_PATH, MAX_ENTRY_BYTES } from './backup-format';
import type { BackupOperation } from './backup-operation';
import type { ByteSource, WriteBytes } from './byte-streams';
import { ZIP_OPTIONS, ZipSource } from './zip-source';

/** The length of a zip's local file header, which the name of the first entry follows. */
const FIRST_NAME_OFFSET = 30;
/** An absolute path, a drive letter or a `..` segment. */
const UNSAFE_PATH_PATTERN = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

/** Recognizes a backup whose central directory, at the end of the file, is missing or unreadable. */
async function startsWithManifest(source: ByteSource): Promise<boolean> {
  const firstName = await source.readBytes(FIRST_NAME_OFFSET, MANIFEST_PATH.length);
  return String.fromCharCode(...firstName) === MANIFEST_PATH;
}

async function listFileEntries(
  source: ByteSource,
  operation: BackupOperation,
): Promise<Map<string, FileEntry>> {
  // CRC-32 in JavaScript takes most of the time of a restore, and adds nothing to AES-GCM.
  const checkSignature = !source.isAuthenticated;
  const zipReader = new ZipReader(new ZipSource(source), { ...ZIP_OPTIONS, checkSignature });
  const entriesByPath = new Map<string, FileEntry>();
  for await (const entry of zipReader.getEntriesGenerator()) {
    // Windows PowerShell separates directories with backslashes.
    const path = entry.filename.replaceAll('\\', '/');
    if (UNSAFE_PATH_PATTERN.test(path)) {
      throw new BackupError('unsafePath', `entry path ${path} is outside the archive root`);
    }
    // zip.js would keep reading past the end of the file, without ever yielding.
    if (entry.compressedSize > source.size) {
      throw new Error(
        `compressedSize ${entry.compressedSize} of entry ${path} exceeds the size ${source.size}`,
      );
    }
    if (!entry.directory) entriesByPath.set(path, entry);
    await operation.addDoneUnits(0);
  }
  return entriesByPath;
}

/** A desktop tool can put the entries inside a directory, so the manifest marks the root. */
function findRootPath(paths: string[]): string {
  const manifestPaths = paths.filter((path) => path.split('/').at(-1) === MANIFEST_PATH);
  const [manifestPath] = manifestPaths;
  if (manifestPath === undefined || manifestPaths.length > 1) {
    throw new Error(`zip has ${manifestPaths.length} entries named ${MANIFEST_PATH}, expected 1`);
  }
  return manifestPath.slice(0, -MANIFEST_PATH.length);
}

/** Reads zip entries by their path relative to the manifest. An entry that is not requested is never read. */
export class ArchiveReader {
  private constructor(
    private readonly entriesByPath: Map<string, FileEntry>,
    private readonly rootPath: string,
  ) {}

  static async open(source: ByteSource, operation: BackupOperation): Promise<ArchiveReader> {
    try {
      const entriesByPath = await listFileEntries(source, operation);
      return new ArchiveReader(entriesByPath, findRootPath([...entriesByPath.keys()]));
    } catch (error) {
      if (error instanceof BackupError) throw error;
      const code = (await startsWithManifest(source)) ? 'damaged' : 'notABackup';
      throw new BackupError(code, `source is not a readable backup: ${String(error)}`, { cause: error });
    }
  }

  /** Compares the zip's size and checksum with the index. `readEntry` compares the content with the zip's. */
  assertEntryMatches({ path, sizeBytes, crc32 }: IndexEntry): void {
    const { uncompressedSize, signature } = this.getEntry(path);
    if (uncompressedSize === sizeBytes && signature === crc32) return;
    throw new BackupError(
      uncompressedSize > sizeBytes ? 'entryTooLarge' : 'damaged',
      `entry ${path} has size ${uncompressedSize} and crc32 ${signature}, expected ${sizeBytes} and ${crc32}`,
    );
  }

  /** Stops as soon as the content exceeds the size that the zip declares. */
  readEntry(path: string, writeBytes: WriteBytes): Promise<void> {
    return readBackupPart(`entry ${path}`, async () => {
      const entry = this.getEntry(path);
      try {
        await entry.getData(new WritableStream<Uint8Array>({ write: writeBytes }), { preventClose: true });
      } catch (error) {
        if (!(error instanceof Error) || error.message !== ERR_INVALID_UNCOMPRESSED_SIZE) throw error;
        throw new BackupError(
          'entryTooLarge',
          `entry ${path} does not have its declared size ${entry.uncompressedSize}`,
        );
      }
    });
  }

  async readTextEntry(path: string): Promise<string> {
    const chunks: Uint8Array[] = [];
    await this.readEntry(path, async (chunk) => void chunks.push(chunk));
    return new TextDecoder().decode(concatBytes(...chunks));
  }

  readJsonEntry<Value>(path: string, parseValue: (value: unknown) => Value): Promise<Value> {
    return readBackupPart(`entry ${path}`, async () =>
      parseValue(JSON.parse(await this.readTextEntry(path))),
    );
  }

  private getEntry(path: string): FileEntry {
    const entry = this.entriesByPath.get(this.rootPath + path);
    if (!entry) throw new BackupError('damaged', `entry ${path} is missing`);
    if (entry.uncompressedSize > MAX_ENTRY_BYTES) {
      throw new BackupError(
        'entryTooLarge',
        `size ${entry.uncompressedSize} of entry ${path} exceeds MAX_ENTRY_BYTES ${MAX_ENTRY_BYTES}`,
      );
    }
    return entry;
  }
}
