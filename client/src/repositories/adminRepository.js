export const adminRepository = {
  /** Counts what `userId` would leave behind: refused orders and open routes. */
  async countOpenWork(connection, userId, startDate) {
    const [counts] = await connection.execute(
      `SELECT
         (SELECT COUNT(*) FROM orders WHERE repId = ? AND status = 'error')
           AS refusedOrderCount,
         (SELECT COUNT(DISTINCT date) FROM routeStops
          WHERE date >= ? AND repId = ? AND status = 'planned')
           AS futureRouteCount`,
      [userId, startDate, userId],
    );
    return counts;
  },

  async hasOrders(connection) {
    const rows = await connection.execute('SELECT id FROM orders LIMIT 1');
    return rows.length > 0;
  },
};
