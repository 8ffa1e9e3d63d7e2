import {fromCents} from '@routebook/domain';
import {buildWhere} from './conditions';

/** The unary plus keeps SQLite on `ordersByDate`, which covers these queries. */
function buildFilter({statuses, startDate, endDate, repId, planMonth}) {
  return buildWhere([
    ['date BETWEEN ? AND ?', startDate, endDate],
    [`+status IN (${statuses.map(() => '?')})`, ...statuses],
    repId && ['repId = ?', repId],
    planMonth && [
      'repId IN (SELECT repId FROM plans WHERE month = ?)',
      planMonth,
    ],
  ]);
}

async function sumByColumn(connection, column, filter) {
  const {where, parameters} = buildFilter(filter);
  const rows = await connection.execute(
    `SELECT ${column} AS groupKey, COUNT(*) AS orderCount,
       TOTAL(totalCents) AS cents, MAX(createdAt) AS lastOrderAt
     FROM orders ${where} GROUP BY ${column}`,
    parameters,
  );
  return new Map(
    rows.map(({groupKey, cents, ...row}) => [
      groupKey,
      {...row, sum: fromCents(cents)},
    ]),
  );
}

export const NO_SALES = {sum: '0.00', orderCount: 0, lastOrderAt: null};

/**
 * Totals over orders. `filter` is `{statuses, startDate, endDate}`, and `repId`
 * for one rep or `planMonth` for those with a plan in that month. Each sum is a
 * Map from the group's key to `{sum, orderCount, lastOrderAt}`.
 */
export const salesRepository = {
  sumByRep(connection, filter) {
    return sumByColumn(connection, 'repId', filter);
  },

  sumByClient(connection, filter) {
    return sumByColumn(connection, 'clientId', filter);
  },

  /** Returns `{date, sum, orderCount}` for each of the consecutive `dates`. */
  async listDailySales(connection, dates, filter) {
    const salesByDate = await sumByColumn(connection, 'date', {
      ...filter,
      startDate: dates[0],
      endDate: dates[dates.length - 1],
    });
    return dates.map(date => ({date, ...(salesByDate.get(date) ?? NO_SALES)}));
  },

  /** Returns a Map from rep id to the count of refused orders of any date. */
  async countRefusedByRep(connection) {
    const rows = await connection.execute(
      `SELECT repId, COUNT(*) AS orderCount FROM orders
       WHERE status = 'error' GROUP BY repId`,
    );
    return new Map(rows.map(row => [row.repId, row.orderCount]));
  },
};
