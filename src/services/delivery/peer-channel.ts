import type { Payload } from '@/protocol/envelope';
import type { Chunk, PacketTransport } from '@/transport/packet-transport';

import { runBackgroundTask } from '../background-task';
import type { ServiceContext } from '../service-context';
import { createSessionEnvelope } from './outgoing-envelope';

type TimerName = 'send' | 'receive' | 'acknowledge' | 'receiptTimeout' | 'chunkTimeout';

/** The sends, timers and tasks of one connection. None of them has an effect after `close`. */
export class PeerChannel {
  private isOpen = true;
  private readonly timers = new Map<TimerName, ReturnType<typeof setTimeout>>();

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
    if (!this.isOpen || this.timers.has(name)) return;
    const timer = setTimeout(() => {
      this.timers.delete(name);
      this.runTask(task);
    }, delayMs);
    this.timers.set(name, timer);
  }

  cancelTimer(name: TimerName): void {
    clearTimeout(this.timers.get(name));
    this.timers.delete(name);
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
    for (const name of this.timers.keys()) this.cancelTimer(name);
  }
}
