import {
  deleteOutboxItems,
  hasOutboxItems,
  listOutboxItems,
  type OutboxItem,
} from '@/database/outbox-repository';
import {
  markReceiptsDelivered,
  markReceiptsFailed,
  markReceiptsSent,
  updateReceiptsSentAt,
} from '@/database/receipt-repository';

import { commitChanges, type Transaction } from '../commit-changes';
import { ENVELOPE_BATCH_SIZE, SEND_WINDOW_BYTES } from './constants';
import type { PeerChannel } from './peer-channel';

interface SentItem extends Pick<OutboxItem, 'id' | 'chatId' | 'messageId'> {
  /** The bytes that the item occupies in the send window. */
  windowBytes: number;
}

function addMessageChanges(
  { changes }: Transaction,
  items: Pick<OutboxItem, 'chatId' | 'messageId'>[],
): void {
  for (const { chatId, messageId } of items) {
    if (messageId !== null) changes.addMessage(chatId, messageId);
  }
}

/** Sends one recipient's outbox in order, and removes an item only when its outcome is known. */
export class OutboxSender {
  /** The `sequenceNumber` of the last item that this connection has sent or skipped. */
  private cursor = 0;
  private windowBytes = 0;
  private readonly sentItems = new Map<string, SentItem>();

  constructor(
    private readonly channel: PeerChannel,
    private readonly onBytesSent: () => void,
  ) {}

  hasOutstandingBytes(): boolean {
    return this.windowBytes > 0;
  }

  /** A cancelled item counts until it is settled, because the peer may not have stored its envelope yet. */
  isEmpty(): boolean {
    const { context, peerId } = this.channel;
    return this.sentItems.size === 0 && !hasOutboxItems(context.database, peerId);
  }

  /** Restarts from the first item, to find one that replaced an item behind the cursor. */
  resetCursor(): void {
    this.cursor = 0;
  }

  scheduleBatch(): void {
    this.channel.startTimer('send', 0, () => this.sendBatch());
  }

  sendBatch(): void {
    const batch = this.takeBatch();
    if (batch.length === 0) return;
    this.recordAttachmentSends(batch);
    this.channel.sendPackets(
      batch.map((item) => item.envelope),
      () => this.markSent(batch),
    );
    this.onBytesSent();
  }

  /**
   * Frees the window of an envelope whose attachment bytes are still to be sent.
   * Returns false unless the envelope was awaiting its first acknowledgement.
   */
  releaseWindow(envelopeId: string): boolean {
    const item = this.sentItems.get(envelopeId);
    if (!item || item.windowBytes === 0) return false;
    this.windowBytes -= item.windowBytes;
    item.windowBytes = 0;
    return true;
  }

  /** Removes items from the outbox. An id that this connection has not sent is ignored. */
  settleItems(envelopeIds: string[], outcome: 'delivered' | 'failed'): void {
    const { context, peerId } = this.channel;
    const items = envelopeIds.flatMap((id) => this.sentItems.get(id) ?? []);
    const ids = items.map((item) => item.id);
    if (ids.length === 0) return;

    for (const id of ids) {
      this.releaseWindow(id);
      this.sentItems.delete(id);
    }
    commitChanges(context, (transaction) => {
      const { database, now } = transaction;
      deleteOutboxItems(database, peerId, ids);
      if (outcome === 'delivered') markReceiptsDelivered(database, peerId, ids, now);
      else markReceiptsFailed(database, peerId, ids);
      addMessageChanges(transaction, items);
    });
  }

  /** Moves the next unsent items that fit into the send window, and returns them. */
  private takeBatch(): OutboxItem[] {
    const { context, peerId } = this.channel;
    const items = listOutboxItems(context.database, peerId, this.cursor, ENVELOPE_BATCH_SIZE);
    const batch: OutboxItem[] = [];
    for (const item of items) {
      const { id, chatId, messageId, byteLength } = item;
      if (!this.sentItems.has(id)) {
        if (this.windowBytes + byteLength > SEND_WINDOW_BYTES) return batch;
        this.sentItems.set(id, { id, chatId, messageId, windowBytes: byteLength });
        this.windowBytes += byteLength;
        batch.push(item);
      }
      this.cursor = item.sequenceNumber;
    }
    if (items.length === ENVELOPE_BATCH_SIZE) this.scheduleBatch();
    return batch;
  }

  /** Precedes the send, so that a cancellation knows every recipient who may be waiting for the bytes. */
  private recordAttachmentSends(items: OutboxItem[]): void {
    const { context, peerId } = this.channel;
    const messageIds = items.filter((item) => item.hasAttachment).map((item) => item.id);
    if (messageIds.length === 0) return;
    updateReceiptsSentAt(context.database, peerId, messageIds, context.adapters.clock.getTime());
  }

  private markSent(items: OutboxItem[]): void {
    const messageItems = items.filter((item) => item.messageId === item.id);
    if (messageItems.length === 0) return;
    commitChanges(this.channel.context, (transaction) => {
      const messageIds = messageItems.map((item) => item.id);
      markReceiptsSent(transaction.database, this.channel.peerId, messageIds, transaction.now);
      addMessageChanges(transaction, messageItems);
    });
  }
}
