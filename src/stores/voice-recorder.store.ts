import { createStore } from 'zustand';

import type { AudioRecording, PlatformAdapters } from '@/platform/interfaces';
import { MAX_VOICE_DURATION_MS, MAX_VOICE_LEVEL_COUNT } from '@/protocol/limits';
import type { VoiceDraft } from '@/services/attachments/voice-draft-files';
import type { Services } from '@/services/create-services';
import { convertDecibelsToLevel, resampleLevels } from '@/utils/voice-levels';

import type { VoiceDrafts } from './voice-drafts.store';

/** A shorter recording is accidental, and on Android it can be an invalid file. */
const MIN_DURATION_MS = 1000;
const POLL_INTERVAL_MS = 100;
const KEEP_AWAKE_TAG = 'voice:recording';

/** A `held` recording ends when the button is released; a `locked` one continues. */
export type RecordingMode = 'held' | 'locked';

interface VoiceRecorderState {
  /** Null when nothing is being recorded. */
  mode: RecordingMode | null;
  durationMs: number;
  recentLevels: number[];
}

interface Session {
  chatId: string;
  levels: number[];
  /** Null until the permission is granted and the recorder has started. */
  recording: AudioRecording | null;
  pollTimer?: ReturnType<typeof setInterval>;
}

/** Owns the microphone. A recording that is neither sent nor discarded goes to `drafts`. */
export class VoiceRecorder {
  readonly store = createStore<VoiceRecorderState>(() => ({
    mode: null,
    durationMs: 0,
    recentLevels: [],
  }));
  private session: Session | null = null;
  private lastMicrophoneTask: Promise<unknown> = Promise.resolve();
  private readonly unsubscribeFromAppState: () => void;

  constructor(
    private readonly adapters: Pick<PlatformAdapters, 'appState' | 'audio' | 'system'>,
    private readonly services: Pick<Services, 'attachments'>,
    private readonly drafts: VoiceDrafts,
  ) {
    // expo-audio would pause in the background and resume by itself, and no timer runs in between.
    this.unsubscribeFromAppState = adapters.appState.subscribe((status) => {
      if (status !== 'active') this.interruptRecording();
    });
  }

  /** Records nothing when the session ends before `requestPermission` resolves to true. */
  async startRecording(
    chatId: string,
    mode: RecordingMode,
    requestPermission: () => Promise<boolean>,
  ): Promise<void> {
    if (this.session) return;
    const session: Session = { chatId, levels: [], recording: null };
    this.session = session;
    this.store.setState({ mode, durationMs: 0, recentLevels: [] });
    try {
      if (await requestPermission()) await this.enqueueMicrophoneTask(() => this.openMicrophone(session));
    } finally {
      if (this.session === session && !session.recording) await this.endSession();
    }
  }

  lockRecording(): void {
    if (this.session) this.store.setState({ mode: 'locked' });
  }

  /** Resolves to false when the recording is too short to send. After a failure it is kept as a draft. */
  async sendRecording(replyToId?: string): Promise<boolean> {
    const recording = await this.endSession();
    if (!recording) return false;
    try {
      await this.services.attachments.sendVoice(recording.chatId, recording, replyToId);
      return true;
    } catch (error) {
      await this.drafts.keepRecording(recording);
      throw error;
    }
  }

  async discardRecording(): Promise<void> {
    const recording = await this.endSession();
    if (recording) this.services.attachments.deleteTemporaryFiles([recording]);
  }

  /** Keeps the recording as a draft. */
  async stopRecording(reason: VoiceDraft['reason'] = 'stopped'): Promise<void> {
    const recording = await this.endSession();
    if (recording) await this.drafts.keepRecording({ ...recording, reason });
  }

  interruptRecording(): void {
    this.stopRecording('interrupted').catch(this.adapters.system.logError);
  }

  dispose(): void {
    this.unsubscribeFromAppState();
    this.discardRecording().catch(this.adapters.system.logError);
  }

  /** Runs starts and stops in order, so that a quick second press never opens a second recorder. */
  private enqueueMicrophoneTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastMicrophoneTask.then(task, task);
    this.lastMicrophoneTask = result;
    return result;
  }

  private async openMicrophone(session: Session): Promise<void> {
    if (this.session !== session) return;
    const recording = await this.adapters.audio.startRecording();
    if (this.session !== session) {
      this.services.attachments.deleteTemporaryFiles([{ uri: await recording.stop() }]);
      return;
    }
    session.recording = recording;
    session.pollTimer = setInterval(() => this.pollStatus(recording, session.levels), POLL_INTERVAL_MS);
    this.adapters.system.setKeepAwake(KEEP_AWAKE_TAG, true);
  }

  private pollStatus(recording: AudioRecording, levels: number[]): void {
    const { isRecording, durationMs, levelDecibels } = recording.getStatus();
    if (!isRecording) return this.interruptRecording();
    levels.push(convertDecibelsToLevel(levelDecibels));
    this.store.setState({ durationMs, recentLevels: levels.slice(-MAX_VOICE_LEVEL_COUNT) });
    if (durationMs >= MAX_VOICE_DURATION_MS)
      this.stopRecording('timeLimit').catch(this.adapters.system.logError);
  }

  /** Releases the microphone. Resolves to null when less than MIN_DURATION_MS was recorded. */
  private async endSession(): Promise<VoiceDraft | null> {
    if (!this.session) return null;
    const { chatId, levels, recording, pollTimer } = this.session;
    this.session = null;
    this.store.setState({ mode: null });
    if (!recording) return null;

    clearInterval(pollTimer);
    this.adapters.system.setKeepAwake(KEEP_AWAKE_TAG, false);
    // A recorder that the system has stopped reports a duration of 0.
    const durationMs = Math.max(recording.getStatus().durationMs, this.store.getState().durationMs);
    const uri = await this.enqueueMicrophoneTask(() => recording.stop());
    if (durationMs < MIN_DURATION_MS) {
      this.services.attachments.deleteTemporaryFiles([{ uri }]);
      return null;
    }
    return {
      chatId,
      uri,
      durationMs: Math.min(durationMs, MAX_VOICE_DURATION_MS),
      levels: resampleLevels(levels, MAX_VOICE_LEVEL_COUNT),
      reason: 'stopped',
    };
  }
}
