import { insertDirectChat } from '@/database/chat-repository';
import { updateContactLastSeen, upsertKnownContact } from '@/database/contact-repository';
import { deriveDirectChatId } from '@/protocol/ids';

import { runBackgroundTask } from '../background-task';
import { commitChanges } from '../commit-changes';
import { addContactChange } from '../contacts/contact-service';
import type { AcceptedInvite, ServiceContext } from '../service-context';
import type { Peer } from './peer';

interface AcceptanceOptions {
  createsDirectChat: boolean;
}

/** Makes `peer` a known contact. Delivery requires that before the session starts. */
export function storeAcceptance(
  context: ServiceContext,
  peer: Peer,
  { createsDirectChat }: AcceptanceOptions,
): void {
  commitChanges(context, (transaction) => {
    const { database, installId, now } = transaction;
    upsertKnownContact(database, peer, now);
    if (createsDirectChat)
      insertDirectChat(database, deriveDirectChatId(installId, peer.installId), peer.installId, now);
    // A plain reconnection changes only lastSeenAt, which no screen shows while the peer is in range.
    if (createsDirectChat || !peer.isKnown) addContactChange(transaction, peer.installId);
  });
}

/** Returns whether the session may start. A contact that is already known connects even on a full disk. */
export function storeAcceptanceInBackground(
  context: ServiceContext,
  peer: Peer,
  options: AcceptanceOptions,
): boolean {
  return runBackgroundTask(context, () => storeAcceptance(context, peer, options)) || peer.isKnown;
}

export function emitAcceptance(
  context: ServiceContext,
  { installId }: Peer,
  details: Pick<AcceptedInvite, 'direction' | 'isGroupIntroduction'>,
): void {
  const chatId = deriveDirectChatId(context.installId, installId);
  context.events.emit('inviteAccepted', { installId, chatId, ...details });
}

export function storeDeparture(context: ServiceContext, { installId }: Peer): void {
  runBackgroundTask(context, () =>
    commitChanges(context, (transaction) => {
      updateContactLastSeen(transaction.database, installId, transaction.now);
      addContactChange(transaction, installId);
    }),
  );
}
