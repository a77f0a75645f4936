import { useTranslation } from 'react-i18next';

import { useDecisionList } from '../../api/decisions';
import { Banner } from '../../components';
import { useOpenRoute } from '../../navigation/actions';
import { SilentHostBanner } from '../hosts/SilentHostBanner';

const ErrorBanner = ({ bot }) => {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const [lastFailure] = useDecisionList(bot.id, { filter: 'errors' }).items;
  return (
    <Banner
      tone="loss"
      title={t('botDetail.banners.errorTitle')}
      message={bot.stateReason}
      actionLabel={lastFailure && t('botDetail.banners.errorAction')}
      onAction={() =>
        openRoute('DecisionDetail', { decisionId: lastFailure.id })
      }
    />
  );
};

/** Why the bot is not running, and what to do next. */
export const StateBanner = ({ bot, isBlocked }) => {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();

  if (bot.state === 'running') return <SilentHostBanner isDetailed bot={bot} />;
  if (isBlocked)
    return (
      <Banner
        tone="warning"
        title={t('botDetail.banners.haltedTitle')}
        message={t('botDetail.banners.halted')}
      />
    );
  if (bot.state === 'haltedByLimit')
    return <Banner message={t('botDetail.banners.haltOver')} />;
  if (bot.state === 'error') return <ErrorBanner bot={bot} />;
  if (bot.state === 'draft') {
    return (
      <Banner
        title={t('botDetail.banners.draftTitle')}
        message={t('botDetail.banners.draft')}
        actionLabel={t('botDetail.banners.draftAction')}
        onAction={() => openRoute('BotEditor', { botId: bot.id })}
      />
    );
  }
  return bot.stateReason ? <Banner message={bot.stateReason} /> : null;
};
