import { createConnectedPair } from '../helpers/test-network';
import { getPeerStatus } from './helpers/phone-state';

describe.each(['ios', 'android'] as const)('a denied permission on %s', (os) => {
  async function createDeniedSender() {
    const pair = await createConnectedPair({ os });
    const setDenied = (denied: boolean) => {
      pair.sender.device.permissions.answers.nearby = !denied;
      pair.hub.setPermissionDenied(pair.sender.deviceId, denied);
    };
    setDenied(true);
    await pair.network.settleTraffic();
    return { ...pair, setDenied };
  }

  test('is reported', async () => {
    const { sender } = await createDeniedSender();

    expect(sender.connections.getState().availability).toBe('permissionDenied');
  });

  test('stays reported while the radio is retried', async () => {
    const { network, sender } = await createDeniedSender();
    const onNearbyChanged = jest.fn();
    await network.advanceTime(15_000);
    sender.events.on('nearbyChanged', onNearbyChanged);

    await network.advanceTime(60_000);

    expect(onNearbyChanged).not.toHaveBeenCalled();
  });

  test('clears without a restart when it is granted in the system settings', async () => {
    const { network, sender, recipient, setDenied } = await createDeniedSender();

    setDenied(false);
    await network.advanceTime(5_000);

    expect(sender.connections.getState().availability).toBe('ready');
    expect(getPeerStatus(sender, recipient)).toBe('connected');
  });

  test('clears at once when it is granted at the prompt', async () => {
    const { network, sender, setDenied } = await createDeniedSender();

    setDenied(false);
    await sender.connections.requestPermission();
    await network.advanceTime(0);

    expect(sender.connections.getState().availability).toBe('ready');
  });
});

describe.each([
  ['wifi', 'wifiOff'],
  ['bluetooth', 'bluetoothOff'],
  ['location', 'locationOff'],
  ['playServices', 'playServicesMissing'],
] as const)('the unmet requirement %s', (requirement, expectedAvailability) => {
  async function createUnavailableSender() {
    const pair = await createConnectedPair({ os: 'android' });
    pair.hub.setUnmetRequirements(pair.sender.deviceId, [requirement]);
    await pair.network.settleTraffic();
    return pair;
  }

  test(`is reported as ${expectedAvailability}, with nobody in range`, async () => {
    const { sender } = await createUnavailableSender();

    expect(sender.connections.getState()).toEqual({
      availability: expectedAvailability,
      peers: {},
      invites: [],
    });
  });

  test('clears without a restart', async () => {
    const { network, hub, sender, recipient } = await createUnavailableSender();

    hub.setUnmetRequirements(sender.deviceId, []);
    await network.advanceTime(5_000);

    expect(sender.connections.getState().availability).toBe('ready');
    expect(getPeerStatus(sender, recipient)).toBe('connected');
  });
});
