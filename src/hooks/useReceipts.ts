import { queryKeys } from '@/stores/query-keys';
import type { RecipientReceipt } from '@/types/message';

import { useServices } from './useServices';
import { useStoredData } from './useStoredData';

/** Returns the state of an own message for each recipient; empty for an incoming or deleted message. */
export function useReceipts(chatId: string, messageId: string): RecipientReceipt[] {
  const { history } = useServices();
  return useStoredData([...queryKeys.message(chatId, messageId), 'receipts'], () =>
    history.listReceipts(messageId),
  );
}
