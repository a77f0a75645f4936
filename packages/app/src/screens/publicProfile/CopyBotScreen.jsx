import { StackActions } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCopyMutation } from '../../api/botControls';
import { EmptyState, ErrorState, Screen, Spinner } from '../../components';

/**
 * Copies a public bot and replaces itself with the copy's editor. It is a route, so that a
 * visitor's request survives signing in. `requestId` makes a reload or a retry create no second copy.
 */
export const CopyBotScreen = ({ navigation, route: { params } }) => {
  const { t } = useTranslation();
  const [requestId] = useState(() => params.requestId ?? randomUUID());
  const { mutate, error } = useCopyMutation(encodeURIComponent(params.botId));

  const copyBot = useCallback(
    () =>
      mutate(requestId, {
        onSuccess: ({ id }) =>
          navigation.dispatch(StackActions.replace('BotEditor', { botId: id }))
      }),
    [mutate, requestId, navigation]
  );
  useEffect(copyBot, [copyBot]);

  return (
    <Screen title={t('publicProfile.copy')}>
      {error ? (
        <ErrorState
          error={error}
          title={t('publicProfile.copying.failed')}
          message={error.reason}
          onRetry={copyBot}
        />
      ) : (
        <EmptyState
          icon="copy"
          title={t('publicProfile.copying.title')}
          message={t('publicProfile.copying.message')}
        >
          <Spinner />
        </EmptyState>
      )}
    </Screen>
  );
};
