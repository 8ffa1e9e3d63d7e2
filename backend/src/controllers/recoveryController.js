import {
  clientCopySchema,
  orderCopySchema,
  planCopySchema,
  routeCopySchema,
} from '@routebook/domain';
import {recoverOrder} from '../services/recovery/orderRecovery.js';
import {
  recoverClient,
  recoverPlan,
  recoverRoute,
} from '../services/recovery/recordRecovery.js';
import {parseInput} from '../utils/ApiError.js';
import {parsePathId} from './parsePathId.js';

function createHandler(schema, recoverRecord) {
  return async (request, response) => {
    const id = parsePathId(request);
    const copy = parseInput(schema, request.body);
    response.json(await recoverRecord(request.context, request.user, id, copy));
  };
}

export const putClientCopy = createHandler(clientCopySchema, recoverClient);
export const putOrderCopy = createHandler(orderCopySchema, recoverOrder);
export const putPlanCopy = createHandler(planCopySchema, recoverPlan);
export const putRouteCopy = createHandler(routeCopySchema, recoverRoute);
