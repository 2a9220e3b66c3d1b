import { existsSync } from 'node:fs';
import path from 'node:path';
import type { ExpoConfig } from 'expo/config';
import {
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
} from 'expo/config-plugins';

const appId = process.env.APP_ID ?? 'com.example.tabiji';
const companionScheme = process.env.COMPANION_SCHEME ?? 'resortcompanion';

const FIREBASE_ANDROID = './google-services.json';
const FIREBASE_IOS = './GoogleService-Info.plist';
const hasFirebase = [FIREBASE_ANDROID, FIREBASE_IOS].every((file) =>
  existsSync(path.join(__dirname, file)),
);

/** Android answers "can this link be opened?" only for schemes that the manifest lists. */
const withCompanionQuery: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    mod.modResults.manifest.queries.push({
      intent: [
        {
          action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
          data: [{ $: { 'android:scheme': companionScheme } }],
        },
      ],
    });
    return mod;
  });

/** Notifications are raised on the device, so the app needs no remote push entitlement. */
const withoutRemotePush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

const config: ExpoConfig = {
  name: 'Tabiji',
  slug: 'tabiji',
  scheme: 'tabiji',
  version: '0.1.0',
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    requireFullScreen: true,
    googleServicesFile: hasFirebase ? FIREBASE_IOS : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: { LSApplicationQueriesSchemes: [companionScheme] },
  },
  android: {
    package: appId,
    googleServicesFile: hasFirebase ? FIREBASE_ANDROID : undefined,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: '#FFFFFF',
    },
    allowBackup: false,
    blockedPermissions: [
      'android.permission.WRITE_SETTINGS',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.RECORD_AUDIO',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  // Set for the web build alone: a base path would also move a phone build's assets.
  experiments: { baseUrl: process.env.WEB_BASE_PATH },
  plugins: [
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Staff choose photos to upload to products, articles and tickets.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#FFFFFF',
      },
    ],
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    ...(hasFirebase
      ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics']
      : []),
  ],
  extra: { serverUrl: process.env.SERVER_URL, crashReports: hasFirebase },
};

export default withoutRemotePush(withCompanionQuery(config));
