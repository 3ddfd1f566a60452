import type { Database } from '@/platform/interfaces';
import type { MessageStatus, RecipientReceipt } from '@/types/message';

import { buildJsonBoolean, getJsonRows, getValues, IN_JSON_ARRAY } from './sql';

export interface UndeliveredReceipt {
  messageId: string;
  userId: string;
  status: MessageStatus;
  /** Null for an attachment that cannot have left this device. */
  sentAt: number | null;
}

// A unary plus on status or chatId keeps the planner on the primary key, away from receipts_by_status.
const MATCHES_KEYS = `userId = ? AND messageId ${IN_JSON_ARRAY}`;

const SELECT_UNDELIVERED = `
  SELECT messageId, userId, status, sentAt FROM receipts WHERE status IN ('queued', 'sent', 'failed')`;

/** Creates the receipts of a new message, or resets them for a retry. */
export function upsertQueuedReceipts(
  database: Database,
  chatId: string,
  messageId: string,
  userIds: string[],
): void {
  database.runSync(
    `INSERT INTO receipts (chatId, messageId, userId) SELECT ?, ?, value FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET status = 'queued', counted = 1`,
    [chatId, messageId, JSON.stringify(userIds)],
  );
}

/** Records that the messages may reach `userId` from now on. Their status does not change. */
export function updateReceiptsSentAt(
  database: Database,
  userId: string,
  messageIds: string[],
  time: number,
): void {
  database.runSync(`UPDATE receipts SET sentAt = ? WHERE ${MATCHES_KEYS} AND sentAt IS NULL`, [
    time,
    userId,
    JSON.stringify(messageIds),
  ]);
}

export function markReceiptsSent(
  database: Database,
  userId: string,
  messageIds: string[],
  time: number,
): void {
  database.runSync(
    `UPDATE receipts SET status = 'sent', sentAt = coalesce(sentAt, ?) WHERE ${MATCHES_KEYS} AND +status = 'queued'`,
    [time, userId, JSON.stringify(messageIds)],
  );
}

export function markReceiptsDelivered(
  database: Database,
  userId: string,
  messageIds: string[],
  time: number,
): void {
  database.runSync(
    `UPDATE receipts SET status = iif(readAt IS NULL, 'delivered', 'read'), deliveredAt = coalesce(readAt, ?)
     WHERE ${MATCHES_KEYS} AND deliveredAt IS NULL`,
    [time, userId, JSON.stringify(messageIds)],
  );
}

/** An attachment can be on screen before its bytes arrive; it becomes `read` when it is delivered. */
export function markReceiptsRead(
  database: Database,
  chatId: string,
  userId: string,
  messageIds: string[],
  time: number,
): void {
  database.runSync(
    `UPDATE receipts SET readAt = max(?, coalesce(deliveredAt, sentAt, 0)), status = iif(
       deliveredAt IS NULL AND EXISTS (SELECT 1 FROM attachments WHERE messageId = receipts.messageId),
       status, 'read')
     WHERE ${MATCHES_KEYS} AND +chatId = ? AND readAt IS NULL`,
    [time, userId, JSON.stringify(messageIds), chatId],
  );
}

export function markReceiptsFailed(database: Database, userId: string, messageIds: string[]): void {
  database.runSync(
    `UPDATE receipts SET status = 'failed' WHERE ${MATCHES_KEYS} AND +status IN ('queued', 'sent')`,
    [userId, JSON.stringify(messageIds)],
  );
}

/** Returns unacknowledged messages to `queued`, for `userId` or, when it is null, for every recipient. */
export function requeueSentReceipts(
  database: Database,
  userId: string | null,
): { chatId: string; messageId: string }[] {
  const condition = "status = 'sent' AND userId = coalesce(?, userId)";
  const receipts = database.getAllSync<{ chatId: string; messageId: string }>(
    `SELECT chatId, messageId FROM receipts WHERE ${condition}`,
    [userId],
  );
  if (receipts.length > 0)
    database.runSync(`UPDATE receipts SET status = 'queued' WHERE ${condition}`, [userId]);
  return receipts;
}

/** Excludes a departed member from the status of messages. A `read` receipt never lowers a status. */
export function excludeMemberReceipts(database: Database, chatId: string, userId: string): void {
  database.runSync(
    `UPDATE receipts SET counted = 0, status = iif(status = 'delivered', status, 'failed')
     WHERE status IN ('queued', 'sent', 'delivered', 'failed') AND chatId = ? AND userId = ?`,
    [chatId, userId],
  );
}

export function listReceipts(database: Database, messageId: string): RecipientReceipt[] {
  return getJsonRows<RecipientReceipt>(
    database,
    `SELECT json_object(
       'installId', installId, 'displayName', displayName, 'lastSeenAt', lastSeenAt, 'status', status,
       'deliveredAt', deliveredAt, 'readAt', iif(status = 'read', readAt, NULL),
       'counted', ${buildJsonBoolean('counted')}
     ) AS json FROM receipts JOIN contacts ON installId = userId WHERE messageId = ? ORDER BY displayName`,
    [messageId],
  );
}

export function listUndeliveredChatReceipts(database: Database, chatId: string): UndeliveredReceipt[] {
  return database.getAllSync<UndeliveredReceipt>(`${SELECT_UNDELIVERED} AND chatId = ?`, [chatId]);
}

export function listUndeliveredMessageReceipts(database: Database, messageId: string): UndeliveredReceipt[] {
  return database.getAllSync<UndeliveredReceipt>(`${SELECT_UNDELIVERED} AND messageId = ?`, [messageId]);
}

export function listQueuedRecipientIds(database: Database, chatId: string): string[] {
  return getValues<string>(
    database,
    "SELECT DISTINCT userId AS value FROM receipts WHERE status = 'queued' AND chatId = ?",
    [chatId],
  );
}
