import type { ChatAddress } from '@/database/chat-queries';
import { getStoredMessage } from '@/database/message-queries';
import { listReceipts, upsertQueuedReceipts } from '@/database/receipt-repository';
import type { Database } from '@/platform/interfaces';
import { type MessageContent, messageContentSchema } from '@/protocol/body-schemas';
import { AppError } from '@/utils/app-error';

import { requireWritableChat } from '../chats/writable-chat';
import type { Transaction } from '../commit-changes';
import { createChatEnvelope, enqueueEnvelope } from '../delivery/outgoing-envelope';
import { parseInput } from '../parse-input';
import { getMessageContent } from './message-content';
import { storeMessage } from './store-message';

/** Stores an own message, queues it for every recipient and returns its id. */
export function sendMessage(
  transaction: Transaction,
  chatId: string,
  content: MessageContent,
  messageId?: string,
): string {
  const chat = requireWritableChat(transaction.database, chatId);
  const body = parseInput(messageContentSchema, content, 'content');
  const envelope = createChatEnvelope(transaction, chat, { type: 'msg', body }, messageId);
  storeMessage(transaction, envelope, body);
  upsertQueuedReceipts(transaction.database, chatId, envelope.id, chat.recipientIds);
  enqueueEnvelope(transaction, envelope, chat.recipientIds);
  return envelope.id;
}

/** Queues the current content under the same id for each recipient for whom it failed. */
export function retryMessage(transaction: Transaction, messageId: string): void {
  const { database, changes } = transaction;
  const message = getStoredMessage(database, messageId);
  const content = message && getMessageContent(message);
  if (!message || !content) throw new AppError('messageUnavailable', `messageId ${messageId} has no content`);

  const chat = requireWritableChat(database, message.chatId);
  const failedIds = listReceipts(database, messageId)
    .filter((receipt) => receipt.status === 'failed')
    .map((receipt) => receipt.installId);
  if (failedIds.length === 0) return;
  const recipientIds = failedIds.filter((installId) => chat.recipientIds.includes(installId));
  if (recipientIds.length === 0) {
    throw new AppError('noRecipients', `no recipient of messageId ${messageId} is still a member`);
  }

  const body = {
    ...content,
    replyToId: message.replyToId ?? undefined,
    editedAt: message.editedAt ?? undefined,
    forwarded: message.forwarded,
  };
  const envelope = createChatEnvelope(transaction, chat, { type: 'msg', body }, messageId);
  upsertQueuedReceipts(database, chat.id, messageId, recipientIds);
  enqueueEnvelope(transaction, { ...envelope, sentAt: message.sentAt }, recipientIds);
  changes.addMessage(chat.id, messageId);
}

/** Returns the current members to whom an own message was addressed. A later member must not see its edits. */
export function listOriginalRecipientIds(database: Database, chat: ChatAddress, messageId: string): string[] {
  return listReceipts(database, messageId)
    .map((receipt) => receipt.installId)
    .filter((installId) => chat.recipientIds.includes(installId));
}
