/* global document, getComputedStyle, Node, NodeFilter, Range */
import { readNativeProp } from './readNativeProp';

const MIN_TARGET_SIZE = 44;
// Layout positions are fractional.
const TOLERANCE = 0.75;
// A longer string, such as an address, may have to break.
const MAX_WORD_LENGTH = 14;
const WORD_PATTERN = /[^\s-]+/g;

const CONTROL_SELECTOR = [
  'a[href], button, input, textarea',
  ...[
    'button',
    'checkbox',
    'link',
    'menuitem',
    'radio',
    'slider',
    'switch',
    'tab'
  ].map(role => `[role=${role}]`)
].join();
const TEXT_SELECTOR = '[dir=auto]';

const listVisibleElements = selector =>
  [...document.querySelectorAll(selector)].filter(element =>
    element.checkVisibility({ opacityProperty: true })
  );

const describeElement = element =>
  `"${(element.ariaLabel ?? element.textContent).slice(0, 50)}"`;

const measurePhoneTarget = element => {
  const { width, height } = element.getBoundingClientRect();
  const hitSlop = readNativeProp(element, 'hitSlop') ?? 0;
  const getSlop = side =>
    typeof hitSlop === 'number' ? hitSlop : (hitSlop[side] ?? 0);
  return {
    width: width + getSlop('left') + getSlop('right'),
    height: height + getSlop('top') + getSlop('bottom')
  };
};

// Touchable's pseudo-element stands in for `hitSlop`.
const measureBrowserTarget = element => {
  const { width, height } = element.getBoundingClientRect();
  const hitArea = getComputedStyle(element, '::before');
  return {
    width: Math.max(width, parseFloat(hitArea.width) || 0),
    height: Math.max(height, parseFloat(hitArea.height) || 0)
  };
};

const isInsideText = element => element.parentElement.closest(TEXT_SELECTOR);

// WCAG exempts a link inside a sentence.
const listSmallTargets = () =>
  listVisibleElements(CONTROL_SELECTOR)
    .filter(element => !isInsideText(element))
    .flatMap(element =>
      [measurePhoneTarget(element), measureBrowserTarget(element)]
        .filter(
          ({ width, height }) =>
            Math.min(width, height) + TOLERANCE < MIN_TARGET_SIZE
        )
        .map(
          ({ width, height }) =>
            `target ${describeElement(element)} is ${Math.round(width)}x${Math.round(height)}, under ${MIN_TARGET_SIZE}`
        )
    );

/** The pixels by which `element` passes the side of the page, or of a frame or clipping view around it. */
const measureOverflow = element => {
  const { left, right } = element.getBoundingClientRect();
  let overflow = 0;
  for (let view = element.parentElement; view; view = view.parentElement) {
    const { overflowX, borderRightWidth } = getComputedStyle(view);
    if (['auto', 'scroll'].includes(overflowX)) break;
    const isBoundary =
      overflowX === 'hidden' ||
      borderRightWidth !== '0px' ||
      view === document.body;
    if (!isBoundary) continue;
    const bounds = view.getBoundingClientRect();
    overflow = Math.max(overflow, bounds.left - left, right - bounds.right);
  }
  return overflow;
};

const listOverflows = () =>
  listVisibleElements(`${TEXT_SELECTOR}, ${CONTROL_SELECTOR}`)
    .filter(element => !isInsideText(element))
    .flatMap(element => {
      const overflow = measureOverflow(element);
      return overflow > TOLERANCE
        ? `${describeElement(element)} overflows by ${Math.ceil(overflow)} px`
        : [];
    });

const listBrokenWords = element => {
  const brokenWords = [];
  const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
  const range = new Range();
  while (walker.nextNode()) {
    const node = walker.currentNode;
    for (const { 0: word, index } of node.data.matchAll(WORD_PATTERN)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lineTops = [...range.getClientRects()].map(({ top }) => top);
      if (word.length <= MAX_WORD_LENGTH && new Set(lineTops).size > 1)
        brokenWords.push(`"${word}" breaks across lines`);
    }
  }
  return brokenWords;
};

// A browser shows such a string, but on a phone it is an error.
const listStringsOutsideText = () =>
  [...document.querySelectorAll('[data-testid=story] div')]
    .filter(element => !element.closest(TEXT_SELECTOR))
    .flatMap(element => [...element.childNodes])
    .filter(node => node.nodeType === Node.TEXT_NODE)
    .map(node => `the string "${node.data}" is outside Text`);

const listPageOverflows = () => {
  const { scrollWidth, clientWidth } = document.documentElement;
  return scrollWidth > clientWidth ? [`page is ${scrollWidth} px wide`] : [];
};

/** Describes each small touch target, horizontal overflow, string outside Text and broken word. */
export const listLayoutProblems = () => [
  ...listSmallTargets(),
  ...listOverflows(),
  ...listPageOverflows(),
  ...listStringsOutsideText(),
  ...listVisibleElements(TEXT_SELECTOR).flatMap(listBrokenWords)
];
