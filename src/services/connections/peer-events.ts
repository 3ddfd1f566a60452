import type { Unsubscribe } from 'nanoevents';

import { getContact } from '@/database/contact-repository';
import { displayNameSchema } from '@/protocol/text-schemas';

import type { ConnectionContext } from './connection-context';
import type { IncomingInvites } from './incoming-invites';
import type { OutgoingInvites } from './outgoing-invites';
import { Peer } from './peer';

/** Routes the transport's events about peers to the peer table and to the two invite handlers. */
export function subscribeToPeerEvents(
  context: ConnectionContext,
  outgoingInvites: OutgoingInvites,
  incomingInvites: IncomingInvites,
): Unsubscribe[] {
  const { transport, peers, database, notifyChange } = context;

  function upsertPeer(installId: string, announcedName: string): Peer {
    const peer = peers.get(installId) ?? new Peer(installId, announcedName, getContact(database, installId));
    peer.announcedName = announcedName;
    peers.set(installId, peer);
    notifyChange();
    return peer;
  }

  function updatePeer(installId: string, update: (peer: Peer) => void): void {
    const peer = peers.get(installId);
    if (peer) update(peer);
    notifyChange();
  }

  function resetIdleTime(installId: string): void {
    const peer = peers.get(installId);
    if (peer) peer.idleMs = 0;
  }

  return [
    transport.on('peerFound', (peerId, displayName) => {
      const existingPeer = peers.get(peerId);
      // An advertisement, which anyone can forge, must not rename the person whom the user is asked about.
      const peer = upsertPeer(peerId, existingPeer?.prompt ? existingPeer.announcedName : displayName);
      if (!peer.isDiscovered) outgoingInvites.handleDiscovery(peer);
      peer.isDiscovered = true;
    }),
    transport.on('peerLost', (peerId) =>
      updatePeer(peerId, (peer) => {
        peer.isDiscovered = false;
      }),
    ),
    transport.on('invite', (invite) => {
      const displayName = displayNameSchema.safeParse(invite.displayName);
      updatePeer(invite.peerId, (peer) => {
        peer.outgoingInviteKind = null;
      });
      if (displayName.success)
        incomingInvites.handleInvite(upsertPeer(invite.peerId, displayName.data), invite);
      else transport.decline(invite.inviteId);
    }),
    transport.on('inviteWithdrawn', (inviteId) => {
      incomingInvites.handleWithdrawal(inviteId);
      notifyChange();
    }),
    transport.on('inviteAccepted', (peerId) =>
      updatePeer(peerId, (peer) => outgoingInvites.handleAcceptance(peer)),
    ),
    transport.on('inviteFailed', (peerId, reason) =>
      updatePeer(peerId, (peer) => outgoingInvites.handleFailure(peer, reason)),
    ),
    transport.on('connected', (peerId) =>
      updatePeer(peerId, (peer) => outgoingInvites.handleSessionStart(peer)),
    ),
    transport.on('idleClosed', (peerId) =>
      updatePeer(peerId, (peer) => outgoingInvites.handleIdleClose(peer)),
    ),
    transport.on('disconnected', (peerId) =>
      updatePeer(peerId, (peer) => outgoingInvites.handleSessionEnd(peer)),
    ),
    transport.on('packet', resetIdleTime),
    transport.on('chunk', resetIdleTime),
  ];
}
