export const EVENT_CHANNEL = 'routebook_events';

/** Internal: tells every instance to authenticate a user's sockets again. */
export const ACCESS_CHANGED = 'accessChanged';

async function notify(transaction, payload) {
  await transaction.raw('SELECT pg_notify(?, ?)', [
    EVENT_CHANNEL,
    JSON.stringify(payload),
  ]);
}

/**
 * Tells phones that a sync is due, once `transaction` commits. With `repId`,
 * only that user and the supervisors are told; without it, the whole company.
 */
export function publishEvent(transaction, {companyId, type, repId = null}) {
  return notify(transaction, {companyId, type, repId});
}

export function publishAccessChange(transaction, user) {
  return notify(transaction, {
    companyId: user.companyId,
    type: ACCESS_CHANGED,
    userId: user.id,
  });
}
