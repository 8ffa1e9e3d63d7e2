import {canTransition, hasSameOrderContent} from '@routebook/domain';
import {publishEvent} from '../models/eventModel.js';
import {enqueueForwarding} from '../models/jobModel.js';
import {
  findUploadReferences,
  insertNumberedOrder,
} from '../models/orderModel.js';
import {getAttemptReset} from '../models/recordModel.js';
import {updateSyncedRow, withCompanyLock} from '../models/revisionModel.js';
import {ApiError} from '../utils/ApiError.js';
import {buildOrderContent} from './orderContent.js';
import {getRecord} from './references.js';
import {serializeOrder} from './serializers.js';

function createConflictError(order, reason) {
  return new ApiError(
    'ORDER_CONFLICT',
    `${reason} The stored order has version ${order.version} and status ${order.status}.`,
    {record: serializeOrder(order)},
  );
}

export async function updateOrder(transaction, order, changes) {
  const {companyId, repId} = order;
  await enqueueForwarding(transaction, companyId);
  await publishEvent(transaction, {companyId, type: 'order', repId});
  return updateSyncedRow(transaction, 'orders', order, {
    ...changes,
    ...getAttemptReset(transaction),
    updatedAt: transaction.fn.now(),
  });
}

/**
 * Stores `upload` as a new order, or returns null when its id is stored.
 * Clients and products are never deleted, so they are read before the lock.
 */
async function createOrder(database, user, upload, status) {
  const {companyId} = user;
  const references = await findUploadReferences(database, companyId, upload);
  if (references.isStored) {
    return null;
  }
  return insertNumberedOrder(database, {
    ...buildOrderContent(upload, references, status),
    companyId,
    id: upload.id,
    repId: user.id,
    temporaryNumber: upload.temporaryNumber,
    createdAt: upload.createdAt ?? new Date(),
  });
}

export function assertOrderAccess(user, order) {
  if (order.repId !== user.id && user.role !== 'supervisor') {
    throw new ApiError('FORBIDDEN', `Order ${order.id} is another rep's.`);
  }
}

/** Runs `work(transaction, order)` under the lock, for its rep or a supervisor. */
function withStoredOrder(database, user, orderId, work) {
  const {companyId} = user;
  return withCompanyLock(database, companyId, async transaction => {
    const order = await getRecord(transaction, 'orders', companyId, orderId);
    assertOrderAccess(user, order);
    return work(transaction, order);
  });
}

async function applyRepeatedUpload(transaction, order, upload) {
  if (upload.version === order.version && hasSameOrderContent(order, upload)) {
    return order;
  }
  const isResend =
    upload.version > order.version &&
    order.status === 'error' &&
    !order.cancelRequested;
  if (!isResend) {
    throw createConflictError(
      order,
      `The upload of version ${upload.version} is neither a repeat nor a resend.`,
    );
  }
  const references = await findUploadReferences(
    transaction,
    order.companyId,
    upload,
  );
  return updateOrder(transaction, order, {
    ...buildOrderContent(upload, references, 'queued'),
    errorText: null,
    externalDocNo: null,
    externalTotal: null,
    isHeld: false,
  });
}

function applyCancel(transaction, order) {
  if (order.status === 'cancelled') {
    return order;
  }
  if (!canTransition(order.status, 'cancelled')) {
    throw createConflictError(order, 'Accounting already has the order.');
  }
  if (order.cancelRequested) {
    return order;
  }
  return updateOrder(
    transaction,
    order,
    order.mayExistInAccounting
      ? {cancelRequested: true}
      : {status: 'cancelled'},
  );
}

/** Stores a new order, returns a repeated one, or takes a resend. */
export async function uploadOrder({database}, user, upload) {
  const order =
    (await createOrder(database, user, upload, 'queued')) ??
    (await withStoredOrder(database, user, upload.id, (transaction, stored) =>
      applyRepeatedUpload(transaction, stored, upload),
    ));
  return serializeOrder(order);
}

/**
 * Cancels an order, or requests its withdrawal when accounting may have it.
 * With `upload`, an unknown order is stored as cancelled, so that a delayed
 * upload cannot make it live.
 */
export async function cancelOrder({database}, user, orderId, upload) {
  const order =
    (upload && (await createOrder(database, user, upload, 'cancelled'))) ??
    (await withStoredOrder(database, user, orderId, applyCancel));
  return serializeOrder(order);
}
