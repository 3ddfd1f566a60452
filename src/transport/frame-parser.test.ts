import { concatBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';

import { MAX_BUFFERED_BYTES, MAX_FRAME_BYTES } from './constants';
import { addLengthPrefix, FrameParser } from './frame-parser';

function parseFrames(reads: Uint8Array[]) {
  const parser = new FrameParser();
  const frames: Uint8Array[] = [];
  for (const read of reads) {
    parser.pushBytes(read);
    for (let frame = parser.readFrame(MAX_FRAME_BYTES); frame; frame = parser.readFrame(MAX_FRAME_BYTES)) {
      frames.push(frame);
    }
  }
  return frames;
}

function splitBytes(bytes: Uint8Array, cuts: number[]) {
  const offsets = cuts.map((cut) => cut % (bytes.length + 1)).sort((first, second) => first - second);
  return [0, ...offsets].map((offset, index) => bytes.subarray(offset, offsets[index]));
}

test('returns the same frames however the stream is split', () => {
  fc.assert(
    fc.property(
      fc.array(fc.uint8Array({ maxLength: 600, size: 'max' })),
      fc.array(fc.nat()),
      (frames, cuts) => {
        const stream = concatBytes(...frames.map(addLengthPrefix));

        expect(parseFrames(splitBytes(stream, cuts))).toEqual(frames);
      },
    ),
  );
});

test('reads arbitrary bytes as frames that encode to a prefix of those bytes', () => {
  fc.assert(
    fc.property(
      fc.uint8Array({ max: 2, maxLength: 2_000, size: 'max' }),
      fc.array(fc.nat()),
      (stream, cuts) => {
        const encoded = concatBytes(...parseFrames(splitBytes(stream, cuts)).map(addLengthPrefix));

        expect(encoded).toEqual(stream.slice(0, encoded.length));
      },
    ),
  );
});

test('assembles the largest frame from reads of one byte', () => {
  const frame = Uint8Array.from({ length: MAX_FRAME_BYTES }, (_, index) => index % 251);

  expect(parseFrames(Array.from(addLengthPrefix(frame), (byte) => Uint8Array.of(byte)))).toEqual([frame]);
});

test('rejects an oversized frame from its prefix alone', () => {
  const parser = new FrameParser();
  parser.pushBytes(Uint8Array.of(0x01, 0x01));

  expect(() => parser.readFrame(256)).toThrow('frameLength 257 exceeds maxFrameBytes 256');
});

test('refuses to encode a frame that the prefix cannot describe', () => {
  expect(() => addLengthPrefix(new Uint8Array(70_000))).toThrow(
    'frameLength 70000 exceeds MAX_FRAME_BYTES 65535',
  );
});

test('rejects bytes that arrive faster than they are read', () => {
  const parser = new FrameParser();
  parser.pushBytes(new Uint8Array(MAX_BUFFERED_BYTES));

  expect(() => parser.pushBytes(Uint8Array.of(0))).toThrow('exceeds MAX_BUFFERED_BYTES');
});
