import {
  getPlanProgress,
  listMonthDates,
  PLAN_STATUSES,
} from '@routebook/domain';
import {planRepository} from '../../repositories/planRepository';
import {NO_SALES, salesRepository} from '../../repositories/salesRepository';
import {NO_STOPS, visitRepository} from '../../repositories/visitRepository';

/** Reads `month` once, for one rep or all, and returns `getProgress(repId)`. */
export async function readPlanProgress(connection, {month, repId}) {
  const dates = listMonthDates(month);
  const range = {startDate: dates[0], endDate: dates[dates.length - 1], repId};
  const plans = await planRepository.listByMonth(connection, month);
  const stopsByRepId = await visitRepository.countByRep(connection, range);
  const salesByRepId = await salesRepository.sumByRep(connection, {
    ...range,
    statuses: PLAN_STATUSES,
  });
  return function getProgress(id) {
    return getPlanProgress(
      plans.find(plan => plan.repId === id),
      {
        sum: (salesByRepId.get(id) ?? NO_SALES).sum,
        visitCount: (stopsByRepId.get(id) ?? NO_STOPS).visitedCount,
      },
    );
  };
}
