import { type ContentSummary, getContentSummary, listTables } from '@/database/backup-export';
import { beginImport, commitImport, copyChatLocks, insertRows } from '@/database/backup-import';
import { openMigratedDatabase, truncateWriteAheadLog } from '@/database/open-database';
import type { PlatformAdapters } from '@/platform/interfaces';
import type { Identity } from '@/types/contact';

import type { ServiceContext } from '../service-context';
import { ArchiveReader } from './archive-reader';
import { BackupError, readBackupPart } from './backup-error';
import {
  attachmentPathSchema,
  DATABASE_DIRECTORY,
  getTableDirectory,
  INDEX_PATH,
  type IndexEntry,
  indexSchema,
  type Manifest,
  MANIFEST_PATH,
  parseManifest,
  sumSizes,
} from './backup-format';
import type { BackupOperation } from './backup-operation';
import { assertAvailableBytes, type ByteSource, readFromFile, writeToFile } from './byte-streams';
import { openEncrypted } from './encryption';
import { readEncryptionHeader } from './encryption-header';
import {
  createStagingDirectory,
  getStagedUri,
  type RestoredKeys,
  STAGED_DATABASE_NAME,
} from './staged-changes';
import { validateDatabase } from './validate-database';

/** A database with its indexes takes about this many bytes for each byte of its JSON. */
const DATABASE_SIZE_FACTOR = 2;

export interface StagedRestore {
  createdAt: number;
  identity: Identity;
  content: ContentSummary;
  keys: RestoredKeys;
}

interface OpenedBackup {
  archive: ArchiveReader;
  manifest: Manifest;
  pages: IndexEntry[];
  attachments: IndexEntry[];
}

async function openBackup(source: ByteSource, operation: BackupOperation): Promise<OpenedBackup> {
  operation.startPhase('messages', 0, 0);
  const archive = await ArchiveReader.open(source, operation);
  const manifest = await archive.readJsonEntry(MANIFEST_PATH, parseManifest);
  const index = await archive.readJsonEntry(INDEX_PATH, (value) => indexSchema.parse(value));
  const backup: OpenedBackup = { archive, manifest, pages: [], attachments: [] };
  for (const entry of index) {
    if (entry.path.startsWith(DATABASE_DIRECTORY)) backup.pages.push(entry);
    else if (attachmentPathSchema.safeParse(entry.path).success) backup.attachments.push(entry);
    else if (entry.path !== MANIFEST_PATH)
      throw new BackupError('unsafePath', `index lists unknown path ${entry.path}`);
    archive.assertEntryMatches(entry);
  }
  return backup;
}

/** Fills a database that has the schema of the backup's own version. */
async function importPages(
  { databaseStorage }: PlatformAdapters,
  { archive, manifest, pages }: OpenedBackup,
  operation: BackupOperation,
): Promise<void> {
  const database = databaseStorage.openDatabase(STAGED_DATABASE_NAME);
  try {
    beginImport(database, manifest.schemaVersion);
    const tables = listTables(database);
    for (const { path, sizeBytes } of pages) {
      const table = tables.find(({ name }) => path.startsWith(getTableDirectory(name)));
      if (!table || manifest.tables[table.name]?.join() !== table.columnNames.join()) {
        throw new BackupError(
          'damaged',
          `page ${path} matches no table of schemaVersion ${manifest.schemaVersion}`,
        );
      }
      const rowsJson = await archive.readTextEntry(path);
      await readBackupPart(`page ${path}`, () => insertRows(database, table, rowsJson));
      await operation.addDoneUnits(sizeBytes);
    }
    commitImport(database);
  } finally {
    database.closeSync();
  }
}

/** Migrates and validates the imported database. */
async function finishDatabase(
  context: ServiceContext,
  manifest: Manifest,
  operation: BackupOperation,
): Promise<Pick<StagedRestore, 'identity' | 'content'>> {
  const database = openMigratedDatabase(context.adapters.databaseStorage, STAGED_DATABASE_NAME);
  try {
    const identity = await readBackupPart('database', () =>
      validateDatabase(database, manifest.privateKey, operation),
    );
    const content = await getContentSummary(database);
    copyChatLocks(context.database, database);
    // Only the main file is renamed.
    truncateWriteAheadLog(database);
    return { identity, content };
  } finally {
    database.closeSync();
  }
}

async function extractAttachments(
  adapters: PlatformAdapters,
  { archive, attachments }: OpenedBackup,
  operation: BackupOperation,
): Promise<void> {
  createStagingDirectory(adapters);
  for (const { path } of attachments) {
    await writeToFile(adapters.fileSystem, getStagedUri(adapters, path), (writeBytes) =>
      archive.readEntry(path, async (bytes) => {
        await writeBytes(bytes);
        await operation.addDoneUnits(bytes.length);
      }),
    );
  }
}

/**
 * Validates the backup at `uri` into the staged database and directory. The current data is only read.
 * A lock that is on now stays on, so that an older backup does not open what is locked.
 */
export function stageRestore(
  context: ServiceContext,
  uri: string,
  passphrase: string,
  operation: BackupOperation,
): Promise<StagedRestore> {
  const { adapters } = context;
  return readFromFile(adapters.fileSystem, uri, async (file) => {
    const header = await readEncryptionHeader(file);
    const source = header ? await openEncrypted(adapters.cipher, file, header, passphrase, operation) : file;
    const backup = await openBackup(source, operation);

    const pageBytes = sumSizes(backup.pages);
    const databaseBytes = pageBytes * DATABASE_SIZE_FACTOR;
    const mediaBytes = sumSizes(backup.attachments);
    assertAvailableBytes(adapters.fileSystem, databaseBytes + mediaBytes);

    operation.startPhase('messages', databaseBytes / Math.max(1, databaseBytes + mediaBytes), pageBytes);
    await importPages(adapters, backup, operation);
    const { identity, content } = await finishDatabase(context, backup.manifest, operation);
    operation.startPhase('media', 1, mediaBytes);
    await extractAttachments(adapters, backup, operation);

    const { createdAt, privateKey, settings } = backup.manifest;
    const appLock = settings.appLock || context.getSettings().appLock;
    const keys = {
      privateKey,
      passphraseHint: header?.parameters.hint ?? '',
      settings: { ...settings, appLock, lastBackupAt: createdAt },
    };
    return { createdAt, identity, content, keys };
  });
}
