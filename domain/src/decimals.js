import Big from 'big.js';
import {MONEY_SCALE, PRICE_SCALE, QUANTITY_SCALE} from './limits.js';

const DECIMAL_PATTERN = /^-?(\d+\.?\d*|\.\d+)$/;

/**
 * Parses typed `text` with a decimal comma or point into a decimal string.
 * Returns null when `text` is not a number.
 */
export function parseDecimal(text) {
  const normalizedText = text.trim().replace(',', '.');
  return DECIMAL_PATTERN.test(normalizedText)
    ? Big(normalizedText).toFixed()
    : null;
}

/** Counts the significant fraction digits of `value`. */
export function countDecimals(value) {
  return Big(value).toFixed().split('.')[1]?.length ?? 0;
}

/** Rounds half up to a money string with exactly 2 decimals. */
export function toMoney(value) {
  return Big(value).round(MONEY_SCALE, Big.roundHalfUp).toFixed(MONEY_SCALE);
}

/** Rounds half up to a price string with 2 to 4 decimals. */
export function toPrice(value) {
  const price = Big(value).round(PRICE_SCALE, Big.roundHalfUp);
  return price.toFixed(Math.max(MONEY_SCALE, countDecimals(price)));
}

/** Rounds half up to a quantity string without trailing zeros. */
export function toQuantity(value) {
  return Big(value).round(QUANTITY_SCALE, Big.roundHalfUp).toFixed();
}

/** Adds decimal strings exactly. */
export function sumDecimals(values) {
  return values.reduce((sum, value) => sum.plus(value), Big(0)).toFixed();
}

export function subtractDecimals(minuend, subtrahend) {
  return Big(minuend).minus(subtrahend).toFixed();
}

/** Returns -1, 0 or 1 as `left` is less than, equal to or above `right`. */
export function compareDecimals(left, right) {
  return Big(left).cmp(right);
}

export function isPositive(value) {
  return Big(value).gt(0);
}

/** Scales a money string to an integer string, which SQLite can add. */
export function toCents(money) {
  return Big(money).times(100).toFixed(0);
}

export function fromCents(cents) {
  return toMoney(Big(cents).div(100));
}
