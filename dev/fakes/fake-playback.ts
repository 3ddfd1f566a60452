import type { AudioPlayback, PlaybackStatus } from '@/platform/interfaces';

const STATUS_INTERVAL_MS = 100;

/** A silent player whose position advances with timers. */
export class FakePlayback implements AudioPlayback {
  isPlaying = false;
  isReleased = false;
  positionMs = 0;
  rate = 1;
  private timer: ReturnType<typeof setInterval> | undefined;

  constructor(
    readonly uri: string,
    private readonly durationMs: number,
    private readonly onStatus: (status: PlaybackStatus) => void,
  ) {}

  play(): void {
    this.setPlaying(true);
    this.emitStatus(false);
  }

  pause(): void {
    this.setPlaying(false);
    this.emitStatus(false);
  }

  async seekTo(positionMs: number): Promise<void> {
    this.assertNotReleased();
    this.positionMs = Math.min(Math.max(positionMs, 0), this.durationMs);
    this.emitStatus(false);
  }

  setRate(rate: number): void {
    this.assertNotReleased();
    this.rate = rate;
  }

  release(): void {
    this.setPlaying(false);
    this.isReleased = true;
  }

  private setPlaying(isPlaying: boolean): void {
    this.assertNotReleased();
    this.isPlaying = isPlaying;
    clearInterval(this.timer);
    if (isPlaying) this.timer = setInterval(() => this.advancePosition(), STATUS_INTERVAL_MS);
  }

  private advancePosition(): void {
    this.positionMs = Math.min(this.positionMs + STATUS_INTERVAL_MS * this.rate, this.durationMs);
    const didFinish = this.positionMs === this.durationMs;
    if (didFinish) this.setPlaying(false);
    this.emitStatus(didFinish);
  }

  private emitStatus(didFinish: boolean): void {
    this.onStatus({ isPlaying: this.isPlaying, positionMs: this.positionMs, didFinish });
  }

  private assertNotReleased(): void {
    if (this.isReleased) throw new Error(`The playback of ${this.uri} has been released`);
  }
}
