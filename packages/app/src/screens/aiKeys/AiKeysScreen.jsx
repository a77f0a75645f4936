import { useTranslation } from 'react-i18next';

import { KeyCard } from './KeyCard';
import { useProviderKeys } from '../../api/providerKeys';
import {
  Button,
  EmptyState,
  QueryState,
  Screen,
  SkeletonRows,
  Text
} from '../../components';
import { useNow } from '../../format';
import { useSetupStepLabel } from '../../navigation/useSetupStepLabel';

const KeyList = ({ providerKeys }) => {
  const { t } = useTranslation();
  const now = useNow();

  if (providerKeys.length === 0) {
    return (
      <EmptyState
        icon="key"
        title={t('aiKeys.emptyTitle')}
        message={t('aiKeys.emptyMessage')}
      />
    );
  }
  return (
    <>
      {providerKeys.map(providerKey => (
        <KeyCard key={providerKey.id} providerKey={providerKey} now={now} />
      ))}
      <Text variant="caption" tone="secondary" className="px-1">
        {t('aiKeys.footnote')}
      </Text>
    </>
  );
};

export const AiKeysScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const stepLabel = useSetupStepLabel();
  const query = useProviderKeys();

  return (
    <Screen
      title={t('aiKeys.title')}
      subtitle={stepLabel}
      onRefresh={query.refetch}
      footer={
        <Button
          icon="plus"
          label={t('aiKeys.add')}
          className="flex-1"
          onPress={() => navigation.navigate('AddAiKey')}
        />
      }
    >
      <QueryState
        query={query}
        skeleton={
          <>
            <SkeletonRows rowCount={2} />
            <SkeletonRows rowCount={2} />
          </>
        }
      >
        {providerKeys => <KeyList providerKeys={providerKeys} />}
      </QueryState>
    </Screen>
  );
};
