import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

/** The event is global, so it reaches whichever rendered app registered a handler last. */
export function pressAndroidBack(): void {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Declares a test under the Android preset only. */
export function testOnAndroid(name: string, runTest: () => Promise<void> | void): void {
  if (Platform.OS === 'android') test(name, async () => runTest());
}
