import { queryKeys } from '@/stores/query-keys';
import type { Message } from '@/types/message';

import { useServices } from './useServices';
import { useStoredData } from './useStoredData';

export function useMessage(chatId: string, messageId: string): Message | null {
  const { history } = useServices();
  return useStoredData(queryKeys.message(chatId, messageId), () => history.getMessage(messageId));
}
