import {once} from 'node:events';
import {WebSocketServer} from 'ws';
import {createDemoStore} from './createDemoStore.js';
import {createMockApp, findRequestUser} from './createMockApp.js';

const HEARTBEAT_INTERVAL_MS = 25000;

/**
 * Serves the demo company from memory. `setBehavior` takes accept, refuse or
 * timeout, and decides what happens to an uploaded order.
 */
export async function startMockBackend({port = 0} = {}) {
  const store = createDemoStore();
  const settings = {behavior: 'accept'};
  const httpServer = createMockApp({store, settings, publishEvent}).listen(
    port,
    '127.0.0.1',
  );
  await once(httpServer, 'listening');
  const socketServer = new WebSocketServer({
    server: httpServer,
    path: '/events',
    verifyClient: ({req}) => Boolean(findRequestUser(store, req)),
  });
  const heartbeatTimer = setInterval(
    () => publishEvent('heartbeat'),
    HEARTBEAT_INTERVAL_MS,
  );

  function publishEvent(type) {
    socketServer.clients.forEach(socket => socket.send(JSON.stringify({type})));
  }

  return {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    companyId: store.company.id,
    setBehavior(behavior) {
      settings.behavior = behavior;
    },
    async close() {
      clearInterval(heartbeatTimer);
      socketServer.clients.forEach(socket => socket.terminate());
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}
