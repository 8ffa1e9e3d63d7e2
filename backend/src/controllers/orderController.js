import {instantSchema, makeOptional, orderUploadSchema} from '@routebook/domain';
import {z} from 'zod';
import {cancelOrder, uploadOrder} from '../services/orderService.js';
import {createValidationError, parseInput} from '../utils/ApiError.js';
import {parsePathId} from './parsePathId.js';

const uploadSchema = orderUploadSchema.extend({
  createdAt: makeOptional(instantSchema),
});
const cancelSchema = z.object({order: makeOptional(uploadSchema)});

export async function postOrder(request, response) {
  const upload = parseInput(uploadSchema, request.body);
  response.json(await uploadOrder(request.context, request.user, upload));
}

export async function postOrderCancel(request, response) {
  const id = parsePathId(request);
  const {order} = parseInput(cancelSchema, request.body ?? {});
  if (order && order.id !== id) {
    throw createValidationError([
      {field: 'order.id', code: 'invalid', message: `order.id must be ${id}`},
    ]);
  }
  response.json(await cancelOrder(request.context, request.user, id, order));
}
