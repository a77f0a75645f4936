import { View } from 'react-native';

import { Text } from './Text';
import { mergeClasses, SOLID_CLASSES, TINT_CLASSES } from '../theme/classes';

/** In a column, pass `className="self-start"` to keep it from stretching. */
export const Badge = ({
  label,
  tone = 'secondary',
  hasDot = false,
  className
}) => (
  <View
    className={mergeClasses(
      'flex-row items-center gap-1.5 rounded-full px-2 py-[3px]',
      TINT_CLASSES[tone],
      className
    )}
  >
    {hasDot && (
      <View
        className={mergeClasses(
          'h-1.5 w-1.5 rounded-full',
          SOLID_CLASSES[tone]
        )}
      />
    )}
    <Text
      variant="caption"
      weight="semibold"
      tone={tone}
      numberOfLines={1}
      className="shrink"
    >
      {label}
    </Text>
  </View>
);
