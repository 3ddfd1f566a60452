import type { Database } from '@/platform/interfaces';
import type { AttachmentMetadata } from '@/protocol/body-schemas';
import type { TransferFailure } from '@/types/message';

import { buildJsonBoolean, getJsonRow, getValues, IN_JSON_ARRAY } from './sql';

export interface StoredAttachment {
  /** Relative to the data directory, whose absolute path changes when iOS updates the app. */
  localPath: string;
  metadata: AttachmentMetadata;
  /** Whether this device has stored every byte. */
  complete: boolean;
  failure: TransferFailure | null;
}

export const ATTACHMENT_JSON = `json_object(
  'localPath', localPath,
  'metadata', json(metadata),
  'complete', ${buildJsonBoolean('complete')},
  'failure', failure)`;

export function insertAttachment(
  database: Database,
  messageId: string,
  attachment: Omit<StoredAttachment, 'failure'>,
): void {
  database.runSync('INSERT INTO attachments (messageId, localPath, metadata, complete) VALUES (?, ?, ?, ?)', [
    messageId,
    attachment.localPath,
    JSON.stringify(attachment.metadata),
    Number(attachment.complete),
  ]);
}

export function getAttachment(database: Database, messageId: string): StoredAttachment | null {
  return getJsonRow<StoredAttachment>(
    database,
    `SELECT ${ATTACHMENT_JSON} AS json FROM attachments WHERE messageId = ?`,
    [messageId],
  );
}

export function updateAttachmentState(
  database: Database,
  messageId: string,
  state: Pick<StoredAttachment, 'complete' | 'failure'>,
): void {
  database.runSync('UPDATE attachments SET complete = ?, failure = ? WHERE messageId = ?', [
    Number(state.complete),
    state.failure,
    messageId,
  ]);
}

/** Returns the ids of the messages from `senderId` whose attachment is neither complete nor failed. */
export function listPendingAttachmentIds(database: Database, senderId: string): string[] {
  return getValues<string>(
    database,
    `SELECT messageId AS value FROM attachments CROSS JOIN messages ON messages.id = messageId
     WHERE NOT complete AND failure IS NULL AND senderId = ?`,
    [senderId],
  );
}

export function listChatAttachmentPaths(database: Database, chatId: string): string[] {
  return getValues<string>(
    database,
    'SELECT localPath AS value FROM attachments JOIN messages ON messages.id = messageId WHERE chatId = ?',
    [chatId],
  );
}

export function insertPendingFileDeletions(database: Database, localPaths: string[]): void {
  database.runSync('INSERT OR IGNORE INTO pending_file_deletions SELECT value FROM json_each(?)', [
    JSON.stringify(localPaths),
  ]);
}

export function deletePendingFileDeletions(database: Database, localPaths: string[]): void {
  database.runSync(`DELETE FROM pending_file_deletions WHERE localPath ${IN_JSON_ARRAY}`, [
    JSON.stringify(localPaths),
  ]);
}

export function listPendingFileDeletions(database: Database): string[] {
  return getValues<string>(database, 'SELECT localPath AS value FROM pending_file_deletions', []);
}
