import { useTranslation } from 'react-i18next';

import { useBots } from '../../../api/bots';
import { Banner } from '../../../components';

/** The exchange nets positions per market, so only one bot of an account can hold each. */
export const SharedMarketNotice = ({ botId, symbols }) => {
  const { t } = useTranslation();
  const { data: bots = [] } = useBots();
  const sharingBots = bots.filter(
    bot =>
      bot.id !== botId && bot.symbols.some(symbol => symbols.includes(symbol))
  );
  if (sharingBots.length === 0) return null;

  const sharedSymbols = symbols.filter(symbol =>
    sharingBots.some(bot => bot.symbols.includes(symbol))
  );
  return (
    <Banner
      tone="warning"
      icon="users"
      title={t('risk.notices.sharedMarket', {
        count: sharingBots.length,
        name: sharingBots[0].name,
        symbols: sharedSymbols.join(', ')
      })}
      message={t('risk.notices.sharedMarketEffect')}
    />
  );
};
