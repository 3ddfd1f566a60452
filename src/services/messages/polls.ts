import { getMessageHeader } from '@/database/message-repository';
import { getPoll, insertPoll, listVotes, saveVote } from '@/database/poll-repository';
import type { Database } from '@/platform/interfaces';
import { optionIdsSchema, type PollDefinition } from '@/protocol/body-schemas';
import type { ChatEnvelope } from '@/protocol/envelope';
import { AppError } from '@/utils/app-error';

import type { Transaction } from '../commit-changes';
import { createChatEnvelope, enqueueEnvelope } from '../delivery/outgoing-envelope';
import { parseInput } from '../parse-input';
import { canAnnotateMessage, requireTarget } from './message-target';

function isValidVote(poll: PollDefinition, optionIds: string[]): boolean {
  if (!poll.multi && optionIds.length > 1) return false;
  return optionIds.every((optionId) => poll.options.some((option) => option.id === optionId));
}

/** Also validates the votes that arrived before the poll. */
export function storePoll(database: Database, chatId: string, messageId: string, poll: PollDefinition): void {
  insertPoll(database, messageId, poll);
  for (const vote of listVotes(database, chatId, messageId)) {
    if (!isValidVote(poll, vote.optionIds)) saveVote(database, { ...vote, optionIds: [] });
  }
}

export function applyVote(transaction: Transaction, { chatId, from, body }: ChatEnvelope<'vote'>): void {
  const { database, changes } = transaction;
  if (!canAnnotateMessage(transaction, chatId, body.messageId)) return;
  const poll = getPoll(database, body.messageId);
  const isAcceptable = poll
    ? isValidVote(poll, body.optionIds)
    : getMessageHeader(database, body.messageId) === null;
  if (!isAcceptable) return;
  saveVote(database, { ...body, chatId, voterId: from });
  changes.addMessage(chatId, body.messageId);
}

export function setVote(transaction: Transaction, messageId: string, optionIds: string[]): void {
  const { chat } = requireTarget(transaction, messageId);
  const poll = getPoll(transaction.database, messageId);
  if (!poll || !isValidVote(poll, parseInput(optionIdsSchema, optionIds, 'optionIds'))) {
    throw new AppError(
      'invalidInput',
      `optionIds [${optionIds.join(', ')}] are invalid for messageId ${messageId}`,
    );
  }
  const envelope = createChatEnvelope(transaction, chat, { type: 'vote', body: { messageId, optionIds } });
  applyVote(transaction, envelope);
  enqueueEnvelope(transaction, envelope, chat.recipientIds);
}
