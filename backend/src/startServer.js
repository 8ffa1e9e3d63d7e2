import {once} from 'node:events';
import http from 'node:http';
import https from 'node:https';
import {isIPv6} from 'node:net';
import {createApp} from './app.js';
import {createDatabase, migrateDatabase} from './config/database.js';
import {createLogger} from './config/logger.js';
import {startJobs} from './jobs/startJobs.js';
import {serveEvents} from './realtime/eventSocket.js';
import {assertRestoreFinished} from './services/recovery/restoreService.js';
import {StartupError} from './utils/StartupError.js';

/** Longer than the 60 s after which common proxies drop an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65000;
const SHUTDOWN_TIMEOUT_MS = 10000;
const IDLE_CHECK_INTERVAL_MS = 50;

function createHttpServer(app, tls) {
  const options = {keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS};
  if (!tls) {
    return http.createServer(options, app);
  }
  try {
    return https.createServer({...options, ...tls}, app);
  } catch (error) {
    throw new StartupError(
      `TLS_CERT_FILE and TLS_KEY_FILE are not a PEM certificate and its key (${error.message}).`,
    );
  }
}

/** Returns the server's URL. */
async function listen(httpServer, {host, port, tls}) {
  try {
    await once(httpServer.listen(port, host), 'listening');
  } catch (error) {
    throw new StartupError(
      `Cannot listen on ${host}:${port} (${error.code}). Change HOST or PORT.`,
    );
  }
  const hostname = isIPv6(host) ? `[${host}]` : host;
  return `${tls ? 'https' : 'http'}://${hostname}:${httpServer.address().port}`;
}

/** Lets requests in progress finish, for up to SHUTDOWN_TIMEOUT_MS. */
async function closeHttpServer(httpServer) {
  const idleTimer = setInterval(
    () => httpServer.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  );
  const deadlineTimer = setTimeout(
    () => httpServer.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  );
  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

/**
 * Migrates the database, then serves. `config` comes from `readConfig`.
 * Returns `{url, stop}`.
 */
export async function startServer(config) {
  const logger = createLogger(config);
  const database = createDatabase(config.databaseUrl, logger);
  const context = {config, database, logger};
  const stopFunctions = [];

  async function stop() {
    await Promise.all(stopFunctions.splice(0).map(stopPart => stopPart()));
    await database.destroy();
  }

  try {
    const httpServer = createHttpServer(createApp(context), config.tls);
    await migrateDatabase(database, config.databaseUrl);
    await assertRestoreFinished(database);
    stopFunctions.push(await serveEvents(context, httpServer));
    const url = await listen(httpServer, config);
    stopFunctions.push(() => closeHttpServer(httpServer));
    if (config.areJobsEnabled !== false) {
      stopFunctions.push(startJobs(context));
    }
    logger.info({url}, 'Server started');
    return {url, stop};
  } catch (error) {
    await stop();
    throw error;
  }
}
