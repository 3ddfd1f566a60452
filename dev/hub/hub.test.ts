import type { NearbyTransportEvent } from '../../modules/nearby-transport/types';
import { Hub, type HubOptions } from './hub';

beforeEach(() => jest.useFakeTimers());

async function startDevice(hub: Hub, deviceId: string) {
  const module = hub.createModule(deviceId);
  const events: NearbyTransportEvent[] = [];
  module.addListener('onNearbyTransportEvent', (event) => events.push(event));
  await module.startAdvertising(deviceId);
  await module.startDiscovery();
  return {
    module,
    listEventTypes: () => events.map((event) => event.type),
    listReadLengths: () =>
      events.flatMap((event) => (event.type === 'bytesReceived' ? event.bytes.length : [])),
    connectTo(advertisedName: string) {
      for (const event of events) {
        if (event.type === 'endpointFound' && event.advertisedName === advertisedName) {
          void module.openConnection('connection', event.endpointId);
        }
      }
    },
  };
}

async function createDevices(options?: HubOptions) {
  const hub = new Hub(options);
  return { hub, sender: await startDevice(hub, 'sender'), receiver: await startDevice(hub, 'receiver') };
}

async function createConnectedDevices(options?: HubOptions) {
  const devices = await createDevices(options);
  devices.sender.connectTo('receiver');
  await jest.runAllTimersAsync();
  return devices;
}

test('charges small writes their exact transmission time', async () => {
  const { sender, receiver } = await createConnectedDevices({ linkProfile: 'wifi' });
  const startTime = Date.now();

  for (let index = 0; index < 4_000; index += 1)
    void sender.module.sendBytes('connection', new Uint8Array(625));
  await jest.runAllTimersAsync();

  expect(receiver.listReadLengths()).toHaveLength(4_000);
  // 2.5 MB at 2.5 MB/s, and half of a 20 ms round trip.
  expect(Date.now() - startTime).toBe(1_010);
});

test('rejects a send above 32,768 bytes', async () => {
  const { sender } = await createConnectedDevices();

  await expect(sender.module.sendBytes('connection', new Uint8Array(32_769))).rejects.toThrow(
    'MAX_SEND_BYTES',
  );
});

test.each([
  ['exact', [3, 3]],
  ['split', [1, 2, 1, 2]],
  ['coalesced', [6]],
] as const)('delivers two writes as %s reads', async (readMode, expectedLengths) => {
  const { hub, sender, receiver } = await createConnectedDevices();
  hub.setReadMode(readMode);

  await sender.module.sendBytes('connection', new Uint8Array(3));
  await sender.module.sendBytes('connection', new Uint8Array(3));
  await jest.runAllTimersAsync();

  expect(receiver.listReadLengths()).toEqual(expectedLengths);
});

test('discards the bytes in flight on close', async () => {
  const { sender, receiver } = await createConnectedDevices();
  await sender.module.sendBytes('connection', new Uint8Array(3));

  await sender.module.closeConnection('connection');
  await jest.runAllTimersAsync();

  expect(receiver.listEventTypes().slice(-2)).toEqual(['connectionOpened', 'connectionClosed']);
});

test.each([
  ['ios', 2],
  ['android', 1],
] as const)('on %s keeps %i of two simultaneous connections', async (os, expectedCount) => {
  const { hub, sender, receiver } = await createDevices({ os });

  sender.connectTo('receiver');
  receiver.connectTo('sender');
  await jest.runAllTimersAsync();

  expect(hub.countConnections('sender')).toBe(expectedCount);
});

test('drops the connections of a restarted device', async () => {
  const { hub } = await createConnectedDevices();

  hub.createModule('sender');
  await jest.runAllTimersAsync();

  expect(hub.countConnections('receiver')).toBe(0);
});

test('ignores the module of a previous process', async () => {
  const { hub, sender } = await createDevices();
  await startDevice(hub, 'sender');
  const observer = await startDevice(hub, 'observer');

  await sender.module.stopAdvertising();
  await jest.runAllTimersAsync();

  expect(observer.listEventTypes()).not.toContain('endpointLost');
});
