import type { ExpoConfig } from 'expo/config';

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;

/** Google returns to the iOS app through a URL scheme that is its client ID reversed. */
function buildGoogleSignInPlugins(iosClientId: string | undefined): [string, object][] {
  const iosUrlScheme = iosClientId?.split('.').reverse().join('.');
  return iosUrlScheme ? [['@react-native-google-signin/google-signin', { iosUrlScheme }]] : [];
}

const config: ExpoConfig = {
  name: 'Rambla',
  slug: 'rambla',
  scheme: 'rambla',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'uy.rambla.app' },
  android: {
    package: 'uy.rambla.app',
    blockedPermissions: [
      // The calendar app's own form adds an event, which needs no permission.
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#0B5C8A',
    },
  },
  plugins: [
    'expo-router',
    ...buildGoogleSignInPlugins(process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID),
    [
      'expo-calendar',
      {
        calendarPermission: 'Rambla adds the events you choose to your calendar.',
        remindersPermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Rambla uses your location to show homes, services and events near you.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'Rambla uses the camera to take photos for your posts.',
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Rambla uses the photos that you choose for your posts.',
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: '#0A3A57' },
    ],
  ],
  extra: {
    hasMapKey: { android: Boolean(androidGoogleMapsApiKey), ios: Boolean(iosGoogleMapsApiKey) },
  },
  experiments: { reactCompiler: true },
};

export default config;
