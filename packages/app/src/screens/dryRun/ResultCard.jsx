import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StageProgress } from './StageProgress';
import {
  Avatar,
  Badge,
  Card,
  Divider,
  Icon,
  Sheet,
  Spinner,
  Text,
  Touchable,
  useHasLargeText
} from '../../components';
import { joinDetails } from '../../format';
import { mergeClasses } from '../../theme/classes';
import { DecisionReport } from '../decision/DecisionReport';
import {
  describeModelCall,
  describePlannedAction,
  describeProposedAction,
  getDecisionBadge,
  getDecisionTitle
} from '../decision/describeDecision';

const listOutcomeLines = (decision, t) => {
  if (decision.failureMessage) return [decision.failureMessage];
  if (!decision.dryRun || decision.action.length === 0)
    return [getDecisionTitle(decision)];
  return decision.action.map(action =>
    action.plan
      ? describePlannedAction(action)
      : t('dryRun.blocked', { action: describeProposedAction(action) })
  );
};

const Outcome = ({ decision }) => {
  const { t } = useTranslation();
  const { failureMessage, nextStep, checks, summary } = decision;
  const limitNotes = checks.map(({ note }) => note).filter(Boolean);

  return (
    <>
      <View
        className={mergeClasses(
          'gap-1 rounded-control px-3 py-2.5',
          failureMessage ? 'bg-loss-tint' : 'bg-fill'
        )}
      >
        {listOutcomeLines(decision, t).map((line, index) => (
          <Text
            key={index}
            variant="small"
            weight="semibold"
            tone={failureMessage ? 'loss' : 'foreground'}
          >
            {line}
          </Text>
        ))}
      </View>
      <View className="flex-row items-center gap-2">
        <Text
          variant="small"
          tone="secondary"
          numberOfLines={4}
          className="flex-1"
        >
          {nextStep || limitNotes.join(' ') || summary}
        </Text>
        <Icon name="chevron-right" tone="secondary" />
      </View>
    </>
  );
};

/** One answer, which opens into its full report. `decision` is undefined until it has loaded. */
export const ResultCard = ({
  title,
  initials,
  caption,
  decision,
  actions,
  onOpenRoute
}) => {
  const [isOpen, setIsOpen] = useState(false);
  const hasLargeText = useHasLargeText();
  const isPending = !decision || decision.status === 'pending';
  const badge = decision && getDecisionBadge(decision);
  const status = isPending ? (
    <Spinner aria-hidden />
  ) : (
    badge && <Badge {...badge} />
  );
  const details = joinDetails([
    caption,
    decision && describeModelCall(decision)
  ]);
  const Container = isPending ? View : Touchable;

  const openRoute = (...target) => {
    setIsOpen(false);
    onOpenRoute(...target);
  };

  return (
    <Card className="overflow-hidden p-0">
      <Container
        className="gap-2.5 p-3.5"
        {...(!isPending && { onPress: () => setIsOpen(true) })}
      >
        <View className="flex-row items-center gap-2.5">
          <Avatar
            name={title}
            initials={initials ?? title[0].toUpperCase()}
            size={32}
          />
          <View className="flex-1">
            <Text weight="semibold" numberOfLines={2}>
              {title}
            </Text>
            {Boolean(details) && (
              <Text variant="caption" tone="secondary">
                {details}
              </Text>
            )}
            {hasLargeText && <View className="mt-1 self-start">{status}</View>}
          </View>
          {!hasLargeText && status}
        </View>
        {isPending ? (
          <StageProgress stage={decision?.stage ?? 'queued'} />
        ) : (
          <Outcome decision={decision} />
        )}
      </Container>
      {actions && !isPending && (
        <>
          <Divider className="mx-3.5" />
          <View className="flex-row items-center justify-between pl-3.5 pr-1">
            {actions}
          </View>
        </>
      )}
      {isOpen && (
        <Sheet
          isOpen
          title={title}
          subtitle={joinDetails([badge?.label, caption])}
          onClose={() => setIsOpen(false)}
        >
          <DecisionReport decision={decision} onOpenRoute={openRoute} />
        </Sheet>
      )}
    </Card>
  );
};
