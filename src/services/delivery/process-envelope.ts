import {
  deleteDeferredEnvelope,
  hasReceivedEnvelope,
  insertReceivedEnvelope,
  listDeferredEnvelopes,
} from '@/database/envelope-repository';
import type { ChatEnvelope } from '@/protocol/envelope';

import type { Transaction } from '../commit-changes';
import { applyLeave, applySnapshot } from '../groups/group-state';
import { applyDelete } from '../messages/delete-message';
import { applyEdit } from '../messages/edit-message';
import { applyPin } from '../messages/pins';
import { applyVote } from '../messages/polls';
import { applyReaction } from '../messages/reactions';
import { applyReadReceipt } from '../messages/read-receipts';
import { storeMessage } from '../messages/store-message';
import { authorizeEnvelope, authorizeGroupEnvelope } from './authorize-envelope';
import { deferEnvelope, discardDeferredEnvelope } from './defer-envelope';

function applyEnvelope(transaction: Transaction, envelope: ChatEnvelope): void {
  insertReceivedEnvelope(transaction.database, envelope.id);
  switch (envelope.type) {
    case 'msg':
      return envelope.body.kind === 'system'
        ? applyLeave(transaction, envelope.chatId, envelope.from, envelope.body.joinedAt)
        : storeMessage(transaction, envelope, envelope.body);
    case 'edit':
      return applyEdit(transaction, envelope);
    case 'delete':
      return applyDelete(transaction, envelope);
    case 'react':
      return applyReaction(transaction, envelope);
    case 'pin':
      return applyPin(transaction, envelope);
    case 'vote':
      return applyVote(transaction, envelope);
    case 'receipt':
      return applyReadReceipt(transaction, envelope);
    case 'group_update':
      return applySnapshot(transaction, envelope.chatId, envelope.body, envelope.from);
  }
}

/** Checks the deferred envelopes of a group again, in arrival order, after the group changed. */
export function processDeferredEnvelopes(transaction: Transaction, chatId: string): void {
  const { database } = transaction;
  for (const envelope of listDeferredEnvelopes(database, chatId)) {
    const authorization = authorizeGroupEnvelope(database, envelope);
    if (authorization === 'reject' || hasReceivedEnvelope(database, envelope.id)) {
      discardDeferredEnvelope(transaction, envelope);
    } else if (authorization === 'apply') {
      deleteDeferredEnvelope(database, envelope.id);
      applyEnvelope(transaction, envelope);
      // The snapshot can authorize envelopes that this pass has already skipped.
      if (envelope.type === 'group_update') return processDeferredEnvelopes(transaction, chatId);
    }
  }
}

/** Applies or defers `envelope` at most once. Returns false when it is rejected. */
export function processEnvelope(
  transaction: Transaction,
  envelope: ChatEnvelope,
  directChatId: string,
): boolean {
  if (hasReceivedEnvelope(transaction.database, envelope.id)) return true;

  const authorization = authorizeEnvelope(transaction.database, envelope, directChatId);
  if (authorization === 'reject') return false;
  if (authorization === 'defer') return deferEnvelope(transaction, envelope);

  applyEnvelope(transaction, envelope);
  if (envelope.type === 'group_update') processDeferredEnvelopes(transaction, envelope.chatId);
  return true;
}
