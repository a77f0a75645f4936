import { useTranslation } from 'react-i18next';

import { useOpenRoute } from './actions';
import { Button, EmptyState, Screen } from '../components';

export const NotFoundScreen = () => {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  return (
    <Screen>
      <EmptyState
        icon="compass"
        className="grow justify-center"
        title={t('common.errors.notFoundTitle')}
        message={t('common.notFound.message')}
      >
        <Button
          label={t('common.notFound.action')}
          onPress={() => openRoute('Trade')}
        />
      </EmptyState>
    </Screen>
  );
};
