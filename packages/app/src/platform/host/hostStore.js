import { create } from 'zustand';

/**
 * This device as a host: its runner's status, plus `kind` (null in a browser, which cannot host)
 * and `runsInBackground`.
 */
export const useHostStatus = create(() => ({
  kind: null,
  runsInBackground: false,
  state: 'starting',
  deviceId: null,
  botIds: [],
  isBackup: false
}));

export const getThisDeviceId = () => useHostStatus.getState().deviceId;
