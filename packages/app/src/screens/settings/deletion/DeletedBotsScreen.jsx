import { useTranslation } from 'react-i18next';

import { useDeletedBots } from '../../../api/deletion';
import {
  Avatar,
  EmptyState,
  ListCard,
  ListRow,
  QueryState,
  Screen,
  Text
} from '../../../components';
import { formatDate, formatRelativeTime } from '../../../format';
import { useOpenRoute } from '../../../navigation/actions';

export const DeletedBotsScreen = () => {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const query = useDeletedBots();
  const introduction = t('deletion.deletedBots.introduction');

  const renderBot = ({ id, name, deletedAt, purgeAt }) => (
    <ListRow
      key={id}
      left={<Avatar name={name} />}
      title={name}
      subtitle={t('deletion.deletedBots.dates', {
        deletedDate: formatDate(deletedAt),
        purgeTime: formatRelativeTime(purgeAt)
      })}
      onPress={() => openRoute('DeletedBot', { botId: id })}
    />
  );

  return (
    <Screen title={t('deletion.deletedBots.title')} onRefresh={query.refetch}>
      <QueryState query={query}>
        {bots =>
          bots.length === 0 ? (
            <EmptyState
              icon="trash-2"
              title={t('deletion.deletedBots.emptyTitle')}
              message={introduction}
            />
          ) : (
            <>
              <Text tone="secondary">{introduction}</Text>
              <ListCard>{bots.map(renderBot)}</ListCard>
            </>
          )
        }
      </QueryState>
    </Screen>
  );
};
