import {Mutex} from 'async-mutex';
import {action, makeObservable, observable, observableRef, when} from 'mobx';
import {ApiClient} from '../../services/api/ApiClient';
import {parseServerUrl} from '../../services/api/serverUrl';
import {
  loadAccount,
  loadServerUrl,
  removeAccount,
  saveAccount,
} from '../../services/session/accountStorage';
import {createSession} from '../../services/session/createSession';
import {
  assignNewDatabaseName,
  loadDatabaseName,
} from '../../services/session/databaseName';
import {countUnsentWork} from '../../services/sync/unsentWork';
import {createStores} from '../createStores';

/** Who uses the app, and the stores of their open session. */
export class SessionStore {
  /** One of starting, signedOut, ready, or failed (the data did not open). */
  status = 'starting';
  /** Why the data did not open, or why the server signed the user out. */
  error = null;
  serverUrl = null;
  stores = null;
  session = null;
  /** Sessions open and close one at a time. */
  mutex = new Mutex();

  constructor(adapters) {
    this.adapters = adapters;
    makeObservable(this, {
      status: observable,
      error: observableRef,
      serverUrl: observable,
      stores: observableRef,
      setState: action,
    });
  }

  /** Opens the account of the last run. Also the retry after a failure. */
  start() {
    return this.mutex.runExclusive(() => this.openSavedAccount());
  }

  /** The way past a damaged database, which stays on the phone. */
  startWithEmptyDatabase() {
    return this.mutex.runExclusive(async () => {
      const account = await loadAccount(this.adapters);
      await assignNewDatabaseName(this.adapters, account);
      await this.openSavedAccount();
    });
  }

  /** Closes the session and keeps its account for the next start. */
  stop() {
    return this.mutex.runExclusive(() => this.closeSession());
  }

  setServerAddress(address) {
    this.setState({serverUrl: parseServerUrl(address, this.adapters.config)});
  }

  /** `credentials` is `{email, password}`. */
  signIn(credentials) {
    return this.authenticate('logIn', credentials);
  }

  /** `invitation` is `{invitationCode, password}`. */
  activate(invitation) {
    return this.authenticate('activate', invitation);
  }

  startFreeMode() {
    return this.switchAccount({mode: 'free'});
  }

  /** Replaces an expired token without closing the session. */
  async confirmPassword(password) {
    const {api, account, syncEngine} = this.session;
    const body = {email: account.user.email, password};
    const {token, user} = await api.call('logIn', {body});
    if (user.id !== account.user.id) {
      await this.switchAccount({...account, user, token});
      return;
    }
    await saveAccount(this.adapters, {...account, token});
    api.token = token;
    await syncEngine.reconnect();
  }

  /** `passwords` is `{currentPassword, newPassword}`. */
  changePassword(passwords) {
    return this.session.api.call('changePassword', {body: passwords});
  }

  /**
   * Returns to Sign-in. A company's database is deleted only if the server has
   * all of it; the trader's never. `error` is the server's reason, if any.
   */
  signOut(error = null) {
    return this.mutex.runExclusive(async () => {
      const {session} = this;
      // The server may have lost this user, and their records, in a restore.
      const isUnknownToServer = this.stores?.syncStore?.isPasswordRequired;
      await removeAccount(this.adapters);
      this.setState({status: 'signedOut', stores: null, error});
      if (session?.mode !== 'connected') {
        await this.closeSession();
        return;
      }
      // Offline, the token is only forgotten: sign-out must not need a signal.
      session.api.call('logOut').catch(() => {});
      await session.syncEngine.stop();
      const unsentWork = await countUnsentWork(session.database).finally(() =>
        this.closeSession(),
      );
      if (unsentWork.isEmpty && !isUnknownToServer) {
        await this.adapters.database.remove(
          await loadDatabaseName(this.adapters, session.account),
        );
      }
    });
  }

  async authenticate(endpointName, body) {
    const {serverUrl} = this;
    const api = new ApiClient({http: this.adapters.http, serverUrl});
    const {token, user} = await api.call(endpointName, {body});
    await this.switchAccount({mode: 'connected', serverUrl, user, token});
  }

  switchAccount(account) {
    return this.mutex.runExclusive(async () => {
      await saveAccount(this.adapters, account);
      await this.openSavedAccount();
    });
  }

  async openSavedAccount() {
    if (this.stores) {
      this.setState({status: 'starting', stores: null});
    }
    try {
      await this.closeSession();
      this.setState({serverUrl: await loadServerUrl(this.adapters)});
      const account = await loadAccount(this.adapters);
      if (account) {
        await this.openSession(account);
      } else {
        this.setState({status: 'signedOut', error: null});
      }
    } catch (error) {
      this.adapters.crashReporter.reportError(error);
      this.setState({status: 'failed', error});
    }
  }

  async openSession(account) {
    this.session = await createSession({adapters: this.adapters, account});
    const stores = await createStores(this.session);
    const stopWatching = when(
      () => stores.syncStore?.isUserDeactivated,
      () =>
        this.signOut(stores.syncStore.error).catch(
          this.adapters.crashReporter.reportError,
        ),
    );
    this.disposeStores = () => {
      stopWatching();
      stores.dispose();
    };
    this.adapters.crashReporter.setUserId(account.user?.id ?? null);
    this.session.syncEngine?.start();
    this.setState({status: 'ready', stores, error: null});
  }

  async closeSession() {
    const {session} = this;
    this.session = null;
    this.disposeStores?.();
    this.adapters.crashReporter.setUserId(null);
    await session?.close();
  }

  setState(changes) {
    Object.assign(this, changes);
  }
}
