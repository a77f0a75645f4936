import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AccountSummary } from './AccountSummary';
import { ActivityBanner } from './ActivityBanner';
import { BotCard } from './BotCard';
import { useBots } from '../../api/bots';
import { useExchangeConnection } from '../../api/exchangeConnection';
import { useOverview, useOverviewHistory } from '../../api/results';
import {
  Button,
  Card,
  EmptyState,
  IconButton,
  QueryState,
  Screen,
  Skeleton,
  useIsWide
} from '../../components';
import { useNow } from '../../format';
import { useOpenRoute } from '../../navigation/actions';
import { ExpiryBanner } from '../exchange/ExpiryBanner';
import { NotificationBell } from '../notifications/NotificationBell';
import { SetupProgressCard } from '../setup/SetupProgressCard';

const BotCardSkeleton = () => (
  <Card className="gap-3">
    <View className="flex-row items-center gap-2.5">
      <Skeleton className="h-10 w-10 rounded-full" />
      <View className="flex-1 gap-2">
        <Skeleton className="h-3.5 w-1/2" />
        <Skeleton className="h-3 w-1/3" />
      </View>
    </View>
    <View className="flex-row items-center justify-between">
      <Skeleton className="w-2/5" />
      <Skeleton className="h-11 w-24" />
    </View>
  </Card>
);

const WalletExpiryBanner = () => {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const { data: connection } = useExchangeConnection();
  return (
    <ExpiryBanner
      expiresAt={connection?.apiWalletExpiresAt}
      now={useNow()}
      actionLabel={t('trade.replaceWallet')}
      onAction={() => openRoute('ReplaceApiWallet')}
    />
  );
};

/** The Trade screen on a phone, and its left pane in the wide layout. */
export const BotList = ({ selectedBotId }) => {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const openRoute = useOpenRoute();
  const botsQuery = useBots();
  // The list stays mounted under other screens, where rendering its cards would interrupt scrolling.
  const isFocused = useIsFocused();
  const overviewQuery = useOverview({ subscribed: isFocused });
  const historyQuery = useOverviewHistory({ subscribed: isFocused });
  const findEntry = (query, bot) =>
    query.data?.bots.find(({ botId }) => botId === bot.id);
  const newBotProps = {
    icon: 'plus',
    label: t('trade.newBot'),
    onPress: () => openRoute('NewBot')
  };
  const copyBotProps = {
    icon: 'copy',
    label: t('trade.copyBot'),
    onPress: () => openRoute('Leaderboard')
  };

  const renderBot = ({ item: bot }) => (
    <BotCard
      bot={bot}
      summary={findEntry(overviewQuery, bot)}
      sparkline={findEntry(historyQuery, bot)?.sparkline}
      isSelected={bot.id === selectedBotId}
      onOpen={() => openRoute('BotDetail', { botId: bot.id })}
    />
  );

  return (
    <Screen
      isLarge
      title={t('trade.title')}
      right={
        <>
          <NotificationBell />
          {botsQuery.data?.length !== 0 && (
            <>
              <IconButton variant="filled" iconSize={18} {...copyBotProps} />
              {isWide ? (
                <Button size="medium" {...newBotProps} />
              ) : (
                <IconButton variant="primary" {...newBotProps} />
              )}
            </>
          )}
        </>
      }
      list={{
        data: botsQuery.data,
        keyExtractor: bot => bot.id,
        renderItem: renderBot,
        // The defaults render 10 cards before the first paint, and then all of them.
        initialNumToRender: 4,
        windowSize: 5
      }}
      onRefresh={() =>
        Promise.all([
          botsQuery.refetch(),
          overviewQuery.refetch(),
          historyQuery.refetch()
        ])
      }
    >
      {!botsQuery.isLoadingError && (
        <AccountSummary
          query={overviewQuery}
          historyQuery={historyQuery}
          hasChart={!isWide}
        />
      )}
      <WalletExpiryBanner />
      <SetupProgressCard />
      <QueryState
        query={botsQuery}
        skeleton={[0, 1, 2].map(index => (
          <BotCardSkeleton key={index} />
        ))}
      >
        {bots =>
          bots.length > 0 ? (
            <ActivityBanner
              bots={bots}
              summaries={overviewQuery.data?.bots ?? []}
            />
          ) : (
            <EmptyState
              icon="activity"
              title={t('trade.empty.title')}
              message={t('trade.empty.message')}
            >
              <Button {...newBotProps} />
              <Button variant="secondary" {...copyBotProps} />
            </EmptyState>
          )
        }
      </QueryState>
    </Screen>
  );
};
