import type { Unsubscribe } from 'nanoevents';

import { getChatAddress } from '@/database/chat-queries';
import { getContact } from '@/database/contact-repository';
import type { AppStatus } from '@/platform/interfaces';
import type { PeerTransport } from '@/transport/peer-transport';

import type { ServiceContext } from '../service-context';
import { buildNearbyState } from './build-nearby-state';
import type { ConnectionContext } from './connection-context';
import { IncomingInvites } from './incoming-invites';
import type { NearbyState } from './nearby-state';
import { OutgoingInvites } from './outgoing-invites';
import type { Peer } from './peer';
import { subscribeToPeerEvents } from './peer-events';
import { storeDeparture } from './peer-records';
import { Presence } from './presence';
import { SlotManager } from './slot-manager';

/** Decides who is connected, and publishes the result as `nearbyChanged`. */
export class ConnectionService {
  private readonly context: ConnectionContext;
  private readonly presence: Presence;
  private readonly outgoingInvites: OutgoingInvites;
  private readonly incomingInvites: IncomingInvites;
  private readonly slotManager: SlotManager;
  private subscriptions: Unsubscribe[] = [];
  private phase: 'created' | 'started' | 'disposed' = 'created';
  private state: NearbyState = { availability: 'ready', peers: {}, invites: [] };
  private openChatId: string | null = null;
  private hasPendingChange = false;
  private wasInBackground = false;

  constructor(context: ServiceContext, transport: PeerTransport) {
    this.context = {
      ...context,
      transport,
      peers: new Map(),
      openChatMemberIds: new Set(),
      declinedMemberIds: new Set(),
      notifyChange: (): void => this.notifyChange(),
    };
    this.presence = new Presence(this.context);
    this.outgoingInvites = new OutgoingInvites(this.context);
    this.incomingInvites = new IncomingInvites(this.context);
    this.slotManager = new SlotManager(this.context);
  }

  /** Call it once an identity exists. Later calls have no effect. */
  start(): void {
    if (this.phase !== 'created') return;
    this.phase = 'started';
    const { events, transport, adapters } = this.context;
    this.wasInBackground = adapters.appState.getStatus() === 'background';
    this.subscriptions = [
      ...subscribeToPeerEvents(this.context, this.outgoingInvites, this.incomingInvites),
      transport.on('availabilityChanged', (availability) => this.presence.handleAvailability(availability)),
      events.on('identityChanged', () => this.presence.updateAdvertising()),
      events.on('settingsChanged', () => this.handleSettingsChange()),
      events.on('dataChanged', ({ contactIds }) => this.handleContactChanges(contactIds)),
      events.on('outboxChanged', ({ recipientIds }) => this.handleNewNeeds(recipientIds)),
      adapters.appState.subscribe((status) => this.handleAppStatus(status)),
    ];
    this.presence.restartRadio();
  }

  dispose(): void {
    this.phase = 'disposed';
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.context.peers.forEach((peer) => peer.stopTimers());
    this.context.peers.clear();
    this.outgoingInvites.dispose();
    this.incomingInvites.dispose();
    this.slotManager.dispose();
  }

  getState(): NearbyState {
    return this.state;
  }

  /** Has no effect when `installId` is out of range, blocked, connected or already being invited by a tap. */
  invitePeer(installId: string): void {
    const peer = this.context.peers.get(installId);
    if (!peer || peer.isBlocked || peer.isConnected || peer.isTapped) return;
    if (peer.prompt) this.incomingInvites.acceptPrompt(peer.prompt.inviteId, { isTapped: true });
    else if (peer.isDiscovered) this.outgoingInvites.tapPeer(peer);
    this.applyChanges();
  }

  /** Has no effect on a withdrawn invite. Throws, and keeps the invite, when the contact cannot be stored. */
  acceptInvite(inviteId: string): void {
    this.incomingInvites.acceptPrompt(inviteId, { isTapped: false });
    this.applyChanges();
  }

  declineInvite(inviteId: string): void {
    this.incomingInvites.declinePrompt(inviteId);
    this.applyChanges();
  }

  /** The members of the open chat connect first and are disconnected last. */
  setOpenChat(chatId: string | null): void {
    if (this.phase === 'disposed') return;
    this.openChatId = chatId;
    this.loadOpenChatMembers();
    this.handleNewNeeds([...this.context.openChatMemberIds]);
    this.applyChanges();
  }

  async requestPermission(): Promise<void> {
    await this.presence.requestPermission();
    if (this.phase === 'started') this.presence.restartRadio();
    this.applyChanges();
  }

  private loadOpenChatMembers(): void {
    const chat = this.openChatId === null ? null : getChatAddress(this.context.database, this.openChatId);
    this.context.openChatMemberIds = new Set(chat?.recipientIds);
  }

  private listPeers(installIds: string[]): Peer[] {
    return installIds.flatMap((installId) => this.context.peers.get(installId) ?? []);
  }

  private handleNewNeeds(installIds: string[]): void {
    this.listPeers(installIds).forEach((peer) => this.outgoingInvites.handleNewNeed(peer));
  }

  private handleContactChanges(contactIds: string[]): void {
    if (contactIds.length === 0) return;
    this.loadOpenChatMembers();
    for (const peer of this.listPeers(contactIds)) {
      peer.contact = getContact(this.context.database, peer.installId);
      this.reviewConnection(peer);
    }
  }

  private handleSettingsChange(): void {
    const { peers, getSettings } = this.context;
    this.presence.updateAdvertising();
    peers.forEach((peer) => this.reviewConnection(peer));
    // The peers of sessions that were closed as idle can no longer reopen them.
    if (!getSettings().visible) this.handleNewNeeds([...peers.keys()]);
  }

  private reviewConnection(peer: Peer): void {
    if (peer.isBlocked) this.context.transport.disconnect(peer.installId);
    this.outgoingInvites.reviewInvite(peer);
    this.incomingInvites.reviewPrompt(peer);
    this.notifyChange();
  }

  private handleAppStatus(status: AppStatus): void {
    if (status === 'background') this.wasInBackground = true;
    if (status !== 'active' || !this.wasInBackground) return;
    this.wasInBackground = false;
    this.presence.restartRadio();
    for (const peer of this.context.peers.values()) {
      if (peer.pauseReason === 'noAnswer') peer.pauseReason = null;
      if (peer.pauseReason === null) peer.resetBackoff();
    }
    this.notifyChange();
  }

  /** Waits for the current event to finish, so that no intermediate state is published. */
  private notifyChange(): void {
    if (this.hasPendingChange) return;
    this.hasPendingChange = true;
    void Promise.resolve().then(() => {
      this.hasPendingChange = false;
      this.applyChanges();
    });
  }

  private applyChanges(): void {
    if (this.phase === 'disposed') return;
    this.removeDepartedPeers();
    this.outgoingInvites.scheduleInvites();
    this.slotManager.scheduleCheck();
    const state = buildNearbyState(this.context, this.presence.getAvailability(), this.state);
    if (state === this.state) return;
    this.state = state;
    this.context.events.emit('nearbyChanged', state);
  }

  private removeDepartedPeers(): void {
    for (const peer of this.context.peers.values()) {
      if (peer.isDiscovered || peer.hasConnection) continue;
      peer.stopTimers();
      this.context.peers.delete(peer.installId);
      if (peer.isKnown && !peer.isBlocked) storeDeparture(this.context, peer);
    }
  }
}
