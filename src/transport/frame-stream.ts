import type { NearbyTransportModule } from '@/platform/interfaces';

import { MAX_SEND_BYTES, MAX_UNACCEPTED_FRAME_BYTES } from './constants';
import { addLengthPrefix, FrameParser } from './frame-parser';

/** Reads and writes whole frames on a native connection. It supports one reader and one writer at a time. */
export class FrameStream {
  maxFrameBytes = MAX_UNACCEPTED_FRAME_BYTES;
  private readonly parser = new FrameParser();
  private resumeReader: (() => void) | null = null;

  constructor(
    private readonly nearby: NearbyTransportModule,
    private readonly connectionId: string,
  ) {}

  pushBytes(bytes: Uint8Array): void {
    this.parser.pushBytes(bytes);
    this.resumeReader?.();
  }

  /** Stays pending when the connection closes, and is then garbage-collected with it. */
  async readFrame(): Promise<Uint8Array> {
    for (;;) {
      const frame = this.parser.readFrame(this.maxFrameBytes);
      if (frame) return frame;
      await new Promise<void>((resolve) => {
        this.resumeReader = resolve;
      });
    }
  }

  async writeFrame(frame: Uint8Array): Promise<void> {
    const bytes = addLengthPrefix(frame);
    for (let offset = 0; offset < bytes.length; offset += MAX_SEND_BYTES) {
      await this.nearby.sendBytes(this.connectionId, bytes.slice(offset, offset + MAX_SEND_BYTES));
    }
  }
}
