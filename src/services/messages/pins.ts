import type { ChatAddress } from '@/database/chat-queries';
import { listPinnedMessages } from '@/database/message-queries';
import { getHighestPinCounter, mergePin } from '@/database/pin-repository';
import type { ChatEnvelope } from '@/protocol/envelope';
import { MAX_PINS } from '@/protocol/limits';

import type { Transaction } from '../commit-changes';
import { createChatEnvelope, enqueueEnvelope } from '../delivery/outgoing-envelope';
import { canAnnotateMessage, requireTarget } from './message-target';

export function applyPin(transaction: Transaction, { chatId, from, body }: ChatEnvelope<'pin'>): void {
  const { database, changes } = transaction;
  if (!canAnnotateMessage(transaction, chatId, body.messageId)) return;
  mergePin(database, { ...body, chatId, senderId: from });
  changes.addMessage(chatId, body.messageId);
}

function publishPin(transaction: Transaction, chat: ChatAddress, messageId: string, pinned: boolean): void {
  // The clock is a lower bound, so a device restored from an older backup does not reuse a counter.
  const counter = Math.max(getHighestPinCounter(transaction.database, chat.id) + 1, transaction.now);
  const envelope = createChatEnvelope(transaction, chat, {
    type: 'pin',
    body: { messageId, pinned, counter },
  });
  applyPin(transaction, envelope);
  enqueueEnvelope(transaction, envelope, chat.recipientIds);
}

function unpinOverflow(transaction: Transaction, chat: ChatAddress): void {
  for (const message of listPinnedMessages(transaction.database, chat.id).slice(MAX_PINS)) {
    publishPin(transaction, chat, message.id, false);
  }
}

export function setPinned(transaction: Transaction, messageId: string, pinned: boolean): void {
  const { chat } = requireTarget(transaction, messageId);
  // Concurrent pins can leave more than MAX_PINS. An unpin must not reveal one that was not shown.
  if (!pinned) unpinOverflow(transaction, chat);
  publishPin(transaction, chat, messageId, pinned);
  if (pinned) unpinOverflow(transaction, chat);
}
