import {v4, v5} from 'uuid';

/** Changing this UUID would change every derived id. */
const ID_NAMESPACE = '7f1c2f0e-5a43-4c0b-9a55-3e2b8f6d41c7';

export function createId() {
  return v4();
}

/** Returns the same UUID for the same `keyParts`, on every phone and server. */
export function deriveId(...keyParts) {
  return v5(keyParts.join(':'), ID_NAMESPACE);
}

export function deriveRouteId(repId, date) {
  return deriveId('route', repId, date);
}

export function deriveStopId(routeId, clientId) {
  return deriveId('stop', routeId, clientId);
}

export function derivePlanId(repId, month) {
  return deriveId('plan', repId, month);
}
