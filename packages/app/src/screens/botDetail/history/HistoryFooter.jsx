import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Banner,
  Card,
  EmptyState,
  QueryState,
  Spinner
} from '../../../components';

const EMPTY_HINTS = { all: 'all', closedTrades: 'closedTrades' };

/** What follows the rows of `pagedList`. `name` is the filter, or 'closedTrades'. */
export const HistoryFooter = ({ pagedList, name }) => {
  const { t } = useTranslation();
  const { query, items, hasMore, loadMoreError, loadMore } = pagedList;

  const renderFooter = () => {
    if (items.length === 0) {
      return (
        <Card>
          <EmptyState
            isCompact
            icon="inbox"
            tone="secondary"
            title={t(`botDetail.history.empty.${name}`)}
            message={t(
              `botDetail.history.emptyHints.${EMPTY_HINTS[name] ?? 'filtered'}`
            )}
          />
        </Card>
      );
    }
    if (!hasMore) return null;
    return (
      <View className="py-3">
        {loadMoreError ? (
          <Banner
            tone="warning"
            message={loadMoreError.reason}
            actionLabel={t('common.retry')}
            onAction={loadMore}
          />
        ) : (
          <Spinner />
        )}
      </View>
    );
  };

  return (
    <QueryState isCompact showsAge={false} query={query}>
      {renderFooter}
    </QueryState>
  );
};
