import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** What an error boundary shows in place of a screen that failed to render. */
export const RecoveryScreen = ({ resetErrorBoundary, onBack }) => {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      className="flex-1 bg-background"
      contentContainerStyle={{
        flexGrow: 1,
        justifyContent: 'center',
        paddingHorizontal: 16,
        paddingTop: top,
        paddingBottom: bottom
      }}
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
