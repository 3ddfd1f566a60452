import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { PermissionsAndroid, Platform } from 'react-native';

import type { Permissions } from '@/platform/interfaces';

import { listRuntimePermissions } from '../../../modules/nearby-transport/android-permissions';

export const permissions: Permissions = {
  async hasNearbyPermission(): Promise<boolean> {
    if (Platform.OS !== 'android') return true;
    const checks = listRuntimePermissions(Platform.Version).map((name) => PermissionsAndroid.check(name));
    return (await Promise.all(checks)).every((isGranted) => isGranted);
  },

  async requestNearbyPermission(): Promise<boolean> {
    // iOS shows its local network prompt when discovery starts.
    if (Platform.OS !== 'android') return true;
    const statuses = await PermissionsAndroid.requestMultiple(listRuntimePermissions(Platform.Version));
    return Object.values(statuses).every((status) => status === 'granted');
  },

  async requestCameraPermission(): Promise<boolean> {
    return (await requestCameraPermissionsAsync()).granted;
  },

  async requestMicrophonePermission(): Promise<boolean> {
    // On Android a request can pause the activity even when it is granted, which would cancel the hold.
    if ((await getRecordingPermissionsAsync()).granted) return true;
    return (await requestRecordingPermissionsAsync()).granted;
  },
};
