/**
 * The Route builder's edits. They go to a draft, which outlives the screen and
 * the app, and reach the rep when it is saved. `routeKey` is `{repId, date}`.
 */
import {
  addDaysToKey,
  DAYS_PER_WEEK,
  isPlannedStop,
  MAX_ROUTE_STOP_COUNT,
  mergeRouteStops,
} from '@routebook/domain';
import {routeDraftRepository} from '../../repositories/routeDraftRepository';
import {AppError} from '../AppError';
import {saveRoute} from './routeChanges';
import {attachClients, listStoredStops} from './routeQueries';

const getClientIds = stops => stops.map(stop => stop.clientId);

function appendNew(clientIds, addedIds) {
  const allIds = [...new Set([...clientIds, ...addedIds])];
  if (allIds.length > MAX_ROUTE_STOP_COUNT) {
    throw new AppError(
      'TOO_MANY_STOPS',
      `stop count ${allIds.length} exceeds ${MAX_ROUTE_STOP_COUNT}`,
      {details: {maximum: MAX_ROUTE_STOP_COUNT}},
    );
  }
  return allIds;
}

function shiftWeeks({repId, date}, weekCount) {
  return {repId, date: addDaysToKey(date, weekCount * DAYS_PER_WEEK)};
}

/** The stops that saving would give: the draft over the stored route. */
export async function listEditedStops(connection, routeKey) {
  const storedStops = await listStoredStops(connection, routeKey);
  const draft = await routeDraftRepository.find(connection, routeKey);
  return draft
    ? mergeRouteStops(
        storedStops,
        draft.clientIds.map(clientId => ({clientId})),
      )
    : storedStops;
}

/** Applies `change(clientIds)`. An edit that restores the stored route leaves no draft. */
async function editDraft(transaction, routeKey, change) {
  const storedIds = getClientIds(await listStoredStops(transaction, routeKey));
  const clientIds = change(
    getClientIds(await listEditedStops(transaction, routeKey)),
  );
  if (clientIds.join() === storedIds.join()) {
    await routeDraftRepository.remove(transaction, routeKey);
  } else {
    await routeDraftRepository.save(transaction, {...routeKey, clientIds});
  }
}

export function addStops(transaction, routeKey, addedIds) {
  return editDraft(transaction, routeKey, clientIds =>
    appendNew(clientIds, addedIds),
  );
}

export function removeStop(transaction, routeKey, clientId) {
  return editDraft(transaction, routeKey, clientIds =>
    clientIds.filter(id => id !== clientId),
  );
}

export function moveStop(transaction, routeKey, clientId, toIndex) {
  return editDraft(transaction, routeKey, clientIds => {
    const otherIds = clientIds.filter(id => id !== clientId);
    return [
      ...otherIds.slice(0, toIndex),
      clientId,
      ...otherIds.slice(toIndex),
    ];
  });
}

/** The clients of the same day a week earlier that are active and not on the route. */
export async function listCopyableClientIds(connection, routeKey) {
  const clientIds = getClientIds(await listEditedStops(connection, routeKey));
  const lastWeekStops = await attachClients(
    connection,
    await listStoredStops(connection, shiftWeeks(routeKey, -1)),
  );
  return getClientIds(
    lastWeekStops.filter(
      stop => !stop.client.archived && !clientIds.includes(stop.clientId),
    ),
  );
}

export async function copyLastWeek(transaction, routeKey) {
  await addStops(
    transaction,
    routeKey,
    await listCopyableClientIds(transaction, routeKey),
  );
}

export async function saveEditedRoute(transaction, routeKey) {
  const draft = await routeDraftRepository.find(transaction, routeKey);
  if (draft) {
    await saveRoute(transaction, draft);
    await routeDraftRepository.remove(transaction, routeKey);
  }
}

function listLaterWeeks(routeKey, weekCount) {
  return Array.from({length: weekCount}, (_, index) =>
    shiftWeeks(routeKey, index + 1),
  );
}

/** Returns `{date, hasRoute}` for each day that `repeatWeekly` would write. */
export async function listRepeatDays(connection, routeKey, weekCount) {
  const days = [];
  for (const laterKey of listLaterWeeks(routeKey, weekCount)) {
    const stops = await listEditedStops(connection, laterKey);
    days.push({date: laterKey.date, hasRoute: stops.length > 0});
  }
  return days;
}

/** Saves the route, and replaces those of the next `weekCount` weeks with it. */
export async function repeatWeekly(transaction, routeKey, weekCount) {
  await saveEditedRoute(transaction, routeKey);
  const clientIds = getClientIds(await listStoredStops(transaction, routeKey));
  for (const laterKey of listLaterWeeks(routeKey, weekCount)) {
    await saveRoute(transaction, {...laterKey, clientIds});
    await routeDraftRepository.remove(transaction, laterKey);
  }
}

/** Appends the planned stops to the route of `targetRepId`, and saves both routes. */
export async function reassignPlannedStops(transaction, routeKey, targetRepId) {
  const stops = await listEditedStops(transaction, routeKey);
  const movedIds = getClientIds(stops.filter(isPlannedStop));
  const targetKey = {repId: targetRepId, date: routeKey.date};
  const targetIds = getClientIds(await listStoredStops(transaction, targetKey));

  await saveRoute(transaction, {
    ...targetKey,
    clientIds: appendNew(targetIds, movedIds),
  });
  // A draft of the target route would otherwise drop these stops when saved.
  await addStops(transaction, targetKey, movedIds);
  await saveRoute(transaction, {
    ...routeKey,
    clientIds: getClientIds(stops.filter(stop => !isPlannedStop(stop))),
  });
  await routeDraftRepository.remove(transaction, routeKey);
}
