import type { Database } from '@/platform/interfaces';
import type { Message, MessageStatus, MessageSummary } from '@/types/message';

import { ATTACHMENT_JSON, type StoredAttachment } from './attachment-repository';
import {
  buildDisplayName,
  buildJsonBoolean,
  buildParticipantFields,
  getJsonRow,
  getJsonRows,
  getValues,
  IN_JSON_ARRAY,
  OWN_INSTALL_ID,
} from './sql';

/** In code points; more than two lines of a preview can show. */
export const PREVIEW_LENGTH = 200;

export interface RecipientState {
  status: MessageStatus;
  /** False after the recipient left the group or was removed. */
  counted: boolean;
}

export interface StoredMessage extends Omit<Message, 'status' | 'attachment'> {
  /** The distinct states of the recipients. */
  recipientStates: RecipientState[];
  attachment: StoredAttachment | null;
  /** The lowest `byteOffset` of the `msg` and `delete` outbox items; null when there are none. */
  outboxByteOffset: number | null;
}

/** The `json_object` arguments of a `MessageSummary`, for the `messages` row named `alias`. */
export function buildMessageSummary(alias: string): string {
  return `
    'id', ${alias}.id,
    'chatId', ${alias}.chatId,
    'senderId', ${alias}.senderId,
    'senderName', ${buildDisplayName(`${alias}.senderId`)},
    'isOwn', ${buildJsonBoolean(`${alias}.senderId = ${OWN_INSTALL_ID}`)},
    'kind', ${alias}.kind,
    'previewText', substr(CASE ${alias}.kind
      WHEN 'poll' THEN (SELECT definition ->> 'question' FROM polls WHERE messageId = ${alias}.id)
      WHEN 'file' THEN (SELECT metadata ->> 'fileName' FROM attachments WHERE messageId = ${alias}.id)
      ELSE ${alias}.text END, 1, ${PREVIEW_LENGTH}),
    'deleted', ${buildJsonBoolean(`${alias}.deleted`)},
    'systemEvent', json(${alias}.systemEvent),
    'sentAt', ${alias}.sentAt,
    'receivedAt', ${alias}.receivedAt`;
}

export function buildRecipientStates(alias: string): string {
  return `json((
    SELECT json_group_array(json_object('status', status, 'counted', ${buildJsonBoolean('counted')}))
    FROM (SELECT DISTINCT status, counted FROM receipts WHERE messageId = ${alias}.id)))`;
}

// Each subquery matches on chatId, because a reference to a message is valid only inside its chat.
const SELECT_MESSAGES = `
  SELECT json_object(${buildMessageSummary('message')},
    'sequenceNumber', message.sequenceNumber,
    'text', message.text,
    'replyToId', message.replyToId,
    'forwarded', ${buildJsonBoolean('message.forwarded')},
    'editedAt', message.editedAt,
    'unread', ${buildJsonBoolean('message.unread')},
    'recipientStates', ${buildRecipientStates('message')},
    'outboxByteOffset', (
      SELECT min(byteOffset) FROM outbox_items WHERE messageId = message.id AND type IN ('msg', 'delete')),
    'attachment', json((SELECT ${ATTACHMENT_JSON} FROM attachments WHERE messageId = message.id)),
    'replyTo', json((
      SELECT json_object(${buildMessageSummary('original')}) FROM messages AS original
      WHERE original.id = message.replyToId AND original.chatId = message.chatId)),
    'reactions', json((
      SELECT json_group_array(json_object('emoji', emoji, 'user', json_object(${buildParticipantFields('userId')})))
      FROM reactions WHERE chatId = message.chatId AND messageId = message.id)),
    'poll', json((
      SELECT json_set(definition, '$.votes', json((
        SELECT json_group_array(json_object(
          'optionIds', json(optionIds), 'voter', json_object(${buildParticipantFields('voterId')})))
        FROM votes WHERE chatId = message.chatId AND messageId = message.id)))
      FROM polls WHERE messageId = message.id))
  ) AS json FROM messages AS message`;

export function getStoredMessage(database: Database, messageId: string): StoredMessage | null {
  return getJsonRow<StoredMessage>(database, `${SELECT_MESSAGES} WHERE message.id = ?`, [messageId]);
}

/** Returns the `limit` messages that precede `sequenceNumber`, oldest first. */
export function listMessagesBefore(
  database: Database,
  chatId: string,
  sequenceNumber: number,
  limit: number,
): StoredMessage[] {
  return getJsonRows<StoredMessage>(
    database,
    `${SELECT_MESSAGES} WHERE chatId = ? AND sequenceNumber < ? ORDER BY sequenceNumber DESC LIMIT ?`,
    [chatId, sequenceNumber, limit],
  ).reverse();
}

/** Returns the `limit` messages that follow `sequenceNumber`, oldest first. */
export function listMessagesAfter(
  database: Database,
  chatId: string,
  sequenceNumber: number,
  limit: number,
): StoredMessage[] {
  return getJsonRows<StoredMessage>(
    database,
    `${SELECT_MESSAGES} WHERE chatId = ? AND sequenceNumber > ? ORDER BY sequenceNumber LIMIT ?`,
    [chatId, sequenceNumber, limit],
  );
}

/** Returns the lowest and highest `sequenceNumber` of the chat; both are 0 when it is empty. */
export function getSequenceRange(database: Database, chatId: string): { first: number; last: number } {
  const [first, last] = getValues<number | null>(
    database,
    `SELECT min(sequenceNumber) AS value FROM messages WHERE chatId = ?
     UNION ALL SELECT max(sequenceNumber) FROM messages WHERE chatId = ?`,
    [chatId, chatId],
  );
  return { first: first ?? 0, last: last ?? 0 };
}

export function getFirstUnreadMessageId(database: Database, chatId: string): string | null {
  const [messageId] = getValues<string>(
    database,
    'SELECT id AS value FROM messages WHERE chatId = ? AND unread = 1 ORDER BY sequenceNumber LIMIT 1',
    [chatId],
  );
  return messageId ?? null;
}

/** Returns the stored messages that are pinned, newest pin first. Concurrent pins can exceed MAX_PINS. */
export function listPinnedMessages(database: Database, chatId: string): MessageSummary[] {
  // CROSS JOIN fixes the join order, so the cost depends on the pins and not on the history.
  return getJsonRows<MessageSummary>(
    database,
    `SELECT json_object(${buildMessageSummary('message')}) AS json
     FROM pins CROSS JOIN messages AS message ON message.id = pins.messageId AND message.chatId = pins.chatId
     WHERE pins.chatId = ? AND pins.pinned
     ORDER BY pins.counter DESC, pins.senderId DESC, pins.messageId`,
    [chatId],
  );
}

/** Returns the messages of `messageIds`, newest first. */
export function listMessagesByIds(database: Database, messageIds: string[]): StoredMessage[] {
  return getJsonRows<StoredMessage>(
    database,
    `${SELECT_MESSAGES} WHERE message.id ${IN_JSON_ARRAY} ORDER BY sequenceNumber DESC`,
    [JSON.stringify(messageIds)],
  );
}
