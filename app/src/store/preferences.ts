import type { Language } from '@kursiva/core/rules/language';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Preferences {
  /** Null follows the device. */
  language: Language | null;
  /** The branch filter. Null shows every branch. */
  branchId: string | null;
}

export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ language: null, branchId: null }), {
    name: 'kursiva.preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export const prefer = (choice: Partial<Preferences>) => void usePreferences.setState(choice);
