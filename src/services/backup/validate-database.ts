import { hexToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

import { listTables, readRowBatches } from '@/database/backup-export';
import { findIntegrityViolation } from '@/database/backup-import';
import { getIdentity } from '@/database/identity-repository';
import type { Database } from '@/platform/interfaces';
import { idSchema, timestampSchema } from '@/protocol/body-schemas';
import { deriveInstallId } from '@/protocol/ids';
import { createKeyPair } from '@/transport/key-pair';
import type { Identity } from '@/types/contact';

import { BackupError } from './backup-error';
import { attachmentPathSchema } from './backup-format';
import type { BackupOperation } from './backup-operation';

function createJsonSchema(valueSchema: z.ZodType): z.ZodType {
  return z.preprocess((json): unknown => JSON.parse(String(json)), valueSchema);
}

/** The path of an attachment is derived from its message id, which is also the id of its envelope. */
const envelopeRowSchema = z.object({
  id: idSchema,
  envelope: createJsonSchema(z.object({ id: idSchema, body: z.object({}) })),
});

// The column types are STRICT. These rules add the values that become a path or are parsed as JSON.
// They omit the protocol's length limits, which an older backup need not meet.
const ROW_SCHEMAS: Record<string, z.ZodType> = {
  attachments: z.object({
    messageId: idSchema,
    localPath: attachmentPathSchema,
    metadata: createJsonSchema(
      z.object({ fileName: z.string(), mime: z.string(), sizeBytes: z.int().min(0) }),
    ),
  }),
  pending_file_deletions: z.object({ localPath: attachmentPathSchema }),
  outbox_items: envelopeRowSchema,
  deferred_envelopes: envelopeRowSchema,
  polls: z.object({
    definition: createJsonSchema(
      z.object({ question: z.string(), options: z.array(z.object({ id: idSchema, label: z.string() })) }),
    ),
  }),
  votes: z.object({ optionIds: createJsonSchema(z.array(idSchema)) }),
  chats: z.object({ lastActivityAt: timestampSchema }),
};

/** Checks a restored database at SCHEMA_VERSION, and returns its identity, which `privateKey` must own. */
export async function validateDatabase(
  database: Database,
  privateKey: string,
  operation: BackupOperation,
): Promise<Identity> {
  const installId = deriveInstallId(createKeyPair(hexToBytes(privateKey)).publicKey);
  const rowSchemas: typeof ROW_SCHEMAS = {
    ...ROW_SCHEMAS,
    identity: z.object({ installId: z.literal(installId) }),
  };

  for (const table of listTables(database)) {
    const rowSchema = rowSchemas[table.name];
    if (!rowSchema) continue;
    for await (const rows of readRowBatches(database, table)) {
      for (const row of rows) {
        const values = JSON.parse(row) as unknown[];
        const fields = Object.fromEntries(table.columnNames.map((name, index) => [name, values[index]]));
        const issue = rowSchema.safeParse(fields).error?.issues[0];
        if (!issue) continue;
        const code = issue.path[0] === 'localPath' ? 'unsafePath' : 'damaged';
        throw new BackupError(code, `${table.name}.${issue.path.join('.')} is invalid: ${issue.message}`);
      }
      await operation.addDoneUnits(0);
    }
  }

  const violatingTableName = await findIntegrityViolation(database);
  if (violatingTableName !== null)
    throw new BackupError('damaged', `table ${violatingTableName} fails the integrity check`);
  const identity = getIdentity(database);
  if (!identity) throw new BackupError('damaged', 'table identity is empty');
  return identity;
}
