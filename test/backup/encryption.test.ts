import { createDecipheriv, createHash, scryptSync } from 'node:crypto';

import { MANIFEST_PATH } from '@/services/backup/backup-format';
import { ENCRYPTED_SEGMENT_BYTES } from '@/services/backup/encryption';

import { createTestBytes, hashAttachment, hashBytes, sendTestFile } from '../helpers/attachments';
import { createDeliveredMessage, createTestNetwork } from '../helpers/test-network';
import {
  createBackupBytes,
  dumpData,
  matchBackupError,
  openBytes,
  PROTECTION,
  restoreBytes,
  stageBytes,
} from './backup-helpers';
import { readZip } from './zip-helpers';

const FILE_BYTES = createTestBytes(3 * ENCRYPTED_SEGMENT_BYTES);

let backup: Buffer;
let fileMessageId: string;

// Key derivation is slow, so the tests share one backup.
beforeAll(async () => {
  const { network, sender, chatId } = await createDeliveredMessage('Our locker is number 214');
  fileMessageId = await sendTestFile(sender, chatId, { bytes: FILE_BYTES });
  backup = Buffer.from(await createBackupBytes(sender, PROTECTION));
  network.dispose();
});

/** Follows docs/backup-format.md, without the app's parser. */
function splitBackup() {
  const keyCheckOffset = 10 + backup.readUInt16BE(8);
  const header = backup.subarray(0, keyCheckOffset + 24 + 32);
  const segments = [];
  for (let offset = header.length; offset < backup.length; offset += ENCRYPTED_SEGMENT_BYTES) {
    segments.push(backup.subarray(offset, offset + ENCRYPTED_SEGMENT_BYTES));
  }
  const parameters = JSON.parse(backup.subarray(10, keyCheckOffset).toString());
  return { header, additionalData: backup.subarray(0, keyCheckOffset), parameters, segments };
}

/** Returns the backup with other header parameters and a matching checksum. */
function replaceParameters(patch: object) {
  const { header, parameters, segments } = splitBackup();
  const json = Buffer.from(JSON.stringify({ ...parameters, ...patch }));
  const content = Buffer.concat([header.subarray(0, 10), json, header.subarray(-56, -32)]);
  content.writeUInt16BE(json.length, 8);
  return Buffer.concat([content, createHash('sha256').update(content).digest(), ...segments]);
}

function selectSegments(indexes: number[]) {
  const { header, segments } = splitBackup();
  return Buffer.concat([header, ...indexes.map((index) => segments[index])]);
}

function flipBit(offset: number) {
  const bytes = Buffer.from(backup);
  bytes[offset] ^= 1;
  return bytes;
}

async function createPhone() {
  const network = await createTestNetwork();
  return { network, phone: await network.addPhone('Mert') };
}

test('restores with the passphrase', async () => {
  const { network, phone } = await createPhone();

  await restoreBytes(network, phone, backup, PROTECTION.passphrase);

  expect(hashAttachment(phone, fileMessageId)).toBe(hashBytes(FILE_BYTES));
});

test('accepts the passphrase in another Unicode normalization form', async () => {
  const { phone } = await createPhone();

  const { identity } = await stageBytes(phone, backup, PROTECTION.passphrase.normalize('NFD'));

  expect(identity.displayName).toBe('Deniz');
});

test.each(['Our locker', 'Deniz', 'privateKey', 'attachments/'])(
  'does not contain "%s" in plain text',
  (text) => {
    expect(backup.includes(text)).toBe(false);
  },
);

test('decrypts with the scrypt and AES-GCM of OpenSSL, as documented', async () => {
  const { additionalData, parameters, segments } = splitBackup();
  const key = scryptSync(PROTECTION.passphrase, Buffer.from(parameters.salt, 'hex'), 32, {
    N: 2 ** 16,
    r: 8,
    p: 1,
    maxmem: 2 ** 27,
  });

  const plaintexts = segments.map((segment, index) => {
    const nonce = Buffer.alloc(12);
    nonce.writeUInt32BE(index, 7);
    nonce[11] = index === segments.length - 1 ? 1 : 0;
    const decipher = createDecipheriv('aes-256-gcm', key, nonce)
      .setAAD(additionalData)
      .setAuthTag(segment.subarray(-16));
    return Buffer.concat([decipher.update(segment.subarray(0, -16)), decipher.final()]);
  });

  expect((await readZip(new Uint8Array(Buffer.concat(plaintexts)))).has(MANIFEST_PATH)).toBe(true);
});

test('uses a new salt for each backup', async () => {
  const { phone } = await createPhone();
  const readSalt = (bytes) => /"salt":"(\w+)"/.exec(Buffer.from(bytes).toString())[1];

  const firstSalt = readSalt(await createBackupBytes(phone, PROTECTION));
  const secondSalt = readSalt(await createBackupBytes(phone, PROTECTION));

  expect(firstSalt).not.toBe(secondSalt);
});

test('shows the hint without the passphrase', async () => {
  const { phone } = await createPhone();

  expect(await openBytes(phone, backup)).toMatchObject({ isEncrypted: true, hint: PROTECTION.hint });
});

test('keeps the hint for the next backup', async () => {
  const { network, phone } = await createPhone();

  await createBackupBytes(phone, PROTECTION);
  await network.restartPhone(phone);

  expect(await phone.backup.getPassphraseHint()).toBe(PROTECTION.hint);
});

test('reports a wrong passphrase, and keeps the existing data', async () => {
  const { phone } = await createPhone();
  const expectedData = dumpData(phone);

  await expect(stageBytes(phone, backup, 'another passphrase')).rejects.toThrow(
    matchBackupError('wrongPassphrase'),
  );

  expect(dumpData(phone)).toEqual(expectedData);
});

test.each([
  ['is cut inside the header', 'damaged', () => backup.subarray(0, 60)],
  ['is cut after the header', 'damaged', () => selectSegments([])],
  ['is cut at a segment boundary', 'damaged', () => selectSegments([0, 1, 2])],
  ['lacks its last byte', 'damaged', () => backup.subarray(0, -1)],
  ['has an appended byte', 'damaged', () => Buffer.concat([backup, Buffer.of(0)])],
  ['has two segments swapped', 'damaged', () => selectSegments([0, 2, 1, 3])],
  ['has a flipped bit in the salt', 'damaged', () => flipBit(backup.indexOf('salt') + 10)],
  ['has a flipped bit in a segment', 'damaged', () => flipBit(2 * ENCRYPTED_SEGMENT_BYTES)],
  [
    'asks for a scrypt cost above the cap',
    'damaged',
    () => replaceParameters({ scrypt: { N: 2 ** 18, r: 8, p: 1 } }),
  ],
  ['has a replaced hint', 'wrongPassphrase', () => replaceParameters({ hint: 'Another hint' })],
  ['has a newer header version', 'tooNew', () => replaceParameters({ version: 2 })],
] as const)(
  'refuses a file that %s as %s, and keeps the existing data',
  async (_description, code, createBytes) => {
    const { phone } = await createPhone();
    const expectedData = dumpData(phone);

    await expect(stageBytes(phone, createBytes(), PROTECTION.passphrase)).rejects.toThrow(
      matchBackupError(code),
    );

    expect(dumpData(phone)).toEqual(expectedData);
  },
);
