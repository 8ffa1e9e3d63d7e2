/** Writes of the products and clients that come from accounting. */
import {getNextRevision} from './revisionModel.js';

/** The columns that accounting owns, per table. */
const ACCOUNTING_COLUMNS = {
  products: [
    'sku',
    'name',
    'unit',
    'group',
    'price',
    'balance',
    'barcode',
    'qtyDecimals',
    'searchText',
    'archived',
  ],
  clients: [
    'name',
    'taxId',
    'address',
    'phone',
    'debt',
    'overdueDebt',
    'syncState',
    'searchText',
    'archived',
  ],
};

function listColumns(columns, prefix = '') {
  return columns.map(column => `${prefix}"${column}"`).join(', ');
}

function getChangeStamp(transaction) {
  return {
    updatedAt: transaction.fn.now(),
    revision: getNextRevision(transaction),
  };
}

/** Inserts or updates `rows` by `externalId`. An unchanged row is not written. */
export async function upsertCatalogRows(transaction, table, companyId, rows) {
  const columns = ACCOUNTING_COLUMNS[table];
  await transaction.raw(
    `INSERT INTO :table: ("companyId", id, "externalId", ${listColumns(columns)})
     SELECT :companyId, id, "externalId", ${listColumns(columns)}
     FROM json_populate_recordset(NULL::${table}, :rows) AS incoming
     WHERE (
       SELECT (${listColumns(columns, 'stored.')})
         IS DISTINCT FROM (${listColumns(columns, 'incoming.')})
       FROM :table: AS stored
       WHERE stored."companyId" = :companyId
         AND stored."externalId" = incoming."externalId"
     ) IS NOT FALSE
     ON CONFLICT ("companyId", "externalId") DO UPDATE
     SET (${listColumns(columns)}) = (${listColumns(columns, 'excluded.')}),
       "updatedAt" = excluded."updatedAt", revision = excluded.revision`,
    {table, companyId, rows: JSON.stringify(rows)},
  );
}

export function findLinkedExternalIds(database, table, companyId) {
  return database(table)
    .where({companyId, archived: false})
    .whereNotNull('externalId')
    .pluck('externalId');
}

export function findClientsByIds(database, companyId, ids) {
  return database('clients').where({companyId}).whereRaw('id = ANY(?)', [ids]);
}

export function findClientByExternalId(database, companyId, externalId) {
  return database('clients').where({companyId, externalId}).first();
}

export function archiveCatalogRows(transaction, table, companyId, externalIds) {
  return transaction(table)
    .where({companyId})
    .whereRaw('"externalId" = ANY(?)', [externalIds])
    .update({archived: true, ...getChangeStamp(transaction)});
}

/** Archives every row that is linked to accounting, and clears its link. */
export async function unlinkCatalog(transaction, companyId) {
  for (const table of Object.keys(ACCOUNTING_COLUMNS)) {
    await transaction(table)
      .where({companyId})
      .whereNotNull('externalId')
      .update({
        externalId: null,
        archived: true,
        ...getChangeStamp(transaction),
      });
  }
  await transaction('clients')
    .where({companyId})
    .whereNotNull('duplicateExternalId')
    .update({duplicateExternalId: null});
}
