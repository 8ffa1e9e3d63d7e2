import {checkInSchema, routeSchema} from '@routebook/domain';
import {saveCheckIn, saveRoute} from '../services/routeService.js';
import {parseInput} from '../utils/ApiError.js';
import {parsePathId} from './parsePathId.js';

export async function putRoute(request, response) {
  const id = parsePathId(request);
  const route = parseInput(routeSchema, request.body);
  response.json(await saveRoute(request.context, request.user, id, route));
}

export async function postCheckIn(request, response) {
  const checkIn = parseInput(checkInSchema, request.body);
  response.json(await saveCheckIn(request.context, request.user, checkIn));
}
