import { CHUNK_BYTES } from '@/services/delivery/constants';

import type { Hub } from '../../../dev/hub/hub';
import type { SimulatedPhone } from '../../../dev/network/device-network';
import { monitorStatuses } from '../invariants/status-invariants';
import type { Simulation } from '../simulation';
import { type Action, defineAction, selectItem } from './action';

const DAY_MS = 86_400_000;
const CLOCK_OFFSETS_MS = [0, -5_000, 30 * DAY_MS, 365 * DAY_MS, -365 * DAY_MS];
/** From less than a round trip, past the 15 s timeouts, to the rest of the schedule. */
const FAULT_DURATIONS_MS = [15, 200, 2_000, 6_000, 20_000, DAY_MS];
const AMPLE_DISK_BYTES = 2 ** 30;

function listOtherPhones(phone: SimulatedPhone, { phones }: Simulation): SimulatedPhone[] {
  return phones.filter((other) => other !== phone);
}

/** Defines a fault of `phone`, or of its link to `peer`, that ends after a random duration. */
function defineTimedFault(
  weight: number,
  setFault: (isActive: boolean, parts: { hub: Hub; phone: SimulatedPhone; peer: SimulatedPhone }) => void,
): Action {
  return defineAction(weight, listOtherPhones, ({ simulation, phone, target: peer, variantIndex }) => {
    const parts = { hub: simulation.network.hub, phone, peer };
    const endFault = () => {
      if (simulation.faultCleanups.delete(endFault)) setFault(false, parts);
    };
    setFault(true, parts);
    simulation.faultCleanups.add(endFault);
    setTimeout(endFault, selectItem(FAULT_DURATIONS_MS, variantIndex));
  });
}

export const FAULT_ACTIONS = {
  leaveRange: defineTimedFault(3, (isActive, { hub, phone }) => hub.setInRange(phone.deviceId, !isActive)),

  cutLink: defineTimedFault(5, (isActive, { hub, phone, peer }) =>
    hub.setLinkInRange(phone.deviceId, peer.deviceId, !isActive),
  ),

  silenceLink: defineTimedFault(2, (isActive, { hub, phone, peer }) =>
    hub.setLinkSilent(phone.deviceId, peer.deviceId, isActive),
  ),

  loseSends: defineTimedFault(2, (isActive, { hub, phone }) => hub.setSendsLost(phone.deviceId, isActive)),

  suspendApp: defineTimedFault(1, (isActive, { hub, phone }) => {
    hub.setSuspended(phone.deviceId, isActive);
    phone.device.appState.setStatus(isActive ? 'background' : 'active');
  }),

  fillStorage: defineTimedFault(2, (isActive, { phone }) => {
    phone.device.disk.isFull = isActive;
  }),

  /** Rows still fit, so a transfer starts and then fails. */
  limitFileStorage: defineTimedFault(3, (isActive, { phone }) => {
    phone.device.disk.availableBytes = isActive ? CHUNK_BYTES : AMPLE_DISK_BYTES;
  }),

  rejectSend: defineAction(
    1,
    (phone) => [phone],
    ({ simulation, phone }) => simulation.network.hub.rejectNextSend(phone.deviceId),
  ),

  makeConnectionsHalfOpen: defineAction(
    1,
    (phone) => [phone],
    ({ simulation, phone }) => simulation.network.hub.makeConnectionsHalfOpen(phone.deviceId),
  ),

  restartPhone: defineAction(
    3,
    (phone) => [phone],
    async ({ simulation, phone }) => {
      await simulation.restartPhone(phone);
      monitorStatuses(simulation, phone);
    },
  ),

  moveClock: defineAction(
    2,
    () => CLOCK_OFFSETS_MS,
    ({ phone, target: offsetMs }) => {
      phone.device.clock.offsetMs = offsetMs;
    },
  ),
};
