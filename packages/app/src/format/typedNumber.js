import { getLocales } from 'expo-localization';

const MAX_TEXT_LENGTH = 40;
// The zero of the Arabic-Indic, Persian and Devanagari digits.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966];
const FULL_WIDTH_OFFSET = 0xfee0;
const INVISIBLE_CHARACTERS =
  /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const NUMBER_WITH_UNIT = /^(-?)([^\d.,٫+-]*)([+-]?)([\d.,٫ ]*[\d.,٫])(.*)$/;
const THOUSANDS_GROUPS = /^[1-9]\d{0,2}([., ])(?:\d{2,3}\1)*\d{3}$/;
const ONE_THOUSANDS_GROUP = /^[1-9]\d{0,2}[.,]\d{3}$/;

const UNIT_PATTERNS = {
  usd: /^(?:us)?\$? ?(?:usd[ct]?|dollars?)?$/,
  percent: /^(?:%|٪|percent)$/,
  leverage: /^[x×]$/,
  minutes: /^(?:m|mins?|minutes?)$/
};

// Read once: `getLocales` is slow, and the editor formats every number field on each keystroke.
const DECIMAL_SEPARATOR = getLocales()[0]?.decimalSeparator === ',' ? ',' : '.';

const convertCharacter = character => {
  const codePoint = character.codePointAt(0);
  if (codePoint >= 0xff01 && codePoint <= 0xff5e)
    return String.fromCodePoint(codePoint - FULL_WIDTH_OFFSET);
  const zero = ZERO_CODE_POINTS.find(
    start => codePoint >= start && codePoint <= start + 9
  );
  return zero ? String(codePoint - zero) : character;
};

const normalizeText = text =>
  Array.from(text.replace(INVISIBLE_CHARACTERS, ''), convertCharacter)
    .join('')
    .replace(/[\s'’٬]+/g, ' ')
    .replace(/[−–]/g, '-')
    .replace(/。/g, '.')
    .trim()
    .toLowerCase();

const parseInteger = text => {
  if (/^\d*$/.test(text)) return text;
  return THOUSANDS_GROUPS.test(text) ? text.replace(/\D/g, '') : null;
};

const parseDigits = (text, decimalSeparator) => {
  if (ONE_THOUSANDS_GROUP.test(text)) {
    // Where the comma is the decimal separator, both `1,000` and `1.000` are in use for 1000.
    if (decimalSeparator === ',') return { error: 'ambiguous' };
    return { value: Number(text.replace(',', '')) };
  }
  const integer = parseInteger(text);
  if (integer) return { value: Number(integer) };

  const [, integerText, separator, fraction] =
    /^(.*)([.,٫])(\d*)$/.exec(text) ?? [];
  if (!separator || integerText.includes(separator) || !/\d/.test(text))
    return { error: 'invalid' };
  const integerPart = parseInteger(integerText);
  if (integerPart === null) return { error: 'invalid' };
  // `2500,000` is a misplaced thousands separator as often as it is a fraction.
  if (separator === ',' && /^[1-9]\d+,\d{3}$/.test(text))
    return { error: 'ambiguous' };
  return { value: Number(`0${integerPart}.${fraction}`) };
};

/**
 * Reads a number as people type or paste it. A unit in `text` must match `unit`.
 *
 * @param {string | number | null} text
 * @param {{unit?: 'usd' | 'percent' | 'leverage' | 'minutes', decimalSeparator?: '.' | ','}} [options]
 * @returns {{value?: number, error?: 'empty' | 'invalid' | 'ambiguous' | 'unit'}}
 */
export const parseTypedNumber = (
  text,
  { unit, decimalSeparator = DECIMAL_SEPARATOR } = {}
) => {
  if (Number.isFinite(text)) return { value: text };
  const normalizedText = normalizeText(String(text ?? ''));
  if (!normalizedText) return { error: 'empty' };
  const match =
    normalizedText.length <= MAX_TEXT_LENGTH &&
    NUMBER_WITH_UNIT.exec(normalizedText);
  if (!match) return { error: 'invalid' };

  const [, outerSign, prefix, innerSign, digits, suffix] = match;
  const unitText = (prefix + suffix).trim();
  if (unitText && !UNIT_PATTERNS[unit]?.test(unitText)) {
    const isKnownUnit = Object.values(UNIT_PATTERNS).some(pattern =>
      pattern.test(unitText)
    );
    return { error: isKnownUnit && unit ? 'unit' : 'invalid' };
  }
  const result = parseDigits(digits.trim(), decimalSeparator);
  const isNegative = outerSign === '-' || innerSign === '-';
  return isNegative && result.value ? { value: -result.value } : result;
};

/** The text for an input field, which `parseTypedNumber` reads back as `value`. */
export const formatTypedNumber = (
  value,
  decimalSeparator = DECIMAL_SEPARATOR
) => {
  if (value === null) return '';
  const [integer, fraction] = String(value).split('.');
  if (decimalSeparator === '.') {
    const groups = integer.replace(/\B(?=(\d{3})+$)/g, ',');
    return fraction ? `${groups}.${fraction}` : groups;
  }
  if (!fraction) return integer;
  // A fourth decimal keeps `1,125` from being ambiguous.
  return `${integer},${fraction}${fraction.length === 3 ? '0' : ''}`;
};
