import { View } from 'react-native';

import { Text } from './Text';
import { mergeClasses } from '../theme/classes';

/** The label, hint, help text and error around any input. `isCompact` gives the quieter label of a grid. */
export const Field = ({
  label,
  hint,
  help,
  error,
  isCompact = false,
  className,
  children
}) => (
  <View className={mergeClasses('gap-1.5', className)}>
    {Boolean(label) && (
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text
          className="shrink"
          {...(isCompact
            ? { variant: 'caption', tone: 'secondary' }
            : { variant: 'small', weight: 'semibold' })}
        >
          {label}
        </Text>
        {Boolean(hint) && (
          <Text variant="caption" tone="secondary" className="shrink">
            {hint}
          </Text>
        )}
      </View>
    )}
    {children}
    {Boolean(error) && (
      <Text role="alert" aria-live="polite" variant="small" tone="loss">
        {error}
      </Text>
    )}
    {Boolean(help) && !error && (
      <Text variant="caption" tone="secondary">
        {help}
      </Text>
    )}
  </View>
);
