import {orderRepository} from '../../repositories/orderRepository';
import {outboxRepository} from '../../repositories/outboxRepository';
import {routeDraftRepository} from '../../repositories/routeDraftRepository';
import {removeChange, setChangeError} from './localChanges';
import {removeOrderCopy} from './orderSync';
import {clearCursor} from './pullChanges';

/** Counts what exists on this phone only, and would be lost with its database. */
export async function countUnsentWork(connection) {
  const entries = await outboxRepository.listAll(connection);
  const unsettledOrders = await orderRepository.listUnsettled(connection);
  const routeDrafts = await routeDraftRepository.listAll(connection);
  const countOrders = status =>
    unsettledOrders.filter(order => order.isModified && order.status === status)
      .length;
  const queuedOrderCount = entries.filter(
    entry => entry.type === 'uploadOrder',
  ).length;
  const counts = {
    queuedOrderCount,
    draftCount: countOrders('draft'),
    editedOrderCount: countOrders('error'),
    otherChangeCount: entries.length - queuedOrderCount + routeDrafts.length,
  };
  return {
    ...counts,
    isEmpty: Object.values(counts).every(count => count === 0),
  };
}

function changeRejectedEntry(session, entryId, applyChange) {
  return session.commitChange(async transaction => {
    const entry = await outboxRepository.findById(transaction, entryId);
    if (entry?.errorCode) {
      await applyChange(transaction, entry);
    }
  });
}

/** Queues again an outbox entry that the server rejected. */
export function retryRejectedChange(session, entryId) {
  return changeRejectedEntry(session, entryId, (transaction, entry) =>
    setChangeError(transaction, entry, null),
  );
}

/** Drops a rejected outbox entry and restores the server's version. */
export function discardRejectedChange(session, entryId) {
  return changeRejectedEntry(session, entryId, async (transaction, entry) => {
    const removeEntry =
      entry.type === 'recoverOrder' ? removeOrderCopy : removeChange;
    await removeEntry(transaction, entry);
    await clearCursor(transaction);
  });
}
