import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { MapView } from '../map';
import { GoogleMapView } from './GoogleMapView';

/** Mounting a Google map crashes a build that has no key for this platform. */
export function selectMapView(): MapView | null {
  return Constants.expoConfig?.extra?.hasMapKey?.[Platform.OS] ? GoogleMapView : null;
}
