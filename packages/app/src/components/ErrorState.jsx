import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

const describeError = (error, t) => {
  if (error.isNetworkError) {
    return {
      icon: 'wifi-off',
      tone: 'warning',
      title: t('common.network.offlineTitle'),
      message: t('common.network.offlineMessage')
    };
  }
  if (error.status === 404) {
    return {
      icon: 'search',
      tone: 'secondary',
      title: t('common.errors.notFoundTitle'),
      message: error.reason
    };
  }
  return {
    icon: 'alert-triangle',
    tone: 'loss',
    title: t('common.errors.loadTitle'),
    message: error.reason ?? t('common.errors.unexpected')
  };
};

export const ErrorState = ({ error, onRetry, isRetrying, ...props }) => {
  const { t } = useTranslation();
  return (
    <EmptyState {...describeError(error, t)} {...props}>
      {onRetry && (
        <Button
          variant="secondary"
          size="medium"
          icon="refresh-cw"
          label={t('common.retry')}
          isLoading={isRetrying}
          className="self-center px-6"
          onPress={() => onRetry()}
        />
      )}
    </EmptyState>
  );
};
