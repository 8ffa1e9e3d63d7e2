import {
  addMonthsToKey,
  filterTeam,
  getPace,
  getPaceSeries,
  getPercent,
  getPlanProgress,
  isPositive,
  listMonthDates,
  PLAN_STATUSES,
  sumDecimals,
} from '@routebook/domain';
import {planRepository} from '../../repositories/planRepository';
import {NO_SALES, salesRepository} from '../../repositories/salesRepository';
import {userRepository} from '../../repositories/userRepository';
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

/** The previous month's plans of the active users who have none in `month`. */
export async function listCopyablePlans(connection, month) {
  const users = await userRepository.listAll(connection);
  const plans = await planRepository.listByMonth(connection, month);
  const previousPlans = await planRepository.listByMonth(
    connection,
    addMonthsToKey(month, -1),
  );
  return previousPlans.filter(
    ({repId}) =>
      users.some(user => user.id === repId && user.active) &&
      !plans.some(plan => plan.repId === repId),
  );
}

/** Once the month has plans, the team's figures cover only the reps who have one. */
export async function getTeamPlans(connection, {month, today}) {
  const getProgress = await readPlanProgress(connection, {month});
  const users = await userRepository.listAll(connection);
  const members = filterTeam(users, userId => {
    const {hasPlan, sum, visitCount} = getProgress(userId);
    return hasPlan || isPositive(sum) || visitCount > 0;
  }).map(user => {
    const progress = getProgress(user.id);
    const percent = progress.sumPercent ?? progress.visitPercent;
    return {user, ...progress, pace: getPace(percent, month, today)};
  });
  const hasPlans = members.some(member => member.hasPlan);
  const days = await salesRepository.listDailySales(
    connection,
    listMonthDates(month),
    {
      statuses: PLAN_STATUSES,
      planMonth: hasPlans && month,
    },
  );
  const sum = sumDecimals(days.map(day => day.sum));
  const targetSum = sumDecimals(members.map(member => member.targetSum));
  return {
    members,
    hasPlans,
    sum,
    targetSum,
    percent: getPercent(sum, targetSum),
    series: getPaceSeries(days, targetSum, today),
    copyablePlanCount: (await listCopyablePlans(connection, month)).length,
  };
}
