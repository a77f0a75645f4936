// A host is what Start takes: `{hostType, hostDeviceId?, hasServerCover?}`.
import { i18n } from '../../i18n';

export const SERVER_HOST = { hostType: 'server' };
export const DEVICE_ICONS = {
  phone: 'smartphone',
  computer: 'monitor',
  browser: 'globe'
};
const HOST_TYPES = { phone: 'client', computer: 'computer' };

export const createDeviceHost = ({ id, kind }, hasServerCover = false) => ({
  hostType: HOST_TYPES[kind],
  hostDeviceId: id,
  hasServerCover
});

export const isSameHost = (first, second) =>
  (first.hostDeviceId ?? null) === (second.hostDeviceId ?? null) &&
  Boolean(first.hasServerCover) === Boolean(second.hasServerCover);

/** The host of a running bot, or the one that Start will use: the chosen one, else this device. */
const findHost = (bot, { leases, devices, chosenHosts, thisDevice }) => {
  if (bot.state === 'running') {
    const lease = leases?.find(({ botId }) => botId === bot.id);
    const { hostType, hostDeviceId } = bot;
    return { hostType, hostDeviceId, hasServerCover: lease?.hasServerCover };
  }
  const chosen = chosenHosts[bot.id];
  const wasRemoved =
    chosen?.hostDeviceId &&
    devices?.every(({ id }) => id !== chosen.hostDeviceId);
  if (chosen && !wasRemoved) return chosen;
  return thisDevice.id ? createDeviceHost(thisDevice) : SERVER_HOST;
};

/** "This phone", or the name of another device. */
export const getDeviceName = (device, thisDevice) =>
  device.id === thisDevice.id
    ? i18n.t(`hosts.thisDevice.${thisDevice.kind}`)
    : (device.name ?? i18n.t(`hosts.kinds.${device.kind}`));

const findHolder = (host, lease, devices) => {
  const id = lease?.isOnServer ? null : (lease?.deviceId ?? host.hostDeviceId);
  if (!id) return null;
  const isComputer = id === host.hostDeviceId && host.hostType === 'computer';
  return (
    devices?.find(device => device.id === id) ?? {
      id,
      kind: isComputer ? 'computer' : 'phone'
    }
  );
};

const getLabel = (host, holder, name) => {
  if ((holder?.id ?? null) === (host.hostDeviceId ?? null)) return name;
  return holder ? i18n.t('hosts.asBackup', { name }) : i18n.t('hosts.asCover');
};

/** Where the bot runs now, which differs from its `host` while a backup or the server stands in. */
export const describePlacement = (bot, context) => {
  const { leases, devices, thisDevice } = context;
  const isRunning = bot.state === 'running';
  const host = findHost(bot, context);
  const lease = isRunning
    ? leases?.find(({ botId }) => botId === bot.id)
    : undefined;
  const holder = findHolder(host, lease, devices);
  const name = holder
    ? getDeviceName(holder, thisDevice)
    : i18n.t('hosts.server');
  const isHere = holder !== null && holder.id === thisDevice.id;
  const silentSince = lease?.silentSince ?? null;

  return {
    host,
    name,
    label: getLabel(host, holder, name),
    icon: holder ? DEVICE_ICONS[holder.kind] : 'server',
    holderId: holder?.id ?? null,
    isHere,
    silentSince,
    isPaused:
      silentSince !== null ||
      (isRunning && isHere && thisDevice.state === 'waitingForNetwork')
  };
};
