import {
  answerWithError,
  dropResponses,
  isOrderUpload,
  setUpConnectedPhone,
} from '../../../../dev/testing/phoneFixture';

const fixture = setUpConnectedPhone();

async function queueOrdersOffline(phone, comments) {
  phone.controls.setOnline(false);
  const orders = [];
  for (const comment of comments) {
    orders.push(await phone.sendOrder({comment}));
  }
  return orders;
}

async function getUnsentOrderCount(phone) {
  return (await phone.stores.syncStore.countUnsentWork()).queuedOrderCount;
}

test('offline orders get their numbers in creation order', async () => {
  const {phone} = fixture;
  const orders = await queueOrdersOffline(phone, ['A', 'B', 'C']);

  phone.controls.setOnline(true);

  const acceptedOrders = await Promise.all(
    orders.map(order => phone.waitForStatus(order, 'accepted')),
  );
  expect(acceptedOrders.map(order => order.number)).toEqual([
    'INV-1',
    'INV-2',
    'INV-3',
  ]);
});

test('a lost response, a retry and "Sync now" make one order and one document', async () => {
  const {phone, company, accounting} = fixture;
  phone.interceptRequest = dropResponses(() => true);
  const order = await phone.sendOrder();
  await phone.sync();

  phone.interceptRequest = null;
  await Promise.all([phone.sync(), phone.stores.syncStore.syncNow()]);

  await phone.waitForStatus(order, 'accepted');
  expect(await company.selectRows('orders')).toMatchObject([{number: 'INV-1'}]);
  expect(accounting.getDocuments()).toHaveLength(1);
});

test('a double Send queues the order once', async () => {
  const {phone} = fixture;
  phone.controls.setOnline(false);
  const draft = await phone.buildDraft({comment: 'Back door '});
  const {salesOrderStore} = phone.stores;

  await Promise.all([
    salesOrderStore.sendOrder(draft),
    salesOrderStore.sendOrder(draft),
  ]);

  expect(await getUnsentOrderCount(phone)).toBe(1);
});

test('an order that accounting refuses does not hold up the later ones', async () => {
  const {phone, accounting} = fixture;
  accounting.configure({
    decideOrder: order => ({
      behavior: order.comment === 'A' ? 'refuse' : 'accept',
    }),
  });
  const [first, second, third] = await queueOrdersOffline(phone, [
    'A',
    'B',
    'C',
  ]);

  phone.controls.setOnline(true);

  await phone.waitForStatus(second, 'accepted');
  await phone.waitForStatus(third, 'accepted');
  expect(await phone.findOrder(first)).toMatchObject({
    status: 'error',
    errorText: 'Credit limit exceeded',
  });
});

test('an order that our server rejects is marked, and the queue continues', async () => {
  const {phone} = fixture;
  const [first, second] = await queueOrdersOffline(phone, ['A', 'B']);
  phone.interceptRequest = answerWithError(
    request => request.data?.comment === 'A',
    422,
    'VALIDATION_FAILED',
  );

  phone.controls.setOnline(true);

  await phone.waitForStatus(second, 'accepted');
  expect(await phone.findOrder(first)).toMatchObject({
    status: 'error',
    errorCode: 'VALIDATION_FAILED',
  });
});

test('orders left by a dropped connection are sent after a restart', async () => {
  const {phone, accounting} = fixture;
  const orders = await queueOrdersOffline(phone, ['A', 'B', 'C']);
  phone.interceptRequest = async (request, send) => {
    const response = await send(request);
    phone.controls.setState({isServerReachable: !isOrderUpload(request)});
    return response;
  };
  phone.controls.setOnline(true);
  await phone.sync();
  phone.interceptRequest = null;

  await phone.restart();
  expect(await getUnsentOrderCount(phone)).toBe(2);

  phone.controls.setState({isServerReachable: true});
  await Promise.all(
    orders.map(order => phone.waitForStatus(order, 'accepted')),
  );
  expect(accounting.getDocuments()).toHaveLength(3);
});

test('a client made offline reaches accounting once, before its order', async () => {
  const {phone, company} = fixture;
  phone.controls.setOnline(false);
  const clientId = await phone.stores.clientStore.saveClient({
    name: 'New Shop',
  });
  const order = await phone.sendOrder({clientId});

  phone.controls.setOnline(true);
  await phone.waitForStatus(order, 'accepted');
  await company.refresh();
  await phone.sync();

  expect(await phone.listClients({query: 'New Shop'})).toMatchObject([
    {id: clientId, syncState: 'synced'},
  ]);
});

test.each([
  ['a captive portal', {status: 200, data: '<html>Sign in to Wi-Fi</html>'}],
  ["a proxy's 404", {status: 404, data: 'Not Found'}],
  ['429', {status: 429, data: {error: {code: 'RATE_LIMITED', message: ''}}}],
  ['503', {status: 503, data: {error: {code: 'INTERNAL_ERROR', message: ''}}}],
  ['401', {status: 401, data: {error: {code: 'UNAUTHENTICATED', message: ''}}}],
])('an order stays queued after %s', async (_, response) => {
  const {phone} = fixture;
  phone.interceptRequest = async () => response;

  await phone.sendOrder();
  await phone.sync();

  expect(await getUnsentOrderCount(phone)).toBe(1);
});

describe('a record that keeps getting HTTP 500', () => {
  const failClientWrites = answerWithError(
    request => request.url.startsWith('/clients'),
    500,
    'INTERNAL_ERROR',
  );

  async function queueClientAndOrders(phone) {
    phone.controls.setOnline(false);
    const independentDraft = await phone.buildDraft();
    const clientId = await phone.stores.clientStore.saveClient({
      name: 'New Shop',
    });
    const dependentOrder = await phone.sendOrder({clientId});
    const independentOrder =
      await phone.stores.salesOrderStore.sendOrder(independentDraft);
    return {dependentOrder, independentOrder};
  }

  test('is passed by an independent order after its third attempt', async () => {
    const {phone} = fixture;
    const {independentOrder} = await queueClientAndOrders(phone);
    const writtenPaths = [];
    phone.interceptRequest = (request, send) => {
      if (request.method !== 'GET') {
        writtenPaths.push(request.url.split('/')[1]);
      }
      return failClientWrites(request, send);
    };

    phone.controls.setOnline(true);
    await phone.waitForStatus(independentOrder, 'accepted');

    expect(writtenPaths.slice(0, 4)).toEqual([
      'clients',
      'clients',
      'clients',
      'orders',
    ]);
  });

  test('holds back the order that depends on it', async () => {
    const {phone} = fixture;
    const {dependentOrder, independentOrder} =
      await queueClientAndOrders(phone);
    phone.interceptRequest = failClientWrites;

    phone.controls.setOnline(true);
    await phone.waitForStatus(independentOrder, 'accepted');

    expect(await phone.findOrder(dependentOrder)).toMatchObject({
      status: 'queued',
      number: null,
    });
  });
});
