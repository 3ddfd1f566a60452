import { existsSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { listRuntimePermissions } from '../../modules/nearby-transport/android-permissions';
import { introspectConfig, listLinkedPackages } from './expo-cli';

const release = introspectConfig('release');
const development = introspectConfig('development');
const linkedProjects = listLinkedPackages('android').flatMap((linkedPackage) => linkedPackage.projects ?? []);

/** Approximates Gradle's manifest merger, without the manifests of Maven dependencies. */
async function listMergedPermissions(appManifest) {
  const libraryDocuments = await Promise.all(
    linkedProjects
      .map((project) => path.join(project.sourceDir, 'src/main/AndroidManifest.xml'))
      .filter((manifestPath) => existsSync(manifestPath))
      .map((manifestPath) => AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)),
  );
  const manifests = [appManifest, ...libraryDocuments.map(({ manifest }) => manifest)];
  const declarations = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []).map(({ $ }) => $);

  const names = new Set(declarations.map((declaration) => declaration['android:name']));
  for (const declaration of declarations) {
    if (declaration['tools:node'] === 'remove') names.delete(declaration['android:name']);
  }
  return [...names].sort();
}

function toShortName(permissionName) {
  return permissionName.replace('android.permission.', '');
}

test('the release has only the expected permissions, without INTERNET', async () => {
  const permissionNames = await listMergedPermissions(release.androidManifest);

  expect(permissionNames.map(toShortName)).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
    'BLUETOOTH_ADVERTISE',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'CAMERA',
    'CHANGE_WIFI_STATE',
    'DETECT_SCREEN_CAPTURE',
    'MODIFY_AUDIO_SETTINGS',
    'NEARBY_WIFI_DEVICES',
    'RECORD_AUDIO',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('the development variant keeps INTERNET for Metro', async () => {
  expect(await listMergedPermissions(development.androidManifest)).toContain('android.permission.INTERNET');
});

test('the development variant installs beside the release', () => {
  expect(development.config.android.package).toBe(`${release.config.android.package}.dev`);
});

test('limits the storage permission to API level 28', () => {
  const declaration = release.androidManifest['uses-permission'].find(
    ({ $ }) => $['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE',
  );

  expect(declaration.$['android:maxSdkVersion']).toBe('28');
});

test('excludes app data from cloud backup and device transfer', () => {
  expect(release.androidManifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test('links the nearby transport module', () => {
  const classNames = linkedProjects.flatMap((project) => project.modules).map(({ classifier }) => classifier);

  expect(classNames).toContain('expo.modules.nearbytransport.NearbyTransportModule');
});

describe('nearby runtime permissions', () => {
  const location = ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'];
  const bluetooth = ['BLUETOOTH_ADVERTISE', 'BLUETOOTH_CONNECT', 'BLUETOOTH_SCAN'];

  test.each([
    { apiLevel: 30, expected: location },
    { apiLevel: 31, expected: [...location, ...bluetooth] },
    { apiLevel: 33, expected: [...location, ...bluetooth, 'NEARBY_WIFI_DEVICES'] },
  ])('requests only those that exist on API level $apiLevel', ({ apiLevel, expected }) => {
    expect(listRuntimePermissions(apiLevel).map(toShortName)).toEqual(expected);
  });
});
