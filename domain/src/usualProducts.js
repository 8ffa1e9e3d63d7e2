import {compareDecimals, sumDecimals} from './decimals.js';

/** A draft, a refused order and a cancelled order are not purchases. */
export const PURCHASE_STATUSES = ['queued', 'sent', 'accepted'];

const DAY_MS = 24 * 60 * 60 * 1000;
/** Only a product's latest purchases count, so a changed habit shows soon. */
const MAX_PURCHASE_COUNT = 6;
const MIN_PURCHASE_COUNT = 3;
/** A gap matches the interval when it deviates by at most this ratio. */
const GAP_TOLERANCE_RATIO = 0.25;
const MIN_MATCHING_GAP_RATIO = 0.75;
/** A product is due this ratio of its interval early: 1 day for a week. */
const EARLY_DUE_RATIO = 0.15;
/** Buying has lapsed after this many intervals without a purchase. */
const LAPSED_INTERVAL_COUNT = 3;

/** `Date.parse` reads YYYY-MM-DD as UTC, so no DST shift enters a difference. */
function toDayNumber(dateKey) {
  return Date.parse(dateKey) / DAY_MS;
}

/** Returns the lower median, which is always one of `values`. */
function getMedian(values, compare) {
  return [...values].sort(compare)[Math.floor((values.length - 1) / 2)];
}

/**
 * Maps each product id to its latest purchases, newest first. The orders of
 * one day are one purchase.
 */
function groupPurchasesByProduct(orders) {
  const datedOrders = orders
    .filter(order => PURCHASE_STATUSES.includes(order.status))
    .map(order => ({day: toDayNumber(order.date), lines: order.lines}))
    .sort((left, right) => right.day - left.day);
  const purchasesByProductId = new Map();
  for (const {day, lines} of datedOrders) {
    for (const {productId, qty, price} of lines) {
      const purchases = purchasesByProductId.get(productId) ?? [];
      const oldestPurchase = purchases[purchases.length - 1];
      if (oldestPurchase?.day === day) {
        oldestPurchase.qty = sumDecimals([oldestPurchase.qty, qty]);
      } else if (purchases.length < MAX_PURCHASE_COUNT) {
        purchases.push({day, qty, price});
        purchasesByProductId.set(productId, purchases);
      }
    }
  }
  return purchasesByProductId;
}

/** Returns the median gap in days if most gaps match it, otherwise null. */
function findIntervalDays(purchases) {
  if (purchases.length < MIN_PURCHASE_COUNT) {
    return null;
  }
  const gaps = purchases
    .slice(1)
    .map((purchase, index) => purchases[index].day - purchase.day);
  const medianGap = getMedian(gaps, (left, right) => left - right);
  const matchingGaps = gaps.filter(
    gap => Math.abs(gap - medianGap) <= medianGap * GAP_TOLERANCE_RATIO,
  );
  return matchingGaps.length >= gaps.length * MIN_MATCHING_GAP_RATIO
    ? medianGap
    : null;
}

function summarizePurchases(productId, purchases, today) {
  const [lastPurchase] = purchases;
  const daysSincePurchase = today - lastPurchase.day;
  const intervalDays = findIntervalDays(purchases);
  const isRegular =
    intervalDays !== null &&
    daysSincePurchase <= intervalDays * LAPSED_INTERVAL_COUNT;
  const daysUntilDue = isRegular ? intervalDays - daysSincePurchase : null;
  return {
    productId,
    lastQty: lastPurchase.qty,
    lastPrice: lastPurchase.price,
    usualQty: getMedian(
      purchases.map(purchase => purchase.qty),
      compareDecimals,
    ),
    purchaseCount: purchases.length,
    daysSincePurchase,
    intervalDays: isRegular ? intervalDays : null,
    daysUntilDue,
    isDue: isRegular && daysUntilDue <= intervalDays * EARLY_DUE_RATIO,
  };
}

function compareRelevance(left, right) {
  if (left.isDue !== right.isDue) {
    return left.isDue ? -1 : 1;
  }
  return left.isDue
    ? left.daysUntilDue - right.daysUntilDue
    : left.daysSincePurchase - right.daysSincePurchase ||
        right.purchaseCount - left.purchaseCount;
}

/**
 * Returns what a client buys, from the client's `orders` (`{date, status,
 * lines}`; within a date, newest first). Due products come first, the most
 * overdue on top, then the others by their last purchase. `intervalDays` and
 * `daysUntilDue` (negative when late) are null unless the buying is regular.
 */
export function getUsualProducts(orders, todayKey) {
  const today = toDayNumber(todayKey);
  return Array.from(groupPurchasesByProduct(orders), ([productId, purchases]) =>
    summarizePurchases(productId, purchases, today),
  ).sort(compareRelevance);
}
