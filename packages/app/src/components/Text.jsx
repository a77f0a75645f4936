import { useContext } from 'react';
import { Text as NativeText } from 'react-native';

import { MaxFontScaleContext } from './FixedArea';
import { mergeClasses } from '../theme/classes';

const MAX_FONT_SCALES = { figure: 1.4, title: 1.4 };

const VARIANT_CLASSES = {
  figure: 'text-figure font-bold tracking-[-0.8px]',
  title: 'text-title font-bold tracking-[-0.4px]',
  subtitle: 'text-subtitle font-bold',
  heading: 'text-heading font-semibold',
  body: 'text-body font-normal',
  small: 'text-small font-normal',
  caption: 'text-caption font-normal'
};

const WEIGHT_CLASSES = {
  normal: 'font-normal',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold'
};

const TONE_CLASSES = {
  foreground: 'text-foreground',
  secondary: 'text-secondary',
  primary: 'text-primary',
  onPrimary: 'text-on-primary',
  surface: 'text-surface',
  gain: 'text-gain',
  loss: 'text-loss',
  warning: 'text-warning'
};

/** A nested Text inherits nothing: repeat its `variant` and `tone`. */
export const Text = ({
  variant = 'body',
  weight,
  tone = 'foreground',
  className,
  ...props
}) => {
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(
        maxFontScale,
        MAX_FONT_SCALES[variant] ?? Infinity
      )}
      className={mergeClasses(
        // Without it, a browser keeps a text in a row as wide as its longest word.
        'min-w-0',
        VARIANT_CLASSES[variant],
        WEIGHT_CLASSES[weight],
        TONE_CLASSES[tone],
        className
      )}
      {...props}
    />
  );
};
