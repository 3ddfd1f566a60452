import type { Hub } from '../../../dev/hub/hub';
import type { ConnectionAttempt } from '../../../dev/hub/hub-connections';
import type { NetworkOptions, SimulatedPhone } from '../../../dev/network/device-network';
import { createTestNetwork } from '../../helpers/test-network';

/** Returns undefined when `phone` does not list `peer`. */
export function getPeerStatus(phone: SimulatedPhone, peer: SimulatedPhone) {
  return phone.connections.getState().peers[peer.installId]?.status;
}

export function listPeers(phone: SimulatedPhone) {
  return Object.values(phone.connections.getState().peers);
}

export function listInvites(phone: SimulatedPhone) {
  return phone.connections.getState().invites;
}

export function declineInvites(phone: SimulatedPhone) {
  listInvites(phone).forEach(({ inviteId }) => phone.connections.declineInvite(inviteId));
}

/** Returns a list that grows with every later attempt. */
export function recordAttempts(hub: Hub) {
  const attempts: ConnectionAttempt[] = [];
  hub.observeConnections((attempt) => attempts.push(attempt));
  return attempts;
}

/** Two phones that list each other and have never met. */
export async function createStrangers(options?: NetworkOptions) {
  const network = await createTestNetwork(options);
  const inviter = await network.addPhone('Deniz');
  const invitee = await network.addPhone('Elif');
  await network.settleTraffic();
  return { network, hub: network.hub, inviter, invitee };
}
