import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionDetails } from './ConnectionDetails';
import { ConnectionForm } from './ConnectionForm';
import { PendingConnection } from './PendingConnection';
import { useDisconnect } from './useDisconnect';
import { useExchangeConnection } from '../../api/exchangeConnection';
import { Banner } from '../../components';

export const ExchangeConnectionScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useExchangeConnection();
  const { disconnectExchange, isDisconnecting, remainingNotes } =
    useDisconnect();

  // An owner who came to connect or repair the account has nothing left to do once it works.
  const [wasUnusable, setWasUnusable] = useState(false);
  if (!wasUnusable && query.data !== undefined && query.data?.status !== 'ok')
    setWasUnusable(true);

  if (query.data === undefined) return <PendingConnection query={query} />;
  if (query.data === null) {
    const notice = remainingNotes.length > 0 && (
      <Banner
        tone="warning"
        title={t('exchange.disconnect.remainingTitle')}
        message={remainingNotes.join(' ')}
      />
    );
    return <ConnectionForm notice={notice} />;
  }
  return (
    <ConnectionDetails
      query={query}
      wasUnusable={wasUnusable}
      isDisconnecting={isDisconnecting}
      onContinueSetup={() => navigation.popTo('Setup')}
      onReplace={() => navigation.navigate('ReplaceApiWallet')}
      onDisconnect={disconnectExchange}
    />
  );
};
