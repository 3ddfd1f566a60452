import type { FileHandle } from '@/platform/interfaces';
import type { FakeDisk } from './fake-disk';

/** The content of one file. Like an inode, it stays usable through open handles after a move. */
export class FakeFile {
  size = 0;
  private buffer = new Uint8Array(0);

  constructor(private readonly disk: FakeDisk) {}

  readBytes(offset: number, length: number): Uint8Array<ArrayBuffer> {
    return this.buffer.slice(offset, Math.min(offset + length, this.size));
  }

  writeBytes(offset: number, bytes: Uint8Array): void {
    const newSize = Math.max(this.size, offset + bytes.length);
    this.disk.allocateBytes(newSize - this.size);
    if (newSize > this.buffer.length) {
      // Doubling the capacity keeps a sequence of appends linear.
      const grownBuffer = new Uint8Array(Math.max(newSize, this.buffer.length * 2));
      grownBuffer.set(this.buffer);
      this.buffer = grownBuffer;
    }
    this.buffer.set(bytes, offset);
    this.size = newSize;
  }
}

export class FakeFileHandle implements FileHandle {
  offset: number | null = 0;
  private isOpen = true;

  constructor(
    private readonly file: FakeFile,
    private readonly onClose: () => void,
  ) {}

  readBytes(length: number): Uint8Array {
    if (!Number.isInteger(length) || length < 0) throw new Error(`length ${length} is not a byte count`);
    const offset = this.getValidOffset();
    const bytes = this.file.readBytes(offset, length);
    this.offset = offset + bytes.length;
    return bytes;
  }

  writeBytes(bytes: Uint8Array): void {
    const offset = this.getValidOffset();
    this.file.writeBytes(offset, bytes);
    this.offset = offset + bytes.length;
  }

  close(): void {
    if (this.isOpen) this.onClose();
    this.isOpen = false;
    this.offset = null;
  }

  private getValidOffset(): number {
    if (!this.isOpen) throw new Error('File handle is closed');
    if (this.offset === null || !Number.isInteger(this.offset) || this.offset < 0) {
      throw new Error(`offset ${this.offset} is not a byte position`);
    }
    return this.offset;
  }
}
