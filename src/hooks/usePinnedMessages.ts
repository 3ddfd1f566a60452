import { queryKeys } from '@/stores/query-keys';
import type { MessageSummary } from '@/types/message';

import { useServices } from './useServices';
import { useStoredData } from './useStoredData';

/** Returns the pins of a chat, newest first. */
export function usePinnedMessages(chatId: string): MessageSummary[] {
  const { history } = useServices();
  return useStoredData([...queryKeys.chat(chatId), 'pins'], () => history.listPinnedMessages(chatId));
}
