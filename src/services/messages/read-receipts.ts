import { getChatAddress } from '@/database/chat-queries';
import { markMessagesRead } from '@/database/message-repository';
import { markReceiptsRead } from '@/database/receipt-repository';
import type { ChatEnvelope } from '@/protocol/envelope';
import { MAX_RECEIPT_IDS } from '@/protocol/limits';

import type { Transaction } from '../commit-changes';
import { createChatEnvelope, enqueueEnvelope } from '../delivery/outgoing-envelope';

export function applyReadReceipt(
  { database, changes, now }: Transaction,
  { chatId, from, sentAt, body }: ChatEnvelope<'receipt'>,
): void {
  if (body.status !== 'read') return;
  markReceiptsRead(database, chatId, from, body.messageIds, Math.min(sentAt, now));
  for (const messageId of body.messageIds) changes.addMessage(chatId, messageId);
}

export function markRead(transaction: Transaction, chatId: string, sequenceNumber: number): void {
  const messages = markMessagesRead(transaction.database, chatId, sequenceNumber);
  if (messages.length === 0) return;
  transaction.changes.chatIds.add(chatId);

  const chat = getChatAddress(transaction.database, chatId);
  if (!chat || chat.blocked || !transaction.getSettings().readReceipts) return;
  for (const senderId of chat.recipientIds) {
    const messageIds = messages
      .filter((message) => message.senderId === senderId)
      .map((message) => message.id);
    while (messageIds.length > 0) {
      const envelope = createChatEnvelope(transaction, chat, {
        type: 'receipt',
        body: { status: 'read', messageIds: messageIds.splice(0, MAX_RECEIPT_IDS) },
      });
      enqueueEnvelope(transaction, envelope, [senderId]);
    }
  }
}
