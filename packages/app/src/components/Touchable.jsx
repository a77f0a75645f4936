import { Pressable } from 'react-native';

import { mergeClasses } from '../theme/classes';

// On a phone, nativewind remounts a component that gains a state class later, so these are constant.
// Hover darkens, because a lower opacity would take text below the contrast of WCAG AA.
const STATE_CLASSES =
  'web:hover:brightness-95 active:opacity-60 web:outline-2 web:-outline-offset-2 web:outline-primary web:focus-visible:outline';
// A browser ignores `hitSlop`. There, a pseudo-element extends the target to 44 px.
const HIT_AREA_CLASSES =
  "web:before:absolute web:before:inset-[min(0px,50%_-_22px)] web:before:content-['']";

/** The base of every control: pressed, hover, keyboard focus and disabled states. */
export const Touchable = ({
  role = 'button',
  disabled = false,
  hitSlop,
  className,
  ...props
}) => (
  <Pressable
    role={role}
    disabled={disabled}
    hitSlop={hitSlop}
    className={mergeClasses(
      STATE_CLASSES,
      hitSlop && HIT_AREA_CLASSES,
      className,
      disabled && 'opacity-45'
    )}
    {...props}
  />
);
