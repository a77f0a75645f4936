import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { BotStateBadge } from './BotStateBadge';
import { HostLabel } from './HostLabel';
import { StartStopButton } from './controls/StartStopButton';
import { useIsStartBlocked } from './controls/useIsStartBlocked';
import {
  Avatar,
  Card,
  SignedAmount,
  Sparkline,
  Text,
  Touchable
} from '../../components';
import { formatRelativeTime, useNow } from '../../format';
import { getDecisionTitle, joinDetails } from '../decision/describeDecision';
import { SilentHostBanner } from '../hosts/SilentHostBanner';

// On a narrower screen, or with large text, the name needs the sparkline's room.
const SPARKLINE_MIN_WIDTH = 350;

// A component of its own, so that only this text renders as time passes.
const Activity = ({ bot, summary, isBlocked }) => {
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
export const BotCard = ({ bot, summary, isSelected, onOpen }) => {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isBlocked = useIsStartBlocked(summary?.dailyLoss);
  const hasSparkline =
    summary?.sparkline.length > 1 && width / fontScale >= SPARKLINE_MIN_WIDTH;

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
          </View>
          {hasSparkline && <Sparkline values={summary.sparkline} />}
          {summary && bot.state !== 'draft' && (
            <View className="min-w-[68px] items-end">
              <SignedAmount value={summary.todayPnlUsd} />
              <Text variant="caption" tone="secondary">
                {t('trade.today')}
              </Text>
            </View>
          )}
        </Touchable>
        <View className="flex-row items-center gap-2">
          <View className="flex-1 gap-1">
            <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
              <BotStateBadge bot={bot} />
              <HostLabel bot={bot} />
            </View>
            <Text variant="caption" tone="secondary" numberOfLines={2}>
              <Activity {...{ bot, summary, isBlocked }} />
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
