const ROW_SIZE_SQL = 'octet_length(changed::text)';

/**
 * The synced tables in the order of delivery. A rep reads only the rows whose
 * `ownerColumn` is their id.
 */
const TABLE_OPTIONS = {
  users: {ownerColumn: 'id'},
  clients: {},
  products: {},
  plans: {ownerColumn: 'repId'},
  routes: {ownerColumn: 'repId'},
  orders: {
    ownerColumn: 'repId',
    sizeSql: `500 + "linesByteCount" +
      octet_length(concat(comment, "errorText", "temporaryNumber"))`,
  },
};

export const SYNCED_TABLES = Object.keys(TABLE_OPTIONS);

function queryVisibleRows(database, table, user) {
  const {ownerColumn} = TABLE_OPTIONS[table];
  const query = database(table).where({companyId: user.companyId});
  return ownerColumn && user.role !== 'supervisor'
    ? query.where(ownerColumn, user.id)
    : query;
}

/** Returns `{[table]: value}` of the aggregate that `addAggregate` selects. */
function aggregateTables(database, user, addAggregate) {
  return database.first(
    SYNCED_TABLES.map(table =>
      addAggregate(queryVisibleRows(database, table, user)).as(table),
    ),
  );
}

/** One index probe per table. The value is null for an empty table. */
export function findLatestRevisions(database, user) {
  return aggregateTables(database, user, query => query.max('revision'));
}

export function countVisibleRows(database, user) {
  return aggregateTables(database, user, query => query.count());
}

/**
 * Returns the rows after `revision`, each with `endOffset`, the estimated byte
 * count of the list up to its end. The list ends at `maxRowCount`, or with the
 * row that reaches `maxByteCount`.
 */
export function listChangedRows(
  database,
  table,
  user,
  {revision, maxRowCount, maxByteCount},
) {
  const {sizeSql = ROW_SIZE_SQL} = TABLE_OPTIONS[table];
  const changedRows = queryVisibleRows(database, table, user)
    .where('revision', '>', revision)
    .orderBy('revision')
    .limit(maxRowCount);
  const measuredRows = database
    .select(
      '*',
      database.raw(`sum(${sizeSql}) OVER (ORDER BY revision) AS "endOffset"`),
    )
    .from(changedRows.as('changed'));
  const positionedRows = database
    .select(
      '*',
      database.raw(
        'lag("endOffset", 1, 0::bigint) OVER (ORDER BY revision) AS "startOffset"',
      ),
    )
    .from(measuredRows.as('measured'));
  return database
    .from(positionedRows.as('positioned'))
    .where('startOffset', '<', maxByteCount)
    .orderBy('revision');
}

export async function findEpoch(database) {
  const {epoch} = await database('databaseState').first('epoch');
  return epoch;
}

/** Runs `work(transaction)` on one consistent snapshot of the database. */
export function withSnapshot(database, work) {
  return database.transaction(work, {
    isolationLevel: 'repeatable read',
    readOnly: true,
  });
}
