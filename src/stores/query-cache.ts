import { QueryClient, type QueryKey } from '@tanstack/react-query';
import type { Emitter, Unsubscribe } from 'nanoevents';

import type { DataChange, ServiceEvents } from '@/services/service-context';
import { createThrottle } from '@/utils/throttle';

import { queryKeys } from './query-keys';

/** A queue flush commits many times a second. Reading after each commit would slow the flush. */
const MIN_REFRESH_INTERVAL_MS = 80;
/** The empty prefix matches every query. */
const ROOT_KEY: QueryKey = [];

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The default network mode would pause these local reads and writes while the phone is offline.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false, throwOnError: true },
      mutations: { networkMode: 'always' },
    },
  });
}

function listChangedKeys({ chatIds, contactIds }: DataChange): QueryKey[] {
  // A contact's name can appear in any query.
  return contactIds.length > 0 ? [ROOT_KEY] : [queryKeys.chatList, ...chatIds.map(queryKeys.chat)];
}

/** Keeps the queries of `queryClient` equal to the database. */
export function subscribeQueryClient(queryClient: QueryClient, events: Emitter<ServiceEvents>): Unsubscribe {
  const staleQueryHashes = new Set<string>();

  const refresh = createThrottle(MIN_REFRESH_INTERVAL_MS, () => {
    void queryClient.invalidateQueries({ predicate: (query) => staleQueryHashes.has(query.queryHash) });
    staleQueryHashes.clear();
  });

  function markStale(queryKey: QueryKey): void {
    const cache = queryClient.getQueryCache();
    for (const query of cache.findAll({ queryKey })) {
      // An unused query is removed at once, so that a screen never opens on erased or newly locked content.
      if (query.getObserversCount() === 0) cache.remove(query);
      else staleQueryHashes.add(query.queryHash);
    }
    refresh.request();
  }

  const unsubscribeFromData = events.on('dataChanged', (change) =>
    listChangedKeys(change).forEach(markStale),
  );
  const unsubscribeFromSettings = events.on('settingsChanged', () => markStale(ROOT_KEY));

  return () => {
    unsubscribeFromData();
    unsubscribeFromSettings();
    refresh.cancel();
  };
}
