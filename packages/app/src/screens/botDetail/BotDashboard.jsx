import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { BotActionBar, BotHeaderActions } from './BotActions';
import { BotFacts } from './BotFacts';
import { BotSubtitle } from './BotSubtitle';
import { StateBanner } from './StateBanner';
import { OwnerHistoryScreen } from './history/OwnerHistoryScreen';
import { PositionsSection } from './positions/PositionsSection';
import { LedgerSelect } from './results/LedgerSelect';
import { ResultsSection } from './results/ResultsSection';
import { useBotExposure } from '../../api/results';
import { Avatar, DataAge, SectionHeader, useIsWide } from '../../components';
import { useIsStartBlocked } from '../trade/controls/useIsStartBlocked';

export const MAX_DASHBOARD_WIDTH = 1200;
// Beside the sidebar and the bot list, a narrower window leaves room for one column only.
const TWO_COLUMN_MIN_WINDOW_WIDTH = 1280;

export const BotDashboard = ({ botQuery }) => {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const hasTwoColumns =
    useWindowDimensions().width >= TWO_COLUMN_MIN_WINDOW_WIDTH;
  const [ledgerId, setLedgerId] = useState(null);

  const bot = botQuery.data;
  const exposureQuery = useBotExposure(bot.id);
  const isBlocked = useIsStartBlocked(exposureQuery.data?.dailyLoss);
  const controlProps = {
    bot,
    isBlocked,
    positionCount: exposureQuery.data?.positions.length
  };
  const positions = <PositionsSection bot={bot} query={exposureQuery} />;

  return (
    <OwnerHistoryScreen
      botId={bot.id}
      ledgerId={ledgerId}
      title={bot.name}
      subtitle={<BotSubtitle bot={bot} isDetailed={hasTwoColumns} />}
      hasBack={!isWide}
      showsNetworkBanner={!isWide}
      maxWidth={MAX_DASHBOARD_WIDTH}
      left={isWide && <Avatar name={bot.name} size={44} />}
      right={<BotHeaderActions {...controlProps} hasButtons={hasTwoColumns} />}
      footer={!hasTwoColumns && <BotActionBar {...controlProps} />}
      sideColumn={
        hasTwoColumns && (
          <>
            <SectionHeader
              title={t('botDetail.positions.title')}
              className="mt-0 min-h-11 content-center"
            />
            {positions}
            <BotFacts bot={bot} />
          </>
        )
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
      {!hasTwoColumns && positions}
    </OwnerHistoryScreen>
  );
};
