import { fitsColumns } from './comparisonRows';

test.each([
  ['a short figure', '+$642.00', true],
  ['two short words', 'Claude Sonnet', true],
  ['a figure wider than its column', '$100,000,000', false],
  ['a list of many lines', 'BTC, ETH, SOL, HYPE, DOGE', false]
])('whether %s fits four columns of a small phone', (_, value, expected) => {
  expect(fitsColumns(Array(4).fill({ value }), 258)).toBe(expected);
});
