import {defineTable} from './defineTable';

const PAGE_SIZE = 1000;

/** Whole tables as SQLite stores them. `tableName` is one of BACKUP_TABLES. */
export const backupRepository = {
  /** Calls `onPage(rows)` in insertion order, which the stock history shows. */
  async readTable(connection, tableName, onPage) {
    let lastRowId = 0;
    let rows;
    do {
      rows = await connection.execute(
        `SELECT rowid AS sqliteRowId, * FROM ${tableName}
         WHERE rowid > ? ORDER BY rowid LIMIT ?`,
        [lastRowId, PAGE_SIZE],
      );
      lastRowId = rows.at(-1)?.sqliteRowId;
      onPage(rows.map(({sqliteRowId, ...row}) => row));
    } while (rows.length === PAGE_SIZE);
  },

  clearTable(connection, tableName) {
    return connection.execute(`DELETE FROM ${tableName}`);
  },

  async saveRows(connection, tableName, rows) {
    const columns = await connection.execute(`PRAGMA table_info(${tableName})`);
    const table = defineTable({
      name: tableName,
      columns: columns.map(column => column.name),
    });
    await table.saveAll(connection, rows);
  },

  countRows(connection, tableName) {
    return defineTable({name: tableName, columns: ['id']}).count(connection);
  },
};
