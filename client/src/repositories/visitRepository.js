import {buildWhere} from './conditions';

export const NO_STOPS = {stopCount: 0, visitedCount: 0, skippedCount: 0};

/** Counts over route stops, and the check-ins among them. */
export const visitRepository = {
  /** Returns a Map from rep id to `{stopCount, visitedCount, skippedCount}`. */
  async countByRep(connection, {startDate, endDate, repId}) {
    const {where, parameters} = buildWhere([
      ['date BETWEEN ? AND ?', startDate, endDate],
      repId && ['repId = ?', repId],
    ]);
    // The inner query follows the index, so only one row a route is sorted.
    const rows = await connection.execute(
      `SELECT repId AS groupKey, SUM(stopCount) AS stopCount,
         SUM(visitedCount) AS visitedCount, SUM(skippedCount) AS skippedCount
       FROM (SELECT repId, COUNT(*) AS stopCount,
               SUM(status = 'visited') AS visitedCount,
               SUM(status = 'skipped') AS skippedCount
             FROM routeStops ${where} GROUP BY date, repId)
       GROUP BY repId`,
      parameters,
    );
    return new Map(rows.map(({groupKey, ...counts}) => [groupKey, counts]));
  },

  /** The dates in the range on which the rep has at least one stop. */
  async listRouteDates(connection, {startDate, endDate, repId}) {
    const rows = await connection.execute(
      `SELECT DISTINCT date FROM routeStops
       WHERE date BETWEEN ? AND ? AND repId = ?`,
      [startDate, endDate, repId],
    );
    return rows.map(row => row.date);
  },

  /** The latest visited stop of each user who has one. */
  listLastVisits(connection) {
    return connection.execute(
      `SELECT * FROM routeStops WHERE rowid IN (
         SELECT (SELECT rowid FROM routeStops
                 WHERE repId = users.id AND status = 'visited'
                 ORDER BY checkInAt DESC LIMIT 1)
         FROM users)`,
    );
  },
};
