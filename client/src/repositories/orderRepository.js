import {
  getOrderSearchText,
  PURCHASE_STATUSES,
  toCents,
} from '@routebook/domain';
import {
  buildWhere,
  createSearchConditions,
  createRevisionCondition,
  HAS_NO_OUTBOX_ENTRY,
} from './conditions';
import {defineTable} from './defineTable';

/**
 * Besides the server's fields, an order has these on the phone:
 * - `isModified`: it has content that the server has not confirmed.
 * - `mayExistOnServer`: an upload was attempted, whatever its outcome.
 * - `serverVersion`: the last `version` seen on the server, or null.
 * - `errorCode`: why our own server rejected it; accounting's reason has none.
 */
const table = defineTable({
  name: 'orders',
  columns: [
    'id',
    'repId',
    'clientId',
    'version',
    'number',
    'temporaryNumber',
    'date',
    'deliveryDate',
    'comment',
    'status',
    'externalDocNo',
    'externalTotal',
    'errorCode',
    'errorText',
    'cancelRequested',
    'total',
    'totalCents',
    'searchText',
    'createdAt',
    'updatedAt',
    'revision',
    'serverVersion',
    'isModified',
    'mayExistOnServer',
    'lines',
  ],
  booleanColumns: ['cancelRequested', 'isModified', 'mayExistOnServer'],
  jsonColumns: ['lines'],
});

function createTermCondition(term) {
  return [
    `(instr(searchText, ?)
      OR clientId IN (SELECT id FROM clients WHERE instr(searchText, ?)))`,
    term,
    term,
  ];
}

function buildFilter({query, status, clientId, repId, startDate, endDate}) {
  return buildWhere([
    // The unary plus keeps SQLite on the client's index, not the status index.
    status && [clientId ? '+status = ?' : 'status = ?', status],
    clientId && ['clientId = ?', clientId],
    repId && ['repId = ?', repId],
    startDate && ['date >= ?', startDate],
    endDate && ['date <= ?', endDate],
    ...createSearchConditions(query, createTermCondition),
  ]);
}

export const orderRepository = {
  findById: table.findById,
  update: table.update,
  removeById: table.removeById,

  saveAll(connection, orders) {
    return table.saveAll(
      connection,
      orders.map(order => ({
        ...order,
        totalCents: toCents(order.total),
        searchText: getOrderSearchText(order),
      })),
    );
  },

  /**
   * Newest first, each with `clientName` and `repName`. `filter` is
   * `{query, status, clientId, repId, startDate, endDate}`, each optional.
   */
  async search(connection, filter, {limit, offset}) {
    const {where, parameters} = buildFilter(filter);
    const rows = await connection.execute(
      `SELECT *,
         (SELECT name FROM clients WHERE id = orders.clientId) AS clientName,
         (SELECT name FROM users WHERE id = orders.repId) AS repName
       FROM orders ${where}
       ORDER BY date DESC, createdAt DESC LIMIT ? OFFSET ?`,
      [...parameters, limit, offset],
    );
    return rows.map(table.parseRow);
  },

  /** Returns `{[status]: count}` for the statuses that occur in `filter`. */
  async countByStatus(connection, filter) {
    const {where, parameters} = buildFilter(filter);
    const rows = await connection.execute(
      `SELECT status, COUNT(*) AS orderCount FROM orders ${where}
       GROUP BY status`,
      parameters,
    );
    return Object.fromEntries(rows.map(row => [row.status, row.orderCount]));
  },

  /** Returns `{[date]: count}` for the dates that occur in `filter`. */
  async countByDate(connection, filter) {
    const {where, parameters} = buildFilter(filter);
    const rows = await connection.execute(
      `SELECT date, COUNT(*) AS orderCount FROM orders ${where} GROUP BY date`,
      parameters,
    );
    return Object.fromEntries(rows.map(row => [row.date, row.orderCount]));
  },

  /** The latest `limit` orders that count as the client's purchases. */
  listPurchases(connection, clientId, limit) {
    // The unary plus keeps SQLite on the client's index, not the status index.
    return table.select(
      connection,
      `WHERE clientId = ? AND +status IN (${PURCHASE_STATUSES.map(() => '?')})
       ORDER BY date DESC, createdAt DESC LIMIT ?`,
      [clientId, ...PURCHASE_STATUSES, limit],
    );
  },

  listQueued(connection, repId) {
    return table.select(connection, "WHERE status = 'queued' AND repId = ?", [
      repId,
    ]);
  },

  /** The orders with an edit or a cancellation that is not settled yet. */
  listUnsettled(connection) {
    return table.select(
      connection,
      'WHERE isModified = 1 OR cancelRequested = 1',
    );
  },

  /** Returns the highest counter value used with `invoicePrefix`, or 0. */
  async findHighestInvoiceNo(connection, invoicePrefix) {
    const [{highestNo}] = await connection.execute(
      `SELECT MAX(CAST(suffix AS INTEGER)) AS highestNo
       FROM (SELECT substr(number, length(?) + 1) AS suffix FROM orders
             WHERE substr(number, 1, length(?)) = ?)
       WHERE suffix NOT GLOB '*[^0-9]*'`,
      [invoicePrefix, invoicePrefix, invoicePrefix],
    );
    return highestNo ?? 0;
  },

  /**
   * The orders that a restored server may lack, oldest first: those with
   * `lostRevisions`, and those still on their way to it or to accounting.
   */
  listLost(connection, lostRevisions) {
    const [sql, parameters] = createRevisionCondition(lostRevisions);
    return table.select(
      connection,
      `WHERE ${sql} OR (status = 'queued' AND mayExistOnServer = 1)
       ORDER BY createdAt`,
      parameters,
    );
  },

  removeDraft(connection, id) {
    return table.remove(connection, "WHERE id = ? AND status = 'draft'", [id]);
  },

  removeSynced(connection) {
    return table.remove(
      connection,
      `WHERE revision > 0 AND isModified = 0 AND ${HAS_NO_OUTBOX_ENTRY}`,
    );
  },
};
