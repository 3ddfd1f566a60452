import { MAX_BUFFERED_BYTES, MAX_FRAME_BYTES } from './constants';

const LENGTH_PREFIX_BYTES = 2;

/** Returns `frame` after its big-endian length. */
export function addLengthPrefix(frame: Uint8Array): Uint8Array {
  if (frame.length > MAX_FRAME_BYTES) {
    throw new Error(`frameLength ${frame.length} exceeds MAX_FRAME_BYTES ${MAX_FRAME_BYTES}`);
  }
  const bytes = new Uint8Array(LENGTH_PREFIX_BYTES + frame.length);
  new DataView(bytes.buffer).setUint16(0, frame.length);
  bytes.set(frame, LENGTH_PREFIX_BYTES);
  return bytes;
}

/** Splits a byte stream into length-prefixed frames. Each byte is copied once, however the reads are split. */
export class FrameParser {
  private readonly reads: Uint8Array[] = [];
  private bufferedByteCount = 0;
  /** The length of the incomplete frame; null until its prefix is complete. */
  private frameLength: number | null = null;

  pushBytes(bytes: Uint8Array): void {
    this.reads.push(bytes);
    this.bufferedByteCount += bytes.length;
    if (this.bufferedByteCount > MAX_BUFFERED_BYTES) {
      throw new Error(
        `bufferedByteCount ${this.bufferedByteCount} exceeds MAX_BUFFERED_BYTES ${MAX_BUFFERED_BYTES}`,
      );
    }
  }

  /** Returns null until a frame is complete. Throws as soon as a prefix exceeds `maxFrameBytes`. */
  readFrame(maxFrameBytes: number): Uint8Array | null {
    if (this.frameLength === null) {
      if (this.bufferedByteCount < LENGTH_PREFIX_BYTES) return null;
      this.frameLength = new DataView(this.takeBytes(LENGTH_PREFIX_BYTES).buffer).getUint16(0);
    }
    if (this.frameLength > maxFrameBytes) {
      throw new Error(`frameLength ${this.frameLength} exceeds maxFrameBytes ${maxFrameBytes}`);
    }
    if (this.bufferedByteCount < this.frameLength) return null;
    const frame = this.takeBytes(this.frameLength);
    this.frameLength = null;
    return frame;
  }

  private takeBytes(byteCount: number): Uint8Array {
    const bytes = new Uint8Array(byteCount);
    let offset = 0;
    let consumedReadCount = 0;
    for (const read of this.reads) {
      const part = read.subarray(0, byteCount - offset);
      bytes.set(part, offset);
      offset += part.length;
      if (part.length < read.length) {
        this.reads[consumedReadCount] = read.subarray(part.length);
        break;
      }
      consumedReadCount += 1;
    }
    this.reads.splice(0, consumedReadCount);
    this.bufferedByteCount -= byteCount;
    return bytes;
  }
}
