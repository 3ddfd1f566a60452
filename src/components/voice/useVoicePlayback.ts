import { useStore } from 'zustand';

import { useNotices } from '@/hooks/useNotices';
import { useStores } from '@/hooks/useServices';
import type { VoiceTrack } from '@/stores/voice-player.store';

interface VoicePlayback {
  isPlaying: boolean;
  positionMs: number;
  togglePlayback: () => void;
  seekTo: (positionMs: number) => void;
}

export function useVoicePlayback(track: VoiceTrack): VoicePlayback {
  const { voicePlayer, voiceRecorder } = useStores();
  const { showError } = useNotices();
  const isPlaying = useStore(voicePlayer.store, (state) => state.track?.uri === track.uri && state.isPlaying);
  const positionMs = useStore(voicePlayer.store, (state) =>
    state.track?.uri === track.uri ? state.positionMs : 0,
  );

  async function startPlayback(): Promise<void> {
    // On iOS, playback would end a running recording.
    await voiceRecorder.stopRecording();
    await voicePlayer.play(track);
  }

  function togglePlayback(): void {
    if (isPlaying) voicePlayer.pause();
    else startPlayback().catch(showError);
  }

  function seekTo(targetMs: number): void {
    voicePlayer.seekTo(track, targetMs).catch(showError);
  }

  return { isPlaying, positionMs, togglePlayback, seekTo };
}
