import { getMessageHeader, updateMessageText } from '@/database/message-repository';
import { upsertSearchText } from '@/database/search-repository';
import type { ChatEnvelope } from '@/protocol/envelope';
import { messageTextSchema } from '@/protocol/text-schemas';
import { AppError } from '@/utils/app-error';
import { foldForSearch } from '@/utils/text';

import type { Transaction } from '../commit-changes';
import { createChatEnvelope, enqueueEnvelope } from '../delivery/outgoing-envelope';
import { parseInput } from '../parse-input';
import { requireOwnTarget } from './message-target';
import { listOriginalRecipientIds } from './send-message';

export function applyEdit(
  { database, changes, now }: Transaction,
  { chatId, from, sentAt, body }: ChatEnvelope<'edit'>,
): void {
  const message = getMessageHeader(database, body.messageId);
  if (message?.chatId !== chatId || message.senderId !== from || message.kind !== 'text' || message.deleted)
    return;
  updateMessageText(database, message.id, body.text, Math.min(sentAt, now));
  upsertSearchText(database, message.sequenceNumber, foldForSearch(body.text));
  changes.addMessage(chatId, message.id);
}

export function editMessage(transaction: Transaction, messageId: string, text: string): void {
  const { message, chat } = requireOwnTarget(transaction, messageId);
  if (message.kind !== 'text') {
    throw new AppError('invalidInput', `messageId ${messageId} has kind ${message.kind}, expected text`);
  }
  const body = { messageId, text: parseInput(messageTextSchema, text, 'text') };
  const envelope = createChatEnvelope(transaction, chat, { type: 'edit', body });
  applyEdit(transaction, envelope);
  enqueueEnvelope(transaction, envelope, listOriginalRecipientIds(transaction.database, chat, messageId));
}
