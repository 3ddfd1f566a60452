import { hasOutboxItems } from '@/database/outbox-repository';
import type { InviteKind } from '@/transport/records';

import type { ConnectionContext } from './connection-context';
import type { Peer } from './peer';

/** The reasons to connect, from the most urgent. `none` only keeps a session ready. */
export const NEEDS = ['tap', 'queuedItems', 'openChat', 'none'] as const;
type Need = (typeof NEEDS)[number];

export function allowsAutomaticInvites(context: ConnectionContext, peer: Peer): boolean {
  return context.getSettings().autoReconnect && peer.contact?.autoReconnect !== false;
}

export function hasQueuedItems({ database }: ConnectionContext, peer: Peer): boolean {
  return hasOutboxItems(database, peer.installId);
}

export function getNeed(context: ConnectionContext, peer: Peer): Need {
  if (peer.isTapped) return 'tap';
  if (hasQueuedItems(context, peer)) return 'queuedItems';
  return context.openChatMemberIds.has(peer.installId) ? 'openChat' : 'none';
}

/** Returns the invite that `peer` should get when it has no connection, or null for none. */
export function chooseInviteKind(context: ConnectionContext, peer: Peer): InviteKind | null {
  if (peer.isBlocked) return null;
  if (peer.isTapped) return 'tapped';
  if (peer.pauseReason !== null || !allowsAutomaticInvites(context, peer)) return null;
  if (peer.isKnown) return 'reconnection';
  const canIntroduce = context.getSettings().visible && !context.declinedMemberIds.has(peer.installId);
  return canIntroduce && peer.contact?.sharedGroupName ? 'introduction' : null;
}

export function chooseAnswer(
  context: ConnectionContext,
  peer: Peer,
  kind: InviteKind,
): 'accept' | 'decline' | 'prompt' {
  if (peer.isBlocked) return 'decline';
  if (peer.isTapped) return 'accept';
  if (allowsAutomaticInvites(context, peer)) return peer.isKnown ? 'accept' : 'prompt';
  return kind === 'tapped' ? 'prompt' : 'decline';
}
