import {
  canCancelOrder,
  countDecimals,
  orderContentSchema,
  QUANTITY_SCALE,
} from '@routebook/domain';
import {orderRepository} from '../../repositories/orderRepository';
import {productRepository} from '../../repositories/productRepository';
import {AppError, createFieldError, parseInput} from '../AppError';
import {saveOrderEdit} from './drafts';

async function checkUnitDecimals(connection, lines) {
  const products = await productRepository.findByIds(
    connection,
    lines.map(line => line.productId),
  );
  lines.forEach(({productId, qty}, index) => {
    const scale = products.get(productId)?.qtyDecimals ?? QUANTITY_SCALE;
    if (countDecimals(qty) > scale) {
      throw createFieldError(`lines.${index}.qty`, `maxDecimals${scale}`);
    }
  });
}

/**
 * Saves `edit` and returns the stored order. That is a new draft with another
 * id if someone else changed the order meanwhile.
 */
export async function saveDraft({database, userId}, edit, {isSilent} = {}) {
  const {order} = await database.runTransaction(
    transaction => saveOrderEdit(transaction, edit, userId),
    {isSilent},
  );
  return order;
}

/**
 * Validates, saves and submits `edit` in one transaction, and returns the stored
 * order. A repeated call returns the same order and submits nothing.
 */
export async function sendOrder(session, edit) {
  parseInput(orderContentSchema, edit);
  return session.commitChange(async transaction => {
    await checkUnitDecimals(transaction, edit.lines);
    const {order, isSaved} = await saveOrderEdit(
      transaction,
      edit,
      session.userId,
    );
    return isSaved ? session.orderSubmitter.submit(transaction, order) : order;
  });
}

export function cancelOrder(session, orderId) {
  return session.commitChange(async transaction => {
    const order = await orderRepository.findById(transaction, orderId);
    if (order.status === 'cancelled' || order.cancelRequested) {
      return;
    }
    if (!canCancelOrder(order, session.mode)) {
      throw new AppError(
        'ORDER_NOT_CANCELLABLE',
        `Order ${orderId} cannot be cancelled in status ${order.status}`,
      );
    }
    await session.orderSubmitter.cancel(transaction, order);
  });
}
