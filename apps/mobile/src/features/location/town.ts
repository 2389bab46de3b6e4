import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Coordinates } from '@/services/map';

interface TownState {
  town?: { name: string; center: Coordinates };
}

/** The town used as the home city of someone who lives in "Other places". */
export const useTownStore = create<TownState>()(
  persist((): TownState => ({}), {
    name: 'town',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
