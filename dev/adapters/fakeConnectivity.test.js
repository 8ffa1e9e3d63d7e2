import {once} from 'node:events';
import http from 'node:http';
import {WebSocketServer} from 'ws';
import {createFakeAdapters} from './index.js';

let httpServer;
let socketServer;
let host;

beforeEach(async () => {
  httpServer = http.createServer((request, response) => response.end('ok'));
  socketServer = new WebSocketServer({server: httpServer});
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  host = `127.0.0.1:${httpServer.address().port}`;
});

afterEach(() => httpServer.close().closeAllConnections());

test('a request fails only while the phone is offline', async () => {
  const {adapters, controls} = createFakeAdapters({isOnline: false});
  const client = adapters.http.createClient({baseURL: `http://${host}`});
  await expect(client.get('/')).rejects.toMatchObject({code: 'ERR_NETWORK'});

  controls.setOnline(true);

  expect((await client.get('/')).data).toBe('ok');
});

test('going offline closes an open socket', async () => {
  const {adapters, controls} = createFakeAdapters();
  const socket = adapters.socket.connect(`ws://${host}`, 'token');
  await once(socket, 'open');

  controls.setOnline(false);
  await once(socket, 'close');

  expect(socket.readyState).toBe(socket.CLOSED);
});

test('the socket handshake carries the token as a Bearer header', async () => {
  const socket = createFakeAdapters().adapters.socket.connect(
    `ws://${host}`,
    'token',
  );

  const [, request] = await once(socketServer, 'connection');
  socket.close();

  expect(request.headers.authorization).toBe('Bearer token');
});
