import { createStore } from 'zustand';

import type { AudioPlayback, PlatformAdapters, PlaybackStatus } from '@/platform/interfaces';
import type { Services } from '@/services/create-services';

const PLAYBACK_RATES = [1, 1.5, 2];
const KEEP_AWAKE_TAG = 'voice:playback';

export interface VoiceTrack {
  uri: string;
  /** Null for a recording that has not been sent. */
  messageId: string | null;
}

interface VoicePlayerState {
  track: VoiceTrack | null;
  isPlaying: boolean;
  positionMs: number;
  rate: number;
}

/** Plays one track at a time. The state is outside the rows, because the message list recycles them. */
export class VoicePlayer {
  readonly store = createStore<VoicePlayerState>(() => ({
    track: null,
    isPlaying: false,
    positionMs: 0,
    rate: 1,
  }));
  private playback: AudioPlayback | null = null;
  /** The current `play` call; null while paused. A player that is still loading reports `isPlaying: false`. */
  private playRequest: { hasStarted: boolean } | null = null;
  private readonly unsubscribeFunctions: (() => void)[];

  constructor(
    private readonly adapters: Pick<PlatformAdapters, 'appState' | 'audio' | 'system'>,
    { events, history }: Pick<Services, 'events' | 'history'>,
  ) {
    this.unsubscribeFunctions = [
      // expo-audio would resume by itself in the foreground, even behind the lock.
      adapters.appState.subscribe((status) => {
        if (status === 'background') this.releasePlayback();
      }),
      events.on('dataChanged', () => {
        const messageId = this.store.getState().track?.messageId;
        if (messageId && !history.getMessage(messageId)?.attachment) this.stop();
      }),
      this.store.subscribe(({ isPlaying }, previous) => {
        if (isPlaying !== previous.isPlaying) adapters.system.setKeepAwake(KEEP_AWAKE_TAG, isPlaying);
      }),
    ];
  }

  async play(track: VoiceTrack): Promise<void> {
    this.selectTrack(track);
    const request = { hasStarted: false };
    this.playRequest = request;
    this.store.setState({ isPlaying: true });
    try {
      const playback = this.playback ?? (await this.createPlayback(track));
      if (this.playRequest !== request) return playback.release();
      this.playback = playback;
      playback.setRate(this.store.getState().rate);
      playback.play();
    } catch (error) {
      if (this.playRequest === request) this.stop();
      throw error;
    }
  }

  pause(): void {
    this.playRequest = null;
    this.playback?.pause();
    this.store.setState({ isPlaying: false });
  }

  stop(): void {
    this.releasePlayback();
    this.store.setState({ track: null, positionMs: 0 });
  }

  async seekTo(track: VoiceTrack, positionMs: number): Promise<void> {
    this.selectTrack(track);
    this.store.setState({ positionMs });
    await this.playback?.seekTo(positionMs);
  }

  selectNextRate(): void {
    const { isPlaying, rate: currentRate } = this.store.getState();
    const rate = PLAYBACK_RATES.find((candidate) => candidate > currentRate) ?? 1;
    this.store.setState({ rate });
    if (isPlaying) this.playback?.setRate(rate);
  }

  dispose(): void {
    this.stop();
    for (const unsubscribe of this.unsubscribeFunctions) unsubscribe();
  }

  private selectTrack(track: VoiceTrack): void {
    if (this.store.getState().track?.uri === track.uri) return;
    this.stop();
    this.store.setState({ track });
  }

  private async createPlayback({ uri }: VoiceTrack): Promise<AudioPlayback> {
    const playback = await this.adapters.audio.createPlayback(uri, (status) => {
      if (this.store.getState().track?.uri === uri) this.handleStatus(status);
    });
    const { positionMs } = this.store.getState();
    if (positionMs > 0) await playback.seekTo(positionMs);
    return playback;
  }

  private handleStatus({ isPlaying, positionMs, didFinish }: PlaybackStatus): void {
    if (didFinish) return this.stop();
    if (!this.playRequest) return;
    this.playRequest.hasStarted ||= isPlaying;
    if (this.playRequest.hasStarted) this.store.setState({ isPlaying, positionMs });
  }

  /** Keeps the track and its position. */
  private releasePlayback(): void {
    this.playback?.release();
    this.playback = null;
    this.pause();
  }
}
