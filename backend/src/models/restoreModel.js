/** Queries of the restore procedure. */
import {getAttemptReset} from './recordModel.js';
import {SYNCED_TABLES} from './syncModel.js';

const STATE_TABLE_OID_SQL = `'"databaseState"'::regclass::oid`;

/** Loading a dump creates each table anew, under another OID. */
export async function isLoadedFromDump(database) {
  const row = await database('databaseState')
    .whereRaw(`"tableOid" <> ${STATE_TABLE_OID_SQL}`)
    .first();
  return Boolean(row);
}

export async function replaceEpoch(transaction) {
  await transaction('databaseState').update({
    epoch: transaction.raw('gen_random_uuid()'),
    tableOid: transaction.raw(STATE_TABLE_OID_SQL),
  });
}

/** Returns the last instant at which the database is known to have been in use. */
export async function findLastActivityTime(database) {
  const {rows} = await database.raw(
    `SELECT greatest(
       (SELECT max(greatest("createdAt", "catalogRefreshedAt")) FROM companies),
       (SELECT max("lastSyncAt") FROM users),
       (SELECT max("updatedAt") FROM orders)
     ) AS "lastActivityAt"`,
  );
  return rows[0].lastActivityAt;
}

/** Moves the revision sequence to at least `minimum`, and returns its value. */
export async function advanceRevisions(transaction, minimum) {
  const {rows} = await transaction.raw(
    `SELECT setval('revisions', greatest(nextval('revisions'), ?)) AS revision`,
    [minimum],
  );
  return rows[0].revision;
}

/**
 * Records in each company that its revisions between the dump's last one and
 * `firstRevision` are lost, and skips `invoiceGap` numbers. Returns the rows.
 */
export function markCompaniesRestored(
  transaction,
  {firstRevision, invoiceGap},
) {
  const lastRevisionsSql = SYNCED_TABLES.map(
    table =>
      `(SELECT max(revision) FROM ${table} WHERE "companyId" = companies.id)`,
  );
  return transaction('companies').update(
    {
      lostRevisions: transaction.raw(
        `"lostRevisions" || jsonb_build_object(
           'after', greatest(0, ${lastRevisionsSql}), 'before', ?::bigint)`,
        [firstRevision],
      ),
      nextInvoiceNo: transaction.raw('"nextInvoiceNo" + ?', [invoiceGap]),
      catalogRefreshedAt: null,
      isRefreshRequested: true,
    },
    '*',
  );
}

/** Any unfinished order may have been forwarded, resent or cancelled since the dump. */
export async function markOrdersRestored(transaction) {
  await transaction('orders')
    .whereIn('status', ['queued', 'sent', 'error'])
    .update({
      ...getAttemptReset(transaction),
      mayExistInAccounting: true,
      isRecoverable: true,
      isHeld: transaction.raw(`"isHeld" OR status <> 'error'`),
    });
}

export async function deleteAllSessions(transaction) {
  await transaction('sessions').delete();
}

export async function isInvoiceNumberUsed(database, companyId, number) {
  return Boolean(
    await database('orders').where({companyId, number}).first('id'),
  );
}
