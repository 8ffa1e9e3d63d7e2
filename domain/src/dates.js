import {addDays, format, parseISO} from 'date-fns';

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
