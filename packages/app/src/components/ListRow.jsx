import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useHasLargeText';
import { mergeClasses, ROW_STATE_CLASSES } from '../theme/classes';

/**
 * `left`, `badge` (beside the title), `detail` and `right` take elements; `value` is text before the
 * chevron. `detail`, for a status or figures, precedes `right`, or with large text follows the subtitle.
 */
export const ListRow = ({
  title,
  subtitle,
  icon,
  iconTone = 'secondary',
  tone,
  titleWeight = subtitle ? 'semibold' : 'normal',
  left,
  badge,
  value,
  detail,
  right,
  onPress,
  hasChevron = Boolean(onPress),
  className,
  ...props
}) => {
  const Container = onPress ? Touchable : View;
  const hasLargeText = useHasLargeText();
  // Beside a lone title, a value that does not fit moves below it instead of squeezing both.
  const isValueInline = value != null && !subtitle && !badge;
  return (
    <Container
      className={mergeClasses(
        'min-h-12 flex-row items-center gap-2.5 px-3.5 py-3',
        onPress && ROW_STATE_CLASSES,
        className
      )}
      {...(onPress && { onPress })}
      {...props}
    >
      {left}
      {icon && <Icon name={icon} tone={tone ?? iconTone} />}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <Text
            weight={titleWeight}
            tone={tone}
            className={mergeClasses(
              'max-w-full shrink',
              isValueInline && 'grow'
            )}
          >
            {title}
          </Text>
          {badge}
          {isValueInline && (
            <Text
              variant="small"
              tone="secondary"
              numberOfLines={2}
              className="max-w-full"
            >
              {value}
            </Text>
          )}
        </View>
        {Boolean(subtitle) && (
          <Text variant="small" tone="secondary">
            {subtitle}
          </Text>
        )}
        {hasLargeText && Boolean(detail) && (
          <View className="mt-1 max-w-full self-start">{detail}</View>
        )}
      </View>
      {value != null && !isValueInline && (
        <Text
          variant="small"
          tone="secondary"
          numberOfLines={2}
          className="max-w-[50%] text-right"
        >
          {value}
        </Text>
      )}
      {!hasLargeText && detail}
      {right}
      {hasChevron && <Icon name="chevron-right" tone="secondary" />}
    </Container>
  );
};
