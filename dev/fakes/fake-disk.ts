const DEFAULT_AVAILABLE_BYTES = 32 * 1024 ** 3;

/** The free space that the file system, the databases and the key-value stores of one device share. */
export class FakeDisk {
  /** While true, every write fails, whatever its size. */
  isFull = false;
  /** File writes lower this value and file deletions raise it. */
  availableBytes = DEFAULT_AVAILABLE_BYTES;

  allocateBytes(byteCount: number): void {
    if (this.isFull || byteCount > this.availableBytes) {
      throw new Error('No space left on device');
    }
    this.availableBytes -= byteCount;
  }

  releaseBytes(byteCount: number): void {
    this.availableBytes += byteCount;
  }
}
