import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BotPicker } from './BotPicker';
import { ComparisonTable } from './ComparisonTable';
import { Differences } from './Differences';
import { RoiPanel } from './RoiPanel';
import { buildResultRows, MAX_BOT_COUNT, parseBotIds } from './comparisonRows';
import { useComparison } from '../../api/arena';
import {
  Button,
  EmptyState,
  QueryState,
  Screen,
  SectionHeader,
  Skeleton,
  SkeletonRows,
  useIsWide
} from '../../components';
import { PeriodControl } from '../leaderboard/PeriodControl';

const Comparison = ({ comparison, onRemove }) => {
  const { t } = useTranslation();
  const { bots } = comparison;
  return (
    <>
      <RoiPanel comparison={comparison} onRemove={onRemove} />
      <SectionHeader
        title={t('compare.results')}
        hint={t('compare.resultsHint')}
      />
      <ComparisonTable bots={bots} rows={buildResultRows(bots)} />
      {bots.length > 1 && <Differences bots={bots} />}
    </>
  );
};

/** The chosen bots are the `botIds` parameter, so that the page's address keeps them. */
export const CompareScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [period, setPeriod] = useState('30d');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const botIds = parseBotIds(route.params?.botIds);
  const query = useComparison(botIds, period);
  const hasBots = botIds.length > 0;
  const hasMissingBot = query.error?.status === 404;

  const setBotIds = ids =>
    navigation.setParams({ botIds: ids.join(',') || undefined });
  const removeBot = botId => setBotIds(botIds.filter(id => id !== botId));
  const toggleBot = botId =>
    botIds.includes(botId) ? removeBot(botId) : setBotIds([...botIds, botId]);

  const changeButton = hasBots && (
    <Button
      variant="secondary"
      size={isWide ? 'medium' : 'large'}
      icon={hasMissingBot ? 'rotate-ccw' : 'plus'}
      label={t(hasMissingBot ? 'compare.startOver' : 'compare.change')}
      className={isWide ? undefined : 'flex-1'}
      onPress={() => (hasMissingBot ? setBotIds([]) : setIsPickerOpen(true))}
    />
  );

  return (
    <Screen
      title={t('compare.title')}
      subtitle={t('compare.subtitle', { count: MAX_BOT_COUNT })}
      maxWidth={1080}
      right={isWide && changeButton}
      footer={!isWide && changeButton}
      header={
        hasBots && (
          <PeriodControl
            value={period}
            className={isWide && 'w-64'}
            onChange={setPeriod}
          />
        )
      }
      onRefresh={hasBots ? query.refetch : undefined}
    >
      {hasBots ? (
        <QueryState
          query={query}
          skeleton={
            <>
              <Skeleton className="h-56 rounded-card" />
              <SkeletonRows rowCount={botIds.length + 1} />
            </>
          }
        >
          {data => <Comparison comparison={data} onRemove={removeBot} />}
        </QueryState>
      ) : (
        <EmptyState
          icon="columns"
          title={t('compare.empty.title')}
          message={t('compare.empty.message')}
        >
          <Button
            icon="plus"
            label={t('compare.choose')}
            onPress={() => setIsPickerOpen(true)}
          />
        </EmptyState>
      )}
      <BotPicker
        {...{ period, botIds }}
        isOpen={isPickerOpen}
        onToggle={toggleBot}
        onClose={() => setIsPickerOpen(false)}
      />
    </Screen>
  );
};
