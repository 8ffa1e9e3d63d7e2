import {makeObservable, observableStruct, runInAction} from 'mobx';
import {noticeRepository} from '../../repositories/noticeRepository';
import {getPullState} from '../../services/sync/pullChanges';
import {listRejectedChanges} from '../../services/sync/rejectedChanges';
import {
  countUnsentWork,
  discardRejectedChange,
  retryRejectedChange,
} from '../../services/sync/unsentWork';

const UNREACHABLE_CODES = ['NETWORK_ERROR', 'INVALID_RESPONSE'];

/** The state of sync, for the screens. Free mode has no such store. */
export class SyncStore {
  pullState = null;

  constructor(session) {
    this.session = session;
    this.engine = session.syncEngine;
    makeObservable(this, {pullState: observableStruct});
  }

  /** Why the last sync failed, or null. */
  get error() {
    return this.engine.pullError ?? this.engine.pushError;
  }

  get isOffline() {
    return (
      !this.engine.isOnline ||
      UNREACHABLE_CODES.includes(this.engine.pullError?.code)
    );
  }

  get isLive() {
    return this.engine.socket.isConnected && !this.isOffline;
  }

  get isPasswordRequired() {
    return this.engine.pullError?.status === 401;
  }

  get isUserDeactivated() {
    return this.engine.pullError?.code === 'USER_DEACTIVATED';
  }

  get lastSyncAt() {
    return this.pullState.lastSyncAt;
  }

  /** Goods and clients have arrived, so the app is usable. */
  get isCatalogLoaded() {
    return this.pullState.isCatalogLoaded;
  }

  /** Until then, figures over orders, routes and plans are incomplete. */
  get isHistoryLoaded() {
    return this.pullState.isHistoryLoaded;
  }

  /** Returns `{received, total}` rows of the first sync; `total` may be null. */
  getProgress(tableName) {
    return {
      received: this.pullState.receivedCounts[tableName] ?? 0,
      total: this.pullState.totals[tableName] ?? null,
    };
  }

  async load() {
    const pullState = await getPullState(this.session.database);
    runInAction(() => {
      this.pullState = pullState;
    });
  }

  /** Syncs at once and has the server read accounting again. Never rejects. */
  async syncNow() {
    // The sync below meets and reports whatever made this request fail.
    this.session.api.call('refreshAccounting').catch(() => {});
    await this.engine.reconnect();
    await this.load();
  }

  countUnsentWork() {
    return countUnsentWork(this.session.database);
  }

  listRejectedChanges() {
    return listRejectedChanges(this.session.database);
  }

  retryRejectedChange(entryId) {
    return retryRejectedChange(this.session, entryId);
  }

  discardRejectedChange(entryId) {
    return discardRejectedChange(this.session, entryId);
  }

  listNotices() {
    return noticeRepository.listAll(this.session.database);
  }

  dismissNotice(noticeId) {
    return this.session.database.runTransaction(transaction =>
      noticeRepository.removeById(transaction, noticeId),
    );
  }
}
