import { type QueryKey, QueryObserver } from '@tanstack/react-query';
import { createNanoEvents } from 'nanoevents';

import type { DataChange, ServiceEvents } from '@/services/service-context';

import { createQueryClient, subscribeQueryClient } from './query-cache';
import { queryKeys } from './query-keys';

function createSubscribedClient() {
  const events = createNanoEvents<ServiceEvents>();
  const queryClient = createQueryClient();
  const unsubscribe = subscribeQueryClient(queryClient, events);

  function observeQuery(queryKey: QueryKey) {
    const queryFn = jest.fn(() => 'refreshed');
    new QueryObserver(queryClient, { queryKey, queryFn, initialData: 'initial' }).subscribe(jest.fn());
    return queryFn;
  }

  function emitChange(change: Partial<DataChange>) {
    events.emit('dataChanged', { chatIds: [], messageIds: [], contactIds: [], ...change });
  }

  return { queryClient, observeQuery, emitChange, unsubscribe };
}

beforeEach(() => {
  jest.useFakeTimers();
});

test.each([
  [queryKeys.chatList, 1],
  [[...queryKeys.chat('first'), 'pins'], 1],
  [queryKeys.message('first', 'message'), 1],
  [queryKeys.chat('second'), 0],
  [queryKeys.contacts, 0],
])('a change to the first chat reads %j %d times', async (queryKey, expectedReadCount) => {
  const { observeQuery, emitChange } = createSubscribedClient();
  const read = observeQuery(queryKey);

  emitChange({ chatIds: ['first'] });
  await jest.advanceTimersByTimeAsync(1000);

  expect(read).toHaveBeenCalledTimes(expectedReadCount);
});

test('a change to a contact refreshes the queries of every chat', async () => {
  const { observeQuery, emitChange } = createSubscribedClient();
  const read = observeQuery(queryKeys.chat('group'));

  emitChange({ contactIds: ['member'] });
  await jest.advanceTimersByTimeAsync(1000);

  expect(read).toHaveBeenCalledTimes(1);
});

test('a burst of changes causes one read at its start and one after its end', async () => {
  const { observeQuery, emitChange } = createSubscribedClient();
  const read = observeQuery(queryKeys.chatList);

  for (let index = 0; index < 50; index += 1) {
    emitChange({ chatIds: ['first'] });
    await jest.advanceTimersByTimeAsync(1);
  }
  await jest.advanceTimersByTimeAsync(1000);

  expect(read).toHaveBeenCalledTimes(2);
});

test('a change removes the data of an unused query at once', () => {
  const { queryClient, emitChange } = createSubscribedClient();
  queryClient.setQueryData(queryKeys.chat('first'), 'erased text');

  emitChange({ chatIds: ['first'] });

  expect(queryClient.getQueryData(queryKeys.chat('first'))).toBeUndefined();
});

test('nothing is read after unsubscribing', async () => {
  const { observeQuery, emitChange, unsubscribe } = createSubscribedClient();
  const read = observeQuery(queryKeys.chatList);
  emitChange({ chatIds: ['first'] });

  unsubscribe();
  await jest.advanceTimersByTimeAsync(1000);

  expect(read).not.toHaveBeenCalled();
});
