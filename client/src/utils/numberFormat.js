/**
 * Intl.NumberFormat on Hermes converts its argument to a double, so it only
 * supplies the separators and the currency pattern. The digits come from the
 * decimal string.
 */
import {toMoney, toPrice, toQuantity} from '@routebook/domain';
import Big from 'big.js';
import {i18n} from '../locales';

export const MISSING_VALUE = '—';

const MINUS_SIGN = '−';
export const NO_BREAK_SPACE = '\u00a0';
const THOUSANDS_PATTERN = /\B(?=(\d{3})+$)/g;

const patternCache = new Map();

function createPattern(language, currency) {
  const [groupSeparator, decimalSeparator] = new Intl.NumberFormat(language)
    .format(11111.1)
    .match(/\D/g);
  const currencyOptions = currency ? {style: 'currency', currency} : {};
  const [prefix, suffix] = new Intl.NumberFormat(language, {
    ...currencyOptions,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  })
    .format(1)
    .split('1');
  return {groupSeparator, decimalSeparator, prefix, suffix};
}

function getPattern(currency) {
  const key = `${i18n.language} ${currency}`;
  if (!patternCache.has(key)) {
    patternCache.set(key, createPattern(i18n.language, currency));
  }
  return patternCache.get(key);
}

function formatDecimal(decimal, currency) {
  const {groupSeparator, decimalSeparator, prefix, suffix} =
    getPattern(currency);
  const [integerDigits, fractionDigits] = decimal.replace('-', '').split('.');
  return [
    Number(decimal) < 0 ? MINUS_SIGN : '',
    prefix,
    integerDigits.replace(THOUSANDS_PATTERN, groupSeparator),
    fractionDigits ? decimalSeparator + fractionDigits : '',
    suffix,
  ].join('');
}

/** "$1,284.00"; without `currency`, "1,284.00". */
export function formatMoney(value, currency) {
  return formatDecimal(toMoney(value), currency);
}

/** "$1,284", for tiles and badges. */
export function formatWholeMoney(value, currency) {
  return formatDecimal(Big(value).toFixed(0, Big.roundHalfUp), currency);
}

/** "$18.50" or "$0.1234". */
export function formatPrice(value, currency) {
  return formatDecimal(toPrice(value), currency);
}

/** "1,180" or, with `unit`, "3.2 kg". Also formats counts. */
export function formatQuantity(value, unit) {
  const quantity = formatDecimal(toQuantity(value));
  return unit ? `${quantity}${NO_BREAK_SPACE}${unit}` : quantity;
}

/** "25 %" for 25, and a dash for null. Rounds down: 99.9 is not yet 100. */
export function formatPercent(percent) {
  return percent === null
    ? MISSING_VALUE
    : formatQuantity(Big(percent).round(0, Big.roundDown), '%');
}

/** The text that a number field starts with: no grouping, local separator. */
export function formatDecimalInput(decimal) {
  return decimal.replace('.', getPattern().decimalSeparator);
}
