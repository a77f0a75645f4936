import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RiskWarning } from './RiskWarning';
import { useAcceptRisk } from '../../api/account';
import {
  Button,
  Checkbox,
  Field,
  Logo,
  Screen,
  Text,
  useIsWide
} from '../../components';
import { useOpenRoute } from '../../navigation/actions';
import { usePreferences } from '../../store/preferences';
import { useIsSignedIn } from '../../store/session';
import { useEnterApp } from '../signIn/useEnterApp';

/** A signed-in user arrives here when their account has not accepted the risk warning. */
export const WelcomeScreen = () => {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const openRoute = useOpenRoute();
  const enterApp = useEnterApp();
  const isSignedIn = useIsSignedIn();
  const isAccepted = usePreferences(state => state.isRiskAccepted);
  const acceptRisk = useAcceptRisk();
  const [hasTried, setHasTried] = useState(false);

  const requireAcceptance = action => () =>
    isAccepted ? action() : setHasTried(true);
  const saveAcceptance = () =>
    acceptRisk.mutate(undefined, { onSuccess: () => enterApp('Setup') });

  return (
    <Screen maxWidth={460} showsNetworkBanner={false}>
      <View
        className={isWide ? 'grow justify-center gap-3' : 'grow gap-3 pt-6'}
      >
        <Logo />
        <Text role="heading" aria-level={1} variant="figure" className="mt-2">
          {t('welcome.headline')}
          <Text variant="figure" tone="primary">
            {t('welcome.headlineAccent')}
          </Text>
        </Text>
        <Text tone="secondary" className="mb-2">
          {t('welcome.introduction')}
        </Text>
        <RiskWarning />
        <Field
          error={
            hasTried && !isAccepted
              ? t('welcome.acceptRequired')
              : acceptRisk.error?.reason
          }
          className={isWide ? 'gap-0' : 'grow gap-0'}
        >
          <Checkbox
            label={t('welcome.accept')}
            value={isAccepted}
            onChange={isRiskAccepted =>
              usePreferences.setState({ isRiskAccepted })
            }
          />
        </Field>
        {isSignedIn ? (
          <Button
            label={t('welcome.continue')}
            isLoading={acceptRisk.isPending}
            onPress={requireAcceptance(saveAcceptance)}
          />
        ) : (
          <>
            <Button
              label={t('welcome.signIn')}
              onPress={requireAcceptance(() => openRoute('SignIn'))}
            />
            <Button
              variant="secondary"
              label={t('welcome.browse')}
              onPress={requireAcceptance(() => openRoute('Leaderboard'))}
            />
          </>
        )}
      </View>
    </Screen>
  );
};
