import {
  addDaysToKey,
  DAYS_PER_WEEK,
  listDates,
  listMonthDates,
  PURCHASE_STATUSES,
  sumDecimals,
  toMonthKey,
} from '@routebook/domain';
import {clientRepository} from '../../repositories/clientRepository';
import {orderRepository} from '../../repositories/orderRepository';
import {productRepository} from '../../repositories/productRepository';
import {salesRepository} from '../../repositories/salesRepository';
import {listStops} from '../routes/routeQueries';
import {countUnsentWork} from '../sync/unsentWork';
import {readPlanProgress} from './planReports';

const RECENT_ORDER_COUNT = 4;
const OUT_OF_STOCK_COUNT = 4;

/**
 * The seven days that end with `date`. Unlike a plan, a day's sales include the
 * orders that accounting has not answered yet.
 */
export function listWeekSales(connection, {date, repId}) {
  const dates = listDates(addDaysToKey(date, 1 - DAYS_PER_WEEK), DAYS_PER_WEEK);
  return salesRepository.listDailySales(connection, dates, {
    statuses: PURCHASE_STATUSES,
    repId,
  });
}

function listMonthSales(connection, {date, repId}) {
  return salesRepository.listDailySales(
    connection,
    listMonthDates(toMonthKey(date)),
    {
      statuses: PURCHASE_STATUSES,
      repId,
    },
  );
}

export async function getRepHome(connection, {repId, date}) {
  const month = toMonthKey(date);
  const getProgress = await readPlanProgress(connection, {month, repId});
  const weekSales = await listWeekSales(connection, {date, repId});
  const monthSales = await listMonthSales(connection, {date, repId});
  const unsentWork = await countUnsentWork(connection);
  const refusedCounts = await salesRepository.countRefusedByRep(connection);
  return {
    progress: getProgress(repId),
    weekSales,
    monthSum: sumDecimals(monthSales.map(day => day.sum)),
    todaySum: weekSales[weekSales.length - 1].sum,
    stops: await listStops(connection, {repId, date}),
    unsentOrderCount: unsentWork.queuedOrderCount,
    draftCount: unsentWork.draftCount,
    refusedOrderCount: refusedCounts.get(repId) ?? 0,
  };
}

export async function getTraderHome(connection, date) {
  const monthSales = await listMonthSales(connection, {date});
  return {
    monthSales,
    monthSum: sumDecimals(monthSales.map(day => day.sum)),
    monthOrderCount: monthSales.reduce((sum, day) => sum + day.orderCount, 0),
    todaySales: monthSales.find(day => day.date === date),
    recentOrders: await orderRepository.search(
      connection,
      {},
      {limit: RECENT_ORDER_COUNT, offset: 0},
    ),
    outOfStock: await productRepository.findOutOfStock(
      connection,
      OUT_OF_STOCK_COUNT,
    ),
    hasProducts: (await productRepository.count(connection)) > 0,
    hasClients: (await clientRepository.count(connection)) > 0,
  };
}
