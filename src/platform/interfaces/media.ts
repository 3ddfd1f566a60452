/** A copy in the cache directory, which the caller must delete. */
export interface PickedFile {
  uri: string;
  name: string;
  mime: string | null;
}

/** A file in the cache directory, which the caller must delete. */
export interface ImageFile {
  uri: string;
  width: number;
  height: number;
}

/** A cancelled picker resolves to null or to an empty array. */
export interface Pickers {
  /** Requires the camera permission. */
  takePhoto(): Promise<ImageFile | null>;
  pickPhotos(selectionLimit: number): Promise<ImageFile[]>;
  pickFile(): Promise<PickedFile | null>;
}

export interface ImageSize {
  width: number;
  height: number;
}

export interface ImageEncoder {
  /** Writes an upright JPEG without metadata. `getTargetSize` receives the size of the upright source. */
  encodeJpeg(
    sourceUri: string,
    quality: number,
    getTargetSize: (sourceSize: ImageSize) => ImageSize,
  ): Promise<ImageFile>;
}

export interface RecordingStatus {
  /** False after the system interrupts the recording, for example for a call. */
  isRecording: boolean;
  durationMs: number;
  /** Input level in dBFS, from -160 to 0. */
  levelDecibels: number;
}

export interface AudioRecording {
  getStatus(): RecordingStatus;
  /** Releases the microphone and resolves to the URI of an AAC (.m4a) file in the cache directory. */
  stop(): Promise<string>;
}

export interface PlaybackStatus {
  isPlaying: boolean;
  positionMs: number;
  didFinish: boolean;
}

export interface AudioPlayback {
  play(): void;
  pause(): void;
  seekTo(positionMs: number): Promise<void>;
  setRate(rate: number): void;
  release(): void;
}

export interface Audio {
  /** Requires the microphone permission. */
  startRecording(): Promise<AudioRecording>;
  createPlayback(uri: string, onStatus: (status: PlaybackStatus) => void): Promise<AudioPlayback>;
}

export interface Sharing {
  /** Opens the share sheet. Also resolves when the user cancels, so the outcome is unknown. */
  shareFile(uri: string, mime: string): Promise<void>;
  /**
   * Copies the file, under its own name, into a directory that the user picks. Resolves to false when the user
   * cancels, and rejects when the directory already has a file of that name.
   */
  saveFileToDirectory(uri: string): Promise<boolean>;
}
