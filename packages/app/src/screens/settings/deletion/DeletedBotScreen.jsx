import { useTranslation } from 'react-i18next';

import { useDeletedBots } from '../../../api/deletion';
import { Banner, EmptyState, QueryState, Screen } from '../../../components';
import { formatDate } from '../../../format';
import { useBotHistory } from '../../botDetail/history/useBotHistory';

const DeletedBotHistory = ({ bot }) => {
  const { t } = useTranslation();
  const history = useBotHistory({ botId: bot.id });
  return (
    <Screen
      title={bot.name}
      subtitle={t('deletion.deletedBots.detailTitle')}
      list={history.list}
    >
      <Banner
        icon="clock"
        message={t('deletion.deletedBots.notice', {
          date: formatDate(bot.purgeAt)
        })}
      />
      {history.controls}
    </Screen>
  );
};

export const DeletedBotScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useDeletedBots();
  const bot = query.data?.find(({ id }) => id === route.params.botId);
  if (bot) return <DeletedBotHistory bot={bot} />;

  return (
    <Screen title={t('deletion.deletedBots.detailTitle')}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon="trash-2"
            tone="secondary"
            title={t('deletion.deletedBots.gone')}
            message={t('deletion.deletedBots.introduction')}
          />
        )}
      </QueryState>
    </Screen>
  );
};
