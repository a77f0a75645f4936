import {
  createDeviceHost,
  DEVICE_ICONS,
  getDeviceName,
  SERVER_HOST
} from './placement';
import { formatSince } from '../../format';
import { i18n } from '../../i18n';

export const canBeBackup = ({ id, kind, runsInBackground }) =>
  id !== null && kind === 'phone' && runsInBackground;

const describeComputer = (computer, devices, thisDevice) => {
  const backup = devices.find(({ id }) => id === computer.backupDeviceId);
  const backupId = backup?.id ?? (canBeBackup(thisDevice) && thisDevice.id);
  if (!backupId) return { subtitle: i18n.t('hosts.selector.computer') };
  if (backupId !== thisDevice.id)
    return {
      subtitle: i18n.t('hosts.selector.withBackup', {
        name: backup.name,
        context: backup.isOnline ? undefined : 'offline'
      })
    };
  return {
    subtitle: i18n.t('hosts.selector.withThisBackup'),
    addsThisBackup: !backup
  };
};

const listVariants = (device, devices, thisDevice) => {
  const name = getDeviceName(device, thisDevice);
  const host = createDeviceHost(device);
  if (device.kind === 'computer')
    return [
      { host, title: name, ...describeComputer(device, devices, thisDevice) }
    ];
  if (device.runsInBackground)
    return [{ host, title: name, subtitle: i18n.t('hosts.selector.phone') }];
  return ['covered', 'uncovered'].map(variant => ({
    host: createDeviceHost(device, variant === 'covered'),
    title: i18n.t(`hosts.selector.${variant}Title`, { name }),
    subtitle: i18n.t(`hosts.selector.${variant}`)
  }));
};

const listDeviceOptions = (device, devices, thisDevice) => {
  const isOffline = !device.isOnline && device.id !== thisDevice.id;
  const time = formatSince(device.lastHeartbeatAt);
  return listVariants(device, devices, thisDevice).map(variant => ({
    ...variant,
    icon: DEVICE_ICONS[device.kind],
    isOffline,
    ...(isOffline && { subtitle: i18n.t('hosts.selector.offline', { time }) })
  }));
};

/** The selector's rows: this device, the server, then the other devices that can run bots. */
export const listHostOptions = (devices, thisDevice, currentHost) => {
  const listOptions = isIncluded =>
    devices
      .filter(isIncluded)
      .flatMap(device => listDeviceOptions(device, devices, thisDevice));
  // A phone that runs bots only while it is open is chosen on that phone.
  const isOtherHost = ({ id, kind, runsInBackground }) =>
    id !== thisDevice.id &&
    kind !== 'browser' &&
    (runsInBackground || id === currentHost.hostDeviceId);

  return [
    ...listOptions(({ id }) => id === thisDevice.id),
    {
      host: SERVER_HOST,
      icon: 'server',
      title: i18n.t('hosts.server'),
      subtitle: i18n.t('hosts.selector.server')
    },
    ...listOptions(isOtherHost)
  ];
};
