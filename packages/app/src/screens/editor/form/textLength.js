// The characters that the server removes: lone surrogates, and controls other than tab and line breaks.

const UNSTORABLE_CHARACTERS = /[\ud800-\udfff\x00-\x08\x0b\x0c\x0e-\x1f\x7f]/gu;
const SURROGATE_PAIRS = /[\ud800-\udbff][\udc00-\udfff]/g;

/** The text as the server stores it. Python also counts U+0085 as whitespace. */
export const normalizeText = text =>
  text
    .replace(UNSTORABLE_CHARACTERS, '')
    .replace(/\r\n?|\x85/g, '\n')
    .trim();

/** The length that the server's limits apply to: code points, after trimming. */
export const countCharacters = text =>
  normalizeText(text).replace(SURROGATE_PAIRS, '_').length;
