import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Locator } from '@/services/locator';

/** Store `denied` under this key to see the app without the permission. */
const PERMISSION_KEY = 'dev/location';
const POCITOS = { lat: -34.91187, lng: -56.15123 };

export const standInLocator: Locator = {
  async locateDevice({ mayPrompt }) {
    if (mayPrompt && (await AsyncStorage.getItem(PERMISSION_KEY)) === null) {
      await AsyncStorage.setItem(PERMISSION_KEY, 'granted');
    }
    return (await AsyncStorage.getItem(PERMISSION_KEY)) === 'granted' ? POCITOS : 'denied';
  },
};
