import { useTranslation } from 'react-i18next';

import {
  Card,
  EmptyState,
  NextPageStatus,
  QueryState
} from '../../../components';

const EMPTY_HINTS = { all: 'all', closedTrades: 'closedTrades' };

/** What follows the rows of `pagedList`. `name` is the filter, or 'closedTrades'. */
export const HistoryFooter = ({ pagedList, name }) => {
  const { t } = useTranslation();
  const { query, items } = pagedList;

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
    return <NextPageStatus pagedList={pagedList} />;
  };

  return (
    <QueryState isCompact showsAge={false} query={query}>
      {renderFooter}
    </QueryState>
  );
};
