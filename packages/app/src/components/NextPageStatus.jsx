import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from './Banner';
import { Button } from './Button';

/**
 * Follows the rows of a `usePagedList` while it has more: "Show more", or the error and Retry.
 * Scrolling loads pages too, but a list reports its end only once per content length.
 */
export const NextPageStatus = ({ pagedList }) => {
  const { t } = useTranslation();
  const { hasMore, isLoadingMore, loadMoreError, loadMore } = pagedList;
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
        <Button
          variant="link"
          label={t('common.showMore')}
          isLoading={isLoadingMore}
          onPress={loadMore}
        />
      )}
    </View>
  );
};
