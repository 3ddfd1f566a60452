import { deleteOutboxItems, listOutboxItems, type OutboxItem } from '@/database/outbox-repository';
import { markReceiptsDelivered, markReceiptsFailed, markReceiptsSent } from '@/database/receipt-repository';

import { commitChanges, type Transaction } from '../commit-changes';
import { ENVELOPE_BATCH_SIZE, SEND_WINDOW_BYTES } from './constants';
import type { PeerChannel } from './peer-channel';

interface SentItem extends Pick<OutboxItem, 'id' | 'chatId' | 'messageId'> {
  /** The bytes that the item occupies in the send window. */
  windowBytes: number;
}

function addMessageChanges({ changes }: Transaction, items: SentItem[]): void {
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

  /** Restarts from the first item, to find one that replaced an item behind the cursor. */
  resetCursor(): void {
    this.cursor = 0;
  }

  scheduleBatch(): void {
    this.channel.startTimer('send', 0, () => this.sendBatch());
  }

  sendBatch(): void {
    const { context, peerId } = this.channel;
    const items = listOutboxItems(context.database, peerId, this.cursor, ENVELOPE_BATCH_SIZE);
    const batch: SentItem[] = [];
    const packets: string[] = [];
    for (const { sequenceNumber, id, chatId, messageId, byteLength, envelope } of items) {
      if (!this.sentItems.has(id)) {
        if (this.windowBytes + byteLength > SEND_WINDOW_BYTES) break;
        const sentItem = { id, chatId, messageId, windowBytes: byteLength };
        this.sentItems.set(id, sentItem);
        this.windowBytes += byteLength;
        batch.push(sentItem);
        packets.push(envelope);
      }
      this.cursor = sequenceNumber;
    }

    const isFullBatchConsumed = this.cursor === items[ENVELOPE_BATCH_SIZE - 1]?.sequenceNumber;
    if (isFullBatchConsumed) this.scheduleBatch();
    if (batch.length === 0) return;
    this.channel.sendPackets(packets, () => this.markSent(batch));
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

  private markSent(items: SentItem[]): void {
    const messageItems = items.filter((item) => item.messageId === item.id);
    if (messageItems.length === 0) return;
    commitChanges(this.channel.context, (transaction) => {
      const messageIds = messageItems.map((item) => item.id);
      markReceiptsSent(transaction.database, this.channel.peerId, messageIds, transaction.now);
      addMessageChanges(transaction, messageItems);
    });
  }
}
