import {deriveId} from '@routebook/domain';

/** Free mode has one database, and so has each user of each server. */
function getBaseName({mode, serverUrl, user}) {
  return mode === 'free'
    ? 'routebook-free'
    : `routebook-${deriveId(serverUrl, user.id)}`;
}

function getNameKey(account) {
  return `databaseName:${getBaseName(account)}`;
}

export async function loadDatabaseName({settings}, account) {
  const name = await settings.getItem(getNameKey(account));
  return name ?? `${getBaseName(account)}.db`;
}

/** Gives `account` a new, empty database. The previous file stays untouched. */
export function assignNewDatabaseName({settings}, account) {
  return settings.setItem(
    getNameKey(account),
    `${getBaseName(account)}-${Date.now()}.db`,
  );
}
