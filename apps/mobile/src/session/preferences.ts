import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { City, Language } from '@/api/generated';

export interface Preferences {
  /** The city selected in the header, and every list's default. */
  city: City;
  theme: 'system' | 'light' | 'dark';
  language: 'system' | Language;
}

/** Settings of this device, shared by all its accounts. Change them with `usePreferences.setState`. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ city: 'montevideo', theme: 'system', language: 'system' }), {
    name: 'preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** Calls `listener` each time the selected city changes, for the lifetime of the app. */
export function subscribeToCityChange(listener: () => void): void {
  usePreferences.subscribe(({ city }, previous) => {
    if (city !== previous.city) listener();
  });
}
