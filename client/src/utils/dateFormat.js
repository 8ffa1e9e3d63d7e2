/** Each `value` is a Date, an ISO instant, YYYY-MM-DD or YYYY-MM. */
import {
  differenceInCalendarDays,
  differenceInMinutes,
  format,
  isThisYear,
  isToday,
  parseISO,
} from 'date-fns';
import {enGB} from 'date-fns/locale/en-GB';
import {ru} from 'date-fns/locale/ru';
import {i18n} from '../locales';

const DATE_LOCALES = {en: enGB, ru};
const MINUTES_PER_HOUR = 60;

const DATE_PATTERNS = {
  full: 'd MMMM yyyy',
  day: 'd MMMM',
  short: 'd MMM',
  weekday: 'EEEE, d MMMM',
  weekdayName: 'EEEE',
  weekdayShort: 'EEE',
  dayOfMonth: 'd',
  month: 'LLLL yyyy',
  monthName: 'LLLL',
};

/** Russian calendars abbreviate a weekday to two letters. */
const LANGUAGE_PATTERNS = {ru: {weekdayShort: 'EEEEEE'}};

const RELATIVE_DAY_KEYS = new Map([
  [-1, 'common.dates.yesterday'],
  [0, 'common.dates.today'],
  [1, 'common.dates.tomorrow'],
]);

function toDate(value) {
  return typeof value === 'string' ? parseISO(value) : value;
}

/** `style` is a key of DATE_PATTERNS. The default omits the current year. */
export function formatDate(value, style) {
  const date = toDate(value);
  const key = style ?? (isThisYear(date) ? 'day' : 'full');
  const pattern = LANGUAGE_PATTERNS[i18n.language]?.[key] ?? DATE_PATTERNS[key];
  const text = format(date, pattern, {locale: DATE_LOCALES[i18n.language]});
  return text[0].toUpperCase() + text.slice(1);
}

export function formatTime(value) {
  return format(toDate(value), 'HH:mm');
}

/** "Today", "Yesterday", "Tomorrow" or "12 January". */
export function formatRelativeDay(value) {
  const dayOffset = differenceInCalendarDays(toDate(value), new Date());
  const key = RELATIVE_DAY_KEYS.get(dayOffset);
  return key ? i18n.t(key) : formatDate(value);
}

/** "Today, 09:21" or "12 January, 09:21". */
export function formatDateTime(value) {
  return `${formatRelativeDay(value)}, ${formatTime(value)}`;
}

/** What follows "as of": "10:30" today, otherwise "12 Jan, 10:30". */
export function formatAsOf(value) {
  const date = toDate(value);
  if (isToday(date)) {
    return formatTime(date);
  }
  const day = formatDate(date, isThisYear(date) ? 'short' : 'full');
  return `${day}, ${formatTime(date)}`;
}

/** "Just now" or "4 min ago" within the last hour, otherwise `formatAsOf`. */
export function formatTimeAgo(value) {
  const minutes = differenceInMinutes(new Date(), toDate(value));
  if (minutes < 0 || minutes >= MINUTES_PER_HOUR) {
    return formatAsOf(value);
  }
  return minutes === 0
    ? i18n.t('common.dates.justNow')
    : i18n.t('common.dates.minutesAgo', {minutes});
}

/** "5 Jan – 12 Jan", or one date when `from` equals `to`. */
export function formatDateRange({from, to}) {
  return from === to
    ? formatDate(from)
    : `${formatDate(from, 'short')} – ${formatDate(to, 'short')}`;
}
