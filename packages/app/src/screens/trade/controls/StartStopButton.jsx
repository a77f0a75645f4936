import { useTranslation } from 'react-i18next';

import { useStartBot } from './useStartBot';
import { useStopBot } from './useStopBot';
import { Button } from '../../../components';
import { useOpenRoute } from '../../../navigation/actions';

/** The bot's main action: Stop, Start, or Review for a draft. Other props go to the Button. */
export const StartStopButton = ({
  bot,
  positionCount,
  isBlocked,
  stopVariant = 'danger',
  ...props
}) => {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const { startBot, isStarting } = useStartBot(bot);
  const { stopBot, isStopping } = useStopBot(bot, positionCount);
  const { name } = bot;

  if (bot.state === 'running') {
    return (
      <Button
        variant={stopVariant}
        icon="stop-circle"
        label={t('trade.stop.label')}
        aria-label={t('trade.stop.labelFor', { name })}
        isLoading={isStopping}
        onPress={stopBot}
        {...props}
      />
    );
  }
  if (bot.state === 'draft') {
    return (
      <Button
        variant="secondary"
        icon="edit-2"
        label={t('trade.start.review')}
        aria-label={t('trade.start.reviewFor', { name })}
        onPress={() => openRoute('BotEditor', { botId: bot.id })}
        {...props}
      />
    );
  }
  return (
    <Button
      icon="play"
      label={t('trade.start.label')}
      aria-label={t('trade.start.labelFor', { name })}
      disabled={isBlocked}
      isLoading={isStarting}
      onPress={startBot}
      {...props}
    />
  );
};
