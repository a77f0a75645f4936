import { useTranslation } from 'react-i18next';

import { Button, Card, EmptyState } from '../../../components';
import { useOpenRoute } from '../../../navigation/actions';

export const NoKeyState = () => {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  return (
    <Card>
      <EmptyState
        isCompact
        icon="key"
        title={t('modelChoice.key.emptyTitle')}
        message={t('modelChoice.key.emptyMessage')}
      >
        <Button
          icon="plus"
          label={t('modelChoice.key.add')}
          onPress={() => openRoute('AddAiKey')}
        />
      </EmptyState>
    </Card>
  );
};
