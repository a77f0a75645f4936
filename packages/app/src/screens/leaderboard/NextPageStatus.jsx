import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Spinner } from '../../components';

/** For the `onEndReached` of an infinite query's list. After a failure, only Retry loads more. */
export const loadNextPage = query => {
  if (query.hasNextPage && !query.isFetchNextPageError)
    query.fetchNextPage({ cancelRefetch: !query.isFetchingNextPage });
};

export const NextPageStatus = ({ query }) => {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <View className="py-3">
      {query.isFetchNextPageError && !query.isFetching ? (
        <Banner
          tone="warning"
          message={query.error.reason}
          actionLabel={t('common.retry')}
          onAction={() => query.fetchNextPage()}
        />
      ) : (
        <Spinner />
      )}
    </View>
  );
};
