import type { Payload } from '@/protocol/envelope';
import type { Chunk, PacketTransport } from '@/transport/packet-transport';
import { Timer } from '@/utils/timer';

import { runBackgroundTask } from '../background-task';
import type { ServiceContext } from '../service-context';
import { createSessionEnvelope } from './outgoing-envelope';

type TimerName = 'send' | 'receive' | 'acknowledge' | 'receiptTimeout' | 'chunkTimeout';

/** The sends, timers and tasks of one connection. None of them has an effect after `close`. */
export class PeerChannel {
  private isOpen = true;
  private readonly timers: Record<TimerName, Timer> = {
    send: new Timer(),
    receive: new Timer(),
    acknowledge: new Timer(),
    receiptTimeout: new Timer(),
    chunkTimeout: new Timer(),
  };

  constructor(
    readonly context: ServiceContext,
    private readonly transport: PacketTransport,
    readonly peerId: string,
  ) {}

  /** A failed task disconnects, so nothing later is applied or acknowledged out of order. */
  runTask(task: () => void): void {
    if (this.isOpen && !runBackgroundTask(this.context, task)) this.disconnect();
  }

  /** Has no effect while the timer `name` is running. */
  startTimer(name: TimerName, delayMs: number, task: () => void): void {
    if (this.isOpen) this.timers[name].startUnlessRunning(delayMs, () => this.runTask(task));
  }

  cancelTimer(name: TimerName): void {
    this.timers[name].stop();
  }

  /** Runs `onAccepted` after the transport has accepted every packet. */
  sendPackets(packets: string[], onAccepted?: () => void): void {
    if (!this.isOpen) return;
    Promise.all(packets.map((json) => this.transport.send(this.peerId, json))).then(
      () => onAccepted && this.runTask(onAccepted),
      () => this.disconnect(),
    );
  }

  /** Sends an envelope that is not stored in the outbox. */
  sendPayload(payload: Payload): void {
    this.sendPackets([JSON.stringify(createSessionEnvelope(this.context, payload))]);
  }

  sendChunk(chunk: Chunk): void {
    if (this.isOpen) this.transport.sendChunk(this.peerId, chunk).catch(() => this.disconnect());
  }

  disconnect(): void {
    if (this.isOpen) this.transport.disconnect(this.peerId);
  }

  close(): void {
    this.isOpen = false;
    for (const timer of Object.values(this.timers)) timer.stop();
  }
}
