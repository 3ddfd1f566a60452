import type { HapticKind, System, SystemSettingsPage } from '@/platform/interfaces';

export class FakeSystem implements System {
  appVersion = '1.0.0';
  languageCodes = ['en'];
  is24HourClock = true;
  isSplashScreenVisible = true;
  isAppSwitcherProtected = false;
  clipboardText: string | null = null;
  readonly openedSettingsPages: SystemSettingsPage[] = [];
  readonly haptics: HapticKind[] = [];
  readonly keepAwakeTags = new Set<string>();
  readonly loggedErrors: unknown[] = [];

  constructor(readonly os: System['os']) {}

  getLanguageCodes(): string[] {
    return this.languageCodes;
  }

  uses24HourClock(): boolean {
    return this.is24HourClock;
  }

  async openSettings(page: SystemSettingsPage): Promise<void> {
    this.openedSettingsPages.push(page);
  }

  hideSplashScreen(): void {
    this.isSplashScreenVisible = false;
  }

  async copyText(text: string): Promise<void> {
    this.clipboardText = text;
  }

  playHaptic(kind: HapticKind): void {
    this.haptics.push(kind);
  }

  setKeepAwake(tag: string, enabled: boolean): void {
    if (enabled) this.keepAwakeTags.add(tag);
    else this.keepAwakeTags.delete(tag);
  }

  async setAppSwitcherProtection(enabled: boolean): Promise<void> {
    this.isAppSwitcherProtected = enabled;
  }

  /** Bound to the instance, because callers pass it to `catch`. */
  logError = (error: unknown): void => {
    this.loggedErrors.push(error);
  };
}
