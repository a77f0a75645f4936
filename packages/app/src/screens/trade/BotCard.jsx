import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { BotStateBadge } from './BotStateBadge';
import { CaptionedFigure } from './CaptionedFigure';
import { HostLabel } from './HostLabel';
import { StartStopButton } from './controls/StartStopButton';
import { useIsStartBlocked } from './controls/useIsStartBlocked';
import {
  Avatar,
  Card,
  Sparkline,
  Text,
  Touchable,
  useHasLargeText
} from '../../components';
import { useHasSparklineRoom } from '../../components/charts/useHasSparklineRoom';
import {
  formatRelativeTime,
  formatSignedShortUsd,
  joinDetails,
  useNow
} from '../../format';
import { describeSignedValue } from '../../theme/classes';
import { getDecisionTitle } from '../decision/describeDecision';
import { SilentHostBanner } from '../hosts/SilentHostBanner';

// A component of its own, so that only this text renders as time passes.
const ActivityText = ({ bot, summary, isBlocked }) => {
  const { t } = useTranslation();
  const now = useNow();
  if (bot.state === 'draft') return t('trade.draftHint');
  if (isBlocked) return t('trade.haltedHint');
  if (bot.state !== 'haltedByLimit' && bot.stateReason) return bot.stateReason;
  if (!summary) return null;
  const { lastDecision } = summary;
  if (!lastDecision) return t('trade.noDecision');
  return joinDetails([
    getDecisionTitle(lastDecision),
    formatRelativeTime(lastDecision.at, now)
  ]);
};

/** `summary` is the bot's entry in the overview, if that has loaded. */
export const BotCard = ({
  bot,
  summary,
  sparkline = [],
  isSelected,
  onOpen
}) => {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const isBlocked = useIsStartBlocked(summary?.dailyLoss);
  const hasResults = Boolean(summary) && bot.state !== 'draft';
  const hasSparkline =
    useHasSparklineRoom() && hasResults && sparkline.length > 1;
  const todayPnl = hasResults && (
    <CaptionedFigure
      {...describeSignedValue(summary.todayPnlUsd, formatSignedShortUsd)}
      caption={t('trade.today')}
    />
  );

  // The whole card opens the bot; keyboards and screen readers use the button at its top.
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      className="mb-3 web:outline-none"
      onPress={onOpen}
    >
      <Card
        className={
          isSelected ? 'gap-2 border-2 border-primary p-[13px]' : 'gap-2'
        }
      >
        <Touchable
          aria-current={isSelected}
          className="min-h-11 flex-row items-center gap-2.5 rounded-control"
          onPress={onOpen}
        >
          <Avatar name={bot.name} />
          <View className="flex-1">
            <Text weight="semibold" numberOfLines={1}>
              {bot.name}
            </Text>
            <Text variant="small" tone="secondary" numberOfLines={1}>
              {bot.modelName ?? t('trade.noModel')}
            </Text>
            {hasLargeText && todayPnl}
          </View>
          {hasSparkline && <Sparkline values={sparkline} />}
          {!hasLargeText && todayPnl}
        </Touchable>
        <View
          className={hasLargeText ? 'gap-2' : 'flex-row items-center gap-2'}
        >
          <View className={hasLargeText ? 'gap-1' : 'flex-1 gap-1'}>
            <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
              <BotStateBadge bot={bot} />
              <HostLabel bot={bot} />
            </View>
            <Text
              variant="caption"
              tone="secondary"
              numberOfLines={hasLargeText ? 4 : 2}
            >
              <ActivityText {...{ bot, summary, isBlocked }} />
            </Text>
          </View>
          <StartStopButton
            bot={bot}
            positionCount={summary?.openPositionCount}
            isBlocked={isBlocked}
            stopVariant="secondary"
            size="medium"
          />
        </View>
        <SilentHostBanner bot={bot} />
      </Card>
    </Pressable>
  );
};
