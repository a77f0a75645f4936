import { useTranslation } from 'react-i18next';

import {
  formatCountdown,
  formatDuration,
  joinDetails,
  useNow
} from '../../format';
import { usePlacement } from '../hosts/usePlacement';

// A component of its own, so that only this text renders each second.
const Countdown = ({ nextTickAt }) => {
  const { t } = useTranslation();
  const remainingMs = new Date(nextTickAt).getTime() - useNow(1000);
  return remainingMs > 0
    ? t('botDetail.nextDecision', { countdown: formatCountdown(remainingMs) })
    : t('botDetail.decidingNow');
};

/** Text for the header: the countdown of a running bot, otherwise its model and frequency. */
export const BotSubtitle = ({ bot, isDetailed }) => {
  const { t } = useTranslation();
  const { isPaused } = usePlacement(bot);
  const schedule = joinDetails([
    bot.modelName ?? t('trade.noModel'),
    t('botDetail.frequency', {
      interval: formatDuration(bot.frequencyMin * 60000)
    })
  ]);
  if (bot.state !== 'running' || isPaused || !bot.nextTickAt) return schedule;

  return (
    <>
      <Countdown nextTickAt={bot.nextTickAt} />
      {isDetailed && ` · ${schedule}`}
    </>
  );
};
