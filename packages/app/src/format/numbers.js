export const MISSING_VALUE = '—';

const MINUS_SIGN = '−';
const COMPACT_UNITS = [
  { size: 1e12, suffix: 'T' },
  { size: 1e9, suffix: 'B' },
  { size: 1e6, suffix: 'M' },
  { size: 1e3, suffix: 'K' }
];

// Constructing a NumberFormat is slow on Hermes, and lists format many values.
const formatters = new Map();

const formatMagnitude = (
  value,
  minimumFractionDigits,
  maximumFractionDigits
) => {
  const key = `${minimumFractionDigits}:${maximumFractionDigits}`;
  if (!formatters.has(key)) {
    formatters.set(
      key,
      new Intl.NumberFormat('en-US', {
        minimumFractionDigits,
        maximumFractionDigits
      })
    );
  }
  return formatters.get(key).format(Math.abs(value));
};

/** A value that rounds to zero gets no sign. */
const addSign = (value, text, isSigned) => {
  if (!Number.isFinite(value)) return MISSING_VALUE;
  if (!/[1-9]/.test(text)) return text;
  if (value < 0) return MINUS_SIGN + text;
  return isSigned ? `+${text}` : text;
};

// Hermes on iOS lacks `notation: 'compact'`.
const formatCompactMagnitude = value => {
  // From 999.95 of a unit, one decimal would round to 1,000.
  const unit = COMPACT_UNITS.find(
    ({ size }) => Math.abs(value) >= size * 0.99995
  );
  return unit
    ? formatMagnitude(value / unit.size, 0, 1) + unit.suffix
    : formatMagnitude(value, 0, 0);
};

const getShortDecimals = value => (Math.abs(value) >= 1000 ? 0 : 2);

/** 2,140 */
export const formatNumber = (value, { maxDecimals = 2 } = {}) =>
  addSign(value, formatMagnitude(value, 0, maxDecimals));

/** $12,486.55 */
export const formatUsd = (value, { decimals = 2, isSigned = false } = {}) =>
  addSign(value, `$${formatMagnitude(value, decimals, decimals)}`, isSigned);

/** +$84.20 */
export const formatSignedUsd = (value, options) =>
  formatUsd(value, { ...options, isSigned: true });

/** 184.2K */
export const formatCompact = value =>
  addSign(value, formatCompactMagnitude(value));

/** $184.2K */
export const formatCompactUsd = (value, { isSigned = false } = {}) =>
  addSign(value, `$${formatCompactMagnitude(value)}`, isSigned);

/** $642.10, $12,487 or $184.2K: at most eight characters, for a narrow column. */
export const formatShortUsd = (value, { isSigned = false } = {}) =>
  Math.abs(value) >= 1e5
    ? formatCompactUsd(value, { isSigned })
    : formatUsd(value, { decimals: getShortDecimals(value), isSigned });

/** +$184.2K */
export const formatSignedShortUsd = value =>
  formatShortUsd(value, { isSigned: true });

/** 4.10%, from 4.1, or 1,284% */
export const formatPercent = (
  value,
  { decimals = getShortDecimals(value), isSigned = false } = {}
) => addSign(value, `${formatMagnitude(value, decimals, decimals)}%`, isSigned);

/** +12.84% */
export const formatSignedPercent = (value, options) =>
  formatPercent(value, { ...options, isSigned: true });

/** $97,412 or $3,398.2: the exchange quotes five significant digits and at most six decimals. */
export const formatPrice = value => {
  const integerDigitCount = value
    ? Math.floor(Math.log10(Math.abs(value))) + 1
    : 1;
  const maxDecimals = Math.min(Math.max(5 - integerDigitCount, 0), 6);
  return addSign(value, `$${formatMagnitude(value, 0, maxDecimals)}`);
};

/** 0.02566 BTC */
export const formatSize = (value, symbol) => {
  const size = formatNumber(value, { maxDecimals: 6 });
  return symbol ? `${size} ${symbol}` : size;
};
