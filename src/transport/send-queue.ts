import { concatBytes } from '@noble/hashes/utils.js';

import { PACKET_BATCH_BYTES } from './constants';
import { encodeRecord, type TransportRecord } from './records';

interface QueueEntry {
  bytes: Uint8Array;
  isPacket: boolean;
  resolve(): void;
  reject(error: unknown): void;
}

/** Writes records one frame at a time, in call order, except that chunks wait for all other records. */
export class SendQueue {
  private readonly priorityEntries: QueueEntry[] = [];
  private readonly chunkEntries: QueueEntry[] = [];
  /** The entries of the frame that is being written. */
  private activeBatch: QueueEntry[] = [];
  private isWriting = false;

  constructor(private readonly writePlaintext: (plaintext: Uint8Array) => Promise<void>) {}

  /** Settles with the write of the frame that holds `record`. Throws at once when `record` is too large. */
  enqueueRecord(record: TransportRecord): Promise<void> {
    const bytes = encodeRecord(record);
    return new Promise((resolve, reject) => {
      const entries = record.type === 'chunk' ? this.chunkEntries : this.priorityEntries;
      entries.push({ bytes, isPacket: record.type === 'packet', resolve, reject });
      if (!this.isWriting) void this.writeBatches();
    });
  }

  rejectAll(error: unknown): void {
    for (const entries of [this.activeBatch, this.priorityEntries, this.chunkEntries]) {
      entries.splice(0).forEach((entry) => entry.reject(error));
    }
  }

  private async writeBatches(): Promise<void> {
    this.isWriting = true;
    // Lets the caller's other records of this turn join the first frame.
    await Promise.resolve();
    try {
      while (this.priorityEntries.length > 0 || this.chunkEntries.length > 0) {
        this.activeBatch = this.takeBatch();
        await this.writePlaintext(concatBytes(...this.activeBatch.map((entry) => entry.bytes)));
        this.activeBatch.splice(0).forEach((entry) => entry.resolve());
      }
    } catch (error) {
      this.rejectAll(error);
    }
    this.isWriting = false;
  }

  private takeBatch(): QueueEntry[] {
    const firstEntry = this.priorityEntries[0];
    if (!firstEntry) return this.chunkEntries.splice(0, 1);
    // An `accept` travels alone, because the peer cannot send until it has read the whole frame.
    if (!firstEntry.isPacket) return this.priorityEntries.splice(0, 1);
    let entryCount = 0;
    let byteCount = 0;
    for (const entry of this.priorityEntries) {
      byteCount += entry.bytes.length;
      if (entryCount > 0 && byteCount > PACKET_BATCH_BYTES) break;
      entryCount += 1;
    }
    return this.priorityEntries.splice(0, entryCount);
  }
}
