import type { ExpoConfig } from 'expo/config';

import englishLocale from './locales/en.json';
import privacyManifest from './privacy-manifest.json';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const APPLICATION_ID = 'uy.rambla.app';
/** Both stores need a higher number for each upload. */
const BUILD_NUMBER = 1;

/** The server's other pages, such as account deletion, stay in the browser. */
const linkedPathPrefixes = [
  '/classifieds/',
  '/events/',
  '/guides/',
  '/listings/',
  '/news/',
  '/providers/',
  '/questions/',
];

/** Expo's template and modules ask for these. The system's photo picker and event form need none. */
const blockedPermissions = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_CALENDAR',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_CALENDAR',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // expo-secure-store depends on androidx.biometric, whose prompt the app never shows.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
];

/** Returns the host whose links open the app. Only a development build may have none. */
function resolveLinkHost(apiUrl = ''): string | undefined {
  const host = /^https:\/\/([a-z\d.-]+)(?::\d+)?\/?$/i.exec(apiUrl)?.[1]?.toLowerCase();
  // Expo CLI sets this value when it makes a release bundle, also from Xcode and Gradle.
  if (!host && process.env.NODE_ENV === 'production') {
    throw new Error(
      `EXPO_PUBLIC_API_URL is "${apiUrl}", but a release build needs an HTTPS origin with no path, such as https://rambla.example`,
    );
  }
  return host;
}

function buildIosConfig(linkHost: string | undefined): ExpoConfig['ios'] {
  return {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true, RCTAsyncStorageExcludeFromBackup: true },
    privacyManifests: privacyManifest,
  };
}

function buildAndroidConfig(linkHost: string | undefined): ExpoConfig['android'] {
  const linkFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: linkedPathPrefixes.map((pathPrefix) => ({ scheme: 'https', host: linkHost, pathPrefix })),
  };
  return {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    intentFilters: linkHost ? [linkFilter] : [],
    allowBackup: false,
    blockedPermissions,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#0B5C8A',
    },
  };
}

const permissionPlugins: Plugins = [
  [
    'expo-calendar',
    {
      calendarPermission: englishLocale.ios.NSCalendarsUsageDescription,
      remindersPermission: false,
    },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission: englishLocale.ios.NSLocationWhenInUseUsageDescription,
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
      motionUsagePermission: false,
    },
  ],
  [
    'expo-camera',
    {
      cameraPermission: englishLocale.ios.NSCameraUsageDescription,
      microphonePermission: false,
      recordAudioAndroid: false,
      barcodeScannerEnabled: false,
    },
  ],
  [
    'expo-image-picker',
    {
      photosPermission: englishLocale.ios.NSPhotoLibraryUsageDescription,
      microphonePermission: false,
    },
  ],
  // Its backup rules also keep the cache out of a transfer between phones, which allowBackup does not.
  ['expo-secure-store', { faceIDPermission: false }],
];

/** Google returns to the iOS app through a URL scheme that is its client ID reversed. */
function buildGoogleSignInPlugins(iosClientId: string | undefined): Plugins {
  const iosUrlScheme = iosClientId?.split('.').reverse().join('.');
  return iosUrlScheme ? [['@react-native-google-signin/google-signin', { iosUrlScheme }]] : [];
}

/** The plugin only uploads source maps and debug symbols. Crash reports need just the DSN. */
function buildSentryPlugins(
  organization: string | undefined,
  project: string | undefined,
): Plugins {
  return organization && project ? [['@sentry/react-native/expo', { organization, project }]] : [];
}

export default function buildConfig(): ExpoConfig {
  const linkHost = resolveLinkHost(process.env.EXPO_PUBLIC_API_URL);
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
  const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;
  return {
    name: 'Rambla',
    slug: 'rambla',
    scheme: 'rambla',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: { en: './locales/en.json', es: './locales/es.json' },
    ios: buildIosConfig(linkHost),
    android: buildAndroidConfig(linkHost),
    plugins: [
      ['expo-router', { sitemap: false }],
      [
        'expo-splash-screen',
        { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: '#0A3A57' },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
      ...permissionPlugins,
      ...buildGoogleSignInPlugins(process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID),
      ...buildSentryPlugins(process.env.SENTRY_ORG, process.env.SENTRY_PROJECT),
    ],
    extra: {
      hasMapKey: { android: Boolean(androidGoogleMapsApiKey), ios: Boolean(iosGoogleMapsApiKey) },
    },
    experiments: { reactCompiler: true },
  };
}
