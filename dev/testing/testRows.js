import {createId} from '@routebook/domain';
import {
  updateSyncedRow,
  withCompanyLock,
} from '../../backend/src/models/revisionModel.js';

/** Inserts `rows` into a synced table, and returns the stored rows. */
export function insertRows({database}, companyId, table, rows) {
  return withCompanyLock(database, companyId, transaction =>
    transaction
      .batchInsert(
        table,
        rows.map(row => ({companyId, id: createId(), ...row})),
      )
      .returning('*'),
  );
}

/** Changes a stored row as a job would, with a new revision. */
export function updateRow({database}, table, row, changes) {
  return withCompanyLock(database, row.companyId, transaction =>
    updateSyncedRow(transaction, table, row, changes),
  );
}
