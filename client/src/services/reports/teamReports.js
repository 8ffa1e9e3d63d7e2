import {
  buildTimeline,
  filterTeam,
  isPlannedStop,
  PURCHASE_STATUSES,
  sumDecimals,
} from '@routebook/domain';
import {orderRepository} from '../../repositories/orderRepository';
import {NO_SALES, salesRepository} from '../../repositories/salesRepository';
import {userRepository} from '../../repositories/userRepository';
import {NO_STOPS, visitRepository} from '../../repositories/visitRepository';
import {attachClients, listStops} from '../routes/routeQueries';
import {listWeekSales} from './homeReports';

/** SQLite reads a negative limit as none. */
const ALL_ROWS = {limit: -1, offset: 0};

function sumField(records, field) {
  return records.reduce((sum, record) => sum + record[field], 0);
}

export async function getTeamDay(connection, date) {
  const range = {startDate: date, endDate: date};
  const users = await userRepository.listAll(connection);
  const weekSales = await listWeekSales(connection, {date});
  const stopsByRepId = await visitRepository.countByRep(connection, range);
  const lastVisits = await visitRepository.listLastVisits(connection);
  const refusedCounts = await salesRepository.countRefusedByRep(connection);
  const salesByRepId = await salesRepository.sumByRep(connection, {
    ...range,
    statuses: PURCHASE_STATUSES,
  });

  const members = filterTeam(
    users,
    id => stopsByRepId.has(id) || salesByRepId.has(id),
  ).map(user => ({
    user,
    ...(stopsByRepId.get(user.id) ?? NO_STOPS),
    ...(salesByRepId.get(user.id) ?? NO_SALES),
    refusedOrderCount: refusedCounts.get(user.id) ?? 0,
    lastCheckInAt:
      lastVisits.find(visit => visit.repId === user.id && visit.date === date)
        ?.checkInAt ?? null,
  }));
  return {
    members,
    weekSales,
    sum: sumDecimals(members.map(member => member.sum)),
    orderCount: sumField(members, 'orderCount'),
    stopCount: sumField(members, 'stopCount'),
    visitedCount: sumField(members, 'visitedCount'),
    refusedOrderCount: [...refusedCounts.values()].reduce(
      (sum, count) => sum + count,
      0,
    ),
  };
}

export async function getRepDay(connection, {repId, date}) {
  const stops = await listStops(connection, {repId, date});
  const orders = await orderRepository.search(
    connection,
    {repId, startDate: date, endDate: date},
    ALL_ROWS,
  );
  const [sales] = await salesRepository.listDailySales(connection, [date], {
    statuses: PURCHASE_STATUSES,
    repId,
  });
  return {
    sales,
    stops,
    plannedStops: stops.filter(isPlannedStop),
    timeline: buildTimeline(
      stops,
      orders.filter(order => order.status !== 'draft'),
    ),
  };
}

/** Returns `{user, visit}`, the latest check-in first; `visit` may be null. */
export async function listLastCheckIns(connection) {
  const users = await userRepository.listAll(connection);
  const visits = await attachClients(
    connection,
    await visitRepository.listLastVisits(connection),
  );
  const visitsByRepId = new Map(visits.map(visit => [visit.repId, visit]));
  const getTime = ({visit}) => visit?.checkInAt ?? '';
  return filterTeam(
    users.filter(user => user.active),
    id => visitsByRepId.has(id),
  )
    .map(user => ({user, visit: visitsByRepId.get(user.id) ?? null}))
    .sort((left, right) => getTime(right).localeCompare(getTime(left)));
}
