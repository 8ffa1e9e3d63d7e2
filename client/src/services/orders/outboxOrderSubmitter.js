import {orderUploadSchema} from '@routebook/domain';
import {orderRepository} from '../../repositories/orderRepository';
import {outboxRepository} from '../../repositories/outboxRepository';
import {parseInput} from '../AppError';

/** Returns the body of `POST /orders` for `order`. */
function toOrderUpload(order) {
  return {...parseInput(orderUploadSchema, order), createdAt: order.createdAt};
}

export function markOrderCancelled(transaction, orderId) {
  return orderRepository.update(transaction, orderId, {
    status: 'cancelled',
    cancelRequested: false,
    isModified: false,
  });
}

/** Connected mode: an order goes to the server through the outbox. */
export const outboxOrderSubmitter = {
  async submit(transaction, order) {
    const queuedOrder = {
      ...order,
      status: 'queued',
      version: order.version + 1,
      errorCode: null,
      errorText: null,
    };
    await orderRepository.saveAll(transaction, [queuedOrder]);
    await outboxRepository.add(transaction, {
      type: 'uploadOrder',
      recordId: order.id,
      payload: toOrderUpload(queuedOrder),
    });
    return queuedOrder;
  },

  async cancel(transaction, order) {
    const entries = await outboxRepository.listByRecord(transaction, order.id);
    const upload = entries.find(entry => entry.type === 'uploadOrder');
    await outboxRepository.removeByRecord(transaction, {
      type: 'uploadOrder',
      recordId: order.id,
    });
    if (!order.mayExistOnServer) {
      await markOrderCancelled(transaction, order.id);
      return;
    }
    // With the upload attached, a server that lacks the order stores it as
    // cancelled, so a request that is still in transit cannot make it live.
    await orderRepository.update(transaction, order.id, {
      cancelRequested: true,
    });
    await outboxRepository.add(transaction, {
      type: 'cancelOrder',
      recordId: order.id,
      payload: {order: upload?.payload},
    });
  },
};
