import { queryKeys } from '@/stores/query-keys';
import type { Message } from '@/types/message';

import { useServices } from './useServices';
import { useStoredData } from './useStoredData';

/** Returns null when `messageId` is null or the message is not on this device. */
export function useMessage(chatId: string, messageId: string | null): Message | null {
  const { history } = useServices();
  return useStoredData(queryKeys.message(chatId, messageId ?? ''), () =>
    messageId === null ? null : history.getMessage(messageId),
  );
}
