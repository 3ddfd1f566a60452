// The package's default entry inflates with WebAssembly, which Hermes lacks. This one uses JavaScript.
import { Reader } from '@zip.js/zip.js/index-native.js';

import type { ByteSource } from './byte-streams';

/** Hermes has neither, and turning them off gives tests and the preview the code path of a phone. */
export const ZIP_OPTIONS = { useWebWorkers: false, useCompressionStream: false };

/** Presents a `ByteSource` to zip.js. */
export class ZipSource extends Reader<ByteSource> {
  private readonly source: ByteSource;

  constructor(source: ByteSource) {
    super(source);
    this.source = source;
    this.size = source.size;
  }

  override readUint8Array(offset: number, length: number): Promise<Uint8Array> {
    return this.source.readBytes(offset, length);
  }
}
