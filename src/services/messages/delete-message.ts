import { getAttachment, listChatAttachmentPaths } from '@/database/attachment-repository';
import { getChatAddress } from '@/database/chat-queries';
import { hasReceivedEnvelope, insertReceivedEnvelope } from '@/database/envelope-repository';
import {
  deleteChatMessages,
  deleteMessage,
  eraseMessageContent,
  getMessageHeader,
  type MessageHeader,
} from '@/database/message-repository';
import {
  deleteMessageOutboxItems,
  deleteQueuedContent,
  replaceQueuedMessage,
} from '@/database/outbox-repository';
import {
  listUndeliveredChatReceipts,
  listUndeliveredMessageReceipts,
  type UndeliveredReceipt,
} from '@/database/receipt-repository';
import type { ChatEnvelope } from '@/protocol/envelope';

import type { Transaction } from '../commit-changes';
import { createChatEnvelope, enqueueEnvelope } from '../delivery/outgoing-envelope';
import { requireOwnTarget } from './message-target';
import { listOriginalRecipientIds } from './send-message';
import { appendMessage } from './store-message';

/** Must run before the rows of `message` are deleted, because it reads the attachment path. */
function addErasure({ database, changes }: Transaction, message: MessageHeader): void {
  const attachment = getAttachment(database, message.id);
  if (attachment) changes.deletedFilePaths.add(attachment.localPath);
  changes.hasErasedContent = true;
  changes.addMessage(message.chatId, message.id);
}

export function applyDelete(
  transaction: Transaction,
  { chatId, from, sentAt, body }: ChatEnvelope<'delete'>,
): void {
  const { database } = transaction;
  const message = getMessageHeader(database, body.messageId);
  if (message) {
    if (message.chatId !== chatId || message.senderId !== from) return;
    addErasure(transaction, message);
    eraseMessageContent(database, message);
  } else if (!hasReceivedEnvelope(database, body.messageId)) {
    // The tombstone replaced a message that never arrived, and takes its position in the chat.
    insertReceivedEnvelope(database, body.messageId);
    appendMessage(transaction, {
      id: body.messageId,
      chatId,
      senderId: from,
      kind: 'text',
      sentAt,
      deleted: true,
    });
  }
}

export function deleteForEveryone(transaction: Transaction, messageId: string): void {
  const { database, changes } = transaction;
  const { chat, message } = requireOwnTarget(transaction, messageId);
  // The tombstone has its own id, so an acknowledgement of the message in flight cannot remove it.
  const tombstone = createChatEnvelope(transaction, chat, { type: 'delete', body: { messageId } });
  // A recipient who never got the message shows the tombstone in its position, and so with its time.
  tombstone.sentAt = message.sentAt;
  for (const recipientId of listOriginalRecipientIds(database, chat, messageId)) {
    if (replaceQueuedMessage(database, recipientId, tombstone)) {
      changes.outboxRecipientIds.add(recipientId);
      changes.hasReplacedOutboxItem = true;
    } else {
      enqueueEnvelope(transaction, tombstone, [recipientId]);
    }
  }
  deleteQueuedContent(database, messageId);
  applyDelete(transaction, tombstone);
}

function cancelDeliveries(transaction: Transaction, chatId: string, receipts: UndeliveredReceipt[]): void {
  const { database } = transaction;
  const chat = getChatAddress(database, chatId);
  for (const { messageId, userId, status, sentAt } of receipts) {
    const hasAttachment = getAttachment(database, messageId) !== null;
    // The user saw this message as sent, so it stays in the outbox until it is acknowledged.
    if (status === 'sent' && !hasAttachment) continue;
    deleteMessageOutboxItems(database, userId, messageId);
    // Without a tombstone the recipient would wait forever for the remaining bytes.
    if (hasAttachment && sentAt !== null && chat?.recipientIds.includes(userId)) {
      const tombstone = createChatEnvelope(transaction, chat, { type: 'delete', body: { messageId } });
      enqueueEnvelope(transaction, tombstone, [userId]);
    }
  }
}

export function deleteForMe(transaction: Transaction, messageId: string): void {
  const { database } = transaction;
  const message = getMessageHeader(database, messageId);
  if (!message) return;
  cancelDeliveries(transaction, message.chatId, listUndeliveredMessageReceipts(database, messageId));
  addErasure(transaction, message);
  deleteMessage(database, message);
}

export function clearChatMessages(transaction: Transaction, chatId: string): void {
  const { database, changes } = transaction;
  cancelDeliveries(transaction, chatId, listUndeliveredChatReceipts(database, chatId));
  for (const localPath of listChatAttachmentPaths(database, chatId)) changes.deletedFilePaths.add(localPath);
  deleteChatMessages(database, chatId);
  changes.clearedChatIds.add(chatId);
  changes.hasErasedContent = true;
  changes.chatIds.add(chatId);
}
