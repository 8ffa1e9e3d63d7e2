import {action, makeObservable, observable} from 'mobx';
import {saveCheckIn} from '../../services/routes/routeChanges';
import {
  listStops,
  listWeekRouteDates,
} from '../../services/routes/routeQueries';

/** Saved routes, and what the rep does at their stops. */
export class RouteStore {
  /** The visit that the rep left without an order, on Home and on Route alike. */
  leftStopId = null;

  constructor(session) {
    this.session = session;
    this.database = session.database;
    makeObservable(this, {leftStopId: observable, leaveVisit: action});
  }

  leaveVisit(stop) {
    this.leftStopId = stop.id;
  }

  listStops(repId, date) {
    return listStops(this.database, {repId, date});
  }

  listWeekRouteDates(repId, date) {
    return listWeekRouteDates(this.database, {repId, date});
  }

  /** Saves the visit without coordinates, and returns it for `locateVisit`. */
  async checkIn(stop) {
    const result = {status: 'visited', checkInAt: new Date().toISOString()};
    await this.saveResult(stop, result);
    return {stop, result};
  }

  /**
   * Adds the phone's position to a saved visit, and returns whether it had one.
   * `confirmPrompt()` explains the system's prompt and resolves to the answer.
   */
  async locateVisit({stop, result}, confirmPrompt) {
    const {location} = this.session.adapters;
    let permission = await location.getPermission();
    if (permission === 'undetermined' && (await confirmPrompt())) {
      permission = await location.requestPermission();
    }
    const position = permission === 'granted' && (await location.getPosition());
    if (position) {
      await this.saveResult(stop, {...result, ...position});
    }
    return Boolean(position);
  }

  skipStop(stop, skipReason) {
    return this.saveResult(stop, {
      status: 'skipped',
      checkInAt: new Date().toISOString(),
      skipReason,
    });
  }

  saveResult(stop, result) {
    return this.session.commitChange(transaction =>
      saveCheckIn(transaction, stop, result),
    );
  }
}
