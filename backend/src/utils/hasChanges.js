import {isDeepStrictEqual} from 'node:util';

/** Tells whether any field of `changes` differs from the same field of `row`. */
export function hasChanges(row, changes) {
  return !isDeepStrictEqual({...row, ...changes}, {...row});
}
