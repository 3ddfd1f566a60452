import { concatBytes } from '@noble/hashes/utils.js';

import type { LinkProfile } from './link-profiles';

/** How the bytes of `sendBytes` calls map to `bytesReceived` events. */
export type ReadMode = 'exact' | 'split' | 'coalesced';

export interface PipeSettings {
  linkProfile: LinkProfile;
  readMode: ReadMode;
}

const SPLIT_READ_BYTES = 61;
const COALESCING_INTERVAL_MS = 5;

/**
 * One direction of a connection, with bandwidth and latency. It reads no clock, so a test can move the
 * system time freely.
 */
export class BytePipe {
  private readonly waitingWrites: Uint8Array[] = [];
  private readonly propagatingWrites: Uint8Array[] = [];
  private coalescedReads: Uint8Array[] = [];
  private isTransmitting = false;
  /** Transmission time below the 1 ms timer resolution, which is charged to the next write. */
  private remainderMs = 0;

  constructor(
    private readonly settings: PipeSettings,
    private readonly onRead: (bytes: Uint8Array) => void,
  ) {}

  write(bytes: Uint8Array): void {
    this.waitingWrites.push(bytes);
    this.transmitWaitingWrites();
  }

  private transmitWaitingWrites(): void {
    while (!this.isTransmitting) {
      const bytes = this.waitingWrites.shift();
      if (!bytes) return;
      const durationMs = this.remainderMs + (bytes.length * 1000) / this.settings.linkProfile.bytesPerSecond;
      this.remainderMs = durationMs % 1;
      if (durationMs < 1) {
        this.propagateBytes(bytes);
        continue;
      }
      this.isTransmitting = true;
      setTimeout(() => {
        this.isTransmitting = false;
        this.propagateBytes(bytes);
        this.transmitWaitingWrites();
      }, Math.floor(durationMs));
    }
  }

  private propagateBytes(bytes: Uint8Array): void {
    // Each timer delivers the oldest write, so a change of latency cannot reorder the stream.
    this.propagatingWrites.push(bytes);
    setTimeout(() => this.deliverOldestWrite(), this.settings.linkProfile.roundTripMs / 2);
  }

  private deliverOldestWrite(): void {
    const bytes = this.propagatingWrites.shift();
    if (!bytes) return;
    if (this.coalescedReads.length > 0) {
      this.coalescedReads.push(bytes);
    } else if (this.settings.readMode === 'coalesced') {
      this.coalescedReads = [bytes];
      setTimeout(() => this.onRead(concatBytes(...this.coalescedReads.splice(0))), COALESCING_INTERVAL_MS);
    } else if (this.settings.readMode === 'split') {
      // A first read of one byte also splits a length prefix.
      this.onRead(bytes.subarray(0, 1));
      for (let offset = 1; offset < bytes.length; offset += SPLIT_READ_BYTES) {
        this.onRead(bytes.subarray(offset, offset + SPLIT_READ_BYTES));
      }
    } else {
      this.onRead(bytes);
    }
  }
}
