import {defineTable} from './defineTable';

const table = defineTable({
  name: 'stockMoves',
  columns: ['id', 'productId', 'qty', 'reason', 'orderId', 'createdAt'],
});

export const stockMoveRepository = {
  insertAll: table.insertAll,

  /** Newest first, each with the `orderNumber` of its order, if any. */
  listByProduct(connection, productId, {limit, offset}) {
    return connection.execute(
      `SELECT stockMoves.*, orders.number AS orderNumber
       FROM stockMoves LEFT JOIN orders ON orders.id = stockMoves.orderId
       WHERE productId = ? ORDER BY stockMoves.rowid DESC LIMIT ? OFFSET ?`,
      [productId, limit, offset],
    );
  },
};
