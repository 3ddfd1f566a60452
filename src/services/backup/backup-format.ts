import { z } from 'zod';

import { SCHEMA_VERSION } from '@/database/migrations';
import { timestampSchema } from '@/protocol/body-schemas';
import { KEY_BYTES } from '@/transport/key-pair';

import { ATTACHMENT_DIRECTORY } from '../attachments/attachment-files';
import { settingsSchema } from '../settings/settings';
import { BackupError } from './backup-error';

// docs/backup-format.md describes the format.

export const FORMAT_VERSION = 1;
export const MANIFEST_PATH = 'earshot-backup.json';
export const INDEX_PATH = 'index.json';
export const DATABASE_DIRECTORY = 'database/';

/** Exceeds MAX_ATTACHMENT_BYTES and every page, and bounds the JSON that a restore holds in memory. */
export const MAX_ENTRY_BYTES = 32 * 1_048_576;

export const attachmentPathSchema = z
  .string()
  .regex(new RegExp(`^${ATTACHMENT_DIRECTORY}[0-9a-f-]{36}\\.\\w{1,8}$`));

const versionsSchema = z.object({ formatVersion: z.int().min(1), schemaVersion: z.int().min(1) });

const manifestSchema = versionsSchema.extend({
  appVersion: z.string(),
  createdAt: timestampSchema,
  privateKey: z.hex().length(KEY_BYTES * 2),
  settings: settingsSchema,
  /** The column names of each table, in the order of the values in its rows. */
  tables: z.record(z.string(), z.array(z.string())),
});

export const indexSchema = z.array(z.object({ path: z.string(), sizeBytes: z.int().min(0), crc32: z.int() }));

export type Manifest = z.infer<typeof manifestSchema>;
export type IndexEntry = z.infer<typeof indexSchema>[number];

/** Checks the versions first, because a newer manifest can have any other fields. */
export function parseManifest(value: unknown): Manifest {
  const { formatVersion, schemaVersion } = versionsSchema.parse(value);
  if (formatVersion > FORMAT_VERSION) {
    throw new BackupError(
      'tooNew',
      `formatVersion ${formatVersion} exceeds FORMAT_VERSION ${FORMAT_VERSION}`,
    );
  }
  if (schemaVersion > SCHEMA_VERSION) {
    throw new BackupError(
      'tooNew',
      `schemaVersion ${schemaVersion} exceeds SCHEMA_VERSION ${SCHEMA_VERSION}`,
    );
  }
  return manifestSchema.parse(value);
}

export function getTableDirectory(tableName: string): string {
  return `${DATABASE_DIRECTORY}${tableName}/`;
}

export function sumSizes(files: { sizeBytes: number }[]): number {
  return files.reduce((total, file) => total + file.sizeBytes, 0);
}
