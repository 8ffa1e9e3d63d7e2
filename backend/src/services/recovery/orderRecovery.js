/**
 * Takes back the orders that a restore lost. A copy may be out of date, so it
 * never proves that accounting has an order or that it is still wanted: the
 * order is held, which means looked up in accounting but not submitted, until
 * its sender's phone or a resend releases it.
 */
import {
  calculateOrderTotals,
  formatInvoiceNumber,
  isFinalStatus,
} from '@routebook/domain';
import {updateCompany} from '../../models/companyModel.js';
import {publishEvent} from '../../models/eventModel.js';
import {enqueueForwarding} from '../../models/jobModel.js';
import {findRecord, insertRecord} from '../../models/recordModel.js';
import {isInvoiceNumberUsed} from '../../models/restoreModel.js';
import {hasChanges} from '../../utils/hasChanges.js';
import {assertOrderAccess, updateOrder} from '../orderService.js';
import {assertKnownIds} from '../references.js';
import {serializeOrder} from '../serializers.js';
import {withRecoveryLock} from './recoveryAccess.js';

const INVOICE_NO_PATTERN = /^[1-9]\d{0,8}$/;

/** The lines keep the copy's names: a product may have left accounting since. */
function getContent({version, clientId, date, deliveryDate, comment, lines}) {
  const totals = calculateOrderTotals(lines);
  return {version, clientId, date, deliveryDate, comment, ...totals};
}

function toColumns({lines, ...fields}) {
  return lines ? {...fields, lines: JSON.stringify(lines)} : fields;
}

/** Returns the state of an order of which nothing newer than `copy` is known. */
function getCopyState({status, errorText, isSentByCaller}) {
  switch (status) {
    case 'queued':
      return {status, errorText: null, isHeld: !isSentByCaller};
    case 'sent':
    case 'accepted':
      return {status: 'sent', errorText: null, isHeld: true};
    default:
      return {status, errorText, isHeld: false};
  }
}

/** Accounting's acceptance also settles which content a version has. */
function isNewerCopy(copy, order) {
  return copy.status === 'accepted'
    ? copy.version >= order.version
    : copy.version > order.version;
}

function getStateChanges(order, copy) {
  if (isFinalStatus(order.status) || order.cancelRequested) {
    return {};
  }
  if (copy.status === 'cancelled' || copy.cancelRequested) {
    // Only accounting can tell that it holds nothing live.
    return {cancelRequested: true};
  }
  if (isNewerCopy(copy, order)) {
    return getCopyState(copy);
  }
  // A held order that is `sent` is newer than any queued copy of its version.
  const isAwaitingCopy =
    order.isHeld &&
    copy.version === order.version &&
    (copy.status !== 'queued' ||
      (copy.isSentByCaller && order.status !== 'sent'));
  return isAwaitingCopy ? getCopyState(copy) : {};
}

function mergeCopy(transaction, order, copy) {
  const changes = {
    ...(isNewerCopy(copy, order) && getContent(copy)),
    ...getStateChanges(order, copy),
  };
  return order.isRecoverable && hasChanges(order, changes)
    ? updateOrder(transaction, order, toColumns(changes))
    : order;
}

/** Returns the counter value that spells `number` with `invoicePrefix`, or null. */
function parseInvoiceNo(number, invoicePrefix) {
  const suffix = number.slice(invoicePrefix.length);
  return number.startsWith(invoicePrefix) && INVOICE_NO_PATTERN.test(suffix)
    ? Number(suffix)
    : null;
}

/** Keeps `previousNumber`, which a client may hold, unless another order has it. */
async function assignNumber(transaction, company, previousNumber) {
  const {id, invoicePrefix, nextInvoiceNo} = company;
  const canKeepNumber =
    previousNumber &&
    !(await isInvoiceNumberUsed(transaction, id, previousNumber));
  const number = canKeepNumber
    ? previousNumber
    : formatInvoiceNumber(invoicePrefix, nextInvoiceNo);
  const invoiceNo = parseInvoiceNo(number, invoicePrefix) ?? nextInvoiceNo;
  if (invoiceNo >= nextInvoiceNo) {
    await updateCompany(transaction, id, {nextInvoiceNo: invoiceNo + 1});
  }
  return {number, invoiceNo};
}

async function insertCopy(transaction, company, id, copy) {
  const {id: companyId} = company;
  const {repId} = copy;
  await enqueueForwarding(transaction, companyId);
  await publishEvent(transaction, {companyId, type: 'order', repId});
  return insertRecord(transaction, 'orders', {
    ...toColumns(getContent(copy)),
    ...getCopyState(copy),
    ...(await assignNumber(transaction, company, copy.number)),
    companyId,
    id,
    repId,
    temporaryNumber: copy.temporaryNumber,
    createdAt: copy.createdAt ?? new Date(),
    cancelRequested: copy.cancelRequested && copy.status !== 'cancelled',
    mayExistInAccounting: true,
    isRecoverable: true,
  });
}

export function recoverOrder({database}, user, id, copy) {
  const {companyId} = user;
  const {clientId, repId} = copy;
  return withRecoveryLock(
    database,
    user,
    copy,
    async (transaction, company) => {
      await assertKnownIds(transaction, 'users', companyId, [repId]);
      await assertKnownIds(transaction, 'clients', companyId, [clientId]);
      const stored = await findRecord(transaction, 'orders', companyId, id);
      if (!stored) {
        return serializeOrder(await insertCopy(transaction, company, id, copy));
      }
      assertOrderAccess(user, stored);
      return serializeOrder(await mergeCopy(transaction, stored, copy));
    },
  );
}
