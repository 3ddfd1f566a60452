import { utf8ToBytes } from '@noble/hashes/utils.js';

import { deriveInstallId } from '@/protocol/ids';
import { Timer } from '@/utils/timer';

import {
  CONNECT_TIMEOUT_MS,
  HANDSHAKE_TIMEOUT_MS,
  HEARTBEAT_INTERVAL_MS,
  INVITE_TIMEOUT_MS,
  LINGER_TIMEOUT_MS,
  MAX_FRAME_BYTES,
  NOISE_PROLOGUE,
  SILENCE_TIMEOUT_MS,
} from './constants';
import { FrameStream } from './frame-stream';
import { createKeyPair, KEY_BYTES } from './key-pair';
import { runInitiatorHandshake, runResponderHandshake, type NoiseSession } from './noise';
import { decodeRecords, type TransportRecord } from './records';
import { SendQueue } from './send-queue';
import type { CloseReason, TransportDependencies } from './transport-types';

/** The peer and endpoint of an outgoing connection. */
export interface ConnectionTarget {
  peerId: string;
  endpointId: string;
}

export interface ConnectionListener {
  onAuthenticated(connection: Connection, peerId: string): void;
  /** Never receives a heartbeat. */
  onRecord(connection: Connection, peerId: string, record: TransportRecord): void;
  /** Called once, when the connection stops carrying records. */
  onEnded(connection: Connection, reason: CloseReason): void;
}

type ConnectionState =
  'connecting' | 'handshaking' | 'authenticated' | 'awaitingAnswer' | 'accepted' | 'lingering' | 'closed';

/** One encrypted connection: its handshake, records, heartbeat and timeouts. */
export class Connection {
  state: ConnectionState = 'connecting';
  /** Stays true after the connection ends. */
  wasAccepted = false;
  /** For an incoming connection, null until the handshake ends. */
  peerId: string | null;
  private readonly stream: FrameStream;
  private sendQueue: SendQueue | null = null;
  private readonly deadlineTimer = new Timer();
  private readonly heartbeatTimer = new Timer();
  private readonly silenceTimer = new Timer();

  constructor(
    readonly connectionId: string,
    /** Null for an incoming connection. */
    readonly target: ConnectionTarget | null,
    private readonly dependencies: TransportDependencies,
    private readonly listener: ConnectionListener,
  ) {
    this.peerId = target?.peerId ?? null;
    this.stream = new FrameStream(dependencies.nearby, connectionId);
    this.setDeadline(CONNECT_TIMEOUT_MS, 'timeout');
  }

  hasEnded(): boolean {
    return this.state === 'lingering' || this.state === 'closed';
  }

  handleOpened(): void {
    if (this.state !== 'connecting') return;
    this.state = 'handshaking';
    this.setDeadline(HANDSHAKE_TIMEOUT_MS, 'timeout');
    // An exception from a listener is a defect of this app, so it stays an unhandled rejection.
    void this.runHandshake().then(
      (session) => this.runSession(session),
      () => this.close('protocolError'),
    );
  }

  handleBytes(bytes: Uint8Array): void {
    if (this.hasEnded()) return;
    try {
      this.stream.pushBytes(bytes);
    } catch {
      this.close('protocolError');
    }
  }

  /** For both sides, once the invite is sent or received. */
  markAwaitingAnswer(): void {
    this.state = 'awaitingAnswer';
    this.setDeadline(INVITE_TIMEOUT_MS, 'noAnswer');
  }

  markAccepted(): void {
    this.state = 'accepted';
    this.wasAccepted = true;
    this.stream.maxFrameBytes = MAX_FRAME_BYTES;
    this.deadlineTimer.stop();
  }

  /** Any failure closes the connection, because a later record must not overtake a missing one. */
  async sendRecord(record: TransportRecord): Promise<void> {
    if (!this.sendQueue || this.hasEnded()) {
      throw new Error(`connectionId ${this.connectionId} cannot send in state ${this.state}`);
    }
    try {
      await this.sendQueue.enqueueRecord(record);
    } catch (error) {
      this.close('linkLost');
      throw error;
    }
  }

