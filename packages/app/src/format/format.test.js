import {
  formatCompactUsd,
  formatCountdown,
  formatDateTime,
  formatPrice,
  formatRelativeTime,
  formatShortUsd,
  formatSignedPercent,
  formatSignedUsd,
  formatSize,
  formatUsd
} from '.';

const NOW = new Date(2027, 0, 10, 12, 0).getTime();

test.each([
  [formatUsd, 12486.554, '$12,486.55'],
  [formatUsd, null, '—'],
  [formatUsd, undefined, '—'],
  [formatSignedUsd, 84.2, '+$84.20'],
  [formatSignedUsd, -50.4, '−$50.40'],
  [formatSignedUsd, -0.001, '$0.00'],
  [formatSignedPercent, 12.844, '+12.84%'],
  [formatSignedPercent, 12845.67, '+12,846%'],
  [formatShortUsd, 642.1, '$642.10'],
  [formatShortUsd, -12486.55, '−$12,487'],
  [formatShortUsd, 21690432.18, '$21.7M'],
  [formatCompactUsd, 184230, '$184.2K'],
  [formatCompactUsd, 999960, '$1M'],
  [formatCompactUsd, 642.1, '$642'],
  [formatPrice, 97412.4, '$97,412'],
  [formatPrice, 3398.24, '$3,398.2'],
  [formatPrice, 0.001234, '$0.001234'],
  [formatSize, 0.02566, '0.02566'],
  [formatCountdown, 161000, '2:41'],
  [formatCountdown, 86400000, '24:00:00'],
  [formatCountdown, -5, '0:00']
])('%p turns %p into %p', (format, value, expected) => {
  expect(format(value)).toBe(expected);
});

test.each([
  [-3000, 'just now'],
  [-40000, '40 s ago'],
  [-150000, '2 min ago'],
  [-86400000, '1 day ago'],
  [3 * 3600000, 'in 3 h']
])(
  'formatRelativeTime describes an offset of %i ms as %p',
  (offsetMs, expected) => {
    expect(formatRelativeTime(NOW + offsetMs, NOW)).toBe(expected);
  }
);

test.each([
  [new Date(2027, 0, 10, 9, 39), 'Today 09:39'],
  [new Date(2027, 0, 9, 23, 59), 'Yesterday 23:59'],
  [new Date(2027, 0, 2, 14, 5), 'Jan 2, 14:05'],
  [new Date(2026, 11, 30, 14, 5), 'Dec 30, 2026, 14:05']
])('formatDateTime describes %p as %p', (time, expected) => {
  expect(formatDateTime(time, NOW)).toBe(expected);
});
