export const MAX_ORDER_LINE_COUNT = 1000;
export const MAX_ROUTE_STOP_COUNT = 200;
export const MAX_TEXT_LENGTH = 2000;
export const MAX_INVOICE_PREFIX_LENGTH = 20;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;

/** Quantities and prices are strictly below this value. */
export const DECIMAL_UPPER_BOUND = '1000000000';
/** Debts and plan targets are strictly below this value. */
export const MONEY_UPPER_BOUND = '10000000000000';

export const QUANTITY_SCALE = 3;
export const PRICE_SCALE = 4;
export const MONEY_SCALE = 2;

/** Delays after the first, second and every later consecutive failure. */
const RETRY_DELAYS_MS = [1, 5, 15].map(minutes => minutes * 60 * 1000);

/** Returns the backoff after `failureCount` consecutive failures (1 or more). */
export function getRetryDelayMs(failureCount) {
  return RETRY_DELAYS_MS[Math.min(failureCount, RETRY_DELAYS_MS.length) - 1];
}
