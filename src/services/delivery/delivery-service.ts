import type { Unsubscribe } from 'nanoevents';

import { deleteQueuedReadReceipts } from '@/database/outbox-repository';
import { requeueSentReceipts } from '@/database/receipt-repository';
import type { PacketTransport } from '@/transport/packet-transport';

import { runBackgroundTask } from '../background-task';
import { commitChanges } from '../commit-changes';
import type { ServiceContext } from '../service-context';
import { PeerChannel } from './peer-channel';
import { PeerSession } from './peer-session';

/** Keeps one PeerSession for each connected peer. */
export class DeliveryService {
  private readonly sessions = new Map<string, PeerSession>();
  private subscriptions: Unsubscribe[] = [];

  constructor(
    private readonly context: ServiceContext,
    private readonly transport: PacketTransport,
  ) {}

  start(): void {
    const { transport, sessions, context } = this;
    this.requeueUnacknowledgedMessages(null);
    this.discardDisabledReadReceipts();
    this.subscriptions = [
      transport.on('connected', (peerId) => this.openSession(peerId)),
      transport.on('disconnected', (peerId) => this.closeSession(peerId)),
      transport.on('packet', (peerId, json) => sessions.get(peerId)?.receivePacket(json)),
      transport.on('chunk', (peerId, chunk) => sessions.get(peerId)?.receiveChunk(chunk)),
      context.events.on('outboxChanged', ({ recipientIds, hasReplacedItem }) => {
        for (const recipientId of recipientIds)
          sessions.get(recipientId)?.handleOutboxChange(hasReplacedItem);
      }),
      context.events.on('identityChanged', () => sessions.forEach((session) => session.sendHello())),
      context.events.on('settingsChanged', () => this.discardDisabledReadReceipts()),
    ];
  }

  dispose(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    for (const session of this.sessions.values()) session.close();
    this.sessions.clear();
  }

  private openSession(peerId: string): void {
    const session = new PeerSession(new PeerChannel(this.context, this.transport, peerId));
    this.sessions.set(peerId, session);
    session.start();
  }

  private closeSession(peerId: string): void {
    const session = this.sessions.get(peerId);
    this.sessions.delete(peerId);
    session?.close();
    this.requeueUnacknowledgedMessages(peerId);
  }

  /** A null `peerId` means every recipient. */
  private requeueUnacknowledgedMessages(peerId: string | null): void {
    runBackgroundTask(this.context, () =>
      commitChanges(this.context, ({ database, changes }) => {
        for (const { chatId, messageId } of requeueSentReceipts(database, peerId))
          changes.addMessage(chatId, messageId);
      }),
    );
  }

  private discardDisabledReadReceipts(): void {
    if (this.context.getSettings().readReceipts) return;
    runBackgroundTask(this.context, () => deleteQueuedReadReceipts(this.context.database));
  }
}
