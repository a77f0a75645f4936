import { Pressable } from 'react-native';

import { mergeClasses } from '../theme/classes';

// On a phone, nativewind remounts a component that gains a state class later, so these are constant.
// Hover darkens, because a lower opacity would take text below the contrast of WCAG AA.
const STATE_CLASSES =
  'web:hover:brightness-95 active:opacity-60 web:outline-2 web:-outline-offset-2 web:outline-primary web:focus-visible:outline';

/** The base of every control: pressed, hover, keyboard focus and disabled states. */
export const Touchable = ({
  role = 'button',
  disabled = false,
  className,
  ...props
}) => (
  <Pressable
    role={role}
    disabled={disabled}
    className={mergeClasses(STATE_CLASSES, className, disabled && 'opacity-45')}
    {...props}
  />
);
