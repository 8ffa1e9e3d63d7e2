import {once} from 'node:events';
import http from 'node:http';
import {inspect} from 'node:util';
import {createHttpClient} from './httpClient.js';

let server;
let port;
let connectionCount;
let handleRequest;

beforeEach(async () => {
  connectionCount = 0;
  handleRequest = (request, response) =>
    response.end(JSON.stringify({url: request.url}));
  server = http.createServer((...parameters) => handleRequest(...parameters));
  server.on('connection', () => (connectionCount += 1));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  port = server.address().port;
});

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

function createLoopbackClient(options) {
  return createHttpClient({
    endpoint: `http://127.0.0.1:${port}/base/`,
    allowedHosts: ['127.0.0.1'],
    ...options,
  });
}

test('appends the path and the encoded query to the endpoint', async () => {
  const response = await createLoopbackClient().request({
    path: '/products',
    query: {cursor: 'a&b'},
  });

  expect(response).toEqual({
    status: 200,
    body: {url: '/base/products?cursor=a%26b'},
  });
});

test.each([
  'http://127.0.0.1',
  'https://127.0.0.1',
  'https://localhost',
  'https://2130706433',
])('does not connect to the unlisted host %s', async origin => {
  const client = createHttpClient({
    endpoint: `${origin}:${port}`,
    allowedHosts: [],
  });

  await expect(client.request({})).rejects.toMatchObject({
    kind: 'wrongAddress',
    message: expect.stringContaining('ACCOUNTING_ALLOWED_HOSTS'),
  });
  expect(connectionCount).toBe(0);
});

test('classifies HTTPS to a plain HTTP port as a wrong address', async () => {
  const client = createLoopbackClient({endpoint: `https://127.0.0.1:${port}`});

  await expect(client.request({})).rejects.toMatchObject({
    kind: 'wrongAddress',
  });
  expect(connectionCount).toBe(1);
});

test('does not follow a redirect', async () => {
  const requestedUrls = [];
  handleRequest = (request, response) => {
    requestedUrls.push(request.url);
    response.writeHead(302, {Location: '/other'}).end();
  };

  await expect(createLoopbackClient().request({})).rejects.toMatchObject({
    kind: 'wrongAddress',
  });
  expect(requestedUrls).toEqual(['/base']);
});

test('ignores a proxy in the environment', async () => {
  const environment = jest.replaceProperty(process, 'env', {
    http_proxy: `http://127.0.0.1:${port}`,
  });

  const {body} = await createLoopbackClient()
    .request({})
    .finally(() => environment.restore());

  // A request to a proxy has an absolute URL.
  expect(body.url).toBe('/base');
});

test('times out while a body is still arriving', async () => {
  handleRequest = (request, response) => {
    const timer = setInterval(() => response.write(' '), 10);
    response.on('close', () => clearInterval(timer));
  };

  await expect(
    createLoopbackClient({timeoutMs: 100}).request({}),
  ).rejects.toMatchObject({
    kind: 'unavailable',
    message: 'Accounting did not answer within 100 ms',
  });
});

test('refuses a response above the size limit', async () => {
  handleRequest = (request, response) =>
    response.end(Buffer.alloc(33 * 1024 * 1024));

  await expect(createLoopbackClient().request({})).rejects.toMatchObject({
    kind: 'unavailable',
    message: expect.stringContaining('exceeds'),
  });
});

test('rejects with the reason of an aborted signal', async () => {
  const controller = new AbortController();
  const reason = new Error('Shutdown');
  handleRequest = () => controller.abort(reason);

  await expect(
    createLoopbackClient({signal: controller.signal}).request({}),
  ).rejects.toBe(reason);
});

test('keeps the endpoint and the headers out of a connection error', async () => {
  handleRequest = request => request.destroy();

  const error = await createLoopbackClient()
    .request({headers: {Authorization: 'secret'}})
    .catch(rejection => rejection);

  expect(error.kind).toBe('unavailable');
  expect(inspect(error)).not.toMatch(/secret|127\.0\.0\.1/);
});
