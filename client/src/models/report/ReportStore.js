import {getRepHome, getTraderHome} from '../../services/reports/homeReports';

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
}
