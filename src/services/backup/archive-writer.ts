import { utf8ToBytes } from '@noble/hashes/utils.js';
import { ZipWriter } from '@zip.js/zip.js/index-native.js';

import { INDEX_PATH, type IndexEntry } from './backup-format';
import type { ByteSource, WriteBytes } from './byte-streams';
import { ZIP_OPTIONS, ZipSource } from './zip-source';

/** Streams a zip whose last entry is the index of all others. */
export class ArchiveWriter {
  private readonly zipWriter: ZipWriter<unknown>;
  private readonly index: IndexEntry[] = [];

  constructor(writeBytes: WriteBytes, createdAt: number) {
    // Media is already compressed, and deflating the JSON in JavaScript would take longer than storing it all.
    const options = { ...ZIP_OPTIONS, level: 0, lastModDate: new Date(createdAt), extendedTimestamp: false };
    this.zipWriter = new ZipWriter(new WritableStream<Uint8Array>({ write: writeBytes }), options);
  }

  async addEntry(path: string, source: ByteSource): Promise<void> {
    const { uncompressedSize, signature } = await this.zipWriter.add(path, new ZipSource(source));
    this.index.push({ path, sizeBytes: uncompressedSize, crc32: signature });
  }

  addTextEntry(path: string, text: string): Promise<void> {
    const bytes = utf8ToBytes(text);
    return this.addEntry(path, {
      size: bytes.length,
      readBytes: async (offset, length) => bytes.subarray(offset, offset + length),
    });
  }

  async close(): Promise<void> {
    await this.addTextEntry(INDEX_PATH, JSON.stringify(this.index));
    await this.zipWriter.close();
  }
}
