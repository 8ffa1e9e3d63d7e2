import {
  addDaysToKey,
  calculateOrderTotals,
  isPositive,
  toDateKey,
  toMoney,
  toMonthKey,
} from '@routebook/domain';
import {addMinutes, differenceInCalendarDays, parseISO} from 'date-fns';
import Big from 'big.js';
import {pickInteger, pickItem} from './pickValue.js';

const PAST_DAY_COUNT = 120;
const FUTURE_DAY_COUNT = 7;
const STOP_COUNT = 7;
const WEEKLY_CLIENT_COUNT = 7;
const FREQUENT_CLIENT_COUNT = 3;
/** A client buys each of its products on every nth order. */
const PURCHASE_PERIODS = [1, 1, 1, 1, 1, 2, 2, 2, 3, 4];
const FIRST_VISIT_MINUTE = 8 * 60 + 40;
const VISIT_INTERVAL_MINUTES = 55;
const SKIP_REASONS = ['Closed today', 'Buyer is away', 'Stocktaking'];
/** Per rep: today's finished stops, and the plan relative to the usual sales. */
const REP_HABITS = [
  {finishedStopCount: 2, targetRatio: 1.05},
  {finishedStopCount: 4, targetRatio: 0.9},
  {finishedStopCount: 5, targetRatio: 1.3},
  {finishedStopCount: 1, targetRatio: 1.1},
];

function getDayNumber(date) {
  return differenceInCalendarDays(parseISO(date), parseISO('2000-01-01'));
}

/**
 * A rep has seven clients that order weekly and three that order every third
 * day, so two are due on any date. The other stops are visits without an order.
 */
function planVisits(clients, dayNumber) {
  const frequentIndex =
    WEEKLY_CLIENT_COUNT + (dayNumber % FREQUENT_CLIENT_COUNT);
  const [frequentVisit, weeklyVisit] = [
    [frequentIndex, FREQUENT_CLIENT_COUNT],
    [dayNumber % WEEKLY_CLIENT_COUNT, WEEKLY_CLIENT_COUNT],
  ].map(([index, intervalDays]) => ({
    client: clients[index],
    orderIndex: Math.floor(dayNumber / intervalDays),
  }));
  const [firstVisit, ...otherVisits] = clients
    .map((client, index) => ({
      client: clients[(index + dayNumber) % clients.length],
    }))
    .filter(
      ({client}) =>
        ![frequentVisit.client, weeklyVisit.client].includes(client),
    );
  return [frequentVisit, firstVisit, weeklyVisit, ...otherVisits].slice(
    0,
    STOP_COUNT,
  );
}

function buildLines({client, orderIndex}, products) {
  const firstIndex = pickInteger(products.length, client.externalId);
  const indexStep = Math.floor(products.length / PURCHASE_PERIODS.length);
  return PURCHASE_PERIODS.flatMap((period, index) => {
    if ((orderIndex + index) % period !== 0) {
      return [];
    }
    const product =
      products[(firstIndex + index * indexStep) % products.length];
    const usualQty = 2 + pickInteger(9, client.externalId, index);
    const extraQty = pickItem(
      [0, 0, 0, 1, 2],
      client.externalId,
      index,
      orderIndex,
    );
    const fraction = product.qtyDecimals > 0 ? 0.5 : 0;
    return [{product, qty: usualQty + extraQty + fraction}];
  });
}

/** Early in the day, today's visits are moved closer so that none is ahead of `now`. */
function getVisitTime({date, position, finishedStopCount, now, repIndex}) {
  const getMinute = index =>
    FIRST_VISIT_MINUTE + index * VISIT_INTERVAL_MINUTES + repIndex * 7;
  const elapsedMinutes = (now - parseISO(date)) / 60000;
  const timeScale = Math.min(1, elapsedMinutes / getMinute(finishedStopCount));
  return addMinutes(parseISO(date), getMinute(position) * timeScale);
}

