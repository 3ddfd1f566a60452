import { useCallback } from 'react';

import { useStores } from './useServices';

/** Returns `authenticate`. It succeeds on a phone without a passcode, whose owner would otherwise be locked out. */
export function useAuthentication(): (promptMessage: string) => Promise<boolean> {
  const { showPrompt } = useStores().lock;
  return useCallback(
    async (promptMessage: string) => {
      const result = await showPrompt(promptMessage);
      return result === 'success' || result === 'noCredential';
    },
    [showPrompt],
  );
}
