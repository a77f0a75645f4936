/* global document, getComputedStyle, MutationObserver */
import { Dimensions } from 'react-native';

import { readNativeProp } from './readNativeProp';

const TEXT_SELECTOR = '[dir=auto], [dir=auto] span, input, textarea';

const getTextScale = (element, fontScale) =>
  readNativeProp(element, 'allowFontScaling') === false
    ? 1
    : Math.min(
        fontScale,
        readNativeProp(element, 'maxFontSizeMultiplier') ?? Infinity
      );

const scaleNewTexts = fontScale => {
  // All sizes are read before any is written, because a nested text can inherit its size.
  const texts = [
    ...document.querySelectorAll(`:is(${TEXT_SELECTOR}):not([data-scale])`)
  ].map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of texts) {
    const scale = getTextScale(element, fontScale);
    element.dataset.scale = scale;
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    if (lineHeight !== 'normal')
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }
};

/** Imitates a phone's text size setting: text grows, and `useWindowDimensions` reports `fontScale`. */
export const applyFontScale = fontScale => {
  const reportFontScale = () => {
    Dimensions.get('window').fontScale = fontScale;
  };
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  new MutationObserver(() => scaleNewTexts(fontScale)).observe(document.body, {
    subtree: true,
    childList: true
  });
};
