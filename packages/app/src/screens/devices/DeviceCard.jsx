import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupRow, hasBackupRow } from './BackupRow';
import { HostCard } from './HostCard';
import { RenameSheet } from './RenameSheet';
import { useConfirmRemoval } from './useConfirmRemoval';
import { Badge, IconButton, useActionMenu } from '../../components';
import { formatRelativeTime, joinDetails, useNow } from '../../format';
import { DEVICE_ICONS } from '../hosts/placement';
import { useThisDevice } from '../hosts/usePlacement';

/** `bots` run on it now; `hostedBotCount` counts the running bots whose chosen host it is. */
export const DeviceCard = ({ device, backup, bots, hostedBotCount }) => {
  const { t } = useTranslation();
  const showMenu = useActionMenu();
  const thisDevice = useThisDevice();
  const now = useNow();
  const confirmRemoval = useConfirmRemoval(device, hostedBotCount);
  const [isRenaming, setIsRenaming] = useState(false);
  const { name, kind } = device;
  const isThisDevice = device.id === thisDevice.id;
  const isOnline = isThisDevice
    ? thisDevice.state === 'online'
    : device.isOnline;

  const renameOption = {
    icon: 'edit-2',
    label: t('devices.rename.label'),
    onPress: () => setIsRenaming(true)
  };
  const removeOption = {
    icon: 'trash-2',
    label: t('devices.remove.label'),
    isDestructive: true,
    onPress: confirmRemoval
  };
  // This device leaves by signing out: removed, it would register again.
  const options = isThisDevice ? [renameOption] : [renameOption, removeOption];
  // `now` can lag behind a heartbeat that has just been fetched.
  const heartbeatAt = Math.min(Date.parse(device.lastHeartbeatAt), now);

  return (
    <>
      <HostCard
        icon={DEVICE_ICONS[kind]}
        iconTone={isOnline ? 'primary' : 'secondary'}
        name={name}
        details={joinDetails([
          isThisDevice && t(`hosts.thisDevice.${kind}`),
          t('devices.lastHeartbeat', {
            age: formatRelativeTime(heartbeatAt, now)
          }),
          !device.runsInBackground && t('devices.foregroundOnly')
        ])}
        badge={
          <Badge
            hasDot
            tone={isOnline ? 'gain' : 'secondary'}
            label={t(isOnline ? 'devices.online' : 'devices.offline')}
          />
        }
        right={
          <IconButton
            icon="more-horizontal"
            tone="secondary"
            label={t('devices.menu', { name })}
            className="-my-1 -mr-2.5"
            onPress={() => showMenu({ title: name, options })}
          />
        }
        bots={bots}
      >
        {hasBackupRow(device, thisDevice) && (
          <BackupRow computer={device} backup={backup} />
        )}
      </HostCard>
      {isRenaming && (
        <RenameSheet device={device} onClose={() => setIsRenaming(false)} />
      )}
    </>
  );
};
