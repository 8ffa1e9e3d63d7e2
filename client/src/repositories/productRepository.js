import {buildWhere, createSearchConditions} from './conditions';
import {createCatalogQueries} from './createCatalogQueries';
import {defineTable} from './defineTable';

const table = defineTable({
  name: 'products',
  columns: [
    'id',
    'sku',
    'name',
    'unit',
    'group',
    'price',
    'balance',
    'barcode',
    'qtyDecimals',
    'archived',
    'searchText',
    'updatedAt',
  ],
  booleanColumns: ['archived'],
});

/** Covers every filter of the goods list, in name order. */
export const CREATE_SEARCH_INDEX_SQL = `CREATE INDEX IF NOT EXISTS productsBySearchText
  ON products (archived, searchText, "group", balance)`;

/** The cast only tests the sign; balances are added as decimals in code. */
const IS_IN_STOCK = 'CAST(balance AS REAL) > 0';

function getConditions({group, includeZeroStock = true}) {
  return [group && ['"group" = ?', group], !includeZeroStock && [IS_IN_STOCK]];
}

export const productRepository = {
  ...createCatalogQueries(table, getConditions),

  /** Returns `{products, totalCount}`: the first `limit` that ran out, and how many did. */
  async findOutOfStock(connection, limit) {
    const where = `WHERE archived = 0 AND NOT ${IS_IN_STOCK}`;
    return {
      products: await table.select(
        connection,
        `${where} ORDER BY searchText LIMIT ?`,
        [limit],
      ),
      totalCount: await table.count(connection, where),
    };
  },

  async listGroups(connection) {
    const rows = await connection.execute(
      `SELECT DISTINCT "group" FROM products
       WHERE archived = 0 AND "group" IS NOT NULL`,
    );
    return rows.map(row => row.group).sort((a, b) => a.localeCompare(b));
  },

  /**
   * Lists the products whose `column` (sku or barcode) is `code`, active ones
   * first. The search conditions reject most rows from the index alone.
   */
  listByCode(connection, column, code) {
    const {where, parameters} = buildWhere([
      ['archived IN (0, 1)'],
      ...createSearchConditions(code),
      [`${column} = ? COLLATE NOCASE`, code],
    ]);
    return table.select(connection, `${where} ORDER BY archived`, parameters);
  },

  createSearchIndex(connection) {
    return connection.execute(CREATE_SEARCH_INDEX_SQL);
  },

  /** Every query still gives the same result, only slower. */
  dropSearchIndex(connection) {
    return connection.execute('DROP INDEX IF EXISTS productsBySearchText');
  },

  removeSynced(connection) {
    return table.remove(connection);
  },
};
