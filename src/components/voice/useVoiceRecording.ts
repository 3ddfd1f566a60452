import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAdapters } from '@/hooks/useAdapters';
import { useNotices } from '@/hooks/useNotices';
import { useStores } from '@/hooks/useServices';
import { useSystemActivity } from '@/hooks/useSystemActivity';
import type { VoiceDraft } from '@/services/attachments/voice-draft-files';
import type { RecordingMode } from '@/stores/voice-recorder.store';

/** How a hold of the record button ends. `interrupt` means that the system cancelled the touch. */
export type HoldResult = 'send' | 'discard' | 'lock' | 'interrupt';

interface VoiceRecordingOptions {
  chatId: string;
  replyToId?: string;
  /** Interrupts a recording and hides the draft, because an edit needs the text input. */
  isEditing: boolean;
  onPermissionDenied: () => void;
}

interface VoiceRecordingControls {
  mode: RecordingMode | null;
  /** Undefined while recording or editing. */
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
  isEditing,
  onPermissionDenied,
}: VoiceRecordingOptions): VoiceRecordingControls {
  const { t } = useTranslation();
  const { permissions, system } = useAdapters();
  const { voiceDrafts, voicePlayer, voiceRecorder } = useStores();
  const { showError, showNotice } = useNotices();
  const runSystemActivity = useSystemActivity();
  const mode = useStore(voiceRecorder.store, (state) => state.mode);
  const draft = useStore(voiceDrafts.store, ({ drafts }) =>
    mode || isEditing ? undefined : drafts.find((candidate) => candidate.chatId === chatId),
  );

  // The cleanup also runs on unmount, when the chat becomes read-only.
  useEffect(() => () => voiceRecorder.interruptRecording(), [voiceRecorder, chatId, isEditing]);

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
      voiceDrafts.sendDraft(draft, replyToId).catch(showError);
      return;
    }
    voiceRecorder.sendRecording(replyToId).then((isSent) => {
      if (!isSent) showNotice({ tone: 'neutral', icon: 'mic', title: t('voice.tooShort') });
    }, showError);
  }

  function discardRecording(): void {
    voicePlayer.stop();
    if (draft) voiceDrafts.discardDraft(draft);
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
