import { useTranslation } from 'react-i18next';

import { useStartMutation } from '../../../api/botControls';
import { useActionMenu } from '../../../components';
import { useOpenRoute } from '../../../navigation/actions';
import { playErrorHaptic, playSuccessHaptic } from '../../../platform/haptics';
import { useStartHost } from '../../hosts/useStartHost';
import { useSingleFlight } from '../../useSingleFlight';

/** The route on which the owner can resolve a refusal, as `[name, params]`. */
const findFixRoute = (errorCode, botId) =>
  ({
    exchange_not_connected: ['ExchangeConnection'],
    model_missing: ['BotEditor', { botId, tab: 'model' }],
    provider_key_not_ok: ['AiKeys'],
    risk_not_accepted: ['Welcome'],
    bot_is_draft: ['BotEditor', { botId }]
  })[errorCode];

/** Every Start goes through `startBot()`. */
export const useStartBot = bot => {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const showMenu = useActionMenu();
  const mutation = useStartMutation(bot.id);
  const resolveHost = useStartHost(bot);

  const startBot = useSingleFlight(async () => {
    const host = await resolveHost();
    if (!host) return;
    try {
      await mutation.mutateAsync(host);
      playSuccessHaptic();
    } catch (error) {
      const fixRoute = findFixRoute(error.code, bot.id);
      if (!fixRoute) throw error;
      playErrorHaptic();
      await showMenu({
        title: t('trade.start.refused', { name: bot.name }),
        message: error.reason,
        options: [
          {
            label: t(`trade.start.fixes.${error.code}`),
            onPress: () => openRoute(...fixRoute)
          }
        ]
      });
    }
  });

  return { startBot, isStarting: mutation.isPending };
};
