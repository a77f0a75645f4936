import { BotRunner } from '../../../modules/bot-runner';
import { i18n } from '../../i18n';

/**
 * Starts, retitles or stops Android's service to match the runner's status. A backup keeps it
 * running with no bots, because nothing else could wake the phone.
 *
 * @returns {boolean} Whether the service runs. Undefined offline, when it is left as it is.
 */
export const updateForegroundService = ({ state, botIds, isBackup }) => {
  if (!BotRunner) return false;
  if (state === 'waitingForNetwork') {
    BotRunner.setRunnerTitle(i18n.t('hosts.service.waitingForNetwork'));
    return undefined;
  }
  if (state === 'signedOut' || (botIds.length === 0 && !isBackup)) {
    BotRunner.stopRunner();
    return false;
  }
  const title =
    botIds.length > 0
      ? i18n.t('hosts.runningHere.phone', { count: botIds.length })
      : i18n.t('hosts.service.standingBy');
  return BotRunner.startRunner(title, i18n.t('hosts.service.channelName'));
};
