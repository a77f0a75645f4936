// Android only. Without the exemption, Doze cuts the network while the screen is off.
import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';

export { isBatteryOptimizationEnabledAsync as isBatteryRestricted } from 'expo-battery';

/** Resolves when the owner has answered the system's dialog. */
export const requestBatteryExemption = () =>
  startActivityAsync(ActivityAction.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS, {
    data: `package:${Constants.expoConfig.android.package}`
  });
