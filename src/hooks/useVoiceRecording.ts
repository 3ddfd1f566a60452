import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { RecordingMode, VoiceDraft } from '@/stores/voice-recorder.store';

import { useAdapters } from './useAdapters';
import { useNotices } from './useNotices';
import { useStores } from './useServices';
import { useSystemActivity } from './useSystemActivity';

/** How a hold of the record button ends. `interrupt` means that the system cancelled the touch. */
export type HoldResult = 'send' | 'discard' | 'lock' | 'interrupt';

interface VoiceRecordingOptions {
  chatId: string;
  replyToId?: string;
  onPermissionDenied: () => void;
}

interface VoiceRecordingControls {
  mode: RecordingMode | null;
  /** Undefined while recording. */
  draft: VoiceDraft | undefined;
  startRecording: (mode: RecordingMode) => void;
  endHold: (result: HoldResult) => void;
  stopRecording: () => void;
  /** The two functions below apply to the running recording, or to `draft`. */
  sendRecording: () => void;
  discardRecording: () => void;
}

export function useVoiceRecording({
  chatId,
  replyToId,
  onPermissionDenied,
}: VoiceRecordingOptions): VoiceRecordingControls {
  const { t } = useTranslation();
  const { permissions, system } = useAdapters();
  const { voicePlayer, voiceRecorder } = useStores();
  const { showError, showNotice } = useNotices();
  const runSystemActivity = useSystemActivity();
  const mode = useStore(voiceRecorder.store, (state) => state.mode);
  const draft = useStore(voiceRecorder.store, (state) =>
    state.mode ? undefined : state.drafts.find((candidate) => candidate.chatId === chatId),
  );

  // The composer unmounts when the chat becomes read-only.
  useEffect(() => () => voiceRecorder.interruptRecording(), [voiceRecorder, chatId]);

  async function requestPermission(): Promise<boolean> {
    const isGranted = await runSystemActivity(() => permissions.requestMicrophonePermission());
    if (!isGranted) onPermissionDenied();
    return isGranted;
  }

  function startRecording(initialMode: RecordingMode): void {
    voicePlayer.stop();
    system.playHaptic('medium');
    voiceRecorder.startRecording(chatId, initialMode, requestPermission).catch(showError);
  }

  function stopRecording(): void {
    voiceRecorder.stopRecording().catch(showError);
  }

  function sendRecording(): void {
    voicePlayer.stop();
    if (draft) {
      voiceRecorder.sendDraft(draft, replyToId).catch(showError);
      return;
    }
    voiceRecorder.sendRecording(replyToId).then((isSent) => {
      if (!isSent) showNotice({ tone: 'neutral', icon: 'mic', title: t('voice.tooShort') });
    }, showError);
  }

  function discardRecording(): void {
    voicePlayer.stop();
    if (draft) voiceRecorder.discardDraft(draft);
    else voiceRecorder.discardRecording().catch(showError);
    showNotice({ tone: 'neutral', icon: 'trash', title: t('voice.discarded') });
  }

  function endHold(result: HoldResult): void {
    // The touch continues after a lock, a cancellation or an interruption, and `mode` can be one render behind.
    if (voiceRecorder.store.getState().mode !== 'held') return;
    system.playHaptic('light');
    if (result === 'send') sendRecording();
    else if (result === 'discard') discardRecording();
    else if (result === 'lock') voiceRecorder.lockRecording();
    else voiceRecorder.interruptRecording();
  }

  return { mode, draft, startRecording, endHold, stopRecording, sendRecording, discardRecording };
}
