import fc from 'fast-check';

import { countUtf8Bytes } from '@/utils/text';

import { decodeAdvertisedName, encodeAdvertisedName } from './advertised-name';

const iid = '0f1e2d3c-4b5a-8978-8796-a5b4c3d2e1f0';
const FAMILY_EMOJI = '👨‍👩‍👧‍👦';
const anyName = fc.string({ unit: 'grapheme', maxLength: 40, size: 'max' });

function transmitName(n: string) {
  return decodeAdvertisedName(encodeAdvertisedName({ iid, n }))?.n;
}

test('fits any name in 59 bytes', () => {
  fc.assert(
    fc.property(anyName, (n) => {
      expect(countUtf8Bytes(encodeAdvertisedName({ iid, n }))).toBeLessThanOrEqual(59);
    }),
  );
});

test('preserves any installId beside any name', () => {
  fc.assert(
    fc.property(fc.uuid(), anyName, (anyId, n) => {
      expect(decodeAdvertisedName(encodeAdvertisedName({ iid: anyId, n }))?.iid).toBe(anyId);
    }),
  );
});

test('never throws on a received name', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^1[\w-]{20,24}$/), fc.string({ unit: 'binary' }), (header, rest) => {
      expect(() => decodeAdvertisedName(header + rest)).not.toThrow();
    }),
  );
});

test.each(['Deniz', 'Işıl Çağlayan', 'ليلى', `Ada ${FAMILY_EMOJI}`])('preserves the name %s', (name) => {
  expect(transmitName(name)).toBe(name);
});

test('cuts a long name at a grapheme boundary', () => {
  expect(transmitName(FAMILY_EMOJI.repeat(3))).toBe(`${FAMILY_EMOJI}…`);
});

test('shows an ellipsis when the first grapheme does not fit', () => {
  expect(transmitName(`a${'\u0301'.repeat(30)}`)).toBe('…');
});

test('removes control and bidirectional override characters', () => {
  expect(transmitName('De\u202Eniz\u0007')).toBe('Deniz');
});

test('ignores the suffix that Bonjour appends on a conflict', () => {
  expect(decodeAdvertisedName(`${encodeAdvertisedName({ iid, n: 'Deniz' })} (2)`)).toEqual({
    iid,
    n: 'Deniz',
  });
});

test.each([
  ['an empty name', ''],
  ['another version', `2${'A'.repeat(22)}Deniz`],
  ['a short id', '1AAAA'],
  ['an id outside base64url', `1${'+'.repeat(22)}Deniz`],
])('returns null for %s', (_, advertisedName) => {
  expect(decodeAdvertisedName(advertisedName)).toBeNull();
});
