import type { ExpoConfig } from 'expo/config';

import en from './localization/system/en.json';

const BRAND = '#14774A';
const PAGE = { light: '#F5F8F4', dark: '#0D1712' };

const FIREBASE_SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
};

const missing = Object.entries(FIREBASE_SETTINGS).flatMap(([name, value]) => (value ? [] : [name]));
if (missing.length > 0) throw new Error(`Set ${missing.join(', ')}. See .env.example.`);

// The dev variant installs beside the real app.
const isDev = process.env.APP_VARIANT === 'dev';
const applicationId = `${process.env.APP_IDENTIFIER ?? 'app.denge.studio'}${isDev ? '.dev' : ''}`;

const config: ExpoConfig = {
  name: isDev ? 'Denge Dev' : 'Denge',
  slug: 'denge',
  scheme: isDev ? 'denge-dev' : 'denge',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './localization/system/en.json', tr: './localization/system/tr.json' },
  ios: { bundleIdentifier: applicationId, config: { usesNonExemptEncryption: false } },
  android: {
    package: applicationId,
    allowBackup: false,
    // Libraries ask for these; Denge uses none of them.
    blockedPermissions: [
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
      ...(isDev ? [] : ['android.permission.SYSTEM_ALERT_WINDOW']),
    ],
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND },
  },
  web: { name: 'Denge', favicon: './assets/favicon.png', output: 'single', themeColor: BRAND },
  plugins: [
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: PAGE.light,
        dark: { backgroundColor: PAGE.dark },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: en.ios.NSCameraUsageDescription,
        photosPermission: en.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-calendar',
      // This leaves only the text that iOS 16 needs.
      {
        calendarPermission: en.ios.NSCalendarsUsageDescription,
        writeOnlyAccess: true,
        writeOnlyCalendarPermission: false,
        remindersPermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['tr', 'en'] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND }],
    'expo-background-task',
  ],
};

export default config;
