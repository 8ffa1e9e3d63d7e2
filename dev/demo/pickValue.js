import {deriveId} from '@routebook/domain';

/** A pseudorandom integer below `limit`, the same for the same `keyParts`. */
export function pickInteger(limit, ...keyParts) {
  return parseInt(deriveId(...keyParts).slice(0, 8), 16) % limit;
}

export function pickItem(items, ...keyParts) {
  return items[pickInteger(items.length, ...keyParts)];
}
