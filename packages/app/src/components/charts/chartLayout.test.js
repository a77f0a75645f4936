import { getValueDomain } from './chartLayout';

test.each([
  ['a loss of cents on an account', [10000, 9999.95], [9989.975, 10009.975]],
  ['a loss of cents from zero', [0, -0.05], [-0.525, 0.475]],
  ['a large change', [5000, 5642], [5000, 5642]]
])('the value domain of %s', (_, values, expectedDomain) => {
  expect(getValueDomain(values)).toEqual(
    expectedDomain.map(value => expect.closeTo(value))
  );
});
