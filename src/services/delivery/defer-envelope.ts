import {
  countDeferredBytes,
  deleteDeferredEnvelope,
  getDeferredEnvelope,
  getDeferredSequenceNumber,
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

/** Erases the deferred content of the message at once. The tombstone takes its position, to keep sender order. */
function deferTombstone(transaction: Transaction, tombstone: ChatEnvelope<'delete'>): void {
  const { database } = transaction;
  const { messageId } = tombstone.body;
  const sequenceNumber = getDeferredSequenceNumber(database, tombstone.chatId, messageId);
  for (const envelope of listDeferredMessageEnvelopes(database, tombstone.chatId, messageId)) {
    discardDeferredEnvelope(transaction, envelope);
  }
  insertDeferredEnvelope(database, tombstone, sequenceNumber);
}

/** Stores `envelope` until its group changes. Returns false when the sender's quota is exhausted. */
export function deferEnvelope(transaction: Transaction, envelope: ChatEnvelope): boolean {
  const { database } = transaction;
  if (getDeferredEnvelope(database, envelope.id)) return true;

  const usage = getDeferredUsage(database, envelope.from);
  const byteCount = usage.byteCount + countDeferredBytes(envelope);
  if (usage.envelopeCount >= MAX_DEFERRED_ENVELOPES || byteCount > MAX_DEFERRED_BYTES) return false;

  if (envelope.type === 'delete') deferTombstone(transaction, envelope);
  else insertDeferredEnvelope(database, envelope);
  return true;
}
