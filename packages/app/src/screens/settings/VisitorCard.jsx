import { useTranslation } from 'react-i18next';

import { Button, Card, EmptyState } from '../../components';
import { useRequestSignIn } from '../../navigation/actions';

export const VisitorCard = () => {
  const { t } = useTranslation();
  const requestSignIn = useRequestSignIn();
  return (
    <Card>
      <EmptyState
        isCompact
        icon="user"
        title={t('settings.visitor.title')}
        message={t('settings.visitor.message')}
        className="pb-0 pt-2"
      >
        <Button
          label={t('settings.visitor.signIn')}
          onPress={() => requestSignIn()}
        />
      </EmptyState>
    </Card>
  );
};
