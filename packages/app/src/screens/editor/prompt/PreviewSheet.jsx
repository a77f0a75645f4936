import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePreview } from '../../../api/preview';
import {
  Banner,
  QueryState,
  Sheet,
  Skeleton,
  SkeletonParagraphs,
  Stat
} from '../../../components';
import { formatNumber, formatUsd } from '../../../format';
import { VerbatimText } from '../../decision/VerbatimText';
import { useEditor } from '../EditorContext';
import { previewSchema } from '../form/botSchema';

const PreviewContent = ({ preview, hasModel }) => {
  const { t } = useTranslation();
  const formatCost = cost =>
    cost === null
      ? t('editor.preview.unknown')
      : formatUsd(cost, { decimals: cost < 0.1 ? 4 : 2 });

  return (
    <>
      <View className="flex-row flex-wrap justify-between gap-3 rounded-card bg-primary-tint p-3.5">
        <Stat
          label={t('editor.preview.tokens')}
          value={t('editor.preview.about', {
            value: formatNumber(preview.estimatedInputTokens)
          })}
        />
        <Stat
          label={t('editor.preview.costPerDecision')}
          value={formatCost(preview.estimatedCostUsd)}
        />
        <Stat
          label={t('editor.preview.costPerDay')}
          value={formatCost(preview.estimatedDailyCostUsd)}
        />
      </View>
      {!hasModel && (
        <Banner tone="secondary" message={t('editor.preview.noModel')} />
      )}
      {preview.exampleBalanceUsd !== null && (
        <Banner
          tone="secondary"
          message={t('editor.preview.exampleBalance', {
            balance: formatUsd(preview.exampleBalanceUsd, { decimals: 0 })
          })}
        />
      )}
      <VerbatimText text={preview.modelInput} />
    </>
  );
};

const PreviewSkeleton = () => (
  <>
    <Skeleton className="h-16 rounded-card" />
    <SkeletonParagraphs paragraphCount={4} />
  </>
);

export const PreviewSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const { botId } = useEditor();
  const { getValues } = useFormContext();
  const [{ data: settings, error }] = useState(() =>
    previewSchema.safeParse(getValues())
  );
  const query = usePreview(botId, settings, { enabled: !error, gcTime: 0 });
  const [issue] = error?.issues ?? [];

  return (
    <Sheet
      isOpen
      isTall
      title={t('editor.preview.title')}
      subtitle={t('editor.preview.subtitle')}
      onClose={onClose}
    >
      {issue ? (
        <Banner
          tone="warning"
          title={t('editor.preview.fixFirst', {
            label: t(`editor.fields.${issue.path[0]}`)
          })}
          message={issue.message}
        />
      ) : (
        <QueryState isCompact query={query} skeleton={<PreviewSkeleton />}>
          {preview => (
            <PreviewContent
              preview={preview}
              hasModel={Boolean(settings.model)}
            />
          )}
        </QueryState>
      )}
    </Sheet>
  );
};
