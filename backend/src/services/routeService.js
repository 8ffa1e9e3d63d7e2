import {
  applyCheckIn,
  createId,
  deriveRouteId,
  mergeRouteStops,
} from '@routebook/domain';
import {publishEvent} from '../models/eventModel.js';
import {
  findRecord,
  insertRecord,
  listRouteKeys,
} from '../models/recordModel.js';
import {
  getEditStamp,
  updateSyncedRow,
  withCompanyLock,
} from '../models/revisionModel.js';
import {ApiError} from '../utils/ApiError.js';
import {hasChanges} from '../utils/hasChanges.js';
import {findAssignment} from './assignments.js';
import {assertKnownIds, getRecord} from './references.js';
import {serializeRoute} from './serializers.js';

/** A new stop whose id a stored stop of another client has gets a new id. */
function replaceTakenStopIds(stops, storedStops) {
  const clientIdsByStopId = new Map(
    storedStops.map(stop => [stop.id, stop.clientId]),
  );
  return stops.map(stop => {
    const ownerId = clientIdsByStopId.get(stop.id) ?? stop.clientId;
    return ownerId === stop.clientId ? stop : {...stop, id: createId()};
  });
}

async function announceRoute(transaction, route, type) {
  const {companyId, repId} = route;
  await publishEvent(transaction, {companyId, type, repId});
  return serializeRoute(route);
}

async function updateStops(transaction, route, stops, eventType) {
  if (!hasChanges(route, {stops})) {
    return serializeRoute(route);
  }
  const updatedRoute = await updateSyncedRow(transaction, 'routes', route, {
    stops: JSON.stringify(replaceTakenStopIds(stops, route.stops)),
    ...(eventType === 'route' && getEditStamp(transaction)),
  });
  return announceRoute(transaction, updatedRoute, eventType);
}

export function saveRoute({database}, user, id, {repId, date, stops}) {
  const {companyId} = user;
  return withCompanyLock(database, companyId, async transaction => {
    const stored = await findAssignment(
      transaction,
      'routes',
      {companyId, id},
      {repId, date},
    );
    const clientIds = stops.map(stop => stop.clientId);
    await assertKnownIds(transaction, 'clients', companyId, clientIds);

    const mergedStops = mergeRouteStops(stored?.stops ?? [], stops);
    if (stored) {
      return updateStops(transaction, stored, mergedStops, 'route');
    }
    const route = await insertRecord(transaction, 'routes', {
      companyId,
      id,
      repId,
      date,
      createdBy: user.id,
      stops: JSON.stringify(mergedStops),
    });
    return announceRoute(transaction, route, 'route');
  });
}

/**
 * A phone that planned its own route offline names it by the derived id, while
 * another caller may have stored that rep and date under any id.
 */
async function getCheckInRoute(transaction, {companyId, id: repId}, routeId) {
  const route = await findRecord(transaction, 'routes', companyId, routeId);
  if (route) {
    return route;
  }
  const keys = await listRouteKeys(transaction, repId);
  const key = keys.find(({date}) => deriveRouteId(repId, date) === routeId);
  return getRecord(transaction, 'routes', companyId, key?.id ?? routeId);
}

/** Records a visit or a skip, and returns the whole route. */
export function saveCheckIn({database}, user, checkIn) {
  const {companyId} = user;
  const {routeId, clientId} = checkIn;
  return withCompanyLock(database, companyId, async transaction => {
    const route = await getCheckInRoute(transaction, user, routeId);
    if (route.repId !== user.id) {
      throw new ApiError('FORBIDDEN', `Route ${routeId} is another rep's.`);
    }
    await assertKnownIds(transaction, 'clients', companyId, [clientId]);
    const stops = applyCheckIn(route.stops, checkIn);
    return updateStops(transaction, route, stops, 'checkin');
  });
}
