import { useTranslation } from 'react-i18next';

import { useUpdateDevice } from '../../api/devices';
import { SwitchRow, Text } from '../../components';
import { canBeBackup } from '../hosts/hostOptions';
import { useThisDevice } from '../hosts/usePlacement';
import { usePreparePhone } from '../hosts/usePreparePhone';
import { useSingleFlight } from '../useSingleFlight';

export const hasBackupRow = (device, thisDevice) =>
  device.kind === 'computer' &&
  (thisDevice.kind === 'phone' || device.backupDeviceId !== null);

/** A backup is turned on at the phone, which needs permissions for it, and off anywhere. */
export const BackupRow = ({ computer, backup }) => {
  const { t } = useTranslation();
  const thisDevice = useThisDevice();
  const preparePhone = usePreparePhone();
  const update = useUpdateDevice();
  const backupId = update.isPending
    ? update.variables.backupDeviceId
    : computer.backupDeviceId;

  const setBackup = useSingleFlight(async isOn => {
    if (isOn && !(await preparePhone())) return;
    await update.mutateAsync({
      id: computer.id,
      backupDeviceId: isOn ? thisDevice.id : null
    });
  });

  if (canBeBackup(thisDevice)) {
    return (
      <SwitchRow
        title={t('devices.backup.toggle', { name: computer.name })}
        subtitle={
          backup && backup.id !== thisDevice.id
            ? t('devices.backup.replaces', { name: backup.name })
            : t('devices.backup.hint')
        }
        value={backupId === thisDevice.id}
        onChange={setBackup}
      />
    );
  }
  if (backup) {
    return (
      <SwitchRow
        title={t('devices.backup.other', { name: backup.name })}
        subtitle={t(`devices.backup.${backup.isOnline ? 'hint' : 'offline'}`)}
        value={backupId !== null}
        onChange={setBackup}
      />
    );
  }
  return (
    <Text variant="small" tone="secondary" className="px-3.5 py-3">
      {t('devices.backup.unavailable')}
    </Text>
  );
};
