import type { Emitter } from 'nanoevents';

import type { ServiceEvents, TransferProgress } from '@/services/service-context';
import { createThrottle } from '@/utils/throttle';

import { createMirrorStore, type MirrorStore } from './mirror-store';

/** A fast link reports 150 chunks a second, far more often than a progress bar needs to render. */
const MIN_UPDATE_INTERVAL_MS = 100;

/** The byte offset of the slowest active transfer of each message, by messageId. */
export type TransfersState = Record<string, number>;

function getLowestByteOffsets(transfers: Iterable<TransferProgress>): TransfersState {
  const byteOffsets: TransfersState = {};
  for (const { messageId, byteOffset } of transfers) {
    byteOffsets[messageId] = Math.min(byteOffset, byteOffsets[messageId] ?? Infinity);
  }
  return byteOffsets;
}

export function createTransfersStore(events: Emitter<ServiceEvents>): MirrorStore<TransfersState> {
  return createMirrorStore<TransfersState>({}, (setState) => {
    const transfers = new Map<string, TransferProgress>();
    const update = createThrottle(MIN_UPDATE_INTERVAL_MS, () =>
      setState(getLowestByteOffsets(transfers.values())),
    );

    const unsubscribeFromProgress = events.on('transferProgressed', (progress) => {
      transfers.set(`${progress.messageId}:${progress.peerId}`, progress);
      update.request();
    });
    const unsubscribeFromEnd = events.on('transferEnded', ({ messageId, peerId }) => {
      transfers.delete(`${messageId}:${peerId}`);
      update.request();
    });

    return () => {
      unsubscribeFromProgress();
      unsubscribeFromEnd();
      update.cancel();
    };
  });
}
