import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { AboutSection } from './AboutSection';
import { AccountCard } from './AccountCard';
import { AppearanceSection } from './AppearanceSection';
import { DevicesSection } from './DevicesSection';
import { SignOutCard } from './SignOutCard';
import { TradingSection } from './TradingSection';
import { VisitorCard } from './VisitorCard';
import { invalidateLiveQueries } from '../../api/invalidation';
import { Screen } from '../../components';
import { useIsSignedIn } from '../../store/session';

export const SettingsScreen = () => {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isSignedIn = useIsSignedIn();

  return (
    <Screen
      isLarge
      title={t('settings.title')}
      onRefresh={() => invalidateLiveQueries(queryClient)}
    >
      {isSignedIn ? <AccountCard /> : <VisitorCard />}
      {isSignedIn && <TradingSection />}
      {isSignedIn && <DevicesSection />}
      <AppearanceSection />
      <AboutSection />
      {isSignedIn && <SignOutCard />}
    </Screen>
  );
};
