import { hasOutboxItems } from '@/database/outbox-repository';

import { getDatabase, type SimulatedPhone } from '../../dev/network/device-network';
import { listRetryableMessages, retryMessage } from './actions/message-actions';
import type { Simulation } from './simulation';

const POLL_INTERVAL_MS = 500;
/** Several times the longest reconnection backoff. */
const TIMEOUT_MS = 180_000;

type PhonePair = [SimulatedPhone, SimulatedPhone];

export function acceptInvites({ phones }: Simulation): void {
  for (const { connections } of phones.filter((phone) => !phone.device.disk.isFull)) {
    for (const { inviteId } of connections.getState().invites) connections.acceptInvite(inviteId);
  }
}

function areStrangers([first, second]: PhonePair): boolean {
  return (
    !first.contacts.getContact(second.installId)?.known || !second.contacts.getContact(first.installId)?.known
  );
}

/** Advances time until no pair is pending. Only strangers tap each other: contacts must reconnect unaided. */
async function waitForPairs(simulation: Simulation, listPendingPairs: () => PhonePair[]): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
    const pairs = listPendingPairs();
    if (pairs.length === 0) return;
    acceptInvites(simulation);
    for (const [phone, peer] of pairs.filter(areStrangers)) phone.connections.invitePeer(peer.installId);
    await simulation.network.advanceTime(POLL_INTERVAL_MS);
  }
  const names = listPendingPairs().map(([phone, peer]) => `${phone.displayName} to ${peer.displayName}`);
  throw new Error(`Still pending after TIMEOUT_MS ${TIMEOUT_MS}: ${names.join(', ')}`);
}

export function createContacts(
  simulation: Simulation,
  inviter: SimulatedPhone,
  invitees: SimulatedPhone[],
): Promise<void> {
  return waitForPairs(simulation, () =>
    invitees.map((invitee): PhonePair => [inviter, invitee]).filter(areStrangers),
  );
}

function drainOutboxes(simulation: Simulation): Promise<void> {
  const pairs = simulation.phones.flatMap((phone) =>
    simulation.phones.map((peer): PhonePair => [phone, peer]),
  );
  return waitForPairs(simulation, () =>
    pairs.filter(([phone, peer]) => hasOutboxItems(getDatabase(phone), peer.installId)),
  );
}

/** Ends every fault and taps Retry once on each failed attachment. Throws unless every outbox empties. */
export async function stabilizeNetwork(simulation: Simulation): Promise<void> {
  for (const endFault of simulation.faultCleanups) endFault();
  await drainOutboxes(simulation);

  for (const phone of simulation.phones) {
    for (const message of listRetryableMessages(phone, simulation).filter(({ bytes }) => bytes)) {
      retryMessage(phone, message);
      simulation.countEvent('attachmentRetried');
    }
  }
  await drainOutboxes(simulation);
}
