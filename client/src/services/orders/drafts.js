import {
  calculateOrderTotals,
  canEditOrder,
  createId,
  deriveId,
  getDisplayNumber,
  getTemporaryNumber,
  getTodayKey,
  hasSameOrderContent,
} from '@routebook/domain';
import {noticeRepository} from '../../repositories/noticeRepository';
import {orderRepository} from '../../repositories/orderRepository';
import {AppError} from '../AppError';

/** Returns a new, unsaved draft of the user `repId`. */
export function createDraft({id = createId(), repId, clientId = null}) {
  const now = new Date().toISOString();
  return {
    id,
    repId,
    clientId,
    status: 'draft',
    version: 0,
    revision: 0,
    serverVersion: null,
    number: null,
    temporaryNumber: getTemporaryNumber(id),
    date: getTodayKey(),
    deliveryDate: null,
    comment: null,
    lines: [],
    total: '0.00',
    cancelRequested: false,
    mayExistOnServer: false,
    createdAt: now,
    updatedAt: now,
  };
}

/** Returns `order` with the user-entered fields of `edit`. */
function applyEdit(order, {clientId, deliveryDate, comment, lines}) {
  const now = new Date().toISOString();
  return {
    ...order,
    // A draft is dated by its last save, and so an order by its first Send.
    ...(order.status === 'draft' && {date: getTodayKey(), createdAt: now}),
    clientId,
    deliveryDate,
    comment: comment?.trim() || null,
    ...calculateOrderTotals(lines),
    isModified: true,
    updatedAt: now,
  };
}

/**
 * Saves an `edit` that lost to a newer server version as a new draft of
 * `userId`, and leaves a notice. The id is derived, so sync and an open editor
 * write the same draft.
 */
export async function saveLostEdit(transaction, edit, userId) {
  const id = deriveId('lostEdit', userId, edit.id, edit.serverVersion);
  const storedDraft = await orderRepository.findById(transaction, id);
  if (storedDraft && storedDraft.status !== 'draft') {
    return storedDraft;
  }
  const lines = edit.lines.map(line => ({...line, id: deriveId(id, line.id)}));
  const draft = applyEdit(createDraft({id, repId: userId}), {...edit, lines});
  await orderRepository.saveAll(transaction, [draft]);
  await noticeRepository.save(transaction, {
    id: edit.id,
    type: 'editKeptAsDraft',
    orderNumber: getDisplayNumber(edit),
    draftId: id,
  });
  return draft;
}

/**
 * Saves `edit`, an edited copy of a draft or a refused order. Returns
 * `{order, isSaved}`. `isSaved` is false when the stored order is no longer
 * editable; `order` is then that order, or the new draft that holds the edit.
 */
export async function saveOrderEdit(transaction, edit, userId) {
  const storedOrder =
    (await orderRepository.findById(transaction, edit.id)) ?? edit;
  const editedOrder = applyEdit(storedOrder, edit);
  if (canEditOrder(storedOrder)) {
    await orderRepository.saveAll(transaction, [editedOrder]);
    return {order: editedOrder, isSaved: true};
  }
  if (hasSameOrderContent(storedOrder, editedOrder)) {
    return {order: storedOrder, isSaved: false};
  }
  if (edit.status === 'error') {
    return {
      order: await saveLostEdit(transaction, edit, userId),
      isSaved: false,
    };
  }
  throw new AppError(
    'ORDER_NOT_EDITABLE',
    `Order ${edit.id} cannot be edited in status ${storedOrder.status}`,
  );
}
