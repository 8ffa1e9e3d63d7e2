function createPlannedStop({id, clientId}) {
  return {
    id,
    clientId,
    status: 'planned',
    checkInAt: null,
    lat: null,
    lng: null,
    skipReason: null,
  };
}

function assignPositions(stops) {
  return stops.map((stop, position) => ({...stop, position}));
}

/**
 * Returns the stops of a route after a supervisor saves `submittedStops`
 * (`{id, clientId}` in visiting order) over `storedStops`. A visited or skipped
 * stop keeps its result, and stays first in the route when it was left out.
 */
export function mergeRouteStops(storedStops, submittedStops) {
  const storedByClientId = new Map(
    storedStops.map(stop => [stop.clientId, stop]),
  );
  const submittedClientIds = new Set(submittedStops.map(stop => stop.clientId));
  const retainedStops = storedStops.filter(
    stop => stop.status !== 'planned' && !submittedClientIds.has(stop.clientId),
  );
  return assignPositions([
    ...retainedStops,
    ...submittedStops.map(
      stop => storedByClientId.get(stop.clientId) ?? createPlannedStop(stop),
    ),
  ]);
}

function applyCheckInToStop(stop, checkIn) {
  const coordinates = {lat: checkIn.lat ?? null, lng: checkIn.lng ?? null};
  if (stop.status === 'visited') {
    const canFillCoordinates =
      stop.lat === null && checkIn.status === 'visited';
    return canFillCoordinates ? {...stop, ...coordinates} : stop;
  }
  return {
    ...stop,
    ...coordinates,
    status: checkIn.status,
    checkInAt: checkIn.checkInAt,
    skipReason: checkIn.status === 'skipped' ? checkIn.skipReason : null,
  };
}

/**
 * Returns `stops` after `checkIn`. A stop that was removed meanwhile is
 * restored at the end. `visited` is final, except for missing coordinates.
 */
export function applyCheckIn(stops, checkIn) {
  const {stopId, clientId} = checkIn;
  const completeStops = stops.some(stop => stop.clientId === clientId)
    ? stops
    : [...stops, createPlannedStop({id: stopId, clientId})];
  return assignPositions(
    completeStops.map(stop =>
      stop.clientId === clientId ? applyCheckInToStop(stop, checkIn) : stop,
    ),
  );
}
