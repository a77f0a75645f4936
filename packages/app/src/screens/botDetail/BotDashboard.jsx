import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { BotActionBar, BotHeaderActions } from './BotActions';
import { BotFacts } from './BotFacts';
import { BotSubtitle } from './BotSubtitle';
import { StateBanner } from './StateBanner';
import { useBotHistory } from './history/useBotHistory';
import { PositionsSection } from './positions/PositionsSection';
import { LedgerSelect } from './results/LedgerSelect';
import { ResultsSection } from './results/ResultsSection';
import { useBotExposure } from '../../api/results';
import {
  Avatar,
  DataAge,
  Screen,
  SectionHeader,
  useIsWide
} from '../../components';
import { useNow } from '../../format';
import { isStartBlocked } from '../trade/controls/dailyLoss';

// Beside the sidebar and the bot list, a narrower window leaves room for one column only.
const TWO_COLUMN_MIN_WINDOW_WIDTH = 1340;
const SIDE_COLUMN_WIDTH = 320;
const COLUMN_GAP = 16;
const MAIN_COLUMN_STYLE = { marginRight: SIDE_COLUMN_WIDTH + COLUMN_GAP };

/** One virtualized list: the history is its rows, and everything else its header. */
export const BotDashboard = ({ botQuery }) => {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isWide = useIsWide();
  const hasTwoColumns =
    useWindowDimensions().width >= TWO_COLUMN_MIN_WINDOW_WIDTH;
  const now = useNow();
  const [ledgerId, setLedgerId] = useState(null);
  const [sideColumnHeight, setSideColumnHeight] = useState(0);

  const bot = botQuery.data;
  const exposureQuery = useBotExposure(bot.id);
  const isBlocked = isStartBlocked(exposureQuery.data?.dailyLoss, now);
  const controlProps = {
    bot,
    isBlocked,
    positionCount: exposureQuery.data?.positions.length
  };
  const history = useBotHistory({
    botId: bot.id,
    ledgerId,
    columnStyle: hasTwoColumns ? MAIN_COLUMN_STYLE : undefined,
    minHeight: sideColumnHeight
  });
  const positions = <PositionsSection bot={bot} query={exposureQuery} />;

  return (
    <Screen
      title={bot.name}
      subtitle={<BotSubtitle bot={bot} isDetailed={hasTwoColumns} />}
      hasBack={!isWide}
      showsNetworkBanner={!isWide}
      maxWidth={1200}
      left={isWide && <Avatar name={bot.name} size={44} />}
      right={<BotHeaderActions {...controlProps} hasButtons={hasTwoColumns} />}
      footer={!hasTwoColumns && <BotActionBar {...controlProps} />}
      // The side column hangs from the header, beside the rows, and must receive their presses.
      list={{ ...history.list, ListHeaderComponentStyle: { zIndex: 1 } }}
      onRefresh={() =>
        queryClient.refetchQueries({
          type: 'active',
          predicate: ({ meta }) => meta?.botId === bot.id
        })
      }
    >
      <DataAge query={botQuery} />
      <StateBanner bot={bot} isBlocked={isBlocked} />
      <LedgerSelect botId={bot.id} value={ledgerId} onChange={setLedgerId} />
      <ResultsSection
        botId={bot.id}
        ledgerId={ledgerId}
        isExpanded={hasTwoColumns}
      />
      {hasTwoColumns ? (
        <View>
          <View style={MAIN_COLUMN_STYLE}>{history.controls}</View>
          <View
            className="absolute right-0 top-0 gap-3"
            style={{ width: SIDE_COLUMN_WIDTH }}
            onLayout={event =>
              setSideColumnHeight(event.nativeEvent.layout.height)
            }
          >
            <SectionHeader
              title={t('botDetail.positions.title')}
              className="mt-0 min-h-11"
            />
            {positions}
            <BotFacts bot={bot} />
          </View>
        </View>
      ) : (
        <>
          {positions}
          {history.controls}
        </>
      )}
    </Screen>
  );
};
