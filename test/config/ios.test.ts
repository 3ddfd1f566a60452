import { readFileSync } from 'node:fs';

import { introspectConfig, listLinkedPackages } from './expo-cli';

const { config, infoPlist } = introspectConfig('release');
const permissionKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

test('explains exactly the permissions that the app uses', () => {
  expect([...permissionKeys].sort()).toEqual([
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test.each(permissionKeys)('no library default replaces the English %s', (key) => {
  expect(infoPlist[key]).toBe(config.locales.en.ios[key]);
});

test.each(permissionKeys)('translates %s into Turkish', (key) => {
  expect(config.locales.tr.ios[key]).toMatch(/[çğıöşü]/);
});

test('declares the Bonjour service that the native module uses', () => {
  const swiftSource = readFileSync('modules/nearby-transport/ios/NearbyNetwork.swift', 'utf8');
  const serviceType = /serviceType = "(.+)"/.exec(swiftSource)?.[1];

  expect(infoPlist.NSBonjourServices).toContain(serviceType);
});

test('adopts the scene life cycle that Xcode 27 requires', () => {
  expect(infoPlist).toHaveProperty('UIApplicationSceneManifest');
});

test('declares no background mode', () => {
  expect(infoPlist).not.toHaveProperty('UIBackgroundModes');
});

test('does not expose the data directory to file sharing', () => {
  expect(infoPlist).not.toHaveProperty('UIFileSharingEnabled');
});

test('follows the system appearance', () => {
  expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
});

test('links both local modules', () => {
  const classNames = listLinkedPackages('apple')
    .flatMap((linkedPackage) => linkedPackage.modules)
    .map((nativeModule) => nativeModule.class);

  expect(classNames).toEqual(expect.arrayContaining(['BackupExclusionModule', 'NearbyTransportModule']));
});
