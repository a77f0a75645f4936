import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar, Text } from '../../components';

export const SetupProgress = ({
  checklist: { steps, doneCount, nextStep }
}) => {
  const { t } = useTranslation();
  const title = t(nextStep ? 'setup.progressTitle' : 'setup.completeTitle');
  return (
    <View className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text weight="semibold" className="shrink">
          {title}
        </Text>
        <Text variant="small" tone="secondary">
          {t('setup.progress', { doneCount, stepCount: steps.length })}
        </Text>
      </View>
      <ProgressBar
        label={title}
        value={doneCount}
        max={steps.length}
        tone={nextStep ? 'primary' : 'gain'}
      />
    </View>
  );
};
