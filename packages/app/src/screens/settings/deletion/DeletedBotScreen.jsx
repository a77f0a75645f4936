import { useTranslation } from 'react-i18next';

import { DeletedBotHistory } from './DeletedBotHistory';
import { useDeletedBot, useDeletedBots } from '../../../api/deletion';
import { EmptyState, QueryState, Screen } from '../../../components';

export const DeletedBotScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useDeletedBots();
  const bot = useDeletedBot(route.params.botId);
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
