import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { mergeClasses } from '../theme/classes';

const VARIANTS = {
  plain: { classes: '', tone: 'foreground' },
  filled: { classes: 'bg-fill', tone: 'foreground' },
  primary: { classes: 'bg-primary web:outline-offset-2', tone: 'onPrimary' }
};

/** `label` is what a screen reader announces. */
export const IconButton = ({
  icon,
  label,
  variant = 'plain',
  tone,
  iconSize = 20,
  className,
  ...props
}) => (
  <Touchable
    aria-label={label}
    className={mergeClasses(
      'h-11 w-11 items-center justify-center rounded-full',
      VARIANTS[variant].classes,
      className
    )}
    {...props}
  >
    <Icon name={icon} size={iconSize} tone={tone ?? VARIANTS[variant].tone} />
  </Touchable>
);