function buildVisitResult({client, orderIndex}, date, checkInTime) {
  const checkInAt = checkInTime.toISOString();
  const outcome = pickInteger(12, client.externalId, date);
  if (outcome < 2 && orderIndex === undefined) {
    const skipReason = pickItem(SKIP_REASONS, date);
    return {status: 'skipped', checkInAt, skipReason};
  }
  const offset = outcome * 0.00004;
  const coordinates =
    outcome === 2 ? {} : {lat: client.lat + offset, lng: client.lng - offset};
  return {status: 'visited', checkInAt, ...coordinates};
}

function countFinishedStops(dayOffset, repIndex) {
  if (dayOffset === 0) {
    return REP_HABITS[repIndex].finishedStopCount;
  }
  return dayOffset < 0 ? STOP_COUNT : 0;
}

function buildDay({rep, repIndex, clients, products, dayOffset, now}) {
  const date = addDaysToKey(toDateKey(now), dayOffset);
  const finishedStopCount = countFinishedStops(dayOffset, repIndex);
  const orders = [];
  const stops = planVisits(clients, getDayNumber(date)).map(
    (visit, position) => {
      const {client} = visit;
      if (position >= finishedStopCount) {
        return {client};
      }
      const time = getVisitTime({
        date,
        position,
        finishedStopCount,
        now,
        repIndex,
      });
      if (visit.orderIndex !== undefined) {
        const createdAt = new Date(Math.min(now, addMinutes(time, 9)));
        const lines = buildLines(visit, products);
        const deliveryDate = addDaysToKey(date, 1);
        orders.push({
          rep,
          client,
          lines,
          date,
          deliveryDate,
          createdAt,
          updatedAt: createdAt,
        });
      }
      return {client, ...buildVisitResult(visit, date, time)};
    },
  );
  if (repIndex === 0 && dayOffset === -1) {
    Object.assign(orders[0], {
      status: 'error',
      errorText: 'Credit limit exceeded',
    });
  }
  return {rep, date, stops, orders};
}

function buildPlans(days, {targetRatio}) {
  const lines = days
    .flatMap(day => day.orders)
    .flatMap(order => order.lines)
    .map(({product, qty}) => ({qty, price: product.price}));
  const monthlySum = Big(calculateOrderTotals(lines).total).times(
    30 / PAST_DAY_COUNT,
  );
  const targetSum = toMoney(monthlySum.times(targetRatio).prec(2));
  const months = new Set(days.map(day => toMonthKey(day.date)));
  return [...months].map(month => ({
    rep: days[0].rep,
    month,
    targetSum,
    targetVisits: 190,
  }));
}

/**
 * Returns `{days, plans}` for the four months before `now` and the week after.
 * A day is `{rep, date, stops, orders}`; its clients depend only on its date.
 */
export function buildDemoActivity({reps, products, clients, now}) {
  const clientCount = WEEKLY_CLIENT_COUNT + FREQUENT_CLIENT_COUNT;
  const stockedProducts = products.filter(({balance}) => isPositive(balance));
  const daysByRep = reps.map((rep, repIndex) =>
    Array.from({length: PAST_DAY_COUNT + 1 + FUTURE_DAY_COUNT}, (_, index) =>
      buildDay({
        rep,
        repIndex,
        clients: clients.slice(
          repIndex * clientCount,
          (repIndex + 1) * clientCount,
        ),
        products: stockedProducts,
        dayOffset: index - PAST_DAY_COUNT,
        now,
      }),
    ),
  );
  return {
    days: daysByRep.flat(),
    plans: daysByRep.flatMap((days, index) =>
      buildPlans(days, REP_HABITS[index]),
    ),
  };
}

/** Returns the orders of `days`, oldest first. */
export function listOrders(days) {
  return days
    .flatMap(day => day.orders)
    .sort((left, right) => left.createdAt - right.createdAt);
}
