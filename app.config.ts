import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

/** The development variant installs beside the release and may reach Metro over the network. */
const isDevelopment = process.env.APP_VARIANT === 'development';
const applicationId = isDevelopment ? 'app.earshot.messenger.dev' : 'app.earshot.messenger';

const englishPermissionTexts = {
  NSLocalNetworkUsageDescription:
    'Earshot uses the local network to find iPhones near you and send messages straight to them.',
  NSCameraUsageDescription: 'Earshot uses the camera to take photos that you send in a chat.',
  NSMicrophoneUsageDescription: 'Earshot uses the microphone to record your voice messages.',
  NSPhotoLibraryUsageDescription: 'Earshot uses only the photos that you choose to send in a chat.',
  NSPhotoLibraryAddUsageDescription: 'Earshot adds a photo to your library when you choose to save it.',
  NSFaceIDUsageDescription: 'Earshot uses Face ID to unlock the app and your locked chats.',
};

const turkishPermissionTexts: typeof englishPermissionTexts = {
  NSLocalNetworkUsageDescription:
    'Earshot, yakınındaki iPhone’ları bulmak ve mesajlarını doğrudan onlara göndermek için yerel ağı kullanır.',
  NSCameraUsageDescription: 'Earshot, sohbette göndereceğin fotoğrafları çekmek için kamerayı kullanır.',
  NSMicrophoneUsageDescription: 'Earshot, sesli mesajlarını kaydetmek için mikrofonu kullanır.',
  NSPhotoLibraryUsageDescription: 'Earshot yalnızca sohbette göndermek için seçtiğin fotoğrafları kullanır.',
  NSPhotoLibraryAddUsageDescription: 'Earshot, kaydetmek istediğin fotoğrafları arşivine ekler.',
  NSFaceIDUsageDescription: 'Earshot, uygulamayı ve kilitli sohbetlerini açmak için Face ID’yi kullanır.',
};

// Libraries declare these, but the system pickers need neither. DETECT_SCREEN_CAPTURE cannot be blocked:
// expo-screen-capture registers a callback that requires it at startup on Android 14 and later.
const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
];
const DEVELOPMENT_PERMISSIONS = ['android.permission.INTERNET', 'android.permission.SYSTEM_ALERT_WINDOW'];

const config: ExpoConfig = {
  name: isDevelopment ? 'Earshot Dev' : 'Earshot',
  slug: 'earshot',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: englishPermissionTexts }, tr: { ios: turkishPermissionTexts } },
  ios: {
    bundleIdentifier: applicationId,
    buildNumber: '1',
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
    infoPlist: { ...englishPermissionTexts, NSBonjourServices: ['_earshot._tcp'] },
  },
  android: {
    package: applicationId,
    versionCode: 1,
    allowBackup: false,
    blockedPermissions: isDevelopment
      ? UNUSED_PERMISSIONS
      : [...UNUSED_PERMISSIONS, ...DEVELOPMENT_PERMISSIONS],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#0E6B60',
    },
  },
  plugins: [
    ['expo-audio', { enableBackgroundPlayback: false }],
    // An app built with Xcode 27 crashes at launch without the scene life cycle, which is optional in SDK 57.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
    ['expo-localization', { supportedLocales: ['en', 'tr'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 120,
        backgroundColor: '#F7F4EE',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#121615' },
      },
    ],
    './plugins/with-data-extraction-rules',
    './plugins/with-legacy-camera-storage',
  ],
};

export default config;
