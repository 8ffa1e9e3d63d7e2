import {i18n} from '../locales';
import {
  formatDecimalInput,
  formatMoney,
  formatPercent,
  formatPrice,
  formatQuantity,
  formatWholeMoney,
} from './numberFormat';

afterEach(() => i18n.changeLanguage('en'));

test.each([
  ['0', '$0.00'],
  ['1284', '$1,284.00'],
  ['1.005', '$1.01'],
  ['-420.5', '−$420.50'],
  ['-0.001', '$0.00'],
  ['999999999999999999.99', '$999,999,999,999,999,999.99'],
])('money %s reads %s', (value, expected) => {
  expect(formatMoney(value, 'USD')).toBe(expected);
});

test('Russian money has a decimal comma and a trailing symbol', async () => {
  await i18n.changeLanguage('ru');

  expect(formatMoney('1284.5', 'RUB')).toBe('1\u00a0284,50\u00a0₽');
});

test('a currency without minor units keeps the stored decimals', () => {
  expect(formatMoney('10.5', 'JPY')).toBe('¥10.50');
});

test('a currency without a symbol shows its code', () => {
  expect(formatMoney('5', 'ZZZ')).toBe('ZZZ\u00a05.00');
});

test('whole money rounds half up', () => {
  expect(formatWholeMoney('18419.50', 'USD')).toBe('$18,420');
});

test.each([
  ['18.5', '$18.50'],
  ['0.1234', '$0.1234'],
])('price %s reads %s', (value, expected) => {
  expect(formatPrice(value, 'USD')).toBe(expected);
});

test('a quantity has its unit and no trailing zeros', () => {
  expect(formatQuantity('1180.200', 'kg')).toBe('1,180.2\u00a0kg');
});

test('a percent rounds down', () => {
  expect(formatPercent(99.9)).toBe('99\u00a0%');
});

test('a missing percent is a dash', () => {
  expect(formatPercent(null)).toBe('—');
});

test('a number field gets the local separator and no grouping', async () => {
  await i18n.changeLanguage('ru');

  expect(formatDecimalInput('1284.5')).toBe('1284,5');
});
