/** Wall-clock time, which can jump in either direction. Timeouts use timers, never this clock. */
export interface Clock {
  getTime(): number;
}

export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppState {
  getStatus(): AppStatus;
  /** Returns the function that removes `listener`. */
  subscribe(listener: (status: AppStatus) => void): () => void;
}

export interface Permissions {
  /** Always true on iOS, which reports a denial only through a `stateChanged` transport event. */
  hasNearbyPermission(): Promise<boolean>;
  requestNearbyPermission(): Promise<boolean>;
  requestCameraPermission(): Promise<boolean>;
  requestMicrophonePermission(): Promise<boolean>;
}

export type AuthenticationResult = 'success' | 'failed' | 'cancelled';

export interface Biometrics {
  /** False when the device has neither a passcode nor biometrics; `authenticate` then always fails. */
  hasDeviceCredential(): Promise<boolean>;
  /** Falls back to the device passcode. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}

export type SystemSettingsPage = 'app' | 'wifi' | 'bluetooth' | 'location';
export type HapticKind = 'selection' | 'light' | 'medium' | 'success' | 'error';

export interface System {
  readonly os: 'ios' | 'android';
  readonly appVersion: string;
  /** ISO 639 codes in the user's order of preference. */
  getLanguageCodes(): string[];
  uses24HourClock(): boolean;
  /** iOS opens the app's page for every `page`. */
  openSettings(page: SystemSettingsPage): Promise<void>;
  hideSplashScreen(): void;
  copyText(text: string): Promise<void>;
  playHaptic(kind: HapticKind): void;
  /** The screen stays on while at least one `tag` is enabled. */
  setKeepAwake(tag: string, enabled: boolean): void;
  /** Hides the app's content in the app switcher. On Android it also blocks screenshots. */
  setAppSwitcherProtection(enabled: boolean): Promise<void>;
  /** Writes an unexpected error to the device log. Nothing leaves the device. */
  logError(error: unknown): void;
}
