import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { mergeClasses } from '../theme/classes';

/** With `isSelected` it is a checkbox; without, a compact button. */
export const Chip = ({
  label,
  icon,
  trailingIcon,
  isSelected,
  className,
  ...props
}) => {
  const tone = isSelected ? 'primary' : 'foreground';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      hitSlop={4}
      className={mergeClasses(
        'min-h-9 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-control border px-3',
        isSelected
          ? 'border-primary bg-primary-tint'
          : 'border-border bg-surface',
        className
      )}
      {...props}
    >
      {icon && <Icon name={icon} size={15} tone={tone} />}
      <Text variant="small" weight="medium" tone={tone} className="shrink">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={15} tone={tone} />}
    </Touchable>
  );
};
