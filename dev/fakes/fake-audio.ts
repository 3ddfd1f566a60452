import type { Audio, AudioPlayback, AudioRecording, PlaybackStatus } from '@/platform/interfaces';
import type { FakeFileSystem } from './fake-file-system';
import type { FakePermissions } from './fake-permissions';
import { FakePlayback } from './fake-playback';

/** AAC at 64 kbit/s. */
const BYTES_PER_MILLISECOND = 8;
const SILENCE_DECIBELS = -160;

/** Returns an input level that rises and falls like syllables within phrases. */
export function getSpeechLevelDecibels(positionMs: number): number {
  const syllableLevel = Math.abs(Math.sin(positionMs / 83));
  const phraseLevel = Math.abs(Math.sin(positionMs / 610) * Math.cos(positionMs / 1730));
  return -50 + 12 * syllableLevel + 34 * phraseLevel;
}

export class FakeAudio implements Audio {
  /** True from `startRecording` until `stop`, also after an interruption. */
  isMicrophoneInUse = false;
  readonly playbacks: FakePlayback[] = [];
  private endRecording: () => void = () => {};

  constructor(
    protected readonly fileSystem: FakeFileSystem,
    private readonly permissions: FakePermissions,
  ) {}

  async startRecording(): Promise<AudioRecording> {
    this.permissions.assertGranted('microphone');
    if (this.isMicrophoneInUse) throw new Error('Another recording has not been stopped');
    this.isMicrophoneInUse = true;
    const startTime = Date.now();
    let endTime: number | null = null;
    let isStopped = false;
    const getDurationMs = (): number => (endTime ?? Date.now()) - startTime;
    this.endRecording = () => {
      endTime ??= Date.now();
    };
    return {
      getStatus: () => ({
        isRecording: endTime === null,
        durationMs: isStopped ? 0 : getDurationMs(),
        levelDecibels: endTime === null ? getSpeechLevelDecibels(getDurationMs()) : SILENCE_DECIBELS,
      }),
      stop: async () => {
        if (isStopped) throw new Error('The recording has already been stopped');
        isStopped = true;
        this.endRecording();
        this.isMicrophoneInUse = false;
        return this.writeRecording(getDurationMs());
      },
    };
  }

  async createPlayback(uri: string, onStatus: (status: PlaybackStatus) => void): Promise<AudioPlayback> {
    const durationMs = this.fileSystem.readFile(uri).length / BYTES_PER_MILLISECOND;
    const playback = new FakePlayback(uri, durationMs, onStatus);
    this.playbacks.push(playback);
    return playback;
  }

  /** Ends the current recording as an incoming call does. */
  interruptRecording(): void {
    this.endRecording();
  }

  /** Writes a recording of `durationMs` to the cache directory and returns its URI. */
  writeRecording(durationMs: number): string {
    const bytes = new Uint8Array(durationMs * BYTES_PER_MILLISECOND).map((_, index) => index % 251);
    return this.fileSystem.writeCacheFile(bytes, '.m4a');
  }
}
