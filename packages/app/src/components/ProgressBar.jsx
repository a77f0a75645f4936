import { View } from 'react-native';

import { mergeClasses, SOLID_CLASSES } from '../theme/classes';

/** `label` is what a screen reader announces. */
export const ProgressBar = ({
  label,
  value,
  max = 1,
  tone = 'primary',
  className
}) => {
  const percent =
    max > 0 ? Math.round(Math.min(Math.max(value / max, 0), 1) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={mergeClasses(
        'h-1.5 overflow-hidden rounded-full bg-fill',
        className
      )}
    >
      <View
        className={mergeClasses('h-full rounded-full', SOLID_CLASSES[tone])}
        style={{ width: `${percent}%` }}
      />
    </View>
  );
};
