import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useAdapters } from '@/hooks/useAdapters';
import { useNotices } from '@/hooks/useNotices';
import { useServices } from '@/hooks/useServices';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useTimer } from '@/hooks/useTimer';
import type { Draft } from '@/types/chat';
import { getErrorCode } from '@/utils/app-error';

const AUTOSAVE_INTERVAL_MS = 300;

interface DraftState {
  draft: Draft;
  updateDraft: (fields: Partial<Draft>) => void;
}

/** Stores the draft while the user types, when the app leaves the foreground, and when the screen is left. */
export function useDraft(chatId: string): DraftState {
  const { chats } = useServices();
  const { appState, system } = useAdapters();
  const { showError } = useNotices();
  const autosaveTimer = useTimer();
  const [draft, setDraft] = useState(() => chats.getDraft(chatId));
  const hasChanged = useRef(false);

  const autosaveDraft = useStableCallback(() => {
    if (!hasChanged.current) return;
    try {
      chats.autosaveDraft(chatId, draft);
    } catch (error) {
      // The composer still holds the text, and both sending and leaving report a full disk.
      if (getErrorCode(error) !== 'storageFull') system.logError(error);
    }
  });

  /** Unlike an autosave, this also updates the chat list. */
  const saveDraft = useStableCallback(() => {
    if (!hasChanged.current) return;
    try {
      chats.saveDraft(chatId, draft);
      hasChanged.current = false;
    } catch (error) {
      showError(error);
    }
  });

  useEffect(() => appState.subscribe(autosaveDraft), [appState, autosaveDraft]);
  useFocusEffect(useCallback(() => saveDraft, [saveDraft]));

  function updateDraft(fields: Partial<Draft>): void {
    setDraft((currentDraft) => ({ ...currentDraft, ...fields }));
    hasChanged.current = true;
    autosaveTimer.startUnlessRunning(AUTOSAVE_INTERVAL_MS, autosaveDraft);
  }

  return { draft, updateDraft };
}
