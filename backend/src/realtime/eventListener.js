import pg from 'pg';
import {getConnectionOptions} from '../config/database.js';
import {EVENT_CHANNEL} from '../models/eventModel.js';

const RECONNECT_DELAY_MS = 1000;
const PROBE_INTERVAL_MS = 25000;
const QUERY_TIMEOUT_MS = 10000;

/**
 * Holds one LISTEN connection and calls `onEvent(event)` for each notification.
 * Notifications are lost while it is down, so `onReconnect()` follows each gap.
 * Returns a function that stops it.
 */
export async function listenForEvents({config, logger}, handlers) {
  let client = null;
  let timer = null;
  let isStopped = false;

  function handleNotification({payload}) {
    try {
      handlers.onEvent(JSON.parse(payload));
    } catch (error) {
      logger.error({err: error}, 'Event delivery failed');
    }
  }

  function schedule(task, delayMs) {
    clearTimeout(timer);
    timer = isStopped ? null : setTimeout(task, delayMs);
  }

  function handleFailure(failedClient, error) {
    if (failedClient !== client || isStopped) {
      return;
    }
    logger.warn({err: error}, 'Event listener lost its database connection');
    client = null;
    failedClient.end();
    schedule(reconnect, RECONNECT_DELAY_MS);
  }

  /** Repeating LISTEN is harmless, and detects a connection that died silently. */
  async function subscribe(currentClient) {
    try {
      await currentClient.query(`LISTEN ${EVENT_CHANNEL}`);
      schedule(() => subscribe(currentClient), PROBE_INTERVAL_MS);
    } catch (error) {
      handleFailure(currentClient, error);
    }
  }

  async function connect() {
    const newClient = new pg.Client({
      ...getConnectionOptions(config.databaseUrl),
      query_timeout: QUERY_TIMEOUT_MS,
    });
    client = newClient;
    newClient.on('notification', handleNotification);
    newClient.on('error', error => handleFailure(newClient, error));
    await newClient.connect().then(
      () => subscribe(newClient),
      error => handleFailure(newClient, error),
    );
  }

  async function reconnect() {
    await connect();
    if (client && !isStopped) {
      handlers.onReconnect();
    }
  }

  await connect();
  return async function stopListening() {
    isStopped = true;
    clearTimeout(timer);
    await client?.end();
  };
}
