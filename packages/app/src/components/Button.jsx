import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useHasLargeText';
import { mergeClasses } from '../theme/classes';

const VARIANTS = {
  primary: {
    classes: 'border-primary bg-primary web:outline-offset-2',
    tone: 'onPrimary'
  },
  secondary: { classes: 'border-border bg-surface', tone: 'foreground' },
  danger: { classes: 'border-border bg-surface', tone: 'loss' },
  link: { classes: 'border-transparent px-0', tone: 'primary' }
};

const SIZES = {
  large: { classes: 'min-h-12 gap-2 px-4', textVariant: 'body', iconSize: 17 },
  medium: { classes: 'min-h-11 gap-2 px-4', textVariant: 'body', iconSize: 17 },
  small: {
    classes: 'min-h-9 gap-1.5 px-3',
    textVariant: 'small',
    iconSize: 15,
    hitSlop: 4
  }
};

export const Button = ({
  label,
  icon,
  trailingIcon,
  variant = 'primary',
  size = 'large',
  isLoading = false,
  numberOfLines,
  onPress,
  className,
  ...props
}) => {
  const { classes: variantClasses, tone } = VARIANTS[variant];
  const { classes: sizeClasses, textVariant, iconSize, hitSlop } = SIZES[size];
  // A large label needs the whole width.
  const hasLargeText = useHasLargeText();
  const hasIcon = Boolean(icon) && !isLoading && !hasLargeText;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      hitSlop={hitSlop}
      className={mergeClasses(
        'max-w-full flex-row items-center justify-center rounded-control border py-1.5',
        sizeClasses,
        hasLargeText && 'px-2',
        variantClasses,
        className
      )}
      onPress={() => !isLoading && onPress?.()}
      {...props}
    >
      {isLoading && <Spinner aria-hidden tone={tone} />}
      {hasIcon && <Icon name={icon} size={iconSize} tone={tone} />}
      <Text
        variant={textVariant}
        weight="semibold"
        tone={tone}
        numberOfLines={numberOfLines}
        className="shrink text-center"
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} tone={tone} />}
    </Touchable>
  );
};
