import {collectRows} from '../catalogReading.js';
import {createHttpConnector} from './httpConnector.js';

const CREDENTIALS = {username: 'user', password: 'password'};

function createConnectorWithResponse(status, body) {
  return createHttpConnector({
    httpClient: {request: async () => ({status, body})},
    credentials: CREDENTIALS,
  });
}

test('takes a refusal that comes with an error status', async () => {
  const rejection = {status: 'rejected', version: 1, reason: 'No stock'};
  const connector = createConnectorWithResponse(422, rejection);

  expect(await connector.confirmOrder({id: 'a'})).toEqual(rejection);
});

test('names the field that an order result lacks', async () => {
  const connector = createConnectorWithResponse(200, {
    status: 'accepted',
    version: 1,
  });

  await expect(connector.confirmOrder({id: 'a'})).rejects.toThrow(
    'documentNumber is invalid',
  );
});

test('does not take a page without nextCursor for the last one', async () => {
  const pages = createConnectorWithResponse(200, {items: []}).listProducts();

  await expect(pages.next()).rejects.toThrow('nextCursor is invalid');
});

test('stops a list whose cursor repeats', async () => {
  const pages = createConnectorWithResponse(200, {
    items: [],
    nextCursor: 'a',
  }).listProducts();
  await pages.next();
  await pages.next();

  await expect(pages.next()).rejects.toThrow('repeats a nextCursor');
});

test('stops a list whose cursor never ends', async () => {
  let nextCursor = 0;
  const pages = createHttpConnector({
    httpClient: {
      request: async () => ({
        status: 200,
        body: {items: [], nextCursor: ++nextCursor},
      }),
    },
    credentials: CREDENTIALS,
  }).listProducts();

  await expect(collectRows(pages)).rejects.toThrow('within 10000 pages');
});

test('does not take 404 for a withdrawal', async () => {
  const connector = createConnectorWithResponse(404, '');

  await expect(connector.withdrawOrder({id: 'a'})).rejects.toMatchObject({
    kind: 'wrongAddress',
  });
});
