import { useAuthentication } from '@/hooks/useAuthentication';
import { useServices } from '@/hooks/useServices';

/** For an action on all data. It authenticates when the app lock is on or a chat is locked. */
export function useLockAuthorization(): (promptMessage: string) => Promise<boolean> {
  const { chats, settings } = useServices();
  const authenticate = useAuthentication();
  return async (promptMessage) => {
    const hasLock = settings.getSettings().appLock || chats.hasLockedChat();
    return !hasLock || authenticate(promptMessage);
  };
}