  /** Like `sendRecord`, for a caller that learns of a failure from `onEnded`. */
  postRecord(record: TransportRecord): void {
    this.sendRecord(record).catch(() => undefined);
  }

  /** Ends the connection at once, and keeps the native connection until the peer has read `record`. */
  closeAfterRecord(record: TransportRecord, reason: CloseReason): void {
    this.postRecord(record);
    this.setDeadline(LINGER_TIMEOUT_MS, reason);
    this.enterFinalState('lingering', reason);
  }

  close(reason: CloseReason): void {
    if (this.state === 'closed') return;
    this.deadlineTimer.stop();
    this.sendQueue?.rejectAll(new Error(`connectionId ${this.connectionId} closed with reason ${reason}`));
    // A connection that cannot be closed is already gone.
    this.dependencies.nearby.closeConnection(this.connectionId).catch(() => undefined);
    this.enterFinalState('closed', reason);
  }

  private setDeadline(timeoutMs: number, reason: CloseReason): void {
    this.deadlineTimer.start(timeoutMs, () => this.close(reason));
  }

  private enterFinalState(state: 'lingering' | 'closed', reason: CloseReason): void {
    const hadEnded = this.hasEnded();
    this.state = state;
    this.heartbeatTimer.stop();
    this.silenceTimer.stop();
    if (!hadEnded) this.listener.onEnded(this, reason);
  }

  private runHandshake(): Promise<NoiseSession> {
    const { cipher, keyPair, random } = this.dependencies;
    const runRole = this.target ? runInitiatorHandshake : runResponderHandshake;
    return runRole({
      cipher,
      prologue: utf8ToBytes(NOISE_PROLOGUE),
      staticKeyPair: keyPair,
      createEphemeralKeyPair: () => createKeyPair(random.getRandomBytes(KEY_BYTES)),
      readMessage: () => this.stream.readFrame(),
      writeMessage: (message) => this.stream.writeFrame(message),
      verifyRemoteKey: (publicKey) => this.verifyPeerId(deriveInstallId(publicKey)),
    });
  }

  private verifyPeerId(peerId: string): void {
    if (this.target && peerId !== this.target.peerId) {
      throw new Error(`authenticated peerId ${peerId} differs from invited peerId ${this.target.peerId}`);
    }
    // Two phones share a key after one backup is restored on both.
    if (peerId === deriveInstallId(this.dependencies.keyPair.publicKey)) {
      throw new Error(`authenticated peerId ${peerId} is the local installId`);
    }
  }

  private async runSession(session: NoiseSession): Promise<void> {
    if (this.hasEnded()) return;
    const peerId = deriveInstallId(session.remoteStaticKey);
    this.peerId = peerId;
    this.state = 'authenticated';
    this.sendQueue = new SendQueue(async (plaintext) => {
      this.scheduleHeartbeat();
      await this.stream.writeFrame(await session.sender.encrypt(plaintext));
    });
    this.scheduleHeartbeat();
    this.listener.onAuthenticated(this, peerId);

    while (!this.hasEnded()) {
      this.silenceTimer.start(SILENCE_TIMEOUT_MS, () => this.close('silence'));
      for (const record of await this.readRecords(session)) {
        if (!this.hasEnded() && record.type !== 'heartbeat') this.listener.onRecord(this, peerId, record);
      }
    }
  }

  private async readRecords(session: NoiseSession): Promise<TransportRecord[]> {
    try {
      return decodeRecords(await session.receiver.decrypt(await this.stream.readFrame()));
    } catch {
      this.close('protocolError');
      return [];
    }
  }

  private scheduleHeartbeat(): void {
    if (this.hasEnded()) return;
    this.heartbeatTimer.start(HEARTBEAT_INTERVAL_MS, () => this.postRecord({ type: 'heartbeat' }));
  }
}
