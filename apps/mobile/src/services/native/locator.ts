import * as Location from 'expo-location';

import type { Locator } from '../locator';

/** getCurrentPositionAsync has no timeout of its own and can hang indoors. */
const POSITION_TIMEOUT_MS = 6_000;

async function readPosition(mayPrompt: boolean): Promise<Location.LocationObject | null> {
  const currentPosition = await new Promise<Location.LocationObject | null>((resolve) => {
    const timer = setTimeout(resolve, POSITION_TIMEOUT_MS, null);
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: mayPrompt,
    })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
  return currentPosition ?? Location.getLastKnownPositionAsync().catch(() => null);
}

export const deviceLocator: Locator = {
  async locateDevice({ mayPrompt }) {
    let permission = await Location.getForegroundPermissionsAsync();
    if (!permission.granted && permission.canAskAgain && mayPrompt) {
      permission = await Location.requestForegroundPermissionsAsync();
    }
    if (!permission.granted) {
      return 'denied';
    }
    const position = await readPosition(mayPrompt);
    return position
      ? { lat: position.coords.latitude, lng: position.coords.longitude }
      : 'unavailable';
  },
};
