import type { ChatEnvelope } from '@/protocol/envelope';
import { deriveDirectChatId } from '@/protocol/ids';

import { getEnvelopeFile } from '../attachments/attachment-files';
import type { AttachmentReceiver } from '../attachments/attachment-receiver';
import { commitChanges } from '../commit-changes';
import {
  ACKNOWLEDGEMENT_DELAY_MS,
  ACKNOWLEDGEMENT_THRESHOLD_BYTES,
  ENVELOPE_BATCH_SIZE,
  MAX_RECEIVE_BACKLOG_BYTES,
} from './constants';
import type { PeerChannel } from './peer-channel';
import { processEnvelope } from './process-envelope';

interface ReceivedEnvelope {
  envelope: ChatEnvelope;
  byteLength: number;
}

/** Stores one peer's envelopes in batches, and acknowledges each only after its commit. */
export class EnvelopeReceiver {
  private readonly directChatId: string;
  private readonly backlog: ReceivedEnvelope[] = [];
  private backlogBytes = 0;
  private storedIds: string[] = [];
  private storedBytes = 0;

  constructor(
    private readonly channel: PeerChannel,
    private readonly attachmentReceiver: AttachmentReceiver,
  ) {
    this.directChatId = deriveDirectChatId(channel.context.installId, channel.peerId);
  }

  receiveEnvelope(envelope: ChatEnvelope, byteLength: number): void {
    this.backlog.push({ envelope, byteLength });
    this.backlogBytes += byteLength;
    if (this.backlogBytes > MAX_RECEIVE_BACKLOG_BYTES) this.channel.disconnect();
    else this.scheduleBatch();
  }

  rejectEnvelope(envelopeId: string): void {
    this.channel.sendPayload({ type: 'receipt', body: { status: 'rejected', envelopeIds: [envelopeId] } });
  }

  private scheduleBatch(): void {
    this.channel.startTimer('receive', 0, () => this.processBatch());
  }

  private processBatch(): void {
    const batch = this.backlog.splice(0, ENVELOPE_BATCH_SIZE);
    const isStoredByIndex = commitChanges(this.channel.context, (transaction) =>
      batch.map(({ envelope }) => processEnvelope(transaction, envelope, this.directChatId)),
    );
    batch.forEach(({ envelope, byteLength }, index) => {
      this.backlogBytes -= byteLength;
      if (!isStoredByIndex[index]) this.rejectEnvelope(envelope.id);
      else if (getEnvelopeFile(envelope)) this.attachmentReceiver.acknowledgeEnvelope(envelope.id);
      else this.collectAcknowledgement(envelope.id, byteLength);
    });
    if (this.storedBytes >= ACKNOWLEDGEMENT_THRESHOLD_BYTES) this.sendAcknowledgement();
    if (this.backlog.length > 0) this.scheduleBatch();
  }

  private collectAcknowledgement(envelopeId: string, byteLength: number): void {
    this.storedIds.push(envelopeId);
    this.storedBytes += byteLength;
    this.channel.startTimer('acknowledge', ACKNOWLEDGEMENT_DELAY_MS, () => this.sendAcknowledgement());
  }

  private sendAcknowledgement(): void {
    this.channel.cancelTimer('acknowledge');
    this.channel.sendPayload({ type: 'receipt', body: { status: 'delivered', envelopeIds: this.storedIds } });
    this.storedIds = [];
    this.storedBytes = 0;
  }
}
