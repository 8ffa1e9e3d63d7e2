import {useTranslation} from 'react-i18next';
import {HeroCard, ProgressBar, WeekBars} from '../../../components';
import {formatDate, formatPercent, formatWholeMoney} from '../../../utils';

/** The month's sales against the plan or, without one, the last days' sales. */
export function PlanHero({date, home, currency}) {
  const {monthSum, progress, weekSales} = home;
  const {t} = useTranslation();
  const month = formatDate(date, 'monthName');
  const value = formatWholeMoney(
    progress.hasPlan ? progress.sum : monthSum,
    currency,
  );

  if (!progress.hasPlan) {
    return (
      <HeroCard
        icon="chart-line"
        label={t('today.monthSales', {month})}
        value={value}>
        <WeekBars days={weekSales} currency={currency} />
      </HeroCard>
    );
  }
  return (
    <HeroCard
      testID="planHero"
      icon="flag"
      label={t('today.monthPlan', {month})}
      value={value}>
      <ProgressBar
        tone="onFill"
        label={t('today.ofTarget', {
          amount: formatWholeMoney(progress.targetSum, currency),
        })}
        valueText={formatPercent(progress.sumPercent)}
        percent={progress.sumPercent}
      />
      <ProgressBar
        tone="onFill"
        label={t('today.visitsOfTarget', progress)}
        valueText={formatPercent(progress.visitPercent)}
        percent={progress.visitPercent}
      />
    </HeroCard>
  );
}
