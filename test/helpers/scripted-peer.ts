import type { Acknowledgement } from '@/protocol/body-schemas';
import type { Envelope } from '@/protocol/envelope';
import { createEnvelopeId, deriveInstallId } from '@/protocol/ids';
import { PROTOCOL_VERSION } from '@/protocol/limits';
import { createKeyPair, KEY_BYTES } from '@/transport/key-pair';
import type { Chunk } from '@/transport/packet-transport';
import { PeerTransport } from '@/transport/peer-transport';

import { createFakeCipher, createFakeRandomSource } from '../../dev/fakes/fake-crypto';
import type { DeviceNetwork, NetworkOptions, SimulatedPhone } from '../../dev/network/device-network';
import { createTestNetwork } from './test-network';

const transports: PeerTransport[] = [];

afterEach(() => {
  for (const transport of transports.splice(0)) transport.dispose();
});

/** A real `PeerTransport` with no services. It accepts every invite and sends only what the test writes. */
export class ScriptedPeer {
  readonly deviceId: string;
  readonly installId: string;
  readonly receivedEnvelopes: Envelope[] = [];
  readonly receivedChunks: Chunk[] = [];
  private readonly random = createFakeRandomSource();
  private readonly transport: PeerTransport;

  constructor(
    private readonly network: DeviceNetwork,
    readonly displayName = 'Mallory',
  ) {
    this.deviceId = `scripted-${displayName}`;
    const keyPair = createKeyPair(createFakeRandomSource(this.deviceId).getRandomBytes(KEY_BYTES));
    this.installId = deriveInstallId(keyPair.publicKey);
    const nearby = network.hub.createModule(this.deviceId);
    const transport = new PeerTransport({ nearby, cipher: createFakeCipher(), random: this.random, keyPair });
    transport.on('invite', ({ inviteId }) => transport.accept(inviteId));
    transport.on('packet', (_peerId, json) => this.receivedEnvelopes.push(JSON.parse(json)));
    transport.on('chunk', (_peerId, chunk) => this.receivedChunks.push(chunk));
    transport.startAdvertising({ iid: this.installId, n: displayName });
    transports.push(transport);
    this.transport = transport;
  }

  /** `phone` invites this peer. Returns the id of their direct chat. */
  async connectPhone(phone: SimulatedPhone): Promise<string> {
    await this.network.settleTraffic();
    phone.connections.invitePeer(this.installId);
    await this.network.settleTraffic();
    return phone.chats.ensureDirectChat(this.installId);
  }

  isConnected(phone: SimulatedPhone): boolean {
    return this.transport.isConnected(phone.installId);
  }

  /** Completes `fields` with a valid header. A header field in `fields` replaces the valid value. */
  createEnvelope<Fields extends object>(fields: Fields) {
    const id = createEnvelopeId(this.random, this.installId);
    return { v: PROTOCOL_VERSION, id, from: this.installId, chatId: null, sentAt: Date.now(), ...fields };
  }

  createTextEnvelope(chatId: string, text: string, fields: object = {}) {
    return this.createEnvelope({ chatId, type: 'msg', body: { kind: 'text', text }, ...fields });
  }

  /** Sends an object as JSON and a string unchanged, then lets the traffic settle. */
  async sendPackets(phone: SimulatedPhone, ...packets: (object | string)[]): Promise<void> {
    await Promise.all(
      packets.map((packet) =>
        this.transport.send(phone.installId, typeof packet === 'string' ? packet : JSON.stringify(packet)),
      ),
    );
    await this.network.settleTraffic();
  }

  /** Sends `createEnvelope(fields)` and returns its id. */
  async sendEnvelope(phone: SimulatedPhone, fields: object): Promise<string> {
    const envelope = this.createEnvelope(fields);
    await this.sendPackets(phone, envelope);
    return envelope.id;
  }

  async sendAcknowledgement(phone: SimulatedPhone, body: Acknowledgement): Promise<void> {
    await this.sendEnvelope(phone, { type: 'receipt', body });
  }

  async sendChunk(phone: SimulatedPhone, chunk: Chunk): Promise<void> {
    await this.transport.sendChunk(phone.installId, chunk);
    await this.network.settleTraffic();
  }

  /** Returns the bodies of the received `receipt` envelopes. */
  listReceipts() {
    return this.receivedEnvelopes.flatMap((envelope) => (envelope.type === 'receipt' ? [envelope.body] : []));
  }

  listAcknowledgedIds(status: 'delivered' | 'rejected'): string[] {
    return this.listReceipts().flatMap((receipt) => (receipt.status === status ? receipt.envelopeIds : []));
  }
}

/** Returns one phone that is connected to one scripted peer. */
export async function createScriptedPair(options?: NetworkOptions) {
  const network = await createTestNetwork(options);
  const phone = await network.addPhone('Deniz');
  const peer = new ScriptedPeer(network);
  const chatId = await peer.connectPhone(phone);
  return { network, phone, peer, chatId };
}
