import { concatBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';

import { decodeRecords, encodeRecord, MAX_RECORD_BODY_BYTES, type TransportRecord } from './records';

const text = fc.string({ unit: 'grapheme' });
const record: fc.Arbitrary<TransportRecord> = fc.oneof(
  fc.record({ type: fc.constantFrom('accept', 'decline', 'heartbeat', 'idleClose') }),
  fc.record({ type: fc.constant('packet'), json: text.map((value) => JSON.stringify(value)) }),
  fc.record({
    type: fc.constant('invite'),
    details: fc.record({
      kind: fc.constantFrom('tapped', 'reconnection', 'introduction'),
      displayName: text,
    }),
  }),
  fc.record({
    type: fc.constant('chunk'),
    chunk: fc.record({ messageId: fc.uuid(), byteOffset: fc.nat(), bytes: fc.uint8Array() }),
  }),
);

test('decodes any sequence of encoded records', () => {
  fc.assert(
    fc.property(fc.array(record), (records) => {
      expect(decodeRecords(concatBytes(...records.map(encodeRecord)))).toEqual(records);
    }),
  );
});

test('rejects any truncated record', () => {
  fc.assert(
    fc.property(record.map(encodeRecord), fc.nat(), (bytes, cut) => {
      expect(() => decodeRecords(bytes.subarray(0, 1 + (cut % (bytes.length - 1))))).toThrow();
    }),
  );
});

test.each([
  ['an unknown type', [200, 0, 0]],
  ['an invite without a kind', [0, 0, 0]],
  ['an invite of an unknown kind', [0, 0, 1, 9]],
  ['a chunk that is shorter than its header', [6, 0, 2, 1, 2]],
])('rejects %s', (_, bytes) => {
  expect(() => decodeRecords(Uint8Array.from(bytes))).toThrow();
});

test('refuses to encode a packet that does not fit in a frame', () => {
  const json = 'x'.repeat(MAX_RECORD_BODY_BYTES + 1);

  expect(() => encodeRecord({ type: 'packet', json })).toThrow('exceeds MAX_RECORD_BODY_BYTES');
});
