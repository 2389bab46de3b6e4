import { Appearance } from 'react-native';

import type { AppServices } from '..';
import { resolveApiUrl } from './apiUrl';
import { nativeCalendar } from './calendar';
import { nativeDateTimePicker } from './dateTimePicker';
import { nativeCamera } from './camera';
import { createCrashReporter } from './crashReporter';
import { nativeFileSharing } from './fileSharing';
import { createGoogleSignIn } from './googleSignIn';
import { nativeGallery } from './gallery';
import { deviceLocator } from './locator';
import { selectMapView } from './mapView';
import { nativePhotoFiles } from './photoFiles';
import { secureTokenStore } from './tokenStore';

export function createNativeServices(): AppServices {
  return {
    crashReporter: createCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
    apiUrl: resolveApiUrl(process.env.EXPO_PUBLIC_API_URL),
    tokenStore: secureTokenStore,
    appearance: Appearance,
    calendar: nativeCalendar,
    dateTimePicker: nativeDateTimePicker,
    locator: deviceLocator,
    MapView: selectMapView(),
    fileSharing: nativeFileSharing,
    googleSignIn: createGoogleSignIn({
      webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
      iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    }),
    camera: nativeCamera,
    gallery: nativeGallery,
    photoFiles: nativePhotoFiles,
  };
}
