/** Queries for the orders and clients that wait for accounting. */

function selectWaitingOrders(database) {
  // The literal condition matches a partial index.
  return database('orders').whereRaw(
    `(status IN ('queued', 'sent') OR "cancelRequested")`,
  );
}

function selectPendingClients(database) {
  return database('clients').whereRaw(`"syncState" = 'pending'`);
}

/** Updates columns that phones do not see, so the row keeps its revision. */
export function updateInternalColumns(database, table, row, changes) {
  return database(table)
    .where({companyId: row.companyId, id: row.id})
    .update(changes);
}

/** Returns an SQL instant on the database's clock, which all instances share. */
export function getTimeAfter(database, delayMs) {
  return database.raw(`clock_timestamp() + ? * interval '1 ms'`, [delayMs]);
}

export function findDueOrders(database, companyId, limit) {
  return selectWaitingOrders(database)
    .where({companyId})
    .where('nextAttemptAt', '<=', database.fn.now())
    .orderBy('invoiceNo')
    .limit(limit);
}

export function findDueClients(database, companyId, limit) {
  return selectPendingClients(database)
    .where({companyId})
    .where('nextAttemptAt', '<=', database.fn.now())
    .orderBy('revision')
    .limit(limit);
}

export async function countWaitingOrders(database, companyId) {
  const {count} = await selectWaitingOrders(database)
    .where({companyId})
    .count()
    .first();
  return count;
}

/** Selects `{companyId, runAt}` of each connected company with waiting work. */
function selectSchedule(database) {
  const columns = ['companyId', 'nextAttemptAt'];
  const work = selectWaitingOrders(database)
    .select(columns)
    .unionAll(selectPendingClients(database).select(columns));
  const schedule = database('companies')
    .join(work.as('work'), 'work.companyId', 'companies.id')
    .whereNotNull('accountingSettings')
    .groupBy('companies.id')
    .select({
      companyId: 'companies.id',
      runAt: database.raw('greatest(min("nextAttemptAt"), "outageRetryAt")'),
    });
  return database.from(schedule.as('schedule'));
}

export async function findNextForwardingTime(database, companyId) {
  const entry = await selectSchedule(database).where({companyId}).first();
  return entry?.runAt ?? null;
}

export function findCompanyIdsDueForForwarding(database) {
  return selectSchedule(database)
    .where('runAt', '<=', database.fn.now())
    .pluck('companyId');
}

export async function makeWaitingWorkDue(transaction, companyId) {
  const changes = {nextAttemptAt: transaction.fn.now()};
  await selectWaitingOrders(transaction).where({companyId}).update(changes);
  await selectPendingClients(transaction).where({companyId}).update(changes);
}

/** Returns the rep's name and a Map from product id to external id. */
export async function findOrderReferences(database, order) {
  const rep = await database('users').where({id: order.repId}).first('name');
  const products = await database('products')
    .where({companyId: order.companyId})
    .whereRaw('id = ANY(?)', [order.lines.map(line => line.productId)])
    .select('id', 'externalId');
  return {
    repName: rep.name,
    productExternalIds: new Map(products.map(row => [row.id, row.externalId])),
  };
}

/** Forgets the documents of the previous accounting database. */
export function unlinkRejectedOrders(transaction, companyId) {
  return transaction('orders')
    .where({companyId, status: 'error'})
    .update({remoteId: null, mayExistInAccounting: false});
}
