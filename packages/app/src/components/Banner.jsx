import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { mergeClasses, TINT_CLASSES } from '../theme/classes';

const DEFAULT_ICONS = {
  primary: 'info',
  secondary: 'info',
  gain: 'check-circle',
  warning: 'alert-circle',
  loss: 'alert-triangle'
};

/** `title` is a bold lead-in on the same line as `message`. */
export const Banner = ({
  title,
  message,
  tone = 'primary',
  icon = DEFAULT_ICONS[tone],
  actionLabel,
  onAction,
  className
}) => (
  <View
    role={tone === 'loss' ? 'alert' : 'status'}
    className={mergeClasses(
      'flex-row items-start gap-2 rounded-control px-3 py-2.5',
      TINT_CLASSES[tone],
      className
    )}
  >
    <View className="pt-px">
      <Icon name={icon} size={16} tone={tone} />
    </View>
    {/* An action that would squeeze the message moves below it. */}
    <View className="flex-1 flex-row flex-wrap items-start gap-x-3 gap-y-1">
      <Text variant="small" tone={tone} className="shrink grow basis-40">
        {Boolean(title) && (
          <Text variant="small" weight="semibold" tone={tone}>
            {title}{' '}
          </Text>
        )}
        {message}
      </Text>
      {Boolean(actionLabel) && (
        <Touchable
          className="-mx-3 -my-3 min-h-11 max-w-full justify-center rounded-control px-3"
          onPress={onAction}
        >
          <Text variant="small" weight="semibold" tone={tone}>
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </View>
  </View>
);
