import {isActiveRep} from '@routebook/domain';
import {routeDraftRepository} from '../../repositories/routeDraftRepository';
import {userRepository} from '../../repositories/userRepository';
import {
  addStops,
  copyLastWeek,
  listCopyableClientIds,
  listEditedStops,
  listRepeatDays,
  moveStop,
  reassignPlannedStops,
  removeStop,
  repeatWeekly,
  saveEditedRoute,
} from '../../services/routes/routeEditing';
import {attachClients} from '../../services/routes/routeQueries';

/** A supervisor's work on routes. `routeKey` is `{repId, date}`. */
export class RouteBuilderStore {
  constructor(session) {
    this.session = session;
    this.database = session.database;
  }

  /** Active reps first. A deactivated user is listed so that their stops can be moved. */
  async listRouteOwners() {
    const users = await userRepository.listAll(this.database);
    return [
      ...users.filter(isActiveRep),
      ...users.filter(user => !isActiveRep(user)),
    ];
  }

  async getEditedRoute(routeKey) {
    const {database} = this;
    const copyableIds = await listCopyableClientIds(database, routeKey);
    return {
      stops: await attachClients(
        database,
        await listEditedStops(database, routeKey),
      ),
      hasChanges: Boolean(await routeDraftRepository.find(database, routeKey)),
      canCopyLastWeek: copyableIds.length > 0,
      otherDrafts: await routeDraftRepository.listOthers(database, routeKey),
    };
  }

  listRepeatDays(routeKey, weekCount) {
    return listRepeatDays(this.database, routeKey, weekCount);
  }

  addStops(routeKey, clientIds) {
    return this.database.runTransaction(transaction =>
      addStops(transaction, routeKey, clientIds),
    );
  }

  removeStop(routeKey, clientId) {
    return this.database.runTransaction(transaction =>
      removeStop(transaction, routeKey, clientId),
    );
  }

  moveStop(routeKey, clientId, toIndex) {
    return this.database.runTransaction(transaction =>
      moveStop(transaction, routeKey, clientId, toIndex),
    );
  }

  copyLastWeek(routeKey) {
    return this.database.runTransaction(transaction =>
      copyLastWeek(transaction, routeKey),
    );
  }

  discardChanges(routeKey) {
    return this.database.runTransaction(transaction =>
      routeDraftRepository.remove(transaction, routeKey),
    );
  }

  saveRoute(routeKey) {
    return this.session.commitChange(transaction =>
      saveEditedRoute(transaction, routeKey),
    );
  }

  repeatWeekly(routeKey, weekCount) {
    return this.session.commitChange(transaction =>
      repeatWeekly(transaction, routeKey, weekCount),
    );
  }

  reassignPlannedStops(routeKey, targetRepId) {
    return this.session.commitChange(transaction =>
      reassignPlannedStops(transaction, routeKey, targetRepId),
    );
  }
}
