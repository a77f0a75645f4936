import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../../components';
import { useOpenRoute, useRequestSignIn } from '../../navigation/actions';
import { useIsSignedIn } from '../../store/session';

export const NoPublicBots = () => {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const openRoute = useOpenRoute();
  const requestSignIn = useRequestSignIn();
  return (
    <EmptyState
      icon="award"
      title={t('leaderboard.empty.title')}
      message={t('leaderboard.empty.message')}
    >
      <Button
        label={t(`leaderboard.empty.${isSignedIn ? 'create' : 'signIn'}`)}
        onPress={() => (isSignedIn ? openRoute('NewBot') : requestSignIn())}
      />
    </EmptyState>
  );
};
