import type { AppServices } from '@/services';

import { standInCalendar } from './calendar';
import { standInDateTimePicker } from './dateTimePicker';
import { standInFileSharing } from './fileSharing';
import { standInGoogleSignIn } from './googleSignIn';
import { standInLocator } from './locator';
import { StandInMapView } from './map/StandInMapView';
import { standInCamera, standInGallery, standInPhotoFiles } from './photos';
import { standInTokenStore } from './tokenStore';

/** The services of the browser preview and of the acceptance tests. */
export function createStandInServices(apiUrl: string): AppServices {
  return {
    apiUrl,
    tokenStore: standInTokenStore,
    appearance: { setColorScheme: () => undefined },
    calendar: standInCalendar,
    dateTimePicker: standInDateTimePicker,
    locator: standInLocator,
    MapView: StandInMapView,
    fileSharing: standInFileSharing,
    googleSignIn: standInGoogleSignIn,
    camera: standInCamera,
    gallery: standInGallery,
    photoFiles: standInPhotoFiles,
    crashReporter: { reportError: (error) => console.error(error) },
  };
}
