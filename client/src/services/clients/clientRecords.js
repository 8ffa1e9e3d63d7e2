import {getClientSearchText} from '@routebook/domain';

/** A client that exists on the phone only. */
export function createLocalClient(id, syncState) {
  return {
    id,
    externalId: null,
    debt: '0.00',
    overdueDebt: '0.00',
    syncState,
    errorText: null,
    archived: false,
    revision: 0,
  };
}

/** Returns `client` with `changes`, and a search text that matches them. */
export function applyClientChanges(client, changes) {
  const changedClient = {...client, ...changes};
  return {...changedClient, searchText: getClientSearchText(changedClient)};
}
