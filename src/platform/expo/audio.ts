import {
  AudioModule,
  createAudioPlayer,
  RecordingPresets,
  setAudioModeAsync,
  type RecordingOptions,
} from 'expo-audio';
import { Platform } from 'react-native';

import type {
  Audio,
  AudioPlayback,
  AudioRecording,
  PlaybackStatus,
  RecordingStatus,
} from '@/platform/interfaces';

const SILENCE_DECIBELS = -160;
const PLAYBACK_STATUS_INTERVAL_MS = 100;

// LOW_QUALITY records AMR on Android, so only HIGH_QUALITY is AAC on both platforms.
const AAC_PRESET = RecordingPresets.HIGH_QUALITY;

const RECORDING_OPTIONS: RecordingOptions = {
  ...AAC_PRESET,
  // The AudioRecorder constructor reads the platform's options from the top level.
  ...(Platform.OS === 'ios' ? AAC_PRESET.ios : AAC_PRESET.android),
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

function setAudioMode(mode: 'recording' | 'playback'): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: mode === 'recording',
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
}

async function startRecording(): Promise<AudioRecording> {
  await setAudioMode('recording');
  const recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
  try {
    await recorder.prepareToRecordAsync();
    recorder.record();
  } catch (error) {
    // On iOS, expo-audio starts every prepared recorder when the app returns to the foreground.
    recorder.release();
    throw error;
  }

  return {
    getStatus(): RecordingStatus {
      const { isRecording, durationMillis, metering } = recorder.getStatus();
      return { isRecording, durationMs: durationMillis, levelDecibels: metering ?? SILENCE_DECIBELS };
    },

    async stop(): Promise<string> {
      await recorder.stop();
      if (!recorder.uri) throw new Error(`recorder ${recorder.id} has no output uri`);
      return recorder.uri;
    },
  };
}

async function createPlayback(
  uri: string,
  onStatus: (status: PlaybackStatus) => void,
): Promise<AudioPlayback> {
  await setAudioMode('playback');
  const player = createAudioPlayer(uri, {
    updateInterval: PLAYBACK_STATUS_INTERVAL_MS,
    // Otherwise `pause` deactivates the iOS audio session 100 ms later, which stops a recording that just began.
    keepAudioSessionActive: true,
  });
  const subscription = player.addListener('playbackStatusUpdate', (status) =>
    onStatus({
      isPlaying: status.playing,
      positionMs: status.currentTime * 1000,
      didFinish: status.didJustFinish,
    }),
  );

  return {
    play: () => player.play(),
    pause: () => player.pause(),
    seekTo: (positionMs: number) => player.seekTo(positionMs / 1000),
    setRate: (rate: number) => player.setPlaybackRate(rate),
    release(): void {
      subscription.remove();
      // `remove` only unregisters the player; `release` stops it and frees it.
      player.remove();
      player.release();
    },
  };
}

export const audio: Audio = { startRecording, createPlayback };
