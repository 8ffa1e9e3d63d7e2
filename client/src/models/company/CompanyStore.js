import {makeObservable, observableStruct, runInAction} from 'mobx';
import {metadataRepository} from '../../repositories/metadataRepository';
import {updateLocalCompany} from '../../services/company/localCompany';

/** The company and the user of the session, as the phone last stored them. */
export class CompanyStore {
  /** Null until the first page of the first sync. */
  company = null;
  /** Null in free mode. */
  user = null;

  constructor(session) {
    this.session = session;
    makeObservable(this, {company: observableStruct, user: observableStruct});
  }

  get mode() {
    return this.session.mode;
  }

  get isFreeMode() {
    return this.session.mode === 'free';
  }

  get userId() {
    return this.session.userId;
  }

  get currency() {
    return this.company?.currency;
  }

  get isSupervisor() {
    return this.user?.role === 'supervisor';
  }

  get isAdmin() {
    return Boolean(this.user?.isAdmin);
  }

  async load() {
    const {database, account} = this.session;
    const [company, user] = await Promise.all([
      metadataRepository.get(database, 'company'),
      metadataRepository.get(database, 'user'),
    ]);
    runInAction(() => {
      this.company = company;
      this.user = user ?? account.user ?? null;
    });
  }

  /** Changes the details and numbering; in connected mode it needs the server. */
  async updateCompany(changes) {
    if (this.isFreeMode) {
      await this.session.commitChange(transaction =>
        updateLocalCompany(transaction, changes),
      );
    } else {
      await this.session.api.call('updateCompany', {body: changes});
      await this.session.syncEngine.requestSync();
    }
    await this.load();
  }
}
