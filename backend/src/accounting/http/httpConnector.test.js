import {createHttpConnector} from './httpConnector.js';

function createConnectorWithResponse(status, body) {
  return createHttpConnector({
    httpClient: {request: async () => ({status, body})},
    credentials: {username: 'user', password: 'password'},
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

test('does not take 404 for a withdrawal', async () => {
  const connector = createConnectorWithResponse(404, '');

  await expect(connector.withdrawOrder({id: 'a'})).rejects.toMatchObject({
    kind: 'wrongAddress',
  });
});
