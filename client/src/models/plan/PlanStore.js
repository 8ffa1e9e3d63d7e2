import {
  getTeamPlans,
  listCopyablePlans,
} from '../../services/reports/planReports';
import {savePlan} from '../../services/routes/routeChanges';

export class PlanStore {
  constructor(session) {
    this.session = session;
  }

  getTeamPlans(month, today) {
    return getTeamPlans(this.session.database, {month, today});
  }

  /** `plan` is `{repId, month, targetSum, targetVisits}`. */
  savePlan(plan) {
    return this.session.commitChange(transaction =>
      savePlan(transaction, plan),
    );
  }

  /** Never replaces a plan of `month`. Returns how many it copied. */
  copyLastMonth(month) {
    return this.session.commitChange(async transaction => {
      const plans = await listCopyablePlans(transaction, month);
      for (const plan of plans) {
        await savePlan(transaction, {...plan, month});
      }
      return plans.length;
    });
  }
}
