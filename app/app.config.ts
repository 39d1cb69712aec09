import type { ExpoConfig } from 'expo/config';
import permissionStrings from './permission-strings.json';

const APPLICATION_ID = 'app.snackbox.planner';
const LIGHT_BACKGROUND = '#FBF6EE';
const DARK_BACKGROUND = '#1C1A19';
const SPLASH_IMAGE = './assets/icons/splash.png';

const config: ExpoConfig = {
  name: 'Snackbox',
  slug: 'snackbox',
  version: '1.1.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  locales: permissionStrings,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    icon: { light: './assets/icons/icon.png', dark: './assets/icons/icon-dark.png' },
    config: { usesNonExemptEncryption: false },
    // The fallback for other languages. Copied, because config plugins modify this object.
    infoPlist: { ...permissionStrings.en.ios },
  },
  android: {
    package: APPLICATION_ID,
    // The server has the household's data. A backup would copy children's data to a third party.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-icon.png',
      backgroundColor: LIGHT_BACKGROUND,
    },
    // Expo's template and modules declare these, but the app does not use them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
  },
  plugins: [
    'expo-background-task',
    ['expo-image-picker', { microphonePermission: false }],
    'expo-local-authentication',
    ['expo-localization', { supportedLocales: Object.keys(permissionStrings) }],
    'expo-secure-store',
    [
      'expo-splash-screen',
      {
        image: SPLASH_IMAGE,
        imageWidth: 200,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: SPLASH_IMAGE, backgroundColor: DARK_BACKGROUND },
      },
    ],
  ],
};

export default config;
