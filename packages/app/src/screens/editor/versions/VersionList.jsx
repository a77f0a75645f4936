import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useBotVersions, useVersionResults } from '../../../api/bots';
import {
  Badge,
  Icon,
  ListCardItem,
  QueryState,
  Screen,
  SignedAmount,
  SkeletonRows,
  Text,
  Touchable
} from '../../../components';
import { formatDateTime, formatNumber, joinDetails } from '../../../format';
import { InfiniteQueryFooter, loadNextPage } from '../../InfiniteQueryFooter';
import { findChangedFields } from '../form/formValues';

const VersionRow = ({
  version,
  previousVersion,
  result,
  isCurrent,
  onPress
}) => {
  const { t } = useTranslation();
  const changedLabels =
    previousVersion &&
    findChangedFields(previousVersion, version).map(name =>
      t(`editor.fields.${name}`)
    );
  const summary =
    version.version === 1 ? t('versions.first') : changedLabels?.join(', ');
  const counts = result
    ? [
        t('versions.decisionCount', {
          count: result.decisionCount,
          value: formatNumber(result.decisionCount)
        }),
        t('versions.tradeCount', {
          count: result.tradeCount,
          value: formatNumber(result.tradeCount)
        })
      ]
    : [];

  return (
    <Touchable
      className="flex-row items-center gap-2 px-3.5 py-3"
      onPress={onPress}
    >
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <Text weight="semibold">
            {t('versions.version', { version: version.version })}
          </Text>
          {isCurrent && <Badge tone="primary" label={t('versions.current')} />}
          {result?.tradeCount > 0 && (
            <SignedAmount value={result.pnlUsd} className="ml-auto" />
          )}
        </View>
        {Boolean(summary) && (
          <Text variant="small" numberOfLines={2}>
            {summary}
          </Text>
        )}
        <Text variant="caption" tone="secondary">
          {joinDetails([formatDateTime(version.createdAt), ...counts])}
        </Text>
      </View>
      <Icon name="chevron-right" tone="secondary" />
    </Touchable>
  );
};

export const VersionList = ({ botId, onOpen }) => {
  const { t } = useTranslation();
  const query = useBotVersions(botId);
  const resultsQuery = useVersionResults(botId);
  const versions = query.data ?? [];

  const renderItem = ({ item, index }) => (
    <ListCardItem isFirst={index === 0} isLast={index === versions.length - 1}>
      <VersionRow
        version={item}
        previousVersion={versions[index + 1]}
        result={resultsQuery.data?.find(
          result => result.version === item.version
        )}
        isCurrent={index === 0}
        onPress={() => onOpen(item.version)}
      />
    </ListCardItem>
  );

  return (
    <Screen
      title={t('versions.title')}
      subtitle={versions[0]?.name}
      list={{
        data: versions,
        renderItem,
        keyExtractor: item => String(item.version),
        onEndReached: () => loadNextPage(query),
        ListFooterComponent: <InfiniteQueryFooter query={query} />
      }}
      onRefresh={() => Promise.all([query.refetch(), resultsQuery.refetch()])}
    >
      <QueryState query={query} skeleton={<SkeletonRows rowCount={5} />}>
        {() => (
          <Text variant="small" tone="secondary">
            {t('versions.intro')}
          </Text>
        )}
      </QueryState>
    </Screen>
  );
};
