import { saveReaction } from '@/database/reaction-repository';
import type { ChatEnvelope } from '@/protocol/envelope';
import { emojiSchema } from '@/protocol/text-schemas';

import type { Transaction } from '../commit-changes';
import { createChatEnvelope, enqueueEnvelope } from '../delivery/outgoing-envelope';
import { parseInput } from '../parse-input';
import { canAnnotateMessage, requireTarget } from './message-target';

export function applyReaction(transaction: Transaction, { chatId, from, body }: ChatEnvelope<'react'>): void {
  const { database, changes } = transaction;
  if (!canAnnotateMessage(transaction, chatId, body.messageId)) return;
  saveReaction(database, { ...body, chatId, userId: from });
  changes.addMessage(chatId, body.messageId);
}

export function setReaction(transaction: Transaction, messageId: string, emoji: string | null): void {
  const { chat } = requireTarget(transaction, messageId);
  const body = { messageId, emoji: parseInput(emojiSchema.nullable(), emoji, 'emoji') };
  const envelope = createChatEnvelope(transaction, chat, { type: 'react', body });
  applyReaction(transaction, envelope);
  enqueueEnvelope(transaction, envelope, chat.recipientIds);
}
