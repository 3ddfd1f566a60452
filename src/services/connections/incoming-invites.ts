import type { Invite } from '@/transport/transport-types';
import { Timer } from '@/utils/timer';

import type { ConnectionContext } from './connection-context';
import { chooseAnswer } from './connection-rules';
import { DECLINE_COOLDOWN_MS, MAX_PROMPTS } from './constants';
import type { Peer } from './peer';
import { emitAcceptance, storeAcceptance, storeAcceptanceInBackground } from './peer-records';

/** Answers each incoming invite by rule, or holds it for the user. */
export class IncomingInvites {
  /** Keyed by the installId of a declined stranger. */
  private readonly cooldownTimers = new Map<string, Timer>();
  private lastSequenceNumber = 0;

  constructor(private readonly context: ConnectionContext) {}

  dispose(): void {
    this.cooldownTimers.forEach((timer) => timer.stop());
  }

  handleInvite(peer: Peer, { inviteId, kind }: Pick<Invite, 'inviteId' | 'kind'>): void {
    const { context } = this;
    const { transport, peers } = context;
    const answer = chooseAnswer(context, peer, kind);

    if (answer === 'accept') {
      const createsDirectChat = peer.isTapped || kind === 'tapped';
      if (storeAcceptanceInBackground(context, peer, { createsDirectChat })) transport.accept(inviteId);
      else transport.cancelInvite(peer.installId);
    } else if (answer === 'decline' || this.cooldownTimers.has(peer.installId)) {
      transport.decline(inviteId);
    } else if ([...peers.values()].filter(({ prompt }) => prompt).length >= MAX_PROMPTS) {
      // Without a decline the inviter tries again, so a flood delays an honest invite and does not end it.
      transport.cancelInvite(peer.installId);
    } else {
      this.lastSequenceNumber += 1;
      peer.prompt = { inviteId, kind, sequenceNumber: this.lastSequenceNumber };
    }
  }

  handleWithdrawal(inviteId: string): void {
    const peer = this.findInviter(inviteId);
    if (peer) peer.prompt = null;
  }

  /** Answers the prompt of `peer` by rule if a block or a setting now decides it. */
  reviewPrompt(peer: Peer): void {
    const { prompt } = peer;
    if (!prompt || chooseAnswer(this.context, peer, prompt.kind) === 'prompt') return;
    peer.prompt = null;
    this.handleInvite(peer, prompt);
  }

  /** `isTapped` is true when the user answers by tapping the inviter, which asks for a direct chat. */
  acceptPrompt(inviteId: string, { isTapped }: { isTapped: boolean }): void {
    const peer = this.findInviter(inviteId);
    if (!peer?.prompt) return;
    const { kind } = peer.prompt;
    // A member whose accept was lost already counts this device as a contact, and sends a reconnection.
    const isFromGroup =
      kind === 'introduction' || (kind === 'reconnection' && !!peer.contact?.sharedGroupName);
    const isGroupIntroduction = isFromGroup && !isTapped;

    storeAcceptance(this.context, peer, { createsDirectChat: !isGroupIntroduction });
    peer.prompt = null;
    this.context.transport.accept(inviteId);
    emitAcceptance(this.context, peer, {
      direction: isTapped ? 'outgoing' : 'incoming',
      isGroupIntroduction,
    });
  }

  declinePrompt(inviteId: string): void {
    const peer = this.findInviter(inviteId);
    if (!peer?.prompt) return;
    const isGroupMember = peer.prompt.kind === 'introduction' || !!peer.contact?.sharedGroupName;
    peer.prompt = null;
    this.context.transport.decline(inviteId);
    if (peer.isKnown) return;

    const timer = new Timer();
    timer.start(DECLINE_COOLDOWN_MS, () => this.cooldownTimers.delete(peer.installId));
    this.cooldownTimers.set(peer.installId, timer);
    if (isGroupMember) this.context.declinedMemberIds.add(peer.installId);
  }

  private findInviter(inviteId: string): Peer | undefined {
    return [...this.context.peers.values()].find((peer) => peer.prompt?.inviteId === inviteId);
  }
}
