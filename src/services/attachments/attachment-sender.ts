import { getOutboxItem, type OutboxItem, updateOutboxTransfer } from '@/database/outbox-repository';
import type { ChatEnvelope } from '@/protocol/envelope';

import { CHUNK_BYTES, MAX_TRANSFER_FAILURES, SEND_WINDOW_BYTES } from '../delivery/constants';
import type { PeerChannel } from '../delivery/peer-channel';
import { accessFile, type AttachmentFile, getEnvelopeFile, getStoredSize } from './attachment-files';
import { TransferReporter } from './transfer-reporter';

const MAX_UNANSWERED_CHUNKS = SEND_WINDOW_BYTES / CHUNK_BYTES;

interface Transfer {
  file: AttachmentFile;
  startOffset: number;
  sentOffset: number;
  acknowledgedOffset: number;
  unansweredChunkCount: number;
  /** True after the receiver did not store a chunk. The transfer ends when every chunk is answered. */
  isAborted: boolean;
}

/** Streams attachments to one peer, one at a time, from the offset that the peer reports. */
export class AttachmentSender {
  /** The peer's stored offset for each message that waits for its transfer, in outbox order. */
  private readonly waitingOffsets = new Map<string, number>();
  private transfer: Transfer | null = null;
  private readonly reporter: TransferReporter;

  constructor(
    private readonly channel: PeerChannel,
    private readonly failMessage: (messageId: string) => void,
  ) {
    this.reporter = new TransferReporter(channel, 'send');
  }

  hasOutstandingBytes(): boolean {
    return this.transfer !== null;
  }

  enqueueTransfer(messageId: string, byteOffset: number): void {
    this.waitingOffsets.set(messageId, byteOffset);
  }

  handleChunkProgress(messageId: string, byteOffset: number): void {
    const { transfer } = this;
    if (transfer?.file.messageId !== messageId) return;
    if (byteOffset !== transfer.acknowledgedOffset + CHUNK_BYTES) transfer.isAborted = true;
    transfer.acknowledgedOffset = byteOffset;
    transfer.unansweredChunkCount -= 1;
    if (transfer.isAborted && transfer.unansweredChunkCount === 0) {
      this.endTransfer();
      this.enqueueTransfer(messageId, byteOffset);
    }
  }

  removeTransfers(messageIds: string[]): void {
    for (const messageId of messageIds) this.waitingOffsets.delete(messageId);
    if (this.transfer && messageIds.includes(this.transfer.file.messageId)) this.endTransfer();
  }

  /** Fills the chunk window, and starts the next waiting transfer when none is active. */
  sendChunks(): void {
    if (this.transfer && !this.findSendableFile(this.transfer.file.messageId)) this.endTransfer();
    this.transfer ??= this.createNextTransfer();
    const { transfer } = this;
    if (!transfer || transfer.isAborted) return;

    const { messageId, localPath, sizeBytes } = transfer.file;
    this.reporter.reportProgress(transfer.file, transfer.acknowledgedOffset);
    while (transfer.unansweredChunkCount < MAX_UNANSWERED_CHUNKS && transfer.sentOffset < sizeBytes) {
      const byteOffset = transfer.sentOffset;
      const bytes = accessFile(this.channel.context, localPath, byteOffset, (handle) =>
        handle.readBytes(CHUNK_BYTES),
      );
      transfer.sentOffset += bytes.length;
      transfer.unansweredChunkCount += 1;
      this.channel.sendChunk({ messageId, byteOffset, bytes });
    }
  }

  close(): void {
    this.waitingOffsets.clear();
    this.endTransfer();
  }

  private findItem(messageId: string): OutboxItem | null {
    return getOutboxItem(this.channel.context.database, this.channel.peerId, messageId);
  }

  /** Returns null when the message was cancelled. A missing file fails the message, since no retry can help. */
  private findSendableFile(messageId: string): AttachmentFile | null {
    const item = this.findItem(messageId);
    const file = item && getEnvelopeFile(JSON.parse(item.envelope) as ChatEnvelope);
    if (file && getStoredSize(this.channel.context, file.localPath) === file.sizeBytes) return file;
    this.failMessage(messageId);
    return null;
  }

  private createNextTransfer(): Transfer | null {
    for (const [messageId, offset] of this.waitingOffsets) {
      this.waitingOffsets.delete(messageId);
      const file = this.findSendableFile(messageId);
      if (!file) continue;
      if (offset < file.sizeBytes) {
        return {
          file,
          startOffset: offset,
          sentOffset: offset,
          acknowledgedOffset: offset,
          unansweredChunkCount: 0,
          isAborted: false,
        };
      }
      // A peer that has every byte must answer `delivered`, so this offset is invalid.
      this.failMessage(messageId);
    }
    return null;
  }

  /** A transfer that ends with no new bytes acknowledged counts as one failure. */
  private endTransfer(): void {
    if (!this.transfer) return;
    const { file, startOffset, acknowledgedOffset } = this.transfer;
    this.transfer = null;
    try {
      const item = this.findItem(file.messageId);
      if (!item) return;
      const attempts = acknowledgedOffset > startOffset ? item.attempts : item.attempts + 1;
      if (attempts >= MAX_TRANSFER_FAILURES) this.failMessage(file.messageId);
      else
        updateOutboxTransfer(
          this.channel.context.database,
          item.sequenceNumber,
          acknowledgedOffset,
          attempts,
        );
    } finally {
      this.reporter.reportEnd();
    }
  }
}
