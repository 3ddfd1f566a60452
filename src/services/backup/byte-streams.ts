import type { FileSystem } from '@/platform/interfaces';
import { AppError } from '@/utils/app-error';

export interface ByteSource {
  size: number;
  /** True when `readBytes` itself rejects altered bytes. */
  isAuthenticated?: boolean;
  /** Returns fewer than `length` bytes at the end of the source. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

export type WriteBytes = (bytes: Uint8Array) => Promise<void>;

/** Runs `task` on the bytes that the file has now, then closes the file. Later appends are not read. */
export async function readFromFile<Result>(
  fileSystem: FileSystem,
  uri: string,
  task: (source: ByteSource) => Promise<Result>,
): Promise<Result> {
  const size = fileSystem.getFileSize(uri) ?? 0;
  const handle = fileSystem.openFile(uri);
  try {
    return await task({
      size,
      async readBytes(offset: number, length: number): Promise<Uint8Array> {
        const byteCount = Math.min(length, size - offset);
        if (offset < 0 || byteCount <= 0) return new Uint8Array(0);
        handle.offset = offset;
        return handle.readBytes(byteCount);
      },
    });
  } finally {
    handle.close();
  }
}

/** Creates the file, appends what `task` writes, then closes the file. */
export async function writeToFile(
  fileSystem: FileSystem,
  uri: string,
  task: (writeBytes: WriteBytes) => Promise<void>,
): Promise<void> {
  fileSystem.createFile(uri);
  const handle = fileSystem.openFile(uri);
  try {
    await task(async (bytes) => handle.writeBytes(bytes));
  } finally {
    handle.close();
  }
}

export function assertAvailableBytes(fileSystem: FileSystem, requiredBytes: number): void {
  const availableBytes = fileSystem.getAvailableBytes();
  if (requiredBytes > availableBytes) {
    throw new AppError(
      'storageFull',
      `requiredBytes ${requiredBytes} exceeds availableBytes ${availableBytes}`,
    );
  }
}
