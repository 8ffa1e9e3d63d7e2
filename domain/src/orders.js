import Big from 'big.js';
import {compareDecimals, sumDecimals, toMoney} from './decimals.js';

export const ORDER_STATUSES = [
  'draft',
  'queued',
  'sent',
  'accepted',
  'error',
  'cancelled',
];

const NEXT_STATUSES = {
  draft: ['queued', 'cancelled'],
  queued: ['sent', 'accepted', 'error', 'cancelled'],
  sent: ['accepted', 'error'],
  accepted: [],
  error: ['queued', 'cancelled'],
  cancelled: [],
};

/** Tells whether a connected-mode order may go from one status to another. */
export function canTransition(currentStatus, nextStatus) {
  return NEXT_STATUSES[currentStatus].includes(nextStatus);
}

export function isFinalStatus(status) {
  return NEXT_STATUSES[status].length === 0;
}

export function canEditOrder(order) {
  return canTransition(order.status, 'queued') && !order.cancelRequested;
}

/** In free `mode` an accepted order can be cancelled too. */
export function canCancelOrder(order, mode) {
  if (mode === 'free' && order.status === 'accepted') {
    return true;
  }
  return canTransition(order.status, 'cancelled') && !order.cancelRequested;
}

export function canShareInvoice(order) {
  return order.status !== 'cancelled';
}

export function calculateLineSum({qty, price}) {
  return toMoney(Big(qty).times(price));
}

/** Returns `{lines, total}`, with `sum` set on a copy of each line. */
export function calculateOrderTotals(lines) {
  const linesWithSums = lines.map(line => ({
    ...line,
    sum: calculateLineSum(line),
  }));
  return {
    lines: linesWithSums,
    total: toMoney(sumDecimals(linesWithSums.map(line => line.sum))),
  };
}

/** Tells whether accounting's total (tax, rounding) differs from ours. */
export function hasDifferentExternalTotal({total, externalTotal}) {
  return Boolean(externalTotal) && compareDecimals(total, externalTotal) !== 0;
}

function isSameLine(left, right) {
  return (
    left.id === right.id &&
    left.productId === right.productId &&
    compareDecimals(left.qty, right.qty) === 0 &&
    compareDecimals(left.price, right.price) === 0
  );
}

/** Compares the fields of two orders that a user enters. */
export function hasSameOrderContent(left, right) {
  return (
    left.clientId === right.clientId &&
    left.date === right.date &&
    (left.deliveryDate ?? null) === (right.deliveryDate ?? null) &&
    (left.comment ?? null) === (right.comment ?? null) &&
    left.lines.length === right.lines.length &&
    left.lines.every((line, index) => isSameLine(line, right.lines[index]))
  );
}

export function formatInvoiceNumber(invoicePrefix, invoiceNo) {
  return `${invoicePrefix}${invoiceNo}`;
}

/** The number that an order has until it gets an invoice number. */
export function getTemporaryNumber(orderId) {
  return `TMP-${orderId.slice(0, 6).toUpperCase()}`;
}

export function getDisplayNumber(order) {
  return order.number ?? order.temporaryNumber;
}
