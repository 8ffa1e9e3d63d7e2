import {toMoney} from '@routebook/domain';
import {AccountingError} from '../../accounting/AccountingError.js';
import {
  findOrderReferences,
  updateInternalColumns,
} from '../../models/forwardingModel.js';
import {findRecord} from '../../models/recordModel.js';
import {withCurrentRow} from '../../models/revisionModel.js';
import {forwardClient, getClientExternalId} from './clientForwarding.js';
import {isStaleRejection, saveOrderResult} from './orderResults.js';

/** Returns the `order` of the connector interface. */
async function buildDocument({database}, order, client) {
  const {repName, productExternalIds} = await findOrderReferences(
    database,
    order,
  );
  return {
    id: order.id,
    remoteId: order.remoteId,
    version: order.version,
    number: order.number,
    date: order.date,
    deliveryDate: order.deliveryDate,
    comment: order.comment,
    repName,
    clientExternalId: getClientExternalId(client),
    lines: order.lines.map(({productId, qty, price, sum}) => ({
      productExternalId: productExternalIds.get(productId),
      qty,
      price,
      sum,
    })),
    total: toMoney(order.total),
  };
}

/** Returns the reason why accounting cannot take `document`, if there is one. */
function findMissingLink(order, client, document) {
  if (!document.clientExternalId) {
    return client.errorText ?? `${client.name} is not in accounting.`;
  }
  const unlinkedLine = order.lines.find(
    (line, index) => !document.lines[index].productExternalId,
  );
  return unlinkedLine && `${unlinkedLine.name} is not in accounting.`;
}

/**
 * Stores `changes` and returns true if the submission may take its next step.
 * A cancel takes the same lock, so either it sees `changes` or this sees it.
 */
function recordProgress({database}, sentOrder, changes) {
  return withCurrentRow(
    database,
    'orders',
    sentOrder,
    async (transaction, order) => {
      const isUnchanged = ['status', 'version', 'remoteId'].every(
        column => order[column] === sentOrder[column],
      );
      if (isUnchanged) {
        await updateInternalColumns(transaction, 'orders', order, changes);
      }
      return isUnchanged && !order.cancelRequested;
    },
  );
}

/** Returns accounting's result, or null if the order changed meanwhile. */
async function submitOrder(run, order, document) {
  if (!(await recordProgress(run, order, {mayExistInAccounting: true}))) {
    return null;
  }
  const preparation = await run.connector.prepareOrder(document);
  if (preparation.status !== 'prepared') {
    return preparation;
  }
  const remoteId = String(preparation.remoteId);
  if (!(await recordProgress(run, order, {remoteId}))) {
    return null;
  }
  return run.connector.confirmOrder({...document, remoteId});
}

async function withdrawOrder(run, document) {
  const result = await run.connector.withdrawOrder(document);
  if (result.status === 'rejected') {
    throw new AccountingError(
      'unavailable',
      `Accounting did not withdraw the rejected order ${document.number}`,
    );
  }
  return result;
}

/** Returns the order's next result, or null if it must be read again. */
async function requestResult(run, order) {
  const {companyId, clientId} = order;
  const client = order.cancelRequested
    ? await findRecord(run.database, 'clients', companyId, clientId)
    : await forwardClient(run, {companyId, id: clientId});
  const document = await buildDocument(run, order, client);
  if (order.cancelRequested) {
    return withdrawOrder(run, document);
  }
  if (order.status === 'sent' || order.isHeld) {
    const result = await run.connector.getOrderResult(document);
    // Without a result for this version, accounting has lost the submission.
    if (result && !isStaleRejection(order, result)) {
      return result;
    }
  }
  if (order.isHeld) {
    return {status: 'held', version: order.version};
  }
  // The client was edited while accounting refused its previous fields.
  if (client.syncState === 'pending') {
    return null;
  }
  const reason = findMissingLink(order, client, document);
  return reason
    ? {status: 'rejected', version: order.version, reason}
    : submitOrder(run, order, document);
}

/**
 * Submits, polls or withdraws a waiting order; its client goes first. Returns
 * false if the `order` row was out of date.
 */
export async function forwardOrder(run, order) {
  const result = await requestResult(run, order);
  if (result) {
    await saveOrderResult(run, order, result);
  }
  return Boolean(result);
}
