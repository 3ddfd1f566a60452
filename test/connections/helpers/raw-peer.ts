import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { deriveInstallId } from '@/protocol/ids';
import { decodeAdvertisedName } from '@/transport/advertised-name';
import { NOISE_PROLOGUE } from '@/transport/constants';
import { FrameStream } from '@/transport/frame-stream';
import { createKeyPair, KEY_BYTES } from '@/transport/key-pair';
import { runInitiatorHandshake } from '@/transport/noise';
import { encodeRecord, type TransportRecord } from '@/transport/records';

import type { Hub } from '../../../dev/hub/hub';
import { createTransportDependencies } from './transport-peer';

const CONNECTION_ID = 'raw';
/** Two round trips of the default link profile. */
const STEP_MS = 40;

export const INVITE_RECORD: TransportRecord = {
  type: 'invite',
  details: { kind: 'tapped', displayName: 'Raw' },
};

/** Opens a connection from a new hub device to `targetId`, and sends nothing on it. */
export async function openRawConnection(hub: Hub, deviceId: string, targetId: string) {
  const dependencies = createTransportDependencies(hub, deviceId);
  const { nearby } = dependencies;
  const stream = new FrameStream(nearby, CONNECTION_ID);
  nearby.addListener('onNearbyTransportEvent', (event) => {
    if (event.type === 'bytesReceived') stream.pushBytes(event.bytes);
    if (event.type === 'endpointFound' && decodeAdvertisedName(event.advertisedName)?.iid === targetId) {
      void nearby.openConnection(CONNECTION_ID, event.endpointId);
    }
  });
  await nearby.startDiscovery();
  await jest.advanceTimersByTimeAsync(STEP_MS);
  return { dependencies, stream, isOpen: () => hub.countConnections(deviceId) > 0 };
}

/** Completes the handshake with `targetId`. The result sends anything, whatever the protocol allows. */
export async function authenticateRawPeer(hub: Hub, deviceId: string, targetId: string) {
  const { dependencies, stream, isOpen } = await openRawConnection(hub, deviceId, targetId);
  const handshake = runInitiatorHandshake({
    cipher: dependencies.cipher,
    prologue: utf8ToBytes(NOISE_PROLOGUE),
    staticKeyPair: dependencies.keyPair,
    createEphemeralKeyPair: () => createKeyPair(dependencies.random.getRandomBytes(KEY_BYTES)),
    readMessage: () => stream.readFrame(),
    writeMessage: (message) => stream.writeFrame(message),
  });
  await jest.advanceTimersByTimeAsync(STEP_MS);
  const { sender } = await handshake;

  async function sendPlaintext(plaintext: Uint8Array) {
    await stream.writeFrame(await sender.encrypt(plaintext));
    await jest.advanceTimersByTimeAsync(STEP_MS);
  }

  return {
    peerId: deriveInstallId(dependencies.keyPair.publicKey),
    isOpen,
    sendPlaintext,
    sendRecords: (...records: TransportRecord[]) => sendPlaintext(concatBytes(...records.map(encodeRecord))),
  };
}
