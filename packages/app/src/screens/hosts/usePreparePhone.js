import { useTranslation } from 'react-i18next';

import { useThisDevice } from './usePlacement';
import { useActionMenu } from '../../components';
import {
  isBatteryRestricted,
  requestBatteryExemption
} from '../../platform/host/batteryRestriction';
import {
  openNotificationSettings,
  requestNotificationPermission
} from '../../platform/notificationPermission';

/** Returns `explainProblem(problem)`, which resolves to 'fix', 'skip' or undefined. */
export const useExplainPhoneProblem = () => {
  const { t } = useTranslation();
  const showMenu = useActionMenu();

  return async problem => {
    const { title, message, fix, skip } = t(`hosts.${problem}`, {
      returnObjects: true
    });
    const options = [
      { label: fix, answer: 'fix' },
      { label: skip, answer: 'skip' }
    ];
    return (await showMenu({ title, message, options }))?.answer;
  };
};

/**
 * Returns `preparePhone()`, which explains what keeps Android from running bots with the screen
 * off and opens the setting. It resolves to false if the owner cancels or leaves for the settings.
 */
export const usePreparePhone = () => {
  const explainProblem = useExplainPhoneProblem();
  const { kind, runsInBackground } = useThisDevice();

  return async () => {
    if (kind !== 'phone' || !runsInBackground) return true;
    if ((await requestNotificationPermission()) !== 'granted') {
      const answer = await explainProblem('notificationsOff');
      if (answer === 'fix') await openNotificationSettings();
      if (answer !== 'skip') return false;
    }
    if (await isBatteryRestricted()) {
      const answer = await explainProblem('batteryRestricted');
      if (answer === 'fix') await requestBatteryExemption();
      if (!answer) return false;
    }
    return true;
  };
};
