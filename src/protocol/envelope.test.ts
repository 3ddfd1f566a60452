import fc from 'fast-check';

import { parseEnvelope } from './envelope';
import { MAX_ENVELOPE_BYTES, MAX_RECEIPT_IDS } from './limits';

const SENDER_ID = '11111111-1111-8111-8111-aaaaaaaaaaaa';
const OTHER_ID = '22222222-2222-8222-8222-bbbbbbbbbbbb';
const HEADER = {
  v: 1,
  id: '33333333-3333-8333-8333-aaaaaaaaaaaa',
  from: SENDER_ID,
  chatId: OTHER_ID,
  sentAt: 1,
};

const TEXT_ENVELOPE = { ...HEADER, type: 'msg', body: { kind: 'text', text: 'hi' } };
const ENVELOPES = [
  TEXT_ENVELOPE,
  { type: 'msg', body: { kind: 'file', attachment: { fileName: 'a', mime: 'text/plain', sizeBytes: 0 } } },
  { type: 'msg', body: { kind: 'system', joinedAt: 1 } },
  { type: 'edit', body: { messageId: OTHER_ID, text: 'hi' } },
  { type: 'delete', body: { messageId: OTHER_ID } },
  { type: 'react', body: { messageId: OTHER_ID, emoji: null } },
  { type: 'pin', body: { messageId: OTHER_ID, pinned: true, counter: 1 } },
  { type: 'vote', body: { messageId: OTHER_ID, optionIds: [] } },
  { type: 'receipt', body: { status: 'read', messageIds: Array(MAX_RECEIPT_IDS).fill(OTHER_ID) } },
  { type: 'group_update', body: { revision: 1, name: 'Camp', description: '', members: [] } },
  { type: 'hello', chatId: null, body: { displayName: 'Deniz' } },
].map((fields) => ({ ...HEADER, ...fields }));

function parseValue(value: unknown) {
  return parseEnvelope(JSON.stringify(value), SENDER_ID);
}

test.each(ENVELOPES)('accepts a valid $type envelope', (envelope) => {
  expect(parseValue(envelope)).toEqual({ isValid: true, envelope });
});

test('drops unknown fields', () => {
  const value = { ...TEXT_ENVELOPE, extra: 1, body: { ...TEXT_ENVELOPE.body, senderId: OTHER_ID } };

  expect(parseValue(value)).toEqual({ isValid: true, envelope: TEXT_ENVELOPE });
});

test.each([
  { v: 2 },
  { from: OTHER_ID },
  { chatId: OTHER_ID.toUpperCase() },
  { sentAt: -1 },
  { sentAt: 1.5 },
  { sentAt: 8.64e15 + 1 },
  { type: 'edit' },
  { type: 'delete', body: { messageId: '../../x' } },
  { type: 'vote', body: { messageId: OTHER_ID, optionIds: [OTHER_ID, OTHER_ID] } },
])('reports the id of an envelope with %j', (fields) => {
  expect(parseValue({ ...TEXT_ENVELOPE, ...fields })).toEqual({ isValid: false, envelopeId: HEADER.id });
});

test('accepts MAX_ENVELOPE_BYTES and not one byte more', () => {
  const json = JSON.stringify(TEXT_ENVELOPE).padEnd(MAX_ENVELOPE_BYTES);

  expect(parseEnvelope(json, SENDER_ID).isValid).toBe(true);
  expect(parseEnvelope(json.replace('"hi"', '"hı"'), SENDER_ID).isValid).toBe(false);
});

test('refuses arbitrary text and arbitrary JSON without throwing', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.json()), (json) => {
      expect(parseEnvelope(json, SENDER_ID)).toEqual({ isValid: false, envelopeId: null });
    }),
  );
});

test('refuses an envelope with an arbitrary version, id or sender', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...ENVELOPES),
      fc.constantFrom('v', 'id', 'from'),
      fc.jsonValue(),
      (envelope, key, value) => {
        fc.pre(value !== envelope[key]);
        expect(parseValue({ ...envelope, [key]: value }).isValid).toBe(false);
      },
    ),
  );
});

test('parses its own output unchanged, whichever body field was replaced', () => {
  const fieldValue = fc.oneof(fc.string({ unit: 'binary' }), fc.nat(), fc.jsonValue());
  fc.assert(
    fc.property(fc.constantFrom(...ENVELOPES), fc.nat(), fieldValue, (envelope, keyIndex, value) => {
      const keys = Object.keys(envelope.body);
      const result = parseValue({
        ...envelope,
        body: { ...envelope.body, [keys[keyIndex % keys.length]]: value },
      });
      fc.pre(result.isValid);
      expect(parseValue(result.envelope)).toEqual(result);
    }),
  );
});
