import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar, Text } from '../../../components';
import { formatNumber, formatUsd } from '../../../format';

const WARNING_SHARE = 0.8;

const formatWholeUsd = value => formatUsd(value, { decimals: 0 });

const UsageBar = ({ name, used, limit, format = formatWholeUsd, tone }) => {
  const { t } = useTranslation();
  const label = t(`botDetail.limits.${name}`);
  return (
    <View className="max-w-full grow gap-1">
      <View accessible>
        <Text variant="caption" tone="secondary">
          {label}
        </Text>
        <Text variant="small">
          {t('botDetail.limits.usage', {
            used: format(used),
            limit: format(limit)
          })}
        </Text>
      </View>
      <ProgressBar label={label} value={used} max={limit} tone={tone} />
    </View>
  );
};

const DailyLossBar = ({ dailyLoss: { pnlUsd, limitUsd, isReached } }) => {
  const lossUsd = Math.max(-pnlUsd, 0);
  const tone = lossUsd >= limitUsd * WARNING_SHARE ? 'warning' : 'primary';
  return (
    <UsageBar
      name="dailyLoss"
      used={lossUsd}
      limit={limitUsd}
      tone={isReached ? 'loss' : tone}
    />
  );
};

export const LimitUsage = ({ bot, exposure }) => (
  <View className="flex-row flex-wrap gap-3 px-3.5 py-3">
    <UsageBar
      name="exposure"
      used={exposure.exposureUsd}
      limit={bot.maxExposureUsd}
    />
    {exposure.dailyLoss && <DailyLossBar dailyLoss={exposure.dailyLoss} />}
    <UsageBar
      name="positions"
      used={exposure.positions.length}
      limit={bot.maxOpenPositions}
      format={formatNumber}
    />
  </View>
);
