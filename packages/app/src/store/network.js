import { create } from 'zustand';

/** Whether the API answered the latest request. */
export const useNetwork = create(set => ({
  isReachable: true,
  setReachable: isReachable => set({ isReachable })
}));

export const useIsOffline = () => useNetwork(state => !state.isReachable);
