import { useTranslation } from 'react-i18next';

import { NotificationRow } from './NotificationRow';
import { getNotificationRoute } from './events';
import { useNewNotificationIds } from './useNewNotificationIds';
import { useNotifications } from '../../api/notifications';
import {
  Button,
  EmptyState,
  IconButton,
  ListCardItem,
  NextPageStatus,
  QueryState,
  Screen
} from '../../components';
import { useOpenRoute } from '../../navigation/actions';

export const NotificationsScreen = () => {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const pagedList = useNotifications();
  const { query, items } = pagedList;
  const newIds = useNewNotificationIds(items);
  const settingsProps = {
    label: t('notifications.settings.title'),
    onPress: () => openRoute('NotificationSettings')
  };

  const renderRow = ({ item, index }) => (
    <ListCardItem isFirst={index === 0} isLast={index === items.length - 1}>
      <NotificationRow
        notification={item}
        isNew={newIds.includes(item.id)}
        onPress={() => openRoute(...getNotificationRoute(item))}
      />
    </ListCardItem>
  );

  return (
    <Screen
      title={t('notifications.title')}
      right={<IconButton icon="sliders" {...settingsProps} />}
      list={{
        data: items,
        renderItem: renderRow,
        ListFooterComponent: <NextPageStatus pagedList={pagedList} />,
        onEndReached: () => !pagedList.loadMoreError && pagedList.loadMore()
      }}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {() =>
          items.length === 0 && (
            <EmptyState
              icon="bell"
              title={t('notifications.empty.title')}
              message={t('notifications.empty.message')}
            >
              <Button variant="secondary" {...settingsProps} />
            </EmptyState>
          )
        }
      </QueryState>
    </Screen>
  );
};
