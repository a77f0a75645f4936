import { ConnectionForm } from './ConnectionForm';
import { PendingConnection } from './PendingConnection';
import { useExchangeConnection } from '../../api/exchangeConnection';

export const ReplaceApiWalletScreen = () => {
  const query = useExchangeConnection();

  if (query.data === undefined) return <PendingConnection query={query} />;
  return <ConnectionForm current={query.data} closesOnSave />;
};
