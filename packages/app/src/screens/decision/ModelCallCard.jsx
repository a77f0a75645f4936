import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatLatency, formatModelCost } from './describeDecision';
import { ListCard, SectionHeader, Text } from '../../components';
import { formatNumber, formatUsd } from '../../format';

const listCallDetails = (decision, t) => {
  const { model, servedModel, latencyMs, inputTokens, outputTokens, costUsd } =
    decision;
  const hasUsage = inputTokens != null;
  return Object.entries({
    requested: model !== servedModel && model,
    served: servedModel,
    responseTime: latencyMs != null && formatLatency(latencyMs),
    tokens:
      hasUsage &&
      t('decision.call.tokenCounts', {
        input: formatNumber(inputTokens),
        output: formatNumber(outputTokens)
      }),
    modelCost:
      hasUsage &&
      (costUsd == null
        ? t('decision.call.unknownCost')
        : formatModelCost(costUsd)),
    fees: decision.feesUsd > 0 && formatUsd(decision.feesUsd)
  }).filter(([, value]) => value);
};

/** Renders nothing for an entry that involved no model. */
export const ModelCallCard = ({ decision }) => {
  const { t } = useTranslation();
  if (!decision.model) return null;

  return (
    <>
      <SectionHeader title={t('decision.call.title')} />
      <ListCard>
        {listCallDetails(decision, t).map(([name, value]) => (
          <View key={name} accessible className="flex-row gap-3 px-3.5 py-2.5">
            <Text variant="small" tone="secondary" className="max-w-[50%]">
              {t(`decision.call.${name}`)}
            </Text>
            <Text variant="small" className="flex-1 text-right">
              {value}
            </Text>
          </View>
        ))}
      </ListCard>
    </>
  );
};
