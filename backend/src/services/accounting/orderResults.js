import {isFinalStatus} from '@routebook/domain';
import {AccountingError} from '../../accounting/AccountingError.js';
import {externalMoneySchema} from '../../accounting/catalogRows.js';
import {publishEvent} from '../../models/eventModel.js';
import {
  getTimeAfter,
  updateInternalColumns,
} from '../../models/forwardingModel.js';
import {updateSyncedRow, withCurrentRow} from '../../models/revisionModel.js';
import {sanitizeText} from './accountingRun.js';

const FIRST_POLL_DELAY_MS = 1000;
const MAX_POLL_DELAY_MS = 5 * 60 * 1000;
const HELD_ORDER_TEXT =
  'The server was restored from a backup, and accounting does not have this order. Check it, then resend or cancel it.';

/** After a restore, accounting may know a later version than the server does. */
export function isStaleRejection(order, {status, version}) {
  const isCurrent = order.isRecoverable
    ? version >= order.version
    : version === order.version;
  return status === 'rejected' && !isCurrent;
}

/** A phone's copy may have changed the order during its lookup. */
function isStaleHold(order, sentOrder, result) {
  return result.status === 'held' && order.revision !== sentOrder.revision;
}

/** A document that is live in accounting overrules a cancel request. */
function getOrderChanges(result) {
  switch (result.status) {
    case 'pending':
      return {status: 'sent', errorText: null, cancelRequested: false};
    case 'accepted':
      return {
        status: 'accepted',
        externalDocNo: sanitizeText(result.documentNumber),
        externalTotal: externalMoneySchema.safeParse(result.total).data ?? null,
        errorText: null,
        cancelRequested: false,
      };
    case 'rejected':
      return {status: 'error', errorText: sanitizeText(result.reason)};
    case 'held':
      return {status: 'error', errorText: HELD_ORDER_TEXT};
    case 'withdrawn':
      return {status: 'cancelled', errorText: null, cancelRequested: false};
  }
}

function getScheduleChanges(transaction, {pollCount}, result) {
  if (result.status !== 'pending') {
    return {failureCount: 0, pollCount: 0};
  }
  const delayMs = Math.min(
    FIRST_POLL_DELAY_MS * 2 ** pollCount,
    MAX_POLL_DELAY_MS,
  );
  return {
    failureCount: 0,
    pollCount: pollCount + 1,
    nextAttemptAt: getTimeAfter(transaction, delayMs),
  };
}

/** Stores accounting's `result` for `sentOrder`, the row as it was forwarded. */
export async function saveOrderResult({database}, sentOrder, result) {
  if (isStaleRejection(sentOrder, result)) {
    throw new AccountingError(
      'unavailable',
      `Accounting answered version ${sentOrder.version} of order ${sentOrder.number} with a rejection of version ${result.version}`,
    );
  }
  const {companyId, repId} = sentOrder;
  await withCurrentRow(
    database,
    'orders',
    sentOrder,
    async (transaction, order) => {
      if (
        isFinalStatus(order.status) ||
        isStaleRejection(order, result) ||
        isStaleHold(order, sentOrder, result)
      ) {
        return;
      }
      const scheduleChanges = getScheduleChanges(transaction, order, result);
      if (order.status === 'sent' && result.status === 'pending') {
        await updateInternalColumns(
          transaction,
          'orders',
          order,
          scheduleChanges,
        );
        return;
      }
      await updateSyncedRow(transaction, 'orders', order, {
        ...getOrderChanges(result),
        ...scheduleChanges,
        isHeld: result.status === 'held',
        updatedAt: transaction.fn.now(),
      });
      await publishEvent(transaction, {companyId, type: 'order', repId});
    },
  );
}
