import type { ExpoConfig } from 'expo/config';
import {
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
} from 'expo/config-plugins';
import firebaseFiles from './firebase-files';

const appId = process.env.APP_ID ?? 'com.example.tabiji';
// The same setting as the server's, which hands the link to the app.
const companionScheme =
  process.env.COMPANION_LINK?.split(':')[0] ?? 'resortcompanion';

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
  version: '0.2.0',
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    requireFullScreen: true,
    googleServicesFile: firebaseFiles?.ios,
    config: { usesNonExemptEncryption: false },
    infoPlist: { LSApplicationQueriesSchemes: [companionScheme] },
  },
  android: {
    package: appId,
    googleServicesFile: firebaseFiles?.android,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: '#FFFFFF',
    },
    allowBackup: false,
    blockedPermissions: [
      'android.permission.WRITE_SETTINGS',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.RECORD_AUDIO',
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
    ],
  },
  locales: {
    ja: {
      ios: {
        NSCalendarsUsageDescription:
          '旅程をカレンダーに追加するために使用します。',
        NSPhotoLibraryUsageDescription:
          '搭乗券のスクリーンショットや、スタッフが商品・記事に載せる写真を選ぶために使用します。',
      },
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  // Set for the web build alone: a base path would also move a phone build's assets.
  experiments: { baseUrl: process.env.WEB_BASE_PATH },
  plugins: [
    // Listed first so that it runs last: it removes the line that Firebase's plugin looks for.
    [
      'expo-build-properties',
      {
        ios: {
          // Built with Xcode 27, an app without scenes is stopped at launch.
          enableSceneSupport: true,
          // Firebase comes through Swift Package Manager, which needs dynamic frameworks.
          ...(firebaseFiles && { useFrameworks: 'dynamic' }),
        },
        // Lets a trial build reach the demo on the local network, which iOS allows as it is.
        android: {
          usesCleartextTraffic: process.env.SERVER_URL?.startsWith('http:'),
        },
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Choose a screenshot of a boarding pass. Staff also choose photos for products and articles.',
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
    [
      'expo-notifications',
      // Android draws only an icon's outline, so the app's own would be a blank disc.
      { icon: './assets/notification-icon.png', color: '#1F6FA5' },
    ],
    [
      'expo-calendar',
      {
        calendarPermission:
          'Adds your trains, flights and stays to your calendar.',
        remindersPermission: false,
      },
    ],
    'expo-background-task',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    ...(firebaseFiles
      ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics']
      : []),
  ],
  extra: {
    serverUrl: process.env.SERVER_URL,
    crashReports: Boolean(firebaseFiles),
  },
};

export default withoutRemotePush(withCompanionQuery(config));
