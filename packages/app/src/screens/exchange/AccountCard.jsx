import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Badge,
  Card,
  Divider,
  IconCircle,
  StatColumns,
  Text
} from '../../components';
import { formatDate, formatPercent, formatUsd } from '../../format';

const STATUS_TONES = { ok: 'gain', error: 'loss', unverified: 'secondary' };

const shortenAddress = address => `${address.slice(0, 6)}…${address.slice(-4)}`;
const formatFeeRate = rate => formatPercent(rate * 100, { decimals: 3 });

export const AccountCard = ({ connection, status }) => {
  const { t } = useTranslation();
  const { apiWalletExpiresAt } = connection;
  const stats = {
    account: shortenAddress(connection.accountAddress),
    apiWallet: shortenAddress(connection.apiWalletAddress),
    fees: `${formatFeeRate(connection.takerFeeRate)} / ${formatFeeRate(connection.makerFeeRate)}`,
    expires: apiWalletExpiresAt
      ? formatDate(apiWalletExpiresAt)
      : t('exchange.noExpiry')
  };

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center gap-2.5">
        <IconCircle icon="link" />
        <Text weight="semibold" className="grow">
          {t('exchange.exchangeName')}
        </Text>
        <Badge
          hasDot
          tone={STATUS_TONES[status]}
          label={t(`exchange.status.${status}`)}
        />
      </View>
      <View accessible>
        <Text variant="caption" tone="secondary">
          {t('exchange.equity')}
        </Text>
        <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
          {formatUsd(connection.equityUsd)}
        </Text>
      </View>
      <Divider />
      <StatColumns
        stats={Object.entries(stats).map(([name, value]) => ({
          label: t(`exchange.${name}`),
          value
        }))}
      />
    </Card>
  );
};
