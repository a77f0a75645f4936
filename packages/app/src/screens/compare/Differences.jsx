import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ComparisonTable } from './ComparisonTable';
import { SeriesDot } from './SeriesDot';
import { buildDifferenceRows, SERIES_TONES } from './comparisonRows';
import {
  Icon,
  ListCard,
  SectionHeader,
  Text,
  Touchable
} from '../../components';

const PromptRow = ({ bot, tone }) => {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Touchable
      aria-expanded={isExpanded}
      className="gap-1 p-3.5"
      onPress={() => setIsExpanded(!isExpanded)}
    >
      <View className="flex-row items-center gap-2">
        <SeriesDot tone={tone} />
        <Text weight="semibold" numberOfLines={1} className="flex-1">
          {bot.name}
        </Text>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          tone="secondary"
        />
      </View>
      <Text variant="small" numberOfLines={isExpanded ? undefined : 2}>
        {isExpanded ? bot.prompt : bot.prompt.replace(/\s+/g, ' ')}
      </Text>
    </Touchable>
  );
};

export const Differences = ({ bots }) => {
  const { t } = useTranslation();
  const rows = buildDifferenceRows(bots);
  const hasOnePrompt = bots.every(({ prompt }) => prompt === bots[0].prompt);

  return (
    <>
      <SectionHeader title={t('compare.differences')} />
      {rows.length > 0 ? (
        <ComparisonTable bots={bots} rows={rows} />
      ) : (
        <Text tone="secondary">{t('compare.noDifferences')}</Text>
      )}
      <SectionHeader title={t('compare.prompts')} />
      {hasOnePrompt ? (
        <Text tone="secondary">{t('compare.samePrompt')}</Text>
      ) : (
        <ListCard>
          {bots.map((bot, index) => (
            <PromptRow key={bot.id} bot={bot} tone={SERIES_TONES[index]} />
          ))}
        </ListCard>
      )}
    </>
  );
};
