export const EVENT_CHANNEL = 'routebook_events';

/** Internal: tells every instance to authenticate a user's sockets again. */
export const ACCESS_CHANGED = 'accessChanged';

function buildNotifyCall(database, payload) {
  return database.raw('pg_notify(?, ?)', [
    EVENT_CHANNEL,
    JSON.stringify(payload),
  ]);
}

/** The SQL expression of `publishEvent`, for use in another statement. */
export function buildEventCall(database, {companyId, type, repId = null}) {
  return buildNotifyCall(database, {companyId, type, repId});
}

/**
 * Tells phones that a sync is due, once `transaction` commits. With `repId`,
 * only that user and the supervisors are told; without it, the whole company.
 */
export async function publishEvent(transaction, event) {
  await transaction.select(buildEventCall(transaction, event));
}

export async function publishAccessChange(transaction, {companyId, id}) {
  const payload = {companyId, type: ACCESS_CHANGED, userId: id};
  await transaction.select(buildNotifyCall(transaction, payload));
}
