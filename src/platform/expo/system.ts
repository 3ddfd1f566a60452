import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales } from 'expo-localization';
import * as ScreenCapture from 'expo-screen-capture';
import * as SplashScreen from 'expo-splash-screen';
import { Linking, Platform } from 'react-native';

import type { HapticKind, System, SystemSettingsPage } from '@/platform/interfaces';

const MAXIMUM_BLUR_INTENSITY = 1;

const ANDROID_SETTINGS_ACTIONS: Record<Exclude<SystemSettingsPage, 'app'>, string> = {
  wifi: 'android.settings.WIFI_SETTINGS',
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

const HAPTIC_EFFECTS: Record<HapticKind, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

function logError(error: unknown): void {
  console.error(error);
}

export const system: System = {
  os: Platform.OS === 'ios' ? 'ios' : 'android',
  appVersion: Constants.expoConfig?.version ?? '',
  hideSplashScreen: SplashScreen.hide,
  logError,

  getLanguageCodes(): string[] {
    return getLocales().flatMap((locale) => locale.languageCode ?? []);
  },

  uses24HourClock(): boolean {
    return getCalendars()[0].uses24hourClock ?? true;
  },

  openSettings(page: SystemSettingsPage): Promise<void> {
    if (Platform.OS === 'ios' || page === 'app') return Linking.openSettings();
    return Linking.sendIntent(ANDROID_SETTINGS_ACTIONS[page]);
  },

  async copyText(text: string): Promise<void> {
    await setStringAsync(text);
  },

  playHaptic(kind: HapticKind): void {
    HAPTIC_EFFECTS[kind]().catch(logError);
  },

  setKeepAwake(tag: string, enabled: boolean): void {
    const update = enabled ? activateKeepAwakeAsync(tag) : deactivateKeepAwake(tag);
    update.catch(logError);
  },

  setAppSwitcherProtection(enabled: boolean): Promise<void> {
    if (Platform.OS === 'android') {
      return enabled ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync();
    }
    return enabled
      ? ScreenCapture.enableAppSwitcherProtectionAsync(MAXIMUM_BLUR_INTENSITY)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  },
};
