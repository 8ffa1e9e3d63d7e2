import {getRetryDelayMs} from '@routebook/domain';
import {action, makeObservable, observable, observableRef} from 'mobx';
import {AppError} from '../AppError';
import {EventSocket} from './EventSocket';
import {pullPage} from './pullChanges';
import {pushOutbox} from './pushOutbox';

const POLL_INTERVAL_MS = 5 * 60 * 1000;
/** Applies while the socket is down or the last sync failed. */
const FALLBACK_POLL_INTERVAL_MS = 60 * 1000;

/** Decides when to sync, and runs one sync at a time: push, then pull. */
export class SyncEngine {
  /** The phone's own report, corrected when a request gets through. */
  isOnline = true;
  pushError = null;
  pullError = null;

  isRequested = false;
  currentRun = null;
  pushFailureCount = 0;
  /** Set while the outbox waits out its backoff. */
  backoffTimer = null;
  isRetryRequested = false;
  pollTimer = null;
  unsubscribers = [];
  abortController = new AbortController();

  constructor({adapters, database, api, userId}) {
    this.adapters = adapters;
    this.context = {database, api, userId, signal: this.abortController.signal};
    this.socket = new EventSocket({
      adapter: adapters.socket,
      api,
      onConnect: () => this.retryNow(),
      onEvent: () => this.requestSync(),
    });
    makeObservable(this, {
      isOnline: observable,
      pushError: observableRef,
      pullError: observableRef,
      setState: action,
    });
  }

  get isStopped() {
    return this.abortController.signal.aborted;
  }

  start() {
    this.unsubscribers = [
      this.adapters.network.subscribe(isOnline => {
        this.setState({isOnline});
        if (isOnline) {
          this.reconnect();
        }
      }),
      this.adapters.appState.subscribe(isActive => {
        if (isActive) {
          this.reconnect();
        }
      }),
    ];
    this.requestSync();
  }

  /** Aborts the request in transit and resolves when nothing runs any more. */
  async stop() {
    this.abortController.abort();
    this.unsubscribers.forEach(unsubscribe => unsubscribe());
    this.socket.disconnect();
    await this.currentRun;
    clearTimeout(this.backoffTimer);
    clearTimeout(this.pollTimer);
  }

  reconnect() {
    if (!this.isStopped) {
      this.socket.connect();
    }
    return this.retryNow();
  }

  /** Syncs without waiting for the outbox's backoff. */
  retryNow() {
    this.isRetryRequested = true;
    return this.requestSync();
  }

  /** Resolves, and never rejects, after a sync that starts later than the call. */
  requestSync() {
    if (!this.isStopped) {
      this.isRequested = true;
      this.currentRun ??= this.runRequestedSyncs();
    }
    return this.currentRun;
  }

  async runRequestedSyncs() {
    while (this.isRequested && !this.isStopped) {
      this.isRequested = false;
      await this.push();
      await this.pull();
    }
    this.currentRun = null;

    this.schedulePoll();
  }

  async push() {
    // An order that never left the phone can still be cancelled on the phone.
    if (!this.isOnline || (this.backoffTimer && !this.isRetryRequested)) {
      return;
    }
    this.isRetryRequested = false;
    clearTimeout(this.backoffTimer);
    this.backoffTimer = null;
    const pushError = await this.captureError(() => pushOutbox(this.context));
    this.setState({pushError});
    this.pushFailureCount = pushError ? this.pushFailureCount + 1 : 0;
    if (pushError) {
      this.backoffTimer = setTimeout(
        () => this.retryNow(),
        getRetryDelayMs(this.pushFailureCount),
      );
    }
  }

  async pull() {
    const pullError = await this.captureError(async () => {
      // A long pull gives way between pages, so a new order does not wait for it.
      let hasMore;
      do {
        const page = await pullPage(this.context);
        hasMore = page.hasMore;
        if (page.isRestored) {
          this.retryNow();
        }
      } while (hasMore && !this.isRequested);
    });
    this.setState({pullError});
    if (!pullError && !this.isOnline) {
      this.setState({isOnline: true});
      this.retryNow();
    }
  }

  /** Returns the error that `operation` throws, or null. */
  async captureError(operation) {
    try {
      await operation();
      return null;
    } catch (error) {
      if (!(error instanceof AppError)) {
        this.adapters.crashReporter.reportError(error);
      }
      return error;
    }
  }

  schedulePoll() {
    clearTimeout(this.pollTimer);
    const isHealthy = this.socket.isConnected && !this.pullError;
    this.pollTimer = setTimeout(
      () => this.requestSync(),
      isHealthy ? POLL_INTERVAL_MS : FALLBACK_POLL_INTERVAL_MS,
    );
  }

  setState(changes) {
    Object.assign(this, changes);
  }
}
