import fc from 'fast-check';

import { createFakeRandomSource } from '../../dev/fakes/fake-crypto';
import { idSchema } from './body-schemas';
import {
  createEnvelopeId,
  createGroupId,
  deriveDirectChatId,
  deriveInstallId,
  formatUuid,
  isGroupId,
  isIdOfSender,
  parseUuid,
} from './ids';

const random = createFakeRandomSource('ids');
const installIds = fc.uint8Array({ minLength: 32, maxLength: 32 }).map(deriveInstallId);
const distinctInstallIds = fc.uniqueArray(installIds, { minLength: 3, maxLength: 3 });

test('derives the installId from the SHA-256 of the public key', () => {
  // The digest of 32 zero bytes starts with 66687aad f862 bd77 6c8f c18b8e9f8e20.
  expect(deriveInstallId(new Uint8Array(32))).toBe('66687aad-f862-8d77-ac8f-c18b8e9f8e20');
});

test('formats the bytes of a parsed UUID as the same UUID', () => {
  fc.assert(
    fc.property(fc.uuid(), (uuid) => {
      expect(formatUuid(parseUuid(uuid))).toBe(uuid);
    }),
  );
});

test('derives one direct chat id for each pair, in either order', () => {
  fc.assert(
    fc.property(distinctInstallIds, ([first, second, third]) => {
      expect(deriveDirectChatId(first, second)).toBe(deriveDirectChatId(second, first));
      expect(deriveDirectChatId(first, second)).not.toBe(deriveDirectChatId(first, third));
    }),
  );
});

test('tells a group id from a direct chat id', () => {
  fc.assert(
    fc.property(distinctInstallIds, ([first, second]) => {
      expect([createGroupId(random), deriveDirectChatId(first, second)].map(isGroupId)).toEqual([
        true,
        false,
      ]);
    }),
  );
});

test('creates an envelope id that belongs to its sender only', () => {
  fc.assert(
    fc.property(distinctInstallIds, (ids) => {
      const envelopeId = idSchema.parse(createEnvelopeId(random, ids[0]));
      expect(ids.map((installId) => isIdOfSender(envelopeId, installId))).toEqual([true, false, false]);
    }),
  );
});
