import {subtractDecimals} from './decimals.js';

/** Returns the signed quantity of the move that an adjustment makes. */
export function getAdjustmentMoveQty({reason, qty}, balance) {
  if (reason === 'count') {
    return subtractDecimals(qty, balance);
  }
  return reason === 'writeoff' ? subtractDecimals('0', qty) : qty;
}
