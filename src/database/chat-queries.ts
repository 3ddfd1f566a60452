import type { Database } from '@/platform/interfaces';
import type { Chat, ChatListItem, ChatMember } from '@/types/chat';

import {
  buildMessageSummary,
  buildRecipientStates,
  PREVIEW_LENGTH,
  type RecipientState,
} from './message-queries';
import { buildJsonBoolean, buildParticipantFields, getJsonRow, getJsonRows, OWN_INSTALL_ID } from './sql';

export interface StoredChatListItem {
  chat: Omit<ChatListItem, 'lastMessageStatus'>;
  /** The states of `chat.lastMessage`. */
  recipientStates: RecipientState[];
}

/** The fields that addressing an envelope needs. */
export interface ChatAddress extends Pick<Chat, 'id' | 'recipientIds' | 'membership' | 'blocked'> {
  /** Null in a direct chat. */
  revision: number | null;
}

const CHATS_WITH_PEER = 'chats LEFT JOIN contacts AS peer ON peer.installId = chats.peerId';

const ADDRESS_FIELDS = `
  'id', chats.id,
  'membership', chats.membership,
  'blocked', ${buildJsonBoolean('peer.blocked')},
  'recipientIds', json(iif(chats.type = 'direct', json_array(chats.peerId), (
    SELECT json_group_array(memberId) FROM active_memberships
    WHERE chatId = chats.id AND memberId != ${OWN_INSTALL_ID})))`;

const CHAT_FIELDS = `${ADDRESS_FIELDS},
  'type', chats.type,
  'name', coalesce(chats.name, peer.displayName),
  'description', chats.description,
  'peerId', chats.peerId,
  'adminId', chats.adminId,
  'locked', ${buildJsonBoolean('chats.locked')},
  'unreadCount', (SELECT count(*) FROM messages WHERE chatId = chats.id AND unread = 1),
  'queuedCount', (SELECT count(DISTINCT messageId) FROM receipts WHERE status = 'queued' AND chatId = chats.id)`;

/** A departed recipient fails a message only when no other recipient has it or waits for it. */
const HAS_FAILED_MESSAGE = `EXISTS (
  SELECT 1 FROM receipts AS failed WHERE status = 'failed' AND chatId = chats.id AND (
    counted OR NOT EXISTS (SELECT 1 FROM receipts WHERE messageId = failed.messageId AND status != 'failed')))`;

export function getChatAddress(database: Database, chatId: string): ChatAddress | null {
  return getJsonRow<ChatAddress>(
    database,
    `SELECT json_object(${ADDRESS_FIELDS}, 'revision', chats.revision) AS json
     FROM ${CHATS_WITH_PEER} WHERE chats.id = ?`,
    [chatId],
  );
}

export function getChat(database: Database, chatId: string): Chat | null {
  return getJsonRow<Chat>(
    database,
    `SELECT json_object(${CHAT_FIELDS}) AS json FROM ${CHATS_WITH_PEER} WHERE chats.id = ? AND NOT chats.hidden`,
    [chatId],
  );
}

export function listChats(database: Database, limit: number): StoredChatListItem[] {
  return getJsonRows<StoredChatListItem>(
    database,
    `SELECT json_object(
       'chat', json_object(${CHAT_FIELDS},
         'lastActivityAt', chats.lastActivityAt,
         'draftText', substr(chats.draftText, 1, ${PREVIEW_LENGTH}),
         'hasFailedMessage', ${buildJsonBoolean(HAS_FAILED_MESSAGE)},
         'lastMessage', json(iif(latest.id IS NULL, NULL, json_object(${buildMessageSummary('latest')})))),
       'recipientStates', ${buildRecipientStates('latest')}
     ) AS json
     FROM ${CHATS_WITH_PEER}
     LEFT JOIN messages AS latest
       ON latest.sequenceNumber = (SELECT max(sequenceNumber) FROM messages WHERE chatId = chats.id)
     WHERE NOT chats.hidden
     ORDER BY chats.activityOrder DESC LIMIT ?`,
    [limit],
  );
}

/** Returns the active members of a group, earliest first. */
export function listChatMembers(database: Database, chatId: string): ChatMember[] {
  return getJsonRows<ChatMember>(
    database,
    `SELECT json_object(${buildParticipantFields('memberId')},
       'role', iif(memberId = chats.adminId, 'admin', 'member'),
       'blocked', ${buildJsonBoolean('member.blocked')},
       'lastSeenAt', member.lastSeenAt
     ) AS json
     FROM active_memberships
     JOIN chats ON chats.id = chatId
     LEFT JOIN contacts AS member ON member.installId = memberId
     WHERE chatId = ? ORDER BY joinedAt, memberId`,
    [chatId],
  );
}

export function hasLockedChat(database: Database): boolean {
  return database.getFirstSync('SELECT 1 FROM chats WHERE locked AND NOT hidden LIMIT 1', []) !== null;
}
