import {
  fromCents,
  parseDecimal,
  sumDecimals,
  toCents,
  toMoney,
  toPrice,
  toQuantity,
} from './decimals.js';

test.each([
  ['1,5', '1.5'],
  [' 2.40 ', '2.4'],
  [',5', '0.5'],
  ['3.', '3'],
  ['-007', '-7'],
])('parseDecimal reads %p as %p', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', 'abc', '1e3', '1,2,3', '1.000,50', '1 000', '.'])(
  'parseDecimal rejects %p',
  text => {
    expect(parseDecimal(text)).toBeNull();
  },
);

test('toMoney rounds half up', () => {
  expect(toMoney('0.125')).toBe('0.13');
});

test('toMoney gives no negative zero', () => {
  expect(toMoney('-0.001')).toBe('0.00');
});

test.each([
  ['18', '18.00'],
  ['0.12345', '0.1235'],
  ['1.2300', '1.23'],
])('toPrice formats %p as %p', (value, expected) => {
  expect(toPrice(value)).toBe(expected);
});

test('toQuantity drops trailing zeros', () => {
  expect(toQuantity('4.500')).toBe('4.5');
});

test('sumDecimals has no binary rounding error', () => {
  expect(sumDecimals(['0.1', '0.2'])).toBe('0.3');
});

test('cents convert back to the same money', () => {
  expect(fromCents(toCents('123456789012.34'))).toBe('123456789012.34');
});
