import type { Database } from '@/platform/interfaces';
import type { MessageKind, SystemEvent } from '@/types/message';

export interface NewMessage {
  id: string;
  chatId: string;
  senderId: string;
  kind: MessageKind;
  sentAt: number;
  receivedAt: number;
  text?: string;
  editedAt?: number;
  replyToId?: string;
  forwarded?: boolean;
  deleted?: boolean;
  unread?: boolean;
  systemEvent?: SystemEvent;
}

/** A message without its content. */
export interface MessageHeader {
  sequenceNumber: number;
  id: string;
  chatId: string;
  senderId: string;
  kind: MessageKind;
  sentAt: number;
  deleted: 0 | 1;
}

/** Returns the `sequenceNumber` of the new row. */
export function insertMessage(database: Database, message: NewMessage): number {
  return database.runSync(
    `INSERT INTO messages (id, chatId, senderId, kind, sentAt, receivedAt, text, editedAt, replyToId,
       forwarded, deleted, unread, systemEvent)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      message.id,
      message.chatId,
      message.senderId,
      message.kind,
      message.sentAt,
      message.receivedAt,
      message.text ?? null,
      message.editedAt ?? null,
      message.replyToId ?? null,
      message.forwarded ? 1 : 0,
      message.deleted ? 1 : 0,
      message.unread ? 1 : 0,
      message.systemEvent ? JSON.stringify(message.systemEvent) : null,
    ],
  ).lastInsertRowId;
}

export function getMessageHeader(database: Database, messageId: string): MessageHeader | null {
  return database.getFirstSync<MessageHeader>(
    'SELECT sequenceNumber, id, chatId, senderId, kind, sentAt, deleted FROM messages WHERE id = ?',
    [messageId],
  );
}

export function updateMessageText(
  database: Database,
  messageId: string,
  text: string,
  editedAt: number,
): void {
  database.runSync('UPDATE messages SET text = ?, editedAt = ? WHERE id = ?', [text, editedAt, messageId]);
}

function deleteAnnotations(database: Database, { chatId, id }: MessageHeader): void {
  for (const table of ['reactions', 'votes', 'pins']) {
    database.runSync(`DELETE FROM ${table} WHERE chatId = ? AND messageId = ?`, [chatId, id]);
  }
}

/** Keeps the row in position, marked as deleted, and removes its content from every message table. */
export function eraseMessageContent(database: Database, message: MessageHeader): void {
  database.runSync(
    `UPDATE messages
     SET deleted = 1, kind = 'text', text = NULL, editedAt = NULL, replyToId = NULL, forwarded = 0, unread = 0
     WHERE id = ?`,
    [message.id],
  );
  database.runSync('DELETE FROM message_search WHERE sequenceNumber = ?', [message.sequenceNumber]);
  for (const table of ['attachments', 'polls', 'receipts']) {
    database.runSync(`DELETE FROM ${table} WHERE messageId = ?`, [message.id]);
  }
  deleteAnnotations(database, message);
}

export function deleteMessage(database: Database, message: MessageHeader): void {
  database.runSync('DELETE FROM messages WHERE id = ?', [message.id]);
  deleteAnnotations(database, message);
}

/** Keeps the reactions and votes that await their message, and the pins, which hold the chat's counter. */
export function deleteChatMessages(database: Database, chatId: string): void {
  for (const table of ['reactions', 'votes']) {
    database.runSync(
      `DELETE FROM ${table} WHERE chatId = ? AND EXISTS (SELECT 1 FROM messages WHERE id = messageId)`,
      [chatId],
    );
  }
  database.runSync('DELETE FROM messages WHERE chatId = ?', [chatId]);
}

/** Marks the unread messages up to and including `sequenceNumber` as read, and returns them. */
export function markMessagesRead(
  database: Database,
  chatId: string,
  sequenceNumber: number,
): Pick<MessageHeader, 'id' | 'senderId'>[] {
  const condition = 'chatId = ? AND unread = 1 AND sequenceNumber <= ?';
  const parameters = [chatId, sequenceNumber];
  const messages = database.getAllSync<MessageHeader>(
    `SELECT id, senderId FROM messages WHERE ${condition}`,
    parameters,
  );
  database.runSync(`UPDATE messages SET unread = 0 WHERE ${condition}`, parameters);
  return messages;
}
