import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** What an error boundary shows in place of a screen that failed to render. */
export const RecoveryScreen = ({ resetErrorBoundary, onBack }) => {
  const { t } = useTranslation();
  return (
    <ScrollView
      className="flex-1 bg-background"
      contentContainerClassName="grow justify-center p-4"
    >
      <EmptyState
        icon="tool"
        tone="warning"
        title={t('common.recovery.title')}
        message={t('common.recovery.message')}
      >
        <Button
          label={t('common.recovery.action')}
          onPress={() => resetErrorBoundary()}
        />
        {onBack && (
          <Button
            variant="secondary"
            label={t('common.back')}
            onPress={() => onBack()}
          />
        )}
      </EmptyState>
    </ScrollView>
  );
};
