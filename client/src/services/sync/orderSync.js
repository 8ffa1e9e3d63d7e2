/** Reconciles the phone's orders with the server's without losing an edit. */
import {
  canTransition,
  getDisplayNumber,
  hasSameOrderContent,
} from '@routebook/domain';
import {noticeRepository} from '../../repositories/noticeRepository';
import {orderRepository} from '../../repositories/orderRepository';
import {outboxRepository} from '../../repositories/outboxRepository';
import {saveLostEdit} from '../orders/drafts';
import {markOrderCancelled} from '../orders/outboxOrderSubmitter';

function toStoredOrder(serverOrder, hasPendingCancel = false) {
  return {
    ...serverOrder,
    cancelRequested:
      (serverOrder.cancelRequested || hasPendingCancel) &&
      canTransition(serverOrder.status, 'cancelled'),
    serverVersion: serverOrder.version,
    isModified: false,
    mayExistOnServer: true,
  };
}

function saveNotice(transaction, order, type) {
  return noticeRepository.save(transaction, {
    id: order.id,
    type,
    orderNumber: getDisplayNumber(order),
  });
}

/** Tells whether `localOrder` has content to keep that `serverOrder` lacks. */
function hasUnconfirmedEdit(localOrder, serverOrder) {
  const isConfirmed =
    serverOrder.version >= localOrder.version &&
    hasSameOrderContent(localOrder, serverOrder);
  return localOrder.isModified && !localOrder.cancelRequested && !isConfirmed;
}

/** Replaces `localOrder` with `serverOrder`; an edit that lost becomes a draft. */
async function adoptServerOrder(transaction, localOrder, serverOrder, userId) {
  const recordId = localOrder.id;
  if (hasUnconfirmedEdit(localOrder, serverOrder)) {
    await saveLostEdit(transaction, localOrder, userId);
  }
  for (const type of ['uploadOrder', 'recoverOrder']) {
    await outboxRepository.removeByRecord(transaction, {type, recordId});
  }
  if (
    (localOrder.cancelRequested || localOrder.status === 'cancelled') &&
    ['sent', 'accepted'].includes(serverOrder.status)
  ) {
    await outboxRepository.removeByRecord(transaction, {
      type: 'cancelOrder',
      recordId,
    });
    await saveNotice(transaction, serverOrder, 'cancelTooLate');
  }
  const pendingCancels = await outboxRepository.listByRecord(
    transaction,
    recordId,
  );
  await orderRepository.saveAll(transaction, [
    toStoredOrder(serverOrder, pendingCancels.length > 0),
  ]);
}

/** Tells whether the user is correcting the very refusal that the server holds. */
function isCorrectionInProgress(localOrder, serverOrder) {
  return (
    hasUnconfirmedEdit(localOrder, serverOrder) &&
    serverOrder.status === 'error' &&
    serverOrder.version === localOrder.serverVersion
  );
}

export async function savePulledOrders(transaction, serverOrders, userId) {
  const unsettledOrders = await orderRepository.listUnsettled(transaction);
  const localOrdersById = new Map(
    unsettledOrders.map(order => [order.id, order]),
  );
  const ordersWithoutLocalState = [];
  for (const serverOrder of serverOrders) {
    const localOrder = localOrdersById.get(serverOrder.id);
    if (!localOrder) {
      ordersWithoutLocalState.push(toStoredOrder(serverOrder));
    } else if (!isCorrectionInProgress(localOrder, serverOrder)) {
      await adoptServerOrder(transaction, localOrder, serverOrder, userId);
    }
  }
  await orderRepository.saveAll(transaction, ordersWithoutLocalState);
}

/** Adopts the `serverOrder` of a 200 or 409 answer, unless it is older. */
export async function completeOrderWrite(transaction, serverOrder, userId) {
  const localOrder = await orderRepository.findById(
    transaction,
    serverOrder.id,
  );
  if (serverOrder.revision >= localOrder.revision) {
    await adoptServerOrder(transaction, localOrder, serverOrder, userId);
  }
}

/** Adopts the `serverOrder` with which a restored server answered a copy. */
export async function completeOrderRecovery(transaction, serverOrder, userId) {
  const {id, number, revision} = serverOrder;
  const localOrder = await orderRepository.findById(transaction, id);
  if (isCorrectionInProgress(localOrder, serverOrder)) {
    await orderRepository.update(transaction, id, {number, revision});
  } else {
    await adoptServerOrder(transaction, localOrder, serverOrder, userId);
  }
}

/** Drops the rejected copy `entry`, and its order unless more of it is unsent. */
export async function removeOrderCopy(transaction, {id, recordId}) {
  await outboxRepository.removeById(transaction, id);
  const otherEntries = await outboxRepository.listByRecord(
    transaction,
    recordId,
  );
  if (otherEntries.length === 0) {
    await orderRepository.removeById(transaction, recordId);
  }
}

/** Marks the order of an `entry` that the server rejected with `error`. */
export async function rejectOrderWrite(transaction, entry, error) {
  const order = await orderRepository.findById(transaction, entry.recordId);
  if (entry.type === 'cancelOrder') {
    if (order.revision === 0 || error.code === 'NOT_FOUND') {
      await markOrderCancelled(transaction, order.id);
      return;
    }
    await orderRepository.update(transaction, order.id, {
      cancelRequested: false,
    });
    await saveNotice(transaction, order, 'cancelRejected');
  }
  if (order.isModified) {
    await orderRepository.update(transaction, order.id, {
      status: 'error',
      errorCode: error.code,
      errorText: error.message,
    });
  }
}
