import {getTodayKey} from '@routebook/domain';
import {adminRepository} from '../../repositories/adminRepository';
import {userRepository} from '../../repositories/userRepository';

/** The company's users and accounting connection. Changes need the server. */
export class AdminStore {
  constructor(session) {
    this.session = session;
  }

  listUsers() {
    return userRepository.listAll(this.session.database);
  }

  /** The user with `refusedOrderCount` and `futureRouteCount`, or null. */
  async findUser(userId) {
    const {database} = this.session;
    const [user, openWork] = await Promise.all([
      userRepository.findById(database, userId),
      adminRepository.countOpenWork(database, userId, getTodayKey()),
    ]);
    return user && {...user, ...openWork};
  }

  /** A rep's phone holds no other user, so its `adminNames` is empty. */
  async getSetupState() {
    const users = (await this.listUsers()).filter(user => user.active);
    return {
      adminNames: users.filter(user => user.isAdmin).map(user => user.name),
      hasReps: users.some(user => user.role === 'rep'),
      hasOrders: await adminRepository.hasOrders(this.session.database),
    };
  }

  /** Returns `{user, invitationCode}`. */
  inviteUser(fields) {
    return this.callAndSync('createUser', {body: fields});
  }

  updateUser(userId, changes) {
    return this.callAndSync('updateUser', {id: userId, body: changes});
  }

  /** Returns `{invitationCode}`, with which the user sets a new password. */
  createInvitation(userId) {
    return this.callAndSync('createInvitation', {id: userId});
  }

  /** Returns `{currency, products}` and saves nothing. */
  testAccounting(connection) {
    return this.session.api.call('testAccounting', {body: connection});
  }

  saveAccounting(connection) {
    return this.callAndSync('saveAccounting', {body: connection});
  }

  /** The sync is not awaited: it may be long, and the result is shown only once. */
  async callAndSync(endpointName, request) {
    const result = await this.session.api.call(endpointName, request);
    this.session.syncEngine.requestSync();
    return result;
  }
}
