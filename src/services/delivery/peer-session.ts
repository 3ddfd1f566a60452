import { updateContactName } from '@/database/contact-repository';
import { getIdentity } from '@/database/identity-repository';
import type { Acknowledgement } from '@/protocol/body-schemas';
import { isChatEnvelope, parseEnvelope } from '@/protocol/envelope';
import type { Chunk } from '@/transport/packet-transport';
import { countUtf8Bytes } from '@/utils/text';

import { AttachmentReceiver } from '../attachments/attachment-receiver';
import { AttachmentSender } from '../attachments/attachment-sender';
import { runBackgroundTask } from '../background-task';
import { commitChanges } from '../commit-changes';
import { addContactChange } from '../contacts/contact-service';
import { RECEIPT_TIMEOUT_MS } from './constants';
import { EnvelopeReceiver } from './envelope-receiver';
import { OutboxSender } from './outbox-sender';
import type { PeerChannel } from './peer-channel';

/** Routes the packets and chunks of one connection. Its state ends with the connection. */
export class PeerSession {
  private readonly outboxSender: OutboxSender;
  private readonly attachmentSender: AttachmentSender;
  private readonly attachmentReceiver: AttachmentReceiver;
  private readonly envelopeReceiver: EnvelopeReceiver;
  /** True while the peer may be waiting for attachment bytes that this device will not send. */
  private mustReportEmptyOutbox = true;

  constructor(private readonly channel: PeerChannel) {
    this.outboxSender = new OutboxSender(channel, () => this.startReceiptTimeout());
    this.attachmentSender = new AttachmentSender(channel, (messageId) => this.failTransfer(messageId));
    this.attachmentReceiver = new AttachmentReceiver(channel);
    this.envelopeReceiver = new EnvelopeReceiver(channel, this.attachmentReceiver);
  }

  start(): void {
    this.sendHello();
    this.channel.runTask(() => this.outboxSender.sendBatch());
  }

  sendHello(): void {
    this.channel.runTask(() => {
      const identity = getIdentity(this.channel.context.database);
      if (!identity) return;
      const isOutboxEmpty = this.outboxSender.isEmpty();
      if (isOutboxEmpty) this.mustReportEmptyOutbox = false;
      this.channel.sendPayload({ type: 'hello', body: { displayName: identity.displayName, isOutboxEmpty } });
    });
  }

  handleOutboxChange(hasReplacedItem: boolean): void {
    if (hasReplacedItem) this.outboxSender.resetCursor();
    this.outboxSender.scheduleBatch();
  }

  receivePacket(json: string): void {
    this.channel.runTask(() => this.routePacket(json));
  }

  receiveChunk(chunk: Chunk): void {
    this.channel.runTask(() => this.attachmentReceiver.receiveChunk(chunk));
  }

  close(): void {
    this.channel.close();
    this.attachmentReceiver.close();
    runBackgroundTask(this.channel.context, () => this.attachmentSender.close());
  }

  private routePacket(json: string): void {
    const result = parseEnvelope(json, this.channel.peerId);
    if (!result.isValid) {
      if (result.envelopeId !== null) this.envelopeReceiver.rejectEnvelope(result.envelopeId);
      return;
    }
    const { envelope } = result;
    if (envelope.type === 'hello') {
      this.storePeerName(envelope.body.displayName);
      if (envelope.body.isOutboxEmpty) this.attachmentReceiver.settlePendingFiles();
    } else if (envelope.type === 'receipt' && envelope.body.status !== 'read') {
      this.handleAcknowledgement(envelope.body);
    } else if (isChatEnvelope(envelope)) {
      this.envelopeReceiver.receiveEnvelope(envelope, countUtf8Bytes(json));
    } else {
      this.envelopeReceiver.rejectEnvelope(envelope.id);
    }
  }

  private storePeerName(displayName: string): void {
    const installId = this.channel.peerId;
    commitChanges(this.channel.context, (transaction) => {
      const hasChanged = updateContactName(transaction.database, { installId, displayName });
      if (hasChanged) addContactChange(transaction, installId);
    });
  }

  private failTransfer(messageId: string): void {
    this.outboxSender.settleItems([messageId], 'failed');
    this.mustReportEmptyOutbox = true;
  }

  private handleAcknowledgement(acknowledgement: Acknowledgement): void {
    if (acknowledgement.status === 'progress') {
      const { messageId, byteOffset } = acknowledgement;
      // The first progress receipt answers the envelope; each later one answers a chunk.
      if (this.outboxSender.releaseWindow(messageId))
        this.attachmentSender.enqueueTransfer(messageId, byteOffset);
      else this.attachmentSender.handleChunkProgress(messageId, byteOffset);
    } else {
      const { envelopeIds, status } = acknowledgement;
      this.outboxSender.settleItems(envelopeIds, status === 'delivered' ? 'delivered' : 'failed');
      this.attachmentSender.removeTransfers(envelopeIds);
    }
    this.outboxSender.sendBatch();
    this.attachmentSender.sendChunks();
    if (this.mustReportEmptyOutbox && this.outboxSender.isEmpty()) this.sendHello();

    this.channel.cancelTimer('receiptTimeout');
    if (this.outboxSender.hasOutstandingBytes() || this.attachmentSender.hasOutstandingBytes()) {
      this.startReceiptTimeout();
    }
  }

  private startReceiptTimeout(): void {
    this.channel.startTimer('receiptTimeout', RECEIPT_TIMEOUT_MS, () => this.channel.disconnect());
  }
}
