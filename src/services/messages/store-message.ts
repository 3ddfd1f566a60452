import { insertAttachment } from '@/database/attachment-repository';
import { insertDirectChat, updateChatActivity } from '@/database/chat-repository';
import { insertMessage, type NewMessage } from '@/database/message-repository';
import { upsertSearchText } from '@/database/search-repository';
import type { MessageContent } from '@/protocol/body-schemas';
import type { ChatEnvelope } from '@/protocol/envelope';
import { foldForSearch } from '@/utils/text';

import { getAttachmentPath, getStoredSize } from '../attachments/attachment-files';
import type { Transaction } from '../commit-changes';
import { getSearchableText } from './message-content';
import { storePoll } from './polls';

/** Adds a row at the end of its chat and returns the row's `sequenceNumber`. */
export function appendMessage(
  { database, changes, now }: Transaction,
  message: Omit<NewMessage, 'receivedAt'>,
): number {
  if (changes.topChatId !== message.chatId) {
    const chatExists = updateChatActivity(database, message.chatId, now);
    // Two people who met through a group have no direct chat until one of them writes.
    if (!chatExists) insertDirectChat(database, message.chatId, message.senderId, now);
    changes.topChatId = message.chatId;
  }
  changes.addMessage(message.chatId, message.id);
  return insertMessage(database, { ...message, sentAt: Math.min(message.sentAt, now), receivedAt: now });
}

/** Stores the content of a `msg` envelope. The sender and each receiver run the same code. */
export function storeMessage(
  transaction: Transaction,
  { id, chatId, from, sentAt }: ChatEnvelope<'msg'>,
  content: MessageContent,
): void {
  const { database, changes } = transaction;
  const isIncoming = from !== transaction.installId;
  const sequenceNumber = appendMessage(transaction, {
    ...content,
    id,
    chatId,
    senderId: from,
    sentAt,
    unread: isIncoming,
  });
  upsertSearchText(database, sequenceNumber, foldForSearch(getSearchableText(content)));

  if (content.kind === 'poll') storePoll(database, chatId, id, content.poll);
  if ('attachment' in content) {
    const localPath = getAttachmentPath(id, content.kind);
    const complete = getStoredSize(transaction, localPath) === content.attachment.sizeBytes;
    insertAttachment(database, id, { localPath, metadata: content.attachment, complete });
  }
  if (isIncoming) changes.receivedMessageIdsByChatId.set(chatId, id);
}
