import { describePlacement } from './placement';
import { useDevices, useLeases } from '../../api/devices';
import { useHostStatus } from '../../platform/host/hostStore';
import { usePreferences } from '../../store/preferences';

/** `id` is null in a browser, and until the device has registered. */
export const useThisDevice = () => ({
  id: useHostStatus(status => status.deviceId),
  kind: useHostStatus(status => status.kind),
  state: useHostStatus(status => status.state),
  runsInBackground: useHostStatus(status => status.runsInBackground)
});

/** Returns a function that gives any bot's placement; see `describePlacement`. */
export const usePlacementLookup = () => {
  const context = {
    leases: useLeases().data,
    devices: useDevices().data,
    chosenHosts: usePreferences(preferences => preferences.chosenHosts),
    thisDevice: useThisDevice()
  };
  return bot => describePlacement(bot, context);
};

export const usePlacement = bot => usePlacementLookup()(bot);

export const rememberHost = (botId, host) =>
  usePreferences.setState(({ chosenHosts }) => ({
    chosenHosts: { ...chosenHosts, [botId]: host }
  }));
