import { useTranslation } from 'react-i18next';

import { DeviceCard } from './DeviceCard';
import { HostCard } from './HostCard';
import { useBots } from '../../api/bots';
import { useDevices } from '../../api/devices';
import { EmptyState, QueryState, Screen, SkeletonRows } from '../../components';
import { usePlacementLookup, useThisDevice } from '../hosts/usePlacement';

const REFETCH_INTERVAL_MS = 15000;

const DeviceList = ({ devices, bots }) => {
  const { t } = useTranslation();
  const thisDevice = useThisDevice();
  const findPlacement = usePlacementLookup();
  const hosts = devices.filter(({ kind }) => kind !== 'browser');
  const runningBots = bots.filter(({ state }) => state === 'running');
  const listBotsOn = deviceId =>
    runningBots.filter(bot => findPlacement(bot).holderId === deviceId);

  return (
    <>
      {hosts.length === 0 && (
        <EmptyState
          icon="smartphone"
          title={t('devices.emptyTitle')}
          message={t('devices.emptyMessage')}
        />
      )}
      {[
        ...hosts.filter(({ id }) => id === thisDevice.id),
        ...hosts.filter(({ id }) => id !== thisDevice.id)
      ].map(device => (
        <DeviceCard
          key={device.id}
          device={device}
          backup={hosts.find(({ id }) => id === device.backupDeviceId)}
          bots={listBotsOn(device.id)}
          hostedBotCount={
            runningBots.filter(bot => bot.hostDeviceId === device.id).length
          }
        />
      ))}
      <HostCard
        icon="server"
        name={t('hosts.server')}
        details={t('devices.server')}
        bots={listBotsOn(null)}
      />
    </>
  );
};

export const DevicesScreen = () => {
  const { t } = useTranslation();
  const devicesQuery = useDevices({ refetchInterval: REFETCH_INTERVAL_MS });
  const botsQuery = useBots();

  // A device must not read as idle, or be removed, before its bots are known.
  const query = botsQuery.data ? devicesQuery : botsQuery;
  return (
    <Screen
      title={t('devices.title')}
      onRefresh={() =>
        Promise.all([devicesQuery.refetch(), botsQuery.refetch()])
      }
    >
      <QueryState
        query={query}
        skeleton={[0, 1, 2].map(index => (
          <SkeletonRows key={index} rowCount={2} />
        ))}
      >
        {devices => <DeviceList devices={devices} bots={botsQuery.data} />}
      </QueryState>
    </Screen>
  );
};
