import { EventEmitter, on } from 'node:events';
import { readFileSync } from 'node:fs';

import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { createFakeCipher } from '../../dev/fakes/fake-crypto';
import { createKeyPair } from './key-pair';
import { runInitiatorHandshake, runResponderHandshake } from './noise';

/** The format of the public Noise test vectors. */
interface Vector {
  source: string;
  init_prologue: string;
  init_static: string;
  init_ephemeral: string;
  resp_prologue: string;
  resp_static: string;
  resp_ephemeral: string;
  messages: { payload: string; ciphertext: string }[];
}

const SAMPLE: Vector = {
  source: 'sample',
  init_prologue: '01',
  init_static: '11'.repeat(32),
  init_ephemeral: '22'.repeat(32),
  resp_prologue: '01',
  resp_static: '33'.repeat(32),
  resp_ephemeral: '44'.repeat(32),
  messages: [],
};

/** `alterMessage` can change each of the three messages in transit. */
async function runHandshake(vector: Vector, alterMessage = (message: Uint8Array, _index: number) => message) {
  const channel = new EventEmitter();
  const transcript: Uint8Array[] = [];

  function createOptions(role: 'init' | 'resp', remoteRole: 'init' | 'resp') {
    const inbox = on(channel, role);
    return {
      cipher: createFakeCipher(),
      prologue: hexToBytes(vector[`${role}_prologue`]),
      staticKeyPair: createKeyPair(hexToBytes(vector[`${role}_static`])),
      createEphemeralKeyPair: () => createKeyPair(hexToBytes(vector[`${role}_ephemeral`])),
      payloads: vector.messages.map(({ payload }) => hexToBytes(payload)),
      readMessage: async () => (await inbox.next()).value[0],
      writeMessage: async (message: Uint8Array) => {
        channel.emit(remoteRole, alterMessage(message, transcript.length));
        transcript.push(message);
      },
    };
  }

  const [initiator, responder] = await Promise.all([
    runInitiatorHandshake(createOptions('init', 'resp')),
    runResponderHandshake(createOptions('resp', 'init')),
  ]);
  return { initiator, responder, transcript };
}

test('gives each side the static key of the other', async () => {
  const { initiator, responder } = await runHandshake(SAMPLE);

  expect(initiator.remoteStaticKey).toEqual(createKeyPair(hexToBytes(SAMPLE.resp_static)).publicKey);
  expect(responder.remoteStaticKey).toEqual(createKeyPair(hexToBytes(SAMPLE.init_static)).publicKey);
});

test('carries messages in both directions', async () => {
  const { initiator, responder } = await runHandshake(SAMPLE);
  const plaintext = utf8ToBytes('hi');

  expect(await responder.receiver.decrypt(await initiator.sender.encrypt(plaintext))).toEqual(plaintext);
  expect(await initiator.receiver.decrypt(await responder.sender.encrypt(plaintext))).toEqual(plaintext);
});

test('rejects a replayed message', async () => {
  const { initiator, responder } = await runHandshake(SAMPLE);
  const ciphertext = await initiator.sender.encrypt(utf8ToBytes('hi'));
  await responder.receiver.decrypt(ciphertext);

  await expect(responder.receiver.decrypt(ciphertext)).rejects.toThrow();
});

test('fails when the prologues differ', async () => {
  await expect(runHandshake({ ...SAMPLE, resp_prologue: '02' })).rejects.toThrow();
});

test.each([0, 1, 2])('fails when one bit of message %i changes', async (alteredIndex) => {
  const flipFirstBit = (message: Uint8Array, index: number) =>
    message.map((byte, offset) => (index === alteredIndex && offset === 0 ? byte ^ 1 : byte));

  await expect(runHandshake(SAMPLE, flipFirstBit)).rejects.toThrow();
});

test('fails on an ephemeral key of low order', async () => {
  await expect(runHandshake(SAMPLE, (message) => new Uint8Array(message.length))).rejects.toThrow();
});

// The vectors are not part of the repository. The file holds `{ "vectors": Vector[] }`.
if (process.env.NOISE_VECTORS_PATH) {
  const { vectors }: { vectors: Vector[] } = JSON.parse(readFileSync(process.env.NOISE_VECTORS_PATH, 'utf8'));

  test.each(vectors)('reproduces the public vector from $source', async (vector) => {
    const { initiator, responder, transcript } = await runHandshake(vector);
    for (const { payload } of vector.messages.slice(transcript.length)) {
      const { sender } = transcript.length % 2 === 0 ? initiator : responder;
      transcript.push(await sender.encrypt(hexToBytes(payload)));
    }

    expect(transcript.map(bytesToHex)).toEqual(vector.messages.map(({ ciphertext }) => ciphertext));
  });
}
