import {getRepHome, getTraderHome} from '../../services/reports/homeReports';
import {
  getRepDay,
  getTeamDay,
  listLastCheckIns,
} from '../../services/reports/teamReports';

/** The figures of Home and of the supervisor's screens. */
export class ReportStore {
  constructor(session) {
    this.session = session;
    this.database = session.database;
  }

  getRepHome(date) {
    return getRepHome(this.database, {repId: this.session.userId, date});
  }

  getTraderHome(date) {
    return getTraderHome(this.database, date);
  }

  getTeamDay(date) {
    return getTeamDay(this.database, date);
  }

  getRepDay(repId, date) {
    return getRepDay(this.database, {repId, date});
  }

  listLastCheckIns() {
    return listLastCheckIns(this.database);
  }
}
