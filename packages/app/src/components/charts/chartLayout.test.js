import { computeChartLayout, getValueDomain } from './chartLayout';

test.each([
  ['a loss of cents on an account', [10000, 9999.95], [9989.975, 10009.975]],
  ['a loss of cents from zero', [0, -0.05], [-0.525, 0.475]],
  ['a large change', [5000, 5642], [5000, 5642]]
])('the value domain of %s', (_, values, expectedDomain) => {
  expect(getValueDomain(values)).toEqual(
    expectedDomain.map(value => expect.closeTo(value))
  );
});

const computePlotWidth = maxValue =>
  computeChartLayout({
    series: [
      {
        points: [
          { at: 0, value: 0 },
          { at: 1, value: maxValue }
        ]
      }
    ],
    width: 400,
    height: 200,
    hasAxes: true,
    formatTick: String
  }).right;

test('long axis labels take their room from the plot', () => {
  expect(computePlotWidth(1e9)).toBeLessThan(computePlotWidth(100));
});
