/** Writes of routes, visits and plans. Each takes a transaction, so they compose. */
import {
  checkInSchema,
  derivePlanId,
  deriveRouteId,
  deriveStopId,
  planSchema,
  routeSchema,
} from '@routebook/domain';
import {routeRepository} from '../../repositories/routeRepository';
import {parseInput} from '../AppError';
import {enqueueChange} from '../sync/localChanges';

/** `clientIds` is in visiting order. */
export async function saveRoute(transaction, {repId, date, clientIds}) {
  const storedRoute = await routeRepository.findByRepAndDate(
    transaction,
    repId,
    date,
  );
  const recordId = storedRoute?.id ?? deriveRouteId(repId, date);
  const stops = clientIds.map(clientId => ({
    id: deriveStopId(recordId, clientId),
    clientId,
  }));
  const payload = parseInput(routeSchema, {repId, date, stops});
  await enqueueChange(transaction, {type: 'saveRoute', recordId, payload});
}

/** `result` is `{status, checkInAt, lat?, lng?, skipReason?}`. */
export async function saveCheckIn(transaction, stop, result) {
  const {id: stopId, routeId, clientId} = stop;
  const payload = parseInput(checkInSchema, {
    stopId,
    routeId,
    clientId,
    ...result,
  });
  await enqueueChange(transaction, {
    type: 'checkIn',
    recordId: routeId,
    payload,
  });
}

export async function savePlan(transaction, plan) {
  const payload = parseInput(planSchema, plan);
  const recordId = derivePlanId(payload.repId, payload.month);
  await enqueueChange(transaction, {type: 'savePlan', recordId, payload});
}
