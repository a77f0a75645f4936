import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  describeHeadline,
  describeMeasures,
  getModelName
} from './describeRow';
import {
  Avatar,
  Badge,
  Card,
  EquityChart,
  Text,
  useIsWide
} from '../../components';
import { joinDetails } from '../../format';

export const LeaderCard = ({ row, sort, onOpen }) => {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [headline, detail] = describeHeadline(row, sort);
  const { trades, age } = describeMeasures(row);
  const points = useMemo(
    () => row.sparkline.map((value, index) => ({ at: index, value })),
    [row.sparkline]
  );

  return (
    <Card
      className={isWide ? 'flex-row items-center gap-8 p-5' : 'gap-1'}
      onPress={() => onOpen(row.botId)}
    >
      <View className={isWide ? 'w-96 gap-3' : 'gap-1.5'}>
        <View className="flex-row items-center gap-2.5">
          <Avatar name={row.botName} />
          <View className="flex-1">
            <View className="flex-row flex-wrap items-center gap-x-2">
              <Text
                weight="semibold"
                numberOfLines={1}
                className={isWide ? 'max-w-[75%]' : 'shrink grow basis-32'}
              >
                {row.botName}
              </Text>
              <Badge tone="warning" label={t('leaderboard.first')} />
            </View>
            <Text variant="caption" tone="secondary">
              {joinDetails([getModelName(row), trades.text, age.text])}
            </Text>
          </View>
        </View>
        <View className="flex-row flex-wrap items-baseline gap-x-2.5">
          <Text variant="figure" tone={headline.tone}>
            {headline.text}
          </Text>
          <Text variant="small" tone="secondary">
            {detail.text}
          </Text>
          {row.hasLargeDeposits && (
            <Badge tone="warning" label={t('leaderboard.largeDeposits')} />
          )}
        </View>
      </View>
      <View
        aria-hidden
        className={isWide ? 'flex-1' : undefined}
        style={{ pointerEvents: 'none' }}
      >
        <EquityChart
          label={t('leaderboard.chart', { name: row.botName })}
          points={points}
          height={isWide ? 120 : 76}
          backdrop="surface"
        />
      </View>
    </Card>
  );
};
