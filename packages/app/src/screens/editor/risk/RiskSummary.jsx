import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatAmount } from './riskNotices';
import { Stat, Text } from '../../../components';
import { formatUsd, MISSING_VALUE } from '../../../format';

const describeBasis = (account, figures, t) => {
  if (!account) return t('risk.summary.loading');
  if (!figures) return t('risk.summary.incomplete');
  return account.isExample
    ? t('risk.summary.exampleBalance', {
        balance: formatAmount(account.equityUsd)
      })
    : t('risk.summary.balance', { balance: formatUsd(account.equityUsd) });
};

export const RiskSummary = ({ account, figures }) => {
  const { t } = useTranslation();
  const amounts = figures && {
    largestOrder: formatAmount(figures.largestOrderUsd),
    stopLoss: t('risk.summary.about', {
      amount: formatAmount(figures.stopLossUsd)
    }),
    dailyHalt: formatAmount(-figures.dailyHaltUsd)
  };

  return (
    <View className="gap-1.5 rounded-card bg-primary-tint p-3.5">
      <View className="flex-row flex-wrap gap-x-3 gap-y-2">
        {['largestOrder', 'stopLoss', 'dailyHalt'].map(name => (
          <Stat
            key={name}
            label={t(`risk.summary.${name}`)}
            value={amounts?.[name] ?? MISSING_VALUE}
            className="grow"
          />
        ))}
      </View>
      <Text variant="caption" tone="secondary">
        {describeBasis(account, figures, t)}
      </Text>
    </View>
  );
};
