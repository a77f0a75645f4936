import { useTranslation } from 'react-i18next';

import { ValueRow } from './ValueRow';
import { formatLatency, formatModelCost } from './describeDecision';
import { ListCard, SectionHeader } from '../../components';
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
          <ValueRow
            key={name}
            label={t(`decision.call.${name}`)}
            value={value}
          />
        ))}
      </ListCard>
    </>
  );
};
