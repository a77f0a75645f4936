import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BotRow, TableHeader, useHasTableLayout } from './BotRow';
import { LeaderCard } from './LeaderCard';
import { InfiniteQueryFooter, loadNextPage } from '../InfiniteQueryFooter';
import { NoPublicBots } from './NoPublicBots';
import { useLeaderboard } from '../../api/arena';
import {
  Button,
  Card,
  EmptyState,
  ListCardItem,
  QueryState,
  Skeleton,
  SkeletonRows,
  Text
} from '../../components';
import { useOpenRoute } from '../../navigation/actions';

const RankingSkeleton = ({ hasLeader }) => (
  <>
    {hasLeader && (
      <Card className="gap-3">
        <Skeleton className="h-9 w-2/3" />
        <Skeleton className="h-8 w-40" />
        <Skeleton className="h-[68px]" />
      </Card>
    )}
    <SkeletonRows rowCount={6} />
  </>
);

const NoMatch = ({ onClear }) => {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      tone="secondary"
      title={t('leaderboard.noMatch.title')}
      message={t('leaderboard.noMatch.message')}
    >
      <Button
        variant="secondary"
        label={t('leaderboard.noMatch.action')}
        onPress={onClear}
      />
    </EmptyState>
  );
};

const RankingFooter = ({ query }) => {
  const { t } = useTranslation();
  if (!query.data?.length) return null;
  return (
    <>
      <InfiniteQueryFooter query={query} />
      <View className="gap-1.5 px-1 pt-3">
        {query.data.some(row => row.hasLargeDeposits) && (
          <Text variant="caption" tone="secondary">
            {t('leaderboard.largeDepositsNote')}
          </Text>
        )}
        <Text variant="caption" tone="secondary">
          {t('leaderboard.note')}
        </Text>
      </View>
    </>
  );
};

/** The Bots view, as the `children`, `list` and `onRefresh` props of a Screen. */
export const useBotRanking = ({
  params,
  isActive,
  onChangeSort,
  onClearFilters
}) => {
  const hasTableLayout = useHasTableLayout();
  const openRoute = useOpenRoute();
  const query = useLeaderboard(params, { enabled: isActive });
  const onOpen = useCallback(
    botId => openRoute('PublicProfile', { botId }),
    [openRoute]
  );

  const { sort } = params;
  // A position among filtered rows is not a rank.
  const isRanked = !params.search && !params.model;
  const rows = query.data?.slice(isRanked ? 1 : 0) ?? [];

  const renderHeader = ([leader]) => {
    if (!leader)
      return isRanked ? <NoPublicBots /> : <NoMatch onClear={onClearFilters} />;
    return (
      <>
        {isRanked && <LeaderCard row={leader} {...{ sort, onOpen }} />}
        {hasTableLayout && rows.length > 0 && (
          <TableHeader {...{ sort, onChangeSort }} />
        )}
      </>
    );
  };

  return {
    onRefresh: query.refetch,
    children: (
      <QueryState
        query={query}
        skeleton={<RankingSkeleton hasLeader={isRanked} />}
      >
        {renderHeader}
      </QueryState>
    ),
    list: {
      data: rows,
      keyExtractor: row => row.botId,
      renderItem: ({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === rows.length - 1}>
          <BotRow
            row={item}
            rank={isRanked ? index + 2 : undefined}
            {...{ sort, onOpen }}
          />
        </ListCardItem>
      ),
      ListFooterComponent: <RankingFooter query={query} />,
      onEndReached: () => loadNextPage(query)
    }
  };
};
