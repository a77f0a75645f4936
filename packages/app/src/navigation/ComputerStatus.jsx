import { useTranslation } from 'react-i18next';

import { useDevices } from '../api/devices';
import { Icon, Text, Touchable } from '../components';
import { useHostStatus } from '../platform/host/hostStore';

/** The name of this computer, and whether it can run bots now. */
export const ComputerStatus = ({ onPress }) => {
  const { t } = useTranslation();
  const { deviceId, state } = useHostStatus();
  const { data: devices } = useDevices();
  const name =
    devices?.find(({ id }) => id === deviceId)?.name ??
    t('hosts.thisDevice.computer');
  const isOnline = state === 'online';
  const tone = isOnline ? 'secondary' : 'warning';

  return (
    <Touchable
      className="mb-4 mt-auto min-h-11 flex-row items-center gap-2.5 rounded-control px-3"
      onPress={onPress}
    >
      <Icon name="monitor" size={16} tone={tone} />
      <Text variant="small" tone={tone} numberOfLines={2} className="flex-1">
        {t(isOnline ? 'common.computer.online' : 'common.computer.offline', {
          name
        })}
      </Text>
    </Touchable>
  );
};
