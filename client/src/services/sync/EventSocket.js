import {makeObservable, observable, runInAction} from 'mobx';

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 60000;
/** The server sends a heartbeat every 25 s; two missed ones mean a dead link. */
const SILENCE_TIMEOUT_MS = 60000;

/** Keeps the server's event socket open, reconnecting with backoff. */
export class EventSocket {
  isConnected = false;
  socket = null;
  timer = null;
  failureCount = 0;

  constructor({adapter, api, onConnect, onEvent}) {
    Object.assign(this, {adapter, api, onConnect, onEvent});
    makeObservable(this, {isConnected: observable});
  }

  /** Connects now, unless the socket is open. */
  connect() {
    if (this.isConnected) {
      return;
    }
    this.disconnect();
    this.socket = this.adapter.connect(this.api.eventsUrl, this.api.token);
    this.socket.onopen = () => {
      this.failureCount = 0;
      this.setConnected(true);
      this.onConnect();
    };
    this.socket.onmessage = message => {
      this.restartSilenceTimer();
      if (JSON.parse(message.data).type !== 'heartbeat') {
        this.onEvent();
      }
    };
    this.socket.onerror = () => this.scheduleReconnect();
    this.socket.onclose = () => this.scheduleReconnect();
    this.restartSilenceTimer();
  }

  disconnect() {
    clearTimeout(this.timer);
    if (this.socket) {
      const ignoreEvent = () => {};
      Object.assign(this.socket, {
        onopen: ignoreEvent,
        onmessage: ignoreEvent,
        onerror: ignoreEvent,
        onclose: ignoreEvent,
      });
      this.socket.close();
      this.socket = null;
    }
    this.setConnected(false);
  }

  restartSilenceTimer() {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.scheduleReconnect(), SILENCE_TIMEOUT_MS);
  }

  scheduleReconnect() {
    this.disconnect();
    const delayMs = Math.min(
      MIN_RECONNECT_DELAY_MS * 2 ** this.failureCount,
      MAX_RECONNECT_DELAY_MS,
    );
    this.failureCount += 1;
    this.timer = setTimeout(() => this.connect(), delayMs);
  }

  setConnected(isConnected) {
    runInAction(() => {
      this.isConnected = isConnected;
    });
  }
}
