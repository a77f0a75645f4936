import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Choices that belong to this device. Write them with `usePreferences.setState`. */
export const usePreferences = create(
  persist(
    () => ({
      theme: 'system',
      isRiskAccepted: false,
      isNotificationStepSkipped: false,
      // By bot id, the host that Start uses instead of this device.
      chosenHosts: {},
      // Persisted because the sign-in link opens in a new tab or a new process.
      routeAfterSignIn: null
    }),
    {
      name: 'tickwell.preferences',
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true
    }
  )
);
