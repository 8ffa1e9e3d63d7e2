/** Queries shared by the tables whose key is ("companyId", id). */

export function findRecord(database, table, companyId, id) {
  return database(table).where({companyId, id}).first();
}

export async function insertRecord(transaction, table, fields) {
  const [row] = await transaction(table).insert(fields, '*');
  return row;
}

/** Returns the ids of `ids` that the company has no row for. */
export async function findUnknownIds(database, table, companyId, ids) {
  const knownIds = await database(table)
    .where({companyId})
    .whereIn('id', ids)
    .pluck('id');
  return ids.filter(id => !knownIds.includes(id));
}

/** Finds a route by `{repId, date}`, or a plan by `{repId, month}`. */
export function findRecordByKey(database, table, companyId, key) {
  return database(table)
    .where({companyId, ...key})
    .first();
}

export function listRouteKeys(database, repId) {
  return database('routes').where({repId}).select('id', 'date');
}

/** The columns that make an order or a client due for forwarding at once. */
export function getAttemptReset(transaction) {
  return {failureCount: 0, nextAttemptAt: transaction.fn.now()};
}
