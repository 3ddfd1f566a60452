import type { Database } from '@/platform/interfaces';
import { type ChatEnvelope, getTargetMessageId } from '@/protocol/envelope';
import { countUtf8Bytes } from '@/utils/text';

import { getJsonRow, getJsonRows, getValues } from './sql';

interface DeferredUsage {
  envelopeCount: number;
  byteCount: number;
}

const SELECT_DEFERRED = 'SELECT envelope AS json FROM deferred_envelopes';

export function hasReceivedEnvelope(database: Database, envelopeId: string): boolean {
  return database.getFirstSync('SELECT 1 FROM received_envelopes WHERE id = ?', [envelopeId]) !== null;
}

export function insertReceivedEnvelope(database: Database, envelopeId: string): void {
  database.runSync('INSERT OR IGNORE INTO received_envelopes (id) VALUES (?)', [envelopeId]);
}

/** Includes the attachment, which a deferred envelope stores although no chat shows it. */
export function countDeferredBytes(envelope: ChatEnvelope): number {
  const attachmentBytes = 'attachment' in envelope.body ? envelope.body.attachment.sizeBytes : 0;
  return countUtf8Bytes(JSON.stringify(envelope)) + attachmentBytes;
}

/** A null `sequenceNumber` appends the envelope. */
export function insertDeferredEnvelope(
  database: Database,
  envelope: ChatEnvelope,
  sequenceNumber: number | null = null,
): void {
  database.runSync(
    `INSERT INTO deferred_envelopes (sequenceNumber, id, chatId, senderId, messageId, byteLength, envelope)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [
      sequenceNumber,
      envelope.id,
      envelope.chatId,
      envelope.from,
      getTargetMessageId(envelope),
      countDeferredBytes(envelope),
      JSON.stringify(envelope),
    ],
  );
}

export function getDeferredSequenceNumber(
  database: Database,
  chatId: string,
  envelopeId: string,
): number | null {
  const source = 'SELECT sequenceNumber AS value FROM deferred_envelopes WHERE chatId = ? AND id = ?';
  return getValues<number>(database, source, [chatId, envelopeId])[0] ?? null;
}

export function getDeferredEnvelope(database: Database, envelopeId: string): ChatEnvelope | null {
  return getJsonRow<ChatEnvelope>(database, `${SELECT_DEFERRED} WHERE id = ?`, [envelopeId]);
}

/** Returns the deferred envelopes of the chat in arrival order. */
export function listDeferredEnvelopes(database: Database, chatId: string): ChatEnvelope[] {
  return getJsonRows<ChatEnvelope>(database, `${SELECT_DEFERRED} WHERE chatId = ? ORDER BY sequenceNumber`, [
    chatId,
  ]);
}

/** Returns the deferred envelopes that create or change the message. */
export function listDeferredMessageEnvelopes(
  database: Database,
  chatId: string,
  messageId: string,
): ChatEnvelope[] {
  return getJsonRows<ChatEnvelope>(database, `${SELECT_DEFERRED} WHERE chatId = ? AND messageId = ?`, [
    chatId,
    messageId,
  ]);
}

export function deleteDeferredEnvelope(database: Database, envelopeId: string): void {
  database.runSync('DELETE FROM deferred_envelopes WHERE id = ?', [envelopeId]);
}

export function getDeferredUsage(database: Database, senderId: string): DeferredUsage {
  const usage = database.getFirstSync<DeferredUsage>(
    'SELECT count(*) AS envelopeCount, total(byteLength) AS byteCount FROM deferred_envelopes WHERE senderId = ?',
    [senderId],
  );
  return usage ?? { envelopeCount: 0, byteCount: 0 };
}
