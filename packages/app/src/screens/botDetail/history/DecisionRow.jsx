import moment from 'moment';
import { View } from 'react-native';

import { Badge, Icon, IconCircle, Text, Touchable } from '../../../components';
import { formatDate, formatTime } from '../../../format';
import { ROW_STATE_CLASSES } from '../../../theme/classes';
import {
  describeRealizedPnl,
  getDecisionBadge,
  getDecisionDescription,
  getDecisionIcon,
  getDecisionTitle,
  joinDetails
} from '../../decision/describeDecision';

const ROW_CLASSES = `flex-row items-center gap-2.5 px-3.5 py-3 ${ROW_STATE_CLASSES}`;

const RowTime = ({ at }) => {
  // moment parses a Date much faster than an ISO string.
  const time = new Date(at);
  return (
    <Text
      variant="caption"
      tone="secondary"
      className="self-start pt-0.5 text-right"
    >
      {moment().isSame(time, 'day')
        ? formatTime(time)
        : `${formatDate(time)}\n${formatTime(time)}`}
    </Text>
  );
};

/** One timeline entry. With `isRun` it stands for a run of holds, which `isExpanded` shows as open. */
export const DecisionRow = ({
  decision,
  isRun = false,
  isExpanded,
  onPress
}) => {
  const badge = getDecisionBadge(decision, { showsAccepted: false });
  const description = getDecisionDescription(decision);

  return (
    <Touchable
      aria-expanded={isRun ? isExpanded : undefined}
      className={ROW_CLASSES}
      onPress={() => onPress(decision)}
    >
      <IconCircle {...getDecisionIcon(decision)} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <Text weight="semibold" className="max-w-full shrink">
            {joinDetails([
              getDecisionTitle(decision, { isCollapsed: isRun }),
              describeRealizedPnl(decision)
            ])}
          </Text>
          {badge && <Badge {...badge} />}
          {isRun && (
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              size={16}
              tone="secondary"
            />
          )}
        </View>
        {Boolean(description) && (
          <Text variant="small" tone="secondary" numberOfLines={2}>
            {description}
          </Text>
        )}
      </View>
      <RowTime at={decision.at} />
    </Touchable>
  );
};

/** One hold of an expanded run, indented under it. */
export const HoldRow = ({ decision, onPress }) => (
  <Touchable
    className={`${ROW_CLASSES} min-h-11 pl-14`}
    onPress={() => onPress(decision)}
  >
    <Text variant="small" numberOfLines={2} className="flex-1">
      {decision.summary || getDecisionTitle(decision)}
    </Text>
    <RowTime at={decision.at} />
  </Touchable>
);
