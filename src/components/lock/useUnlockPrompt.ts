import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useLockState } from '@/hooks/useLock';
import { useStores } from '@/hooks/useServices';
import type { PromptResult } from '@/stores/lock.store';

interface UnlockPrompt {
  /** Undefined before and during a prompt. */
  result: PromptResult | undefined;
  requestUnlock: () => void;
}

/**
 * Prompts by itself once each time the locks close, as soon as the lock screen is in front. The prompt itself makes
 * the app inactive and then active, so prompting on every activation would repeat a cancelled prompt forever.
 */
export function useUnlockPrompt(
  promptMessage: string,
  isInFront: boolean,
  onUnlock: () => void,
): UnlockPrompt {
  const { showPrompt } = useStores().lock;
  const isActive = useLockState((state) => state.appStatus === 'active');
  const lockCount = useLockState((state) => state.lockCount);
  const promptedLockCount = useRef<number | null>(null);

  const { data: result, mutate: startPrompt } = useMutation({
    mutationFn: async (acceptsNoCredential: boolean) => {
      const promptResult = await showPrompt(promptMessage);
      if (promptResult === 'success' || (promptResult === 'noCredential' && acceptsNoCredential)) onUnlock();
      return promptResult;
    },
  });

  useEffect(() => {
    if (!isActive || !isInFront || promptedLockCount.current === lockCount) return;
    promptedLockCount.current = lockCount;
    startPrompt(false);
  }, [isActive, isInFront, lockCount, startPrompt]);

  // Without a device passcode the lock opens, but only after the screen has said why.
  return { result, requestUnlock: () => startPrompt(result === 'noCredential') };
}
