import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

/** Waits until the device's storage contains `text`. Writes of the query cache are throttled. */
export function waitUntilStored(text: string) {
  return waitFor(async () => {
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(entries.some(([, value]) => value?.includes(text))).toBe(true);
  });
}
