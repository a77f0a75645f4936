import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  describeLatency,
  estimateDailyCost,
  formatDailyCost
} from './modelChoices';
import { RadioRow, Text, useHasLargeText } from '../../../components';
import { MISSING_VALUE } from '../../../format';

/** `usage` is the result of `useModelUsage`. */
export const ModelRow = ({ model, usage, isSelected, onSelect }) => {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const costUsd = estimateDailyCost(model.price, usage);
  const costText = costUsd === null ? MISSING_VALUE : formatDailyCost(costUsd);

  return (
    <RadioRow
      title={model.name}
      subtitle={describeLatency(model)}
      isSelected={isSelected}
      className="py-2.5"
      detail={
        <View
          className={
            hasLargeText
              ? 'flex-row flex-wrap items-baseline gap-x-2'
              : 'items-end'
          }
        >
          <Text
            weight="semibold"
            tone={model.price ? 'foreground' : 'secondary'}
          >
            {model.price ? costText : t('modelChoice.unknownCost')}
          </Text>
          <Text variant="caption" tone="secondary">
            {t(model.price ? 'modelChoice.perDay' : 'modelChoice.noPrice')}
          </Text>
        </View>
      }
      onPress={() => onSelect(model.id)}
    />
  );
};
