import {orderCancelSchema, orderUploadSchema} from '@routebook/domain';
import {cancelOrder, uploadOrder} from '../services/orderService.js';
import {createValidationError, parseInput} from '../utils/ApiError.js';
import {parsePathId} from './parsePathId.js';

export async function postOrder(request, response) {
  const upload = parseInput(orderUploadSchema, request.body);
  response.json(await uploadOrder(request.context, request.user, upload));
}

export async function postOrderCancel(request, response) {
  const id = parsePathId(request);
  const {order} = parseInput(orderCancelSchema, request.body ?? {});
  if (order && order.id !== id) {
    throw createValidationError([
      {field: 'order.id', code: 'invalid', message: `order.id must be ${id}`},
    ]);
  }
  response.json(await cancelOrder(request.context, request.user, id, order));
}
