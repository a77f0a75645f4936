import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useHasLargeText';
import { playSelectionHaptic } from '../platform/haptics';
import { mergeClasses } from '../theme/classes';

/** `options` are `{value, label}`; `label` names the group for screen readers. */
export const SegmentedControl = ({
  label,
  options,
  value,
  onChange,
  className
}) => {
  const hasLargeText = useHasLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={mergeClasses(
        'flex-row rounded-control bg-fill p-0.5',
        hasLargeText && 'flex-wrap',
        className
      )}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: 6, bottom: 6 }}
            className={mergeClasses(
              'min-h-8 min-w-11 items-center justify-center rounded-[7px] border px-1',
              hasLargeText ? 'grow' : 'flex-1',
              isSelected ? 'border-border bg-surface' : 'border-transparent'
            )}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
          >
            <Text
              variant="small"
              weight={isSelected ? 'semibold' : 'medium'}
              tone={isSelected ? 'foreground' : 'secondary'}
              className="text-center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};
