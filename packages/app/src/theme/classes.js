import { extendTailwindMerge } from 'tailwind-merge';

import tokens from './tokens.json';

/** Joins class names, skipping falsy values. Of two conflicting classes, the later one wins. */
export const mergeClasses = extendTailwindMerge({
  extend: {
    classGroups: {
      'font-size': [{ text: Object.keys(tokens.typeScale) }],
      rounded: [{ rounded: ['card', 'control'] }]
    }
  }
});

export const TINT_CLASSES = {
  secondary: 'bg-fill',
  primary: 'bg-primary-tint',
  gain: 'bg-gain-tint',
  loss: 'bg-loss-tint',
  warning: 'bg-warning-tint'
};

export const SOLID_CLASSES = {
  secondary: 'bg-secondary',
  primary: 'bg-primary',
  gain: 'bg-gain',
  loss: 'bg-loss',
  warning: 'bg-warning'
};

/** The hover and pressed states of a Touchable that is a row of a card. */
export const ROW_STATE_CLASSES =
  'hover:bg-background web:hover:brightness-100 active:bg-fill active:opacity-100';

export const getSignTone = value => {
  if (value > 0) return 'gain';
  return value < 0 ? 'loss' : 'secondary';
};

/** Returns `{text, tone}`. A value that `formatValue` rounds to zero is neither a gain nor a loss. */
export const describeSignedValue = (value, formatValue) => {
  const text = formatValue(value);
  return { text, tone: getSignTone(/[1-9]/.test(text) ? value : 0) };
};
