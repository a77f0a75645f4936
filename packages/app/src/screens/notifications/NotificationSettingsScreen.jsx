import { useTranslation } from 'react-i18next';

import { MessengerCard } from './MessengerCard';
import { PreferenceTable } from './PreferenceTable';
import { PushCard } from './PushCard';
import { useMessenger } from '../../api/messenger';
import { useNotificationPreferences } from '../../api/notifications';
import { Banner, QueryState, Screen } from '../../components';

export const NotificationSettingsScreen = () => {
  const { t } = useTranslation();
  const messenger = useMessenger();
  const preferences = useNotificationPreferences();
  const hasMessenger = messenger.data?.status !== 'unavailable';

  const renderSettings = ({ status }) => (
    <>
      <MessengerCard status={status} />
      <QueryState isCompact showsAge={false} query={preferences}>
        {items => (
          <PreferenceTable
            preferences={items}
            channels={hasMessenger ? ['push', 'messenger'] : ['push']}
          />
        )}
      </QueryState>
      <Banner icon="shield" message={t('notifications.settings.note')} />
    </>
  );

  return (
    <Screen
      title={t('notifications.settings.title')}
      onRefresh={() =>
        Promise.all([messenger.refetch(), preferences.refetch()])
      }
    >
      <PushCard hasMessenger={hasMessenger} />
      <QueryState isCompact query={messenger}>
        {renderSettings}
      </QueryState>
    </Screen>
  );
};
