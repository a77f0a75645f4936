import moment from 'moment';
import { View } from 'react-native';

import {
  Badge,
  Icon,
  IconCircle,
  Text,
  Touchable,
  useHasLargeText
} from '../../../components';
import { formatDate, formatTime, joinDetails } from '../../../format';
import { mergeClasses, ROW_STATE_CLASSES } from '../../../theme/classes';
import {
  describeRealizedPnl,
  getDecisionBadge,
  getDecisionDescription,
  getDecisionIcon,
  getDecisionTitle
} from '../../decision/describeDecision';

const RowTime = ({ at, isInline }) => {
  // moment parses a Date much faster than an ISO string.
  const time = new Date(at);
  const parts = moment().isSame(time, 'day')
    ? [formatTime(time)]
    : [formatDate(time), formatTime(time)];
  return (
    <Text
      variant="caption"
      tone="secondary"
      className={!isInline && 'self-start pt-0.5 text-right'}
    >
      {parts.join(isInline ? ', ' : '\n')}
    </Text>
  );
};

/** With large text, the time moves under `children` and the icon is omitted, to leave them the width. */
const TimedRow = ({ at, icon, className, children, ...props }) => {
  const hasLargeText = useHasLargeText();
  const time = <RowTime at={at} isInline={hasLargeText} />;
  return (
    <Touchable
      className={mergeClasses(
        'flex-row items-center gap-2.5 px-3.5 py-3',
        ROW_STATE_CLASSES,
        className
      )}
      {...props}
    >
      {icon && !hasLargeText && <IconCircle {...icon} />}
      <View className="flex-1">
        {children}
        {hasLargeText && time}
      </View>
      {!hasLargeText && time}
    </Touchable>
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
    <TimedRow
      at={decision.at}
      icon={getDecisionIcon(decision)}
      aria-expanded={isRun ? isExpanded : undefined}
      onPress={() => onPress(decision)}
    >
      <View
        className={mergeClasses(
          'flex-row items-center gap-x-1.5',
          !isRun && 'flex-wrap'
        )}
      >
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
    </TimedRow>
  );
};

/** One hold of an expanded run, indented under it. */
export const HoldRow = ({ decision, onPress }) => (
  <TimedRow
    at={decision.at}
    className="min-h-11 pl-14"
    onPress={() => onPress(decision)}
  >
    <Text variant="small" numberOfLines={2}>
      {decision.summary || getDecisionTitle(decision)}
    </Text>
  </TimedRow>
);
