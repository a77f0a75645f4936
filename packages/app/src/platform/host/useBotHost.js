import { useEffect } from 'react';

import { refreshHost, startBotHost } from './botHost';
import { useHostStatus } from './hostStore';
import { useDevices, useLeases } from '../../api/devices';
import { useIsSignedIn } from '../../store/session';

/** Runs this device's host, which learns of a Start or a move without waiting for a heartbeat. */
export const useBotHost = () => {
  const deviceId = useHostStatus(status => status.deviceId);
  const enabled = useIsSignedIn() && deviceId !== null;
  const { data: leases } = useLeases({ enabled });
  const { data: devices } = useDevices({ enabled });
  const isBackup = devices?.some(device => device.backupDeviceId === deviceId);

  useEffect(startBotHost, []);
  useEffect(() => {
    if (enabled) refreshHost();
  }, [enabled, leases, isBackup]);
};
