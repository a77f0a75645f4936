import { formatTypedNumber, parseTypedNumber } from './typedNumber';

describe('parseTypedNumber', () => {
  test.each([
    ['1,000', '.', 1000],
    ['1,234,567.5', '.', 1234567.5],
    ['1,00,000', '.', 100000],
    ['1.234,5', ',', 1234.5],
    ['1.000.000', ',', 1000000],
    ['2,5', ',', 2.5],
    ['2,5', '.', 2.5],
    ['2.5', ',', 2.5],
    ['0,125', ',', 0.125],
    ['1.125', '.', 1.125],
    ['.5', '.', 0.5],
    ['5.', '.', 5],
    ['1 000', ',', 1000],
    ['1\u202f000,5', ',', 1000.5],
    ['1’000', '.', 1000],
    [' \u200e500 ', '.', 500],
    ['１２．５', '.', 12.5],
    ['١٢٫١٢٥', '.', 12.125],
    ['۲٬۵۰۰', '.', 2500],
    ['−2', '.', -2]
  ])('reads %p with separator %p as %p', (text, decimalSeparator, value) => {
    expect(parseTypedNumber(text, { decimalSeparator })).toEqual({ value });
  });

  test.each([
    ['$500', 'usd', 500],
    ['500 USDC', 'usd', 500],
    ['5 %', 'percent', 5],
    ['5X', 'leverage', 5],
    ['15 min', 'minutes', 15]
  ])('accepts %p in a field of unit %p', (text, unit, value) => {
    expect(parseTypedNumber(text, { unit })).toEqual({ value });
  });

  test.each([
    ['1,000', ','],
    ['1.000', ','],
    ['2500,000', '.']
  ])('calls %p with separator %p ambiguous', (text, decimalSeparator) => {
    expect(parseTypedNumber(text, { decimalSeparator }).error).toBe(
      'ambiguous'
    );
  });

  test.each([
    ['5%', 'usd'],
    ['$5', 'percent']
  ])('refuses %p in a field of unit %p', (text, unit) => {
    expect(parseTypedNumber(text, { unit }).error).toBe('unit');
  });

  test.each([
    '1,0,0',
    '1.2.3',
    '2 5',
    '1e3',
    '5-10',
    '5²',
    '5k',
    '€5',
    '.',
    'ten'
  ])('refuses %p', text => {
    expect(parseTypedNumber(text, { unit: 'usd' }).error).toBe('invalid');
  });
});

test.each(['.', ','])(
  'formatted values read back with separator %p',
  decimalSeparator => {
    const values = [0, 0.01, 0.125, 1.125, 2.5, 100, 2500, 2500.125, 100000000];
    const parsedValues = values.map(
      value =>
        parseTypedNumber(formatTypedNumber(value, decimalSeparator), {
          decimalSeparator
        }).value
    );
    expect(parsedValues).toEqual(values);
  }
);
