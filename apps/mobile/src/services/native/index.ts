import type { AppServices } from '..';
import { resolveApiUrl } from './apiUrl';
import { createCrashReporter } from './crashReporter';
import { nativeFileSharing } from './fileSharing';
import { deviceLocator } from './locator';
import { selectMapView } from './mapView';
import { secureTokenStore } from './tokenStore';

export function createNativeServices(): AppServices {
  return {
    crashReporter: createCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
    apiUrl: resolveApiUrl(process.env.EXPO_PUBLIC_API_URL),
    tokenStore: secureTokenStore,
    locator: deviceLocator,
    MapView: selectMapView(),
    fileSharing: nativeFileSharing,
  };
}
