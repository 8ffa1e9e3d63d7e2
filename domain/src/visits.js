import {getDistance} from 'geolib';

/** A phone's position indoors or between tall buildings is off by this much. */
const AT_CLIENT_RADIUS_METERS = 200;

export function hasCoordinates({lat, lng}) {
  return lat !== null && lng !== null;
}

/**
 * Compares a check-in's coordinates with the client's. `status` is 'noLocation',
 * 'noClientLocation', 'atClient' or 'away'; the last two have `distanceMeters`.
 */
export function getProximity(checkIn, client) {
  if (!hasCoordinates(checkIn)) {
    return {status: 'noLocation', distanceMeters: null};
  }
  if (!hasCoordinates(client)) {
    return {status: 'noClientLocation', distanceMeters: null};
  }
  const distanceMeters = getDistance(
    {latitude: checkIn.lat, longitude: checkIn.lng},
    {latitude: client.lat, longitude: client.lng},
  );
  return {
    status: distanceMeters <= AT_CLIENT_RADIUS_METERS ? 'atClient' : 'away',
    distanceMeters,
  };
}

export function isPlannedStop(stop) {
  return stop.status === 'planned';
}

export function countStops(stops) {
  const countStatus = status =>
    stops.filter(stop => stop.status === status).length;
  return {
    stopCount: stops.length,
    doneCount: stops.length - countStatus('planned'),
    visitedCount: countStatus('visited'),
    skippedCount: countStatus('skipped'),
  };
}

/**
 * Returns the stop at which the rep still is, or null: the latest check-in,
 * until they skip a stop or send that client an order (`stop.lastOrderAt`).
 */
export function findOpenVisit(stops) {
  const [latestStop] = stops
    .filter(stop => !isPlannedStop(stop))
    .sort((left, right) => right.checkInAt.localeCompare(left.checkInAt));
  if (latestStop?.status !== 'visited') {
    return null;
  }
  const {lastOrderAt, checkInAt} = latestStop;
  return lastOrderAt && lastOrderAt >= checkInAt ? null : latestStop;
}

/** Merges a day's visits, skips and orders into `{id, time, stop | order}`. */
export function buildTimeline(stops, orders) {
  return [
    ...stops
      .filter(stop => !isPlannedStop(stop))
      .map(stop => ({id: stop.id, time: stop.checkInAt, stop})),
    ...orders.map(order => ({id: order.id, time: order.createdAt, order})),
  ].sort((left, right) => left.time.localeCompare(right.time));
}
