import { View } from 'react-native';

import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { mergeClasses } from '../theme/classes';

/** `children` are the next actions. */
export const EmptyState = ({
  icon,
  tone = 'primary',
  title,
  message,
  isCompact = false,
  className,
  children
}) => (
  <View
    className={mergeClasses(
      'w-full max-w-md items-center gap-2 self-center',
      isCompact ? 'py-5' : 'py-12',
      className
    )}
  >
    <IconCircle icon={icon} tone={tone} size={isCompact ? 48 : 88} />
    <Text
      role="heading"
      aria-level={2}
      variant={isCompact ? 'heading' : 'subtitle'}
      className="mt-1.5 text-center"
    >
      {title}
    </Text>
    {Boolean(message) && (
      <Text
        variant={isCompact ? 'small' : 'body'}
        tone="secondary"
        className="px-4 text-center"
      >
        {message}
      </Text>
    )}
    {Boolean(children) && (
      <View className="mt-4 gap-3 self-stretch">{children}</View>
    )}
  </View>
);
