import {STATUS_CODES} from 'node:http';
import {WebSocketServer} from 'ws';
import {toApiError} from '../middleware/errors.js';
import {authenticate} from '../services/sessionService.js';
import {ApiError} from '../utils/ApiError.js';
import {EventHub} from './EventHub.js';
import {listenForEvents} from './eventListener.js';

const HEARTBEAT_INTERVAL_MS = 25000;
const CLOSE_TIMEOUT_MS = 2000;
const GOING_AWAY_CLOSE_CODE = 1001;
/** Phones send no messages, only control frames. */
const MAX_MESSAGE_BYTE_COUNT = 1024;

function refuseUpgrade(connection, apiError) {
  const body = JSON.stringify(apiError);
  const head = [
    `HTTP/1.1 ${apiError.status} ${STATUS_CODES[apiError.status]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];
  connection.end(`${head.join('\r\n')}\r\n\r\n${body}`, () =>
    connection.destroy(),
  );
}

/** Serves `GET /events` on `httpServer`. Returns a function that stops it. */
export async function serveEvents(context, httpServer) {
  const hub = new EventHub(context);
  const socketServer = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_MESSAGE_BYTE_COUNT,
    closeTimeout: CLOSE_TIMEOUT_MS,
  });

  httpServer.on('upgrade', async (request, connection, head) => {
    connection.on('error', () => connection.destroy());
    try {
      if (request.url.split('?')[0] !== '/events') {
        throw new ApiError('NOT_FOUND', 'Only /events accepts an upgrade.');
      }
      const {authorization} = request.headers;
      const user = await authenticate(context, authorization);
      socketServer.handleUpgrade(request, connection, head, socket =>
        hub.add({socket, user, authorization}),
      );
    } catch (error) {
      refuseUpgrade(connection, toApiError(error, context.logger));
    }
  });

  const stopListening = await listenForEvents(context, {
    onEvent: event => hub.deliver(event),
    onReconnect: () => hub.recoverMissedEvents(),
  });
  const heartbeatTimer = setInterval(
    () => hub.sendHeartbeats(),
    context.config.heartbeatIntervalMs ?? HEARTBEAT_INTERVAL_MS,
  );

  return async function stopEvents() {
    clearInterval(heartbeatTimer);
    socketServer.close();
    socketServer.clients.forEach(socket => socket.close(GOING_AWAY_CLOSE_CODE));
    await stopListening();
  };
}
