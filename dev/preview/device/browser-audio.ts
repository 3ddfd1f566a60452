import type { AudioPlayback, PlaybackStatus } from '@/platform/interfaces';
import { FakeAudio } from '../../fakes/fake-audio';
import { synthesizeVoice } from '../../samples/voice';

const STATUS_INTERVAL_MS = 100;

/** Records a synthesized voice and plays through the browser, which detects the format from the content. */
export class BrowserAudio extends FakeAudio {
  override writeRecording(durationMs: number): string {
    return this.fileSystem.writeCacheFile(synthesizeVoice(durationMs), '.m4a');
  }

  override async createPlayback(
    uri: string,
    onStatus: (status: PlaybackStatus) => void,
  ): Promise<AudioPlayback> {
    const element = new Audio(URL.createObjectURL(new Blob([this.fileSystem.readFile(uri)])));
    await new Promise((resolve, reject) => {
      element.oncanplay = resolve;
      element.onerror = () => reject(new Error(`uri ${uri} is not playable audio`));
    });
    const emitStatus = (didFinish: boolean): void =>
      onStatus({ isPlaying: !element.paused, positionMs: element.currentTime * 1000, didFinish });
    element.onended = () => emitStatus(true);
    const timer = setInterval(() => {
      if (!element.paused) emitStatus(false);
    }, STATUS_INTERVAL_MS);

    return {
      play() {
        void element.play();
        emitStatus(false);
      },
      pause() {
        element.pause();
        emitStatus(false);
      },
      async seekTo(positionMs) {
        element.currentTime = positionMs / 1000;
        emitStatus(false);
      },
      setRate(rate) {
        element.playbackRate = rate;
      },
      release() {
        clearInterval(timer);
        element.pause();
        URL.revokeObjectURL(element.src);
      },
    };
  }
}
