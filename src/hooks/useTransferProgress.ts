import { useStore } from 'zustand';

import { useStores } from './useServices';

/** Returns the byte offset of the slowest active transfer of `messageId`, or null when no bytes are moving. */
export function useTransferProgress(messageId: string): number | null {
  return useStore(useStores().transfers, (byteOffsets) => byteOffsets[messageId] ?? null);
}
