import {
  countDeferredBytes,
  deleteDeferredEnvelope,
  getDeferredEnvelope,
  getDeferredUsage,
  insertDeferredEnvelope,
  listDeferredMessageEnvelopes,
} from '@/database/envelope-repository';
import type { ChatEnvelope } from '@/protocol/envelope';
import { MAX_DEFERRED_BYTES, MAX_DEFERRED_ENVELOPES } from '@/protocol/limits';

import { getEnvelopeFile } from '../attachments/attachment-files';
import type { Transaction } from '../commit-changes';

/** Deletes a deferred envelope that will never be applied, with the attachment bytes received for it. */
export function discardDeferredEnvelope({ database, changes }: Transaction, envelope: ChatEnvelope): void {
  deleteDeferredEnvelope(database, envelope.id);
  const file = getEnvelopeFile(envelope);
  if (file) changes.deletedFilePaths.add(file.localPath);
  changes.hasErasedContent = true;
}

/** Stores `envelope` until its group changes. Returns false when the sender's quota is exhausted. */
export function deferEnvelope(transaction: Transaction, envelope: ChatEnvelope): boolean {
  const { database } = transaction;
  if (getDeferredEnvelope(database, envelope.id)) return true;

  const usage = getDeferredUsage(database, envelope.from);
  const byteCount = usage.byteCount + countDeferredBytes(envelope);
  if (usage.envelopeCount >= MAX_DEFERRED_ENVELOPES || byteCount > MAX_DEFERRED_BYTES) return false;

  if (envelope.type === 'delete') {
    for (const deleted of listDeferredMessageEnvelopes(database, envelope.chatId, envelope.body.messageId)) {
      discardDeferredEnvelope(transaction, deleted);
    }
  }
  insertDeferredEnvelope(database, envelope);
  return true;
}
