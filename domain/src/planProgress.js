import Big from 'big.js';
import {getDate, getDaysInMonth, parseISO} from 'date-fns';
import {toMonthKey} from './dates.js';
import {isPositive, sumDecimals} from './decimals.js';

/** Only these orders count towards a plan. */
export const PLAN_STATUSES = ['accepted'];

/** Within this many percentage points of the calendar, a plan is on pace. */
const PACE_TOLERANCE = 5;

/** Returns `actual` as a percentage of `target`, or null when `target` is 0. */
export function getPercent(actual, target) {
  return isPositive(target)
    ? Big(actual).times(100).div(target).round(2, Big.roundDown).toNumber()
    : null;
}

/** `plan` is `{targetSum, targetVisits}`, or undefined when there is none. */
export function getPlanProgress(plan, {sum, visitCount}) {
  const {targetSum = '0.00', targetVisits = 0} = plan ?? {};
  return {
    hasPlan: Boolean(plan),
    sum,
    targetSum,
    sumPercent: getPercent(sum, targetSum),
    visitCount,
    targetVisits,
    visitPercent: getPercent(visitCount, targetVisits),
  };
}

/**
 * Compares `percent` of a plan with the elapsed part of `month`. Returns
 * 'reached', 'missed', 'ahead', 'onPace' or 'behind'; null without a target and
 * before the month begins. `today` is in progress, so it counts neither way.
 */
export function getPace(percent, month, today) {
  const currentMonth = toMonthKey(today);
  if (percent === null || currentMonth < month) {
    return null;
  }
  if (percent >= 100) {
    return 'reached';
  }
  if (currentMonth > month) {
    return 'missed';
  }
  const date = parseISO(today);
  const percentPerDay = 100 / getDaysInMonth(date);
  if (percent > getDate(date) * percentPerDay + PACE_TOLERANCE) {
    return 'ahead';
  }
  return percent < (getDate(date) - 1) * percentPerDay - PACE_TOLERANCE
    ? 'behind'
    : 'onPace';
}

/**
 * Turns `days` (`{date, sum}` for a whole month) into `{date, total, paceTotal}`:
 * the running total, null after `today`, and the even path to `targetSum`.
 */
export function getPaceSeries(days, targetSum, today) {
  let runningTotal = '0';
  return days.map(({date, sum}, index) => {
    runningTotal = sumDecimals([runningTotal, sum]);
    return {
      date,
      total: date <= today ? runningTotal : null,
      paceTotal: Big(targetSum)
        .times(index + 1)
        .div(days.length)
        .toFixed(2),
    };
  });
}
