import {findRecord} from './recordModel.js';

/**
 * Runs `work(transaction, company)` while holding the company's row lock.
 * Every write to a synced table holds it, so one company's revisions commit in
 * ascending order and a sync cursor never passes an uncommitted row.
 */
export function withCompanyLock(database, companyId, work) {
  return database.transaction(async transaction => {
    // FOR UPDATE would deadlock with the foreign keys that reference the row.
    const company = await transaction('companies')
      .where({id: companyId})
      .forNoKeyUpdate()
      .first();
    return work(transaction, company);
  });
}

/** Runs `work(transaction, currentRow, company)` with `row` read again under the lock. */
export function withCurrentRow(database, table, {companyId, id}, work) {
  return withCompanyLock(database, companyId, async (transaction, company) =>
    work(
      transaction,
      await findRecord(transaction, table, companyId, id),
      company,
    ),
  );
}

/**
 * Returns the SQL value for the `revision` of an updated row; each row gets its
 * own. An inserted row takes one by default.
 */
export function getNextRevision(transaction) {
  return transaction.raw(`nextval('revisions')`);
}

/** The column that a user's edit of a client, route or plan also sets. */
export function getEditStamp(transaction) {
  return {editRevision: getNextRevision(transaction)};
}

/** Updates one synced row under the company's lock, and returns it. */
export async function updateSyncedRow(transaction, table, row, changes) {
  const [updatedRow] = await transaction(table)
    .where({companyId: row.companyId, id: row.id})
    .update({...changes, revision: getNextRevision(transaction)})
    .returning('*');
  return updatedRow;
}
