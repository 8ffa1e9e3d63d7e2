import {
  calculateOrderTotals,
  canCancelOrder,
  formatInvoiceNumber,
  hasSameOrderContent,
} from '@routebook/domain';
import {ApiError} from '../../backend/src/utils/ApiError.js';
import {formatDocumentNumber, toOrderLine} from '../testing/rowBuilders.js';

export const NEW_ORDER_FIELDS = {
  temporaryNumber: null,
  comment: null,
  externalDocNo: null,
  externalTotal: null,
  errorText: null,
  cancelRequested: false,
};

export function requireRecord(store, tableName, id) {
  const record = store.find(tableName, id);
  if (!record) {
    throw new ApiError('NOT_FOUND', `"${tableName}" has no record ${id}.`);
  }
  return record;
}

function createConflict(order) {
  return new ApiError('ORDER_CONFLICT', `The order is ${order.status}.`, {
    record: order,
  });
}

function createOrder({company}, user) {
  const invoiceNo = company.nextInvoiceNo;
  company.nextInvoiceNo += 1;
  return {
    ...NEW_ORDER_FIELDS,
    companyId: company.id,
    repId: user.id,
    invoiceNo,
    number: formatInvoiceNumber(company.invoicePrefix, invoiceNo),
    createdAt: new Date(),
  };
}

/** Stores `upload` with `outcome`, which is `{status, errorText?}`. */
export function saveOrder(store, {user, upload, outcome}) {
  const storedOrder = store.find('orders', upload.id);
  if (
    storedOrder?.version === upload.version &&
    hasSameOrderContent(storedOrder, upload)
  ) {
    return storedOrder;
  }
  const isResend =
    storedOrder?.status === 'error' && upload.version > storedOrder.version;
  if (storedOrder && !isResend) {
    throw createConflict(storedOrder);
  }
  const lines = upload.lines.map(line => ({
    ...toOrderLine({
      ...line,
      product: requireRecord(store, 'products', line.productId),
    }),
    id: line.id,
  }));
  const order = storedOrder ?? createOrder(store, user);
  const isAccepted = outcome.status === 'accepted';
  return store.save('orders', {
    ...order,
    ...upload,
    ...calculateOrderTotals(lines),
    externalDocNo: isAccepted ? formatDocumentNumber(order.invoiceNo) : null,
    errorText: null,
    ...outcome,
  });
}

export function cancelOrder(store, id) {
  const order = requireRecord(store, 'orders', id);
  if (order.status === 'cancelled') {
    return order;
  }
  if (!canCancelOrder(order, 'connected')) {
    throw createConflict(order);
  }
  return store.save('orders', {id, status: 'cancelled'});
}
