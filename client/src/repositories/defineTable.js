/** The phone's SQLite binds at most this many variables in one statement. */
const MAX_VARIABLE_COUNT = 999;

export function splitIntoChunks(items, chunkSize) {
  const chunks = [];
  for (let start = 0; start < items.length; start += chunkSize) {
    chunks.push(items.slice(start, start + chunkSize));
  }
  return chunks;
}

function joinRepeated(text, count) {
  return Array(count).fill(text).join(',');
}

/**
 * Builds the statements that every table needs. A record's fields have the
 * names of `columns`. The `connection` parameter of each function is the
 * database or one of its transactions.
 */
export function defineTable({
  name,
  columns,
  booleanColumns = [],
  jsonColumns = [],
}) {
  const columnList = columns.map(column => `"${column}"`).join(',');
  const rowPlaceholders = `(${joinRepeated('?', columns.length)})`;
  const rowsPerInsert = Math.floor(MAX_VARIABLE_COUNT / columns.length);

  function getSerializer(column) {
    if (booleanColumns.includes(column)) {
      return value => (value ? 1 : 0);
    }
    return jsonColumns.includes(column)
      ? JSON.stringify
      : value => value ?? null;
  }
  const serializers = columns.map(getSerializer);

  function parseRow(row) {
    const record = {...row};
    for (const column of booleanColumns) {
      record[column] = Boolean(row[column]);
    }
    for (const column of jsonColumns) {
      record[column] = JSON.parse(row[column]);
    }
    return record;
  }

  /** `clauses` is the SQL after `FROM <table>`. */
  async function select(connection, clauses = '', parameters = []) {
    const rows = await connection.execute(
      `SELECT * FROM ${name} ${clauses}`,
      parameters,
    );
    return rows.map(parseRow);
  }

  async function findById(connection, id) {
    const [record] = await select(connection, 'WHERE id = ?', [id]);
    return record ?? null;
  }

  /** Returns a Map from id to record; an unknown id has no entry. */
  async function findByIds(connection, ids) {
    const recordsById = new Map();
    for (const chunk of splitIntoChunks(
      [...new Set(ids)],
      MAX_VARIABLE_COUNT,
    )) {
      const clauses = `WHERE id IN (${joinRepeated('?', chunk.length)})`;
      for (const record of await select(connection, clauses, chunk)) {
        recordsById.set(record.id, record);
      }
    }
    return recordsById;
  }

  async function count(connection, clauses = '', parameters = []) {
    const [{rowCount}] = await connection.execute(
      `SELECT COUNT(*) AS rowCount FROM ${name} ${clauses}`,
      parameters,
    );
    return rowCount;
  }

  async function insertInChunks(connection, records, conflictResolution) {
    for (const chunk of splitIntoChunks(records, rowsPerInsert)) {
      const parameters = [];
      for (const record of chunk) {
        for (let index = 0; index < columns.length; index += 1) {
          parameters.push(serializers[index](record[columns[index]]));
        }
      }
      await connection.execute(
        `INSERT OR ${conflictResolution} INTO ${name} (${columnList})
         VALUES ${joinRepeated(rowPlaceholders, chunk.length)}`,
        parameters,
      );
    }
  }

  /** Inserts or replaces `records`, many rows to a statement. */
  function saveAll(connection, records) {
    return insertInChunks(connection, records, 'REPLACE');
  }

  /**
   * Inserts new `records`. OR FAIL spares SQLite a journal for each statement,
   * and leaves undoing a failed one to the rollback of `transaction`.
   */
  function insertAll(transaction, records) {
    return insertInChunks(transaction, records, 'FAIL');
  }

  async function update(connection, id, changes) {
    const changedColumns = Object.keys(changes);
    await connection.execute(
      `UPDATE ${name}
       SET ${changedColumns.map(column => `"${column}" = ?`).join(',')}
       WHERE id = ?`,
      [
        ...changedColumns.map(column => getSerializer(column)(changes[column])),
        id,
      ],
    );
  }

  async function remove(connection, clauses = '', parameters = []) {
    await connection.execute(`DELETE FROM ${name} ${clauses}`, parameters);
  }

  function removeById(connection, id) {
    return remove(connection, 'WHERE id = ?', [id]);
  }

  return {
    parseRow,
    select,
    findById,
    findByIds,
    count,
    saveAll,
    insertAll,
    update,
    remove,
    removeById,
  };
}
