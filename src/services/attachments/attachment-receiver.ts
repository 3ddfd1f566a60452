import {
  getAttachment,
  listPendingAttachmentIds,
  updateAttachmentState,
} from '@/database/attachment-repository';
import { getDeferredEnvelope } from '@/database/envelope-repository';
import { getMessageHeader } from '@/database/message-repository';
import type { Acknowledgement } from '@/protocol/body-schemas';
import type { Chunk } from '@/transport/packet-transport';
import type { TransferFailure } from '@/types/message';
import { getErrorCode } from '@/utils/app-error';

import { runBackgroundTask } from '../background-task';
import { commitChanges } from '../commit-changes';
import { RECEIPT_TIMEOUT_MS } from '../delivery/constants';
import type { PeerChannel } from '../delivery/peer-channel';
import {
  accessFile,
  type AttachmentFile,
  getAttachmentUri,
  getEnvelopeFile,
  getStoredSize,
} from './attachment-files';
import { TransferReporter } from './transfer-reporter';

interface IncomingFile extends AttachmentFile {
  failure?: TransferFailure | null;
}

/** Appends one peer's chunks to their files. The size of a file is the offset from which it resumes. */
export class AttachmentReceiver {
  private readonly reporter: TransferReporter;

  constructor(private readonly channel: PeerChannel) {
    this.reporter = new TransferReporter(channel, 'receive');
  }

  /** Answers a stored `msg` envelope, or a duplicate of it, with the offset to send from. */
  acknowledgeEnvelope(messageId: string): void {
    const file = this.findIncompleteFile(messageId);
    // The sender has retried, but its first chunk can wait behind another file.
    if (file?.failure === 'aborted') this.saveState(file, false, null);
    if (file) this.acknowledgeStoredBytes(file);
    else this.sendAcknowledgement({ status: 'delivered', envelopeIds: [messageId] });
  }

  receiveChunk({ messageId, byteOffset, bytes }: Chunk): void {
    const file = this.findIncompleteFile(messageId);
    if (!file) {
      // The attachment is complete or deleted, so the sender can stop.
      this.reporter.reportEnd();
      this.sendAcknowledgement({ status: 'delivered', envelopeIds: [messageId] });
    } else if (byteOffset + bytes.length > file.sizeBytes) {
      this.recordFailure(file, 'invalidData');
      this.sendAcknowledgement({ status: 'rejected', envelopeIds: [messageId] });
    } else {
      // A chunk at another offset is not stored; the answer tells the sender where to resume.
      if (byteOffset === this.getStoredOffset(file)) this.storeChunk(file, byteOffset, bytes);
      if (this.acknowledgeStoredBytes(file) === 'delivered') this.reporter.reportEnd();
    }
  }

  /** Ends the wait for every file of the peer. Call it when the peer has nothing more to send. */
  settlePendingFiles(): void {
    const { context, peerId } = this.channel;
    const files = listPendingAttachmentIds(context.database, peerId).flatMap(
      (messageId) => this.findIncompleteFile(messageId) ?? [],
    );
    for (const file of files) {
      // A backup reads its rows before its files, so a restored file can be complete while its row is not.
      const complete = getStoredSize(context, file.localPath) === file.sizeBytes;
      runBackgroundTask(context, () => this.saveState(file, complete, complete ? null : 'aborted'));
    }
  }

  close(): void {
    this.reporter.reportEnd();
  }

  /** A deferred envelope also receives its bytes, because the sender forgets it after `delivered`. */
  private findIncompleteFile(messageId: string): IncomingFile | null {
    const { context, peerId } = this.channel;
    const message = getMessageHeader(context.database, messageId);
    if (!message) {
      const envelope = getDeferredEnvelope(context.database, messageId);
      return envelope?.from === peerId ? getEnvelopeFile(envelope) : null;
    }
    const attachment = message.senderId === peerId ? getAttachment(context.database, messageId) : null;
    if (!attachment || attachment.complete) return null;
    const { localPath, metadata, failure } = attachment;
    return { chatId: message.chatId, messageId, localPath, sizeBytes: metadata.sizeBytes, failure };
  }

  private getStoredOffset({ localPath }: IncomingFile): number {
    return getStoredSize(this.channel.context, localPath) ?? 0;
  }

  private createFile({ localPath }: IncomingFile): void {
    const { context } = this.channel;
    context.adapters.fileSystem.createFile(getAttachmentUri(context, localPath));
  }

  private storeChunk(file: IncomingFile, byteOffset: number, bytes: Uint8Array): void {
    const { context } = this.channel;
    try {
      if (byteOffset === 0) this.createFile(file);
      accessFile(context, file.localPath, byteOffset, (handle) => handle.writeBytes(bytes));
    } catch (error) {
      if (getErrorCode(error) !== 'storageFull') throw error;
      context.events.emit('storageFull');
      this.recordFailure(file, 'storageFull');
      return;
    }
    if (file.failure) this.saveState(file, false, null);
    this.reporter.reportProgress(file, byteOffset + bytes.length);
    // A sender that cancels a transfer sends no further chunk.
    this.channel.cancelTimer('chunkTimeout');
    this.channel.startTimer('chunkTimeout', RECEIPT_TIMEOUT_MS, () => this.reporter.reportEnd());
  }

  private acknowledgeStoredBytes(file: IncomingFile): 'progress' | 'delivered' {
    const { messageId, sizeBytes } = file;
    const byteOffset = this.getStoredOffset(file);
    if (byteOffset < sizeBytes) {
      this.sendAcknowledgement({ status: 'progress', messageId, byteOffset });
      return 'progress';
    }
    if (sizeBytes === 0) this.createFile(file);
    this.saveState(file, true, null);
    this.sendAcknowledgement({ status: 'delivered', envelopeIds: [messageId] });
    return 'delivered';
  }

  private recordFailure(file: IncomingFile, failure: TransferFailure): void {
    this.reporter.reportEnd();
    if (file.failure !== failure)
      runBackgroundTask(this.channel.context, () => this.saveState(file, false, failure));
  }

  private saveState(
    { chatId, messageId }: IncomingFile,
    complete: boolean,
    failure: TransferFailure | null,
  ): void {
    commitChanges(this.channel.context, ({ database, changes }) => {
      updateAttachmentState(database, messageId, { complete, failure });
      changes.addMessage(chatId, messageId);
    });
  }

  private sendAcknowledgement(body: Acknowledgement): void {
    this.channel.sendPayload({ type: 'receipt', body });
  }
}
