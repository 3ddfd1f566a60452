import { createNanoEvents } from 'nanoevents';

import type { ServiceEvents } from '@/services/service-context';

import { createTransfersStore } from './transfers.store';

function startTwoTransfers() {
  const events = createNanoEvents<ServiceEvents>();
  const store = createTransfersStore(events);
  events.emit('transferProgressed', { messageId: 'photo', peerId: 'slow', byteOffset: 100 });
  events.emit('transferProgressed', { messageId: 'photo', peerId: 'fast', byteOffset: 900 });
  jest.runAllTimers();
  return { events, store };
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('holds the offset of the slowest recipient', () => {
  const { store } = startTwoTransfers();

  expect(store.getState()).toEqual({ photo: 100 });
});

test('drops a message when its last transfer ends', () => {
  const { events, store } = startTwoTransfers();

  events.emit('transferEnded', { messageId: 'photo', peerId: 'slow' });
  events.emit('transferEnded', { messageId: 'photo', peerId: 'fast' });
  jest.runAllTimers();

  expect(store.getState()).toEqual({});
});
