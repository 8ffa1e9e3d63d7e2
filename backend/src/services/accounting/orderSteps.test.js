/** The steps between `prepareOrder` and `confirmOrder`, on a scripted connector. */
import {addCompanyActions} from '../../../../dev/testing/index.js';
import {setUpServerFixture} from '../../../../dev/testing/serverFixture.js';
import {forwardOrder} from './orderForwarding.js';

const {server, company: seededCompany} = setUpServerFixture();
let company;
let order;
let connector;

beforeEach(async () => {
  company = addCompanyActions(server, seededCompany);
  order = await company.getRow('orders', await company.sendOrder());
  connector = {
    prepareOrder: jest.fn(async () => ({status: 'prepared', remoteId: 7})),
    confirmOrder: jest.fn(async () => ({
      status: 'accepted',
      version: 1,
      documentNumber: 'S7',
    })),
    withdrawOrder: jest.fn(async () => ({status: 'withdrawn'})),
  };
});

function runForwarding(row) {
  return forwardOrder({...server, company, connector}, row);
}

function getStoredOrder() {
  return company.getRow('orders', order);
}

test('stores the remote id before it confirms', async () => {
  connector.confirmOrder.mockRejectedValue(new Error('Crash'));

  await expect(runForwarding(order)).rejects.toThrow('Crash');

  expect(await getStoredOrder()).toMatchObject({
    status: 'queued',
    remoteId: '7',
  });
});

test('asks accounting about a cancel after a crash in the first call', async () => {
  connector.prepareOrder.mockRejectedValue(new Error('Crash'));
  await expect(runForwarding(order)).rejects.toThrow('Crash');

  const {body} = await company.cancelOrder(order);

  expect(body).toMatchObject({status: 'queued', cancelRequested: true});
});

test('takes the result of a document that an earlier attempt confirmed', async () => {
  connector.prepareOrder.mockResolvedValue({
    status: 'accepted',
    version: 1,
    documentNumber: 'S1',
  });

  await runForwarding(order);

  expect(connector.confirmOrder).not.toHaveBeenCalled();
  expect((await getStoredOrder()).externalDocNo).toBe('S1');
});

test('does not send an order that was cancelled after the run listed it', async () => {
  await company.cancelOrder(order);

  await runForwarding(order);

  expect(connector.prepareOrder).not.toHaveBeenCalled();
  expect((await getStoredOrder()).status).toBe('cancelled');
});

test('withdraws a document that was cancelled while it was being prepared', async () => {
  connector.prepareOrder.mockImplementation(async () => {
    await company.cancelOrder(order);
    return {status: 'prepared', remoteId: 7};
  });

  await runForwarding(order);
  await runForwarding(await getStoredOrder());

  expect(connector.confirmOrder).not.toHaveBeenCalled();
  expect(connector.withdrawOrder.mock.calls).toMatchObject([[{remoteId: '7'}]]);
});

test('does not confirm its document when another worker has stored one', async () => {
  connector.prepareOrder.mockImplementation(async () => {
    await company.selectRows('orders').update({remoteId: '6'});
    return {status: 'prepared', remoteId: 7};
  });

  await runForwarding(order);

  expect(connector.confirmOrder).not.toHaveBeenCalled();
  expect((await getStoredOrder()).remoteId).toBe('6');
});

test('does not apply a late rejection to a newer version', async () => {
  connector.confirmOrder.mockImplementation(async () => {
    await company.selectRows('orders').update({version: 2});
    return {status: 'rejected', version: 1, reason: 'Too late'};
  });

  await runForwarding(order);

  expect((await getStoredOrder()).status).toBe('queued');
});

test('refuses an order whose product is not linked to accounting', async () => {
  await company.selectRows('products').update({externalId: null});

  await runForwarding(order);

  expect(await getStoredOrder()).toMatchObject({
    status: 'error',
    errorText: `${order.lines[0].name} is not in accounting.`,
  });
});
