import {DAYS_PER_WEEK} from '@routebook/domain';
import {i18n} from '../../../locales';

/** "Every 14 days" reads well; from here on weeks are easier to picture. */
const MIN_DAYS_SHOWN_AS_WEEKS = 21;

const t = i18n.getFixedT(null, null, 'orderEntry.usual');

function formatInterval(days) {
  if (days === 1) {
    return t('daily');
  }
  if (days === DAYS_PER_WEEK) {
    return t('weekly');
  }
  return days >= MIN_DAYS_SHOWN_AS_WEEKS && days % DAYS_PER_WEEK === 0
    ? t('everyWeeks', {count: days / DAYS_PER_WEEK})
    : t('everyDays', {count: days});
}

function formatDueDay(daysUntilDue) {
  if (daysUntilDue === 0) {
    return t('dueToday');
  }
  return t(daysUntilDue > 0 ? 'dueIn' : 'late', {
    count: Math.abs(daysUntilDue),
  });
}

/** "Every 14 days, due today", for a usual product with an interval. */
export function formatDueReason({intervalDays, daysUntilDue}) {
  return `${formatInterval(intervalDays)}, ${formatDueDay(daysUntilDue)}`;
}
