import fc from 'fast-check';

import type { DeviceNetwork, SimulatedPhone } from '../../dev/network/device-network';
import { createTestNetwork } from '../helpers/test-network';
import { declineInvites, getPeerStatus, listInvites } from './helpers/phone-state';

const NAMES = ['Deniz', 'Elif', 'Mert'];

interface ActionInput {
  network: DeviceNetwork;
  phone: SimulatedPhone;
  other: SimulatedPhone;
  flag: boolean;
}

const ACTIONS: Record<string, (input: ActionInput) => unknown> = {
  tap: ({ phone, other }) => phone.connections.invitePeer(other.installId),
  tapEachOther: ({ phone, other }) => tapEachOther(phone, other),
  accept: ({ phone }) =>
    listInvites(phone).forEach(({ inviteId }) => phone.connections.acceptInvite(inviteId)),
  decline: ({ phone }) => declineInvites(phone),
  setBlocked: ({ phone, other, flag }) => phone.contacts.setBlocked(other, flag),
  setHidden: ({ phone, flag }) => phone.settings.updateSettings({ visible: !flag }),
  setAutoReconnectOff: ({ phone, flag }) => phone.settings.updateSettings({ autoReconnect: !flag }),
  setOutOfRange: ({ network, phone, flag }) => network.hub.setInRange(phone.deviceId, !flag),
  setLinkSilent: ({ network, phone, other, flag }) =>
    network.hub.setLinkSilent(phone.deviceId, other.deviceId, flag),
  omitEndpointLost: ({ network, flag }) => network.hub.setEndpointLostReported(!flag),
  changeEndpointId: ({ network, phone }) => network.hub.changeEndpointId(phone.deviceId),
  makeHalfOpen: ({ network, phone }) => network.hub.makeConnectionsHalfOpen(phone.deviceId),
  rejectNextSend: ({ network, phone }) => network.hub.rejectNextSend(phone.deviceId),
  restart: ({ network, phone }) => network.restartPhone(phone),
};

const step = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS)),
  indexes: fc.shuffledSubarray([0, 1, 2], { minLength: 2, maxLength: 2 }),
  flag: fc.constantFrom(false, false, true),
  // The short delays put the next action inside a handshake.
  delayMs: fc.constantFrom(0, 10, 20, 30, 50, 70, 450, 2_000),
});

function tapEachOther(phone: SimulatedPhone, other: SimulatedPhone) {
  phone.connections.invitePeer(other.installId);
  other.connections.invitePeer(phone.installId);
}

function listPairs({ phones }: DeviceNetwork) {
  return phones.flatMap((phone) =>
    phones.filter((other) => other !== phone).map((other) => ({ phone, other })),
  );
}

async function removeObstacles(network: DeviceNetwork) {
  for (const { phone, other } of listPairs(network)) {
    phone.contacts.setBlocked(other, false);
    await phone.settings.updateSettings({ visible: true, autoReconnect: true });
    network.hub.setInRange(phone.deviceId, true);
    network.hub.setLinkSilent(phone.deviceId, other.deviceId, false);
  }
  await network.advanceTime(90_000);
}

test('forms exactly one session for each pair after any schedule of taps, settings and faults', async () => {
  const schedule = fc.array(step, { maxLength: 60, size: 'max' });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom('ios', 'android'), schedule, async (os, steps) => {
      const network = await createTestNetwork({ os });
      for (const name of NAMES) await network.addPhone(name);
      for (const { action, indexes, flag, delayMs } of steps) {
        const [phone, other] = indexes.map((index) => network.phones[index]);
        if (phone && other) await ACTIONS[action]?.({ network, phone, other, flag });
        await network.advanceTime(delayMs);
      }

      await removeObstacles(network);
      for (const { phone, other } of listPairs(network)) tapEachOther(phone, other);
      await network.advanceTime(10_000);

      for (const { phone, other } of listPairs(network)) {
        expect(getPeerStatus(phone, other)).toBe('connected');
        expect(network.hub.countConnections(phone.deviceId)).toBe(NAMES.length - 1);
        expect(phone.device.system.loggedErrors).toEqual([]);
      }
      network.dispose();
    }),
    { seed: 1, numRuns: 20 },
  );
});
