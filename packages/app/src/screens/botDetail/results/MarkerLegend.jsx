import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components';
import { formatSignedUsd } from '../../../format';
import { mergeClasses, SOLID_CLASSES } from '../../../theme/classes';

const TONES = ['gain', 'loss', 'primary'];

const describeMarker = ({ kind, symbol, pnlUsd, version }, t) =>
  kind === 'trade'
    ? t('botDetail.chart.tradeMarker', { symbol, pnl: formatSignedUsd(pnlUsd) })
    : t('botDetail.chart.versionMarker', { version });

/** Explains the chart's dots, or names `activeMarker` while the cursor is on one. */
export const MarkerLegend = ({ markers, activeMarker }) => {
  const { t } = useTranslation();
  const entries = activeMarker
    ? [{ tone: activeMarker.tone, label: describeMarker(activeMarker, t) }]
    : TONES.filter(tone => markers.some(marker => marker.tone === tone)).map(
        tone => ({ tone, label: t(`botDetail.chart.legend.${tone}`) })
      );

  return (
    <View className="flex-row flex-wrap gap-x-3">
      {entries.map(({ tone, label }) => (
        <View key={tone} className="flex-row items-center gap-1.5">
          <View
            className={mergeClasses(
              'h-1.5 w-1.5 rounded-full',
              SOLID_CLASSES[tone]
            )}
          />
          <Text variant="caption" tone="secondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
};
