import {
  deleteDeferredEnvelope,
  hasReceivedEnvelope,
  insertReceivedEnvelope,
  listDeferredEnvelopes,
} from '@/database/envelope-repository';
import { getGroupAccess, type GroupAccess } from '@/database/group-repository';
import type { Database } from '@/platform/interfaces';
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
import {
  type Authorization,
  authorizeEnvelope,
  authorizeGroupEnvelope,
  isGroupChange,
} from './authorize-envelope';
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

/** Returns a function that authorizes envelopes until the group changes, with one query for each sender. */
function createAuthorizer(database: Database, chatId: string): (envelope: ChatEnvelope) => Authorization {
  const accessBySenderId = new Map<string, GroupAccess | null>();
  return (envelope) => {
    const access = accessBySenderId.get(envelope.from) ?? getGroupAccess(database, chatId, envelope.from);
    accessBySenderId.set(envelope.from, access);
    return authorizeGroupEnvelope(access, envelope);
  };
}

/** Stops after an envelope that changes the group, and returns the envelopes that need another pass. */
function runDeferredPass(
  transaction: Transaction,
  chatId: string,
  envelopes: ChatEnvelope[],
): ChatEnvelope[] {
  const { database } = transaction;
  const getAuthorization = createAuthorizer(database, chatId);
  const skippedEnvelopes: ChatEnvelope[] = [];
  for (const [index, envelope] of envelopes.entries()) {
    const authorization = getAuthorization(envelope);
    if (authorization === 'defer') {
      skippedEnvelopes.push(envelope);
    } else if (authorization === 'reject' || hasReceivedEnvelope(database, envelope.id)) {
      discardDeferredEnvelope(transaction, envelope);
    } else {
      deleteDeferredEnvelope(database, envelope.id);
      applyEnvelope(transaction, envelope);
      if (isGroupChange(envelope)) return skippedEnvelopes.concat(envelopes.slice(index + 1));
    }
  }
  return [];
}

/** Checks the deferred envelopes of a group again, in arrival order, after the group changed. */
export function processDeferredEnvelopes(transaction: Transaction, chatId: string): void {
  let envelopes = listDeferredEnvelopes(transaction.database, chatId);
  while (envelopes.length > 0) envelopes = runDeferredPass(transaction, chatId, envelopes);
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
