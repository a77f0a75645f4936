import { View } from 'react-native';
import SelectDropdown from 'react-native-select-dropdown';

import { Field } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { labelDropdown } from './labelDropdown';
import { useHasLargeText } from './useHasLargeText';
import { useTheme } from '../theme/useTheme';

// The dropdown copies these rows' props onto its own touchable, which ignores `className` and `role`.
const ROW_STYLE = {
  minHeight: 46,
  flexDirection: 'row',
  alignItems: 'center',
  gap: 8,
  paddingHorizontal: 12
};
// The dropdown opens upwards when this height does not fit below. Half a row shows that it scrolls.
const MAX_VISIBLE_ROW_COUNT = 6.5;
const FRAME_STYLE = { borderWidth: 1, borderTopWidth: 1, borderRadius: 8 };

const OptionLabel = ({ option, tone }) => (
  <Text weight="medium" tone={tone} numberOfLines={1} className="flex-1">
    {option.label}
    {Boolean(option.detail) && <Text tone="secondary"> {option.detail}</Text>}
  </Text>
);

/**
 * `options` are `{value, label, detail?}`. `right` is an element before the chevron, which
 * large text hides. Takes Field's props.
 */
export const Select = ({
  options,
  value,
  onChange,
  placeholder,
  icon,
  right,
  disabled,
  ...fieldProps
}) => {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const selected = options.find(option => option.value === value);
  const frameStyle = {
    ...FRAME_STYLE,
    borderColor: colors.border,
    backgroundColor: colors.surface
  };

  const renderButton = (_, isOpen) => (
    <View
      accessibilityRole="button"
      aria-expanded={isOpen}
      aria-label={[fieldProps.label, selected?.label ?? placeholder]
        .filter(Boolean)
        .join(': ')}
      style={[
        ROW_STYLE,
        frameStyle,
        isOpen && { borderColor: colors.primary },
        fieldProps.error && { borderColor: colors.loss }
      ]}
    >
      {icon && <Icon name={icon} size={16} tone="secondary" />}
      {selected ? (
        <OptionLabel option={selected} />
      ) : (
        <Text tone="secondary" numberOfLines={1} className="flex-1">
          {placeholder}
        </Text>
      )}
      {!hasLargeText && right}
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
    </View>
  );

  const renderItem = option => {
    const isSelected = option.value === value;
    return (
      <View
        ref={node => labelDropdown(node, fieldProps.label ?? selected?.label)}
        accessibilityRole="menuitem"
        style={[
          ROW_STYLE,
          isSelected && { backgroundColor: colors.primaryTint }
        ]}
      >
        <OptionLabel
          option={option}
          tone={isSelected ? 'primary' : 'foreground'}
        />
        {isSelected && <Icon name="check" size={16} tone="primary" />}
      </View>
    );
  };

  return (
    <Field {...fieldProps}>
      <SelectDropdown
        testID="dropdown"
        data={options}
        disabled={disabled}
        disableAutoScroll
        statusBarTranslucent
        dropdownStyle={{
          ...frameStyle,
          borderColor: colors.primary,
          height:
            Math.min(options.length, MAX_VISIBLE_ROW_COUNT) *
              ROW_STYLE.minHeight +
            2
        }}
        dropdownOverlayColor="transparent"
        renderButton={renderButton}
        renderItem={renderItem}
        onSelect={option => onChange(option.value)}
      />
    </Field>
  );
};
