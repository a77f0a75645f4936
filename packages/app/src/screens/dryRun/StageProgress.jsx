import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar, Text } from '../../components';

const STAGES = ['queued', 'readingMarket', 'askingModel', 'checkingLimits'];

export const StageProgress = ({ stage }) => {
  const { t } = useTranslation();
  const step = STAGES.indexOf(stage) + 1;
  const label = t(`decision.stages.${stage}`);
  return (
    <View className="gap-2 rounded-control bg-background p-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text
          role="status"
          variant="small"
          weight="semibold"
          className="shrink"
        >
          {label}
        </Text>
        <Text variant="caption" tone="secondary">
          {t('dryRun.step', { step, count: STAGES.length })}
        </Text>
      </View>
      <ProgressBar
        label={label}
        value={step}
        max={STAGES.length + 1}
        className="bg-border"
      />
    </View>
  );
};
