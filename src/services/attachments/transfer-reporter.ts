import type { PeerChannel } from '../delivery/peer-channel';
import type { AttachmentFile } from './attachment-files';

/** Publishes the one active transfer in one direction of a connection, and keeps the screen on during it. */
export class TransferReporter {
  private activeFile: AttachmentFile | null = null;
  private readonly keepAwakeTag: string;

  constructor(
    private readonly channel: PeerChannel,
    direction: 'send' | 'receive',
  ) {
    this.keepAwakeTag = `transfer:${direction}:${channel.peerId}`;
  }

  reportProgress(file: AttachmentFile, byteOffset: number): void {
    const { context, peerId } = this.channel;
    if (this.activeFile?.messageId !== file.messageId) {
      this.reportEnd();
      this.activeFile = file;
      context.adapters.system.setKeepAwake(this.keepAwakeTag, true);
    }
    context.events.emit('transferProgressed', { messageId: file.messageId, peerId, byteOffset });
  }

  /** Has no effect when no transfer is active. */
  reportEnd(): void {
    if (!this.activeFile) return;
    const { context, peerId } = this.channel;
    const { chatId, messageId } = this.activeFile;
    this.activeFile = null;
    context.adapters.system.setKeepAwake(this.keepAwakeTag, false);
    // The transferred byte count of an incoming message is the size of its file, which no commit reports.
    context.events.emit('dataChanged', { chatIds: [chatId], messageIds: [messageId], contactIds: [] });
    context.events.emit('transferEnded', { messageId, peerId });
  }
}
