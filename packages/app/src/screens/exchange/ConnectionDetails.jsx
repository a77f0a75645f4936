import { useTranslation } from 'react-i18next';

import { AccountCard } from './AccountCard';
import { CheckList } from './CheckList';
import { ExpiryBanner, getExpiryState } from './ExpiryBanner';
import { useVerifyExchangeConnection } from '../../api/exchangeConnection';
import {
  Button,
  DataAge,
  ListCard,
  ListRow,
  Screen,
  SectionHeader,
  Spinner,
  useGoBack
} from '../../components';
import { formatRelativeTime, useNow } from '../../format';
import { useSetupStepLabel } from '../../navigation/useSetupStepLabel';
import { showErrorToast, showToast } from '../../store/toast';

export const ConnectionDetails = ({
  query,
  wasUnusable,
  isDisconnecting,
  onContinueSetup,
  onReplace,
  onDisconnect
}) => {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const now = useNow();
  const stepLabel = useSetupStepLabel();
  const verify = useVerifyExchangeConnection();
  const connection = query.data;
  const expiryState = getExpiryState(connection.apiWalletExpiresAt, now);
  const isRevoked = connection.checks.some(
    check => check.name === 'authorization' && !check.passed
  );
  const needsNewWallet = isRevoked || expiryState !== null;
  // The stored checks date from the last verification, when an expired wallet was still valid.
  const checks = connection.checks.map(check =>
    check.name === 'authorization' && expiryState === 'past'
      ? {
          ...check,
          passed: false,
          title: t('exchange.checks.expired.title'),
          detail: t('exchange.checks.expired.detail')
        }
      : check
  );

  const verifyConnection = () =>
    verify.mutate(undefined, {
      onSuccess: ({ status, lastError }) =>
        status === 'ok'
          ? showToast(t('exchange.verifiedToast'))
          : showErrorToast(new Error(lastError)),
      onError: showErrorToast
    });

  const isSetupStepDone = Boolean(stepLabel) && connection.status === 'ok';
  const verifyAction = {
    variant: connection.status === 'ok' ? 'secondary' : 'primary',
    label: t(verify.isPending ? 'exchange.verifying' : 'exchange.verifyAgain'),
    isLoading: verify.isPending,
    onPress: verifyConnection
  };
  const getMainAction = () => {
    if (needsNewWallet)
      return { label: t('exchange.replace'), onPress: onReplace };
    if (isSetupStepDone)
      return { label: t('exchange.continueSetup'), onPress: onContinueSetup };
    if (wasUnusable && connection.status === 'ok')
      return { label: t('common.done'), onPress: goBack };
    return verifyAction;
  };

  return (
    <Screen
      title={t('exchange.title')}
      subtitle={stepLabel}
      onRefresh={query.refetch}
      footer={<Button className="flex-1" {...getMainAction()} />}
    >
      <DataAge query={query} />
      <ExpiryBanner expiresAt={connection.apiWalletExpiresAt} now={now} />
      <AccountCard
        connection={connection}
        status={expiryState === 'past' ? 'error' : connection.status}
      />
      <SectionHeader
        title={t('exchange.checks.title')}
        hint={
          connection.verifiedAt &&
          t('exchange.checks.verified', {
            age: formatRelativeTime(connection.verifiedAt, now)
          })
        }
      />
      <CheckList checks={checks} />
      <ListCard>
        {needsNewWallet ? (
          <ListRow
            icon="refresh-cw"
            title={t('exchange.verifyAgain')}
            hasChevron={false}
            disabled={verify.isPending}
            right={verify.isPending && <Spinner />}
            onPress={verifyConnection}
          />
        ) : (
          <ListRow
            icon="key"
            title={t('exchange.replace')}
            onPress={onReplace}
          />
        )}
        <ListRow
          icon="x-octagon"
          tone="loss"
          title={t('exchange.disconnect.action')}
          hasChevron={false}
          disabled={isDisconnecting}
          right={isDisconnecting && <Spinner />}
          onPress={onDisconnect}
        />
      </ListCard>
    </Screen>
  );
};
