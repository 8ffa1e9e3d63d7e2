import {planSchema} from '@routebook/domain';
import {savePlan} from '../services/planService.js';
import {parseInput} from '../utils/ApiError.js';
import {parsePathId} from './parsePathId.js';

export async function putPlan(request, response) {
  const id = parsePathId(request);
  const plan = parseInput(planSchema, request.body);
  response.json(await savePlan(request.context, request.user, id, plan));
}
