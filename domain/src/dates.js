import {
  addDays,
  addMonths,
  format,
  getDaysInMonth,
  parseISO,
  startOfISOWeek,
} from 'date-fns';

export const DAYS_PER_WEEK = 7;

/** Returns the local calendar date of `instant` as YYYY-MM-DD. */
export function toDateKey(instant) {
  return format(instant, 'yyyy-MM-dd');
}

/** Returns the YYYY-MM month of a YYYY-MM-DD `dateKey`. */
export function toMonthKey(dateKey) {
  return dateKey.slice(0, 7);
}

export function getTodayKey() {
  return toDateKey(new Date());
}

export function addDaysToKey(dateKey, dayCount) {
  return toDateKey(addDays(parseISO(dateKey), dayCount));
}

export function addMonthsToKey(monthKey, monthCount) {
  return toMonthKey(toDateKey(addMonths(parseISO(monthKey), monthCount)));
}

/** Returns `dayCount` consecutive dates, from `startDate` on. */
export function listDates(startDate, dayCount) {
  return Array.from({length: dayCount}, (_, index) =>
    addDaysToKey(startDate, index),
  );
}

export function listMonthDates(monthKey) {
  return listDates(`${monthKey}-01`, getDaysInMonth(parseISO(monthKey)));
}

/** Returns Monday to Sunday of the week that contains `dateKey`. */
export function listWeekDates(dateKey) {
  return listDates(toDateKey(startOfISOWeek(parseISO(dateKey))), DAYS_PER_WEEK);
}
