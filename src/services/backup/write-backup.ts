import { countRows, listTables, readRowBatches, type Table } from '@/database/backup-export';
import { listPendingFileDeletions } from '@/database/attachment-repository';
import { SCHEMA_VERSION } from '@/database/migrations';
import { DATABASE_NAME } from '@/database/open-database';
import type { Database } from '@/platform/interfaces';
import { AppError } from '@/utils/app-error';

import { ATTACHMENT_DIRECTORY, getAttachmentUri, getStoredSize } from '../attachments/attachment-files';
import type { ServiceContext } from '../service-context';
import { SECURE_KEYS } from '../storage-keys';
import { ArchiveWriter } from './archive-writer';
import {
  attachmentPathSchema,
  FORMAT_VERSION,
  getTableDirectory,
  type Manifest,
  MANIFEST_PATH,
} from './backup-format';
import type { BackupOperation } from './backup-operation';
import { assertAvailableBytes, readFromFile, type WriteBytes, writeToFile } from './byte-streams';
import { createEncryption, writeEncrypted } from './encryption';
import type { Protection } from './passphrase-schemas';

/** A restore inserts a page in one synchronous statement, so a page ends once it reaches this length. */
const PAGE_LENGTH = 128 * 1024;
const ESTIMATED_ROW_BYTES = 150;

async function addTable(
  archive: ArchiveWriter,
  snapshot: Database,
  table: Table,
  operation: BackupOperation,
): Promise<void> {
  let pageNumber = 1;
  let pageRows: string[] = [];
  let pageLength = 0;

  async function addPage(): Promise<void> {
    const path = `${getTableDirectory(table.name)}${String(pageNumber).padStart(5, '0')}.json`;
    await archive.addTextEntry(path, `[\n${pageRows.join(',\n')}\n]\n`);
    pageNumber += 1;
    pageRows = [];
    pageLength = 0;
  }

  for await (const rows of readRowBatches(snapshot, table)) {
    for (const row of rows) {
      pageRows.push(row);
      pageLength += row.length;
      if (pageLength >= PAGE_LENGTH) await addPage();
    }
    await operation.addDoneUnits(rows.length);
  }
  if (pageRows.length > 0) await addPage();
}

/** A partly received file is stored as far as it has arrived, and its transfer resumes from there. */
async function addAttachment(
  archive: ArchiveWriter,
  context: ServiceContext,
  localPath: string,
  operation: BackupOperation,
): Promise<void> {
  // The message can have been deleted since the snapshot.
  if (getStoredSize(context, localPath) === null) return;
  await readFromFile(context.adapters.fileSystem, getAttachmentUri(context, localPath), (source) =>
    archive.addEntry(localPath, {
      size: source.size,
      async readBytes(offset: number, length: number): Promise<Uint8Array> {
        const bytes = await source.readBytes(offset, length);
        await operation.addDoneUnits(bytes.length);
        return bytes;
      },
    }),
  );
}

function listAttachmentPaths(context: ServiceContext): string[] {
  const { fileSystem } = context.adapters;
  const deletedPaths = new Set(listPendingFileDeletions(context.database));
  return fileSystem
    .listDirectory(getAttachmentUri(context, ATTACHMENT_DIRECTORY))
    .map((uri) => uri.slice(fileSystem.dataDirectoryUri.length))
    .filter((localPath) => attachmentPathSchema.safeParse(localPath).success && !deletedPaths.has(localPath));
}

async function createManifest(
  { adapters, installId, getSettings }: ServiceContext,
  tables: Table[],
): Promise<Manifest> {
  const privateKey = await adapters.secureStorage.getItem(SECURE_KEYS.privateKey);
  if (privateKey === null)
    throw new AppError('identityKeyMissing', `installId ${installId} has no stored private key`);
  return {
    formatVersion: FORMAT_VERSION,
    schemaVersion: SCHEMA_VERSION,
    appVersion: adapters.system.appVersion,
    createdAt: adapters.clock.getTime(),
    privateKey,
    settings: getSettings(),
    tables: Object.fromEntries(tables.map((table) => [table.name, table.columnNames])),
  };
}

async function writeArchive(
  context: ServiceContext,
  writeBytes: WriteBytes,
  operation: BackupOperation,
): Promise<void> {
  const { databaseStorage, fileSystem } = context.adapters;
  // No await separates these two calls, so the files are those of the snapshot.
  const localPaths = listAttachmentPaths(context);
  const snapshot = databaseStorage.openSnapshot(DATABASE_NAME);
  try {
    const tables = listTables(snapshot);
    const manifest = await createManifest(context, tables);
    const rowCount = await countRows(snapshot, tables);
    const rowBytes = rowCount * ESTIMATED_ROW_BYTES;

    let mediaBytes = 0;
    operation.startPhase('messages', 0, localPaths.length);
    for (const localPath of localPaths) {
      mediaBytes += getStoredSize(context, localPath) ?? 0;
      await operation.addDoneUnits(1);
    }
    assertAvailableBytes(fileSystem, rowBytes + mediaBytes);

    const archive = new ArchiveWriter(writeBytes, manifest.createdAt);
    await archive.addTextEntry(MANIFEST_PATH, JSON.stringify(manifest));
    operation.startPhase('messages', rowBytes / (rowBytes + mediaBytes), rowCount);
    for (const table of tables) await addTable(archive, snapshot, table, operation);
    operation.startPhase('media', 1, mediaBytes);
    for (const localPath of localPaths) await addAttachment(archive, context, localPath, operation);
    await archive.close();
  } finally {
    snapshot.closeSync();
  }
}

/** Streams a backup to `uri`. With `protection`, no plaintext reaches the disk. */
export async function writeBackup(
  context: ServiceContext,
  uri: string,
  protection: Protection | null,
  operation: BackupOperation,
): Promise<void> {
  const encryption = protection && (await createEncryption(context.adapters, protection, operation));
  await writeToFile(context.adapters.fileSystem, uri, (writeBytes) =>
    encryption
      ? writeEncrypted(encryption, writeBytes, (writePlaintext) =>
          writeArchive(context, writePlaintext, operation),
        )
      : writeArchive(context, writeBytes, operation),
  );
}
