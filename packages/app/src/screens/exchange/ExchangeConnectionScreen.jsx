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
      isDisconnecting={isDisconnecting}
      onContinueSetup={() => navigation.popTo('Setup')}
      onReplace={() => navigation.navigate('ReplaceApiWallet')}
      onDisconnect={disconnectExchange}
    />
  );
};
