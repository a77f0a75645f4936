import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from './Banner';
import { Spinner } from './Spinner';

/** Follows the rows of a `usePagedList` while it has more: a spinner, or the error and Retry. */
export const NextPageStatus = ({ pagedList }) => {
  const { t } = useTranslation();
  const { hasMore, loadMoreError, loadMore } = pagedList;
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
