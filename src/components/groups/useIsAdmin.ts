import { useIdentity } from '@/hooks/useIdentity';
import type { Chat } from '@/types/chat';

export function useIsAdmin(chat: Chat | null): boolean {
  const { installId } = useIdentity();
  return chat?.membership === 'active' && chat.adminId === installId;
}
