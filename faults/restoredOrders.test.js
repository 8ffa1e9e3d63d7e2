import {updateCompany} from '../backend/src/models/companyModel.js';
import {dropResponses, isOrderUpload} from '../dev/testing/phoneFixture.js';
import {cancelOrder, resendOrder} from './support/phoneData.js';
import {setUpRestoreFixture} from './support/restoreFixture.js';

const fixture = setUpRestoreFixture();

async function sendUntil(status, phone = fixture.phone) {
  return phone.waitForStatus(await phone.sendOrder(), status);
}

function sendRefusedOrder() {
  fixture.accounting.configure({behavior: 'refuse'});
  return sendUntil('error').finally(() =>
    fixture.accounting.configure({behavior: 'accept'}),
  );
}

/** Sends an order that the server stores while it has no accounting settings. */
async function sendUnforwardedOrder() {
  const {server, company, phone} = fixture;
  const {accountingSettings} = await company.getCompanyRow();
  await updateCompany(server.database, company.id, {accountingSettings: null});
  const order = await phone.sendOrder();
  await phone.sync();
  await company.selectRows('orders').update({nextAttemptAt: '2999-01-01'});
  await updateCompany(server.database, company.id, {accountingSettings});
  return order;
}

function listLiveDocuments() {
  return fixture.accounting
    .getDocuments()
    .filter(({status}) => status === 'accepted');
}

describe('orders made after the backup', () => {
  test('return in each status with their numbers', async () => {
    const {server, company, phone} = fixture;
    const backup = await server.createBackup();
    const accepted = await sendUntil('accepted');
    const refused = await sendRefusedOrder();
    const cancelled = await sendRefusedOrder();
    await cancelOrder(phone, cancelled);
    await phone.waitForStatus(cancelled, 'cancelled');
    fixture.blockOrders();
    const queued = await phone.sendOrder();
    await phone.sync();

    await fixture.restore(backup);
    fixture.unblockOrders();
    await fixture.reconnect(phone);

    await phone.waitForStatus(accepted, 'accepted');
    await phone.waitForStatus(queued, 'accepted');
    expect(await company.selectRows('orders').orderBy('number')).toMatchObject([
      {id: accepted.id, number: 'INV-1', externalDocNo: 'SO-1001'},
      {id: refused.id, number: 'INV-2', errorText: 'Credit limit exceeded'},
      {id: cancelled.id, number: 'INV-3', status: 'cancelled'},
      {id: queued.id, number: 'INV-4', externalDocNo: 'SO-1002'},
    ]);
    expect(listLiveDocuments()).toHaveLength(2);
  });

  test("return from a supervisor's phone when the rep's stays away", async () => {
    const {server, company} = fixture;
    const backup = await server.createBackup();
    const order = await sendUntil('accepted');
    const supervisorPhone = await fixture.openPhone(company.supervisor);

    await fixture.restore(backup);
    await fixture.reconnect(supervisorPhone);

    expect(
      await supervisorPhone.waitForStatus(order, 'accepted'),
    ).toMatchObject({repId: company.rep.id, number: 'INV-1'});
  });

  test('are not submitted again once an accountant has removed them', async () => {
    const {server, accounting, phone} = fixture;
    const backup = await server.createBackup();
    const order = await sendUntil('accepted');
    accounting.getState().documents = [];

    await fixture.restore(backup);
    await fixture.reconnect(phone);

    await phone.waitForStatus(order, 'error');
    expect(accounting.getDocuments()).toEqual([]);
  });

  test('are not cancelled while accounting has them, although no upload was answered', async () => {
    const {server, company, phone} = fixture;
    const backup = await server.createBackup();
    phone.interceptRequest = dropResponses(
      request => isOrderUpload(request) || request.url === '/sync',
    );
    const order = await phone.sendOrder();
    await company.waitForOrder(order, {status: 'accepted'});

    await fixture.restore(backup);
    await cancelOrder(phone, order);
    phone.interceptRequest = null;
    await fixture.reconnect(phone);

    await phone.waitForStatus(order, 'accepted');
    expect(await phone.stores.syncStore.listNotices()).toMatchObject([
      {id: order.id, type: 'cancelTooLate'},
    ]);
  });
});

describe('an order that is queued in the backup', () => {
  test('stays out of accounting if it was cancelled since', async () => {
    const {server, company, phone} = fixture;
    const order = await sendUnforwardedOrder();
    const backup = await server.createBackup();
    await cancelOrder(phone, order);
    await phone.waitForStatus(order, 'cancelled');

    await fixture.restore(backup);
    await company.waitForOrder(order, {status: 'error'});
    await fixture.reconnect(phone);

    await phone.waitForStatus(order, 'cancelled');
    expect(listLiveDocuments()).toEqual([]);
  });

  test("goes on to accounting once its rep's phone confirms it", async () => {
    const {server, company, phone} = fixture;
    const order = await sendUnforwardedOrder();

    await fixture.restore(await server.createBackup());
    await company.waitForOrder(order, {status: 'error'});
    await fixture.reconnect(phone);

    await phone.waitForStatus(order, 'accepted');
    expect(listLiveDocuments()).toHaveLength(1);
  });

  test('can be resent by a supervisor when no phone confirms it', async () => {
    const {server, company} = fixture;
    const order = await sendUnforwardedOrder();
    await fixture.restore(await server.createBackup());
    const supervisorPhone = await fixture.openPhone(company.supervisor);
    const {errorText} = await supervisorPhone.waitForStatus(order, 'error');

    await resendOrder(supervisorPhone, order);

    await supervisorPhone.waitForStatus(order, 'accepted');
    expect(errorText).toMatch('restored from a backup');
  });
});

describe('an order that is refused in the backup', () => {
  test('takes the content of the resend that accounting accepted since', async () => {
    const {server, phone} = fixture;
    const order = await sendRefusedOrder();
    const backup = await server.createBackup();
    await resendOrder(phone, order, {comment: 'Corrected'});
    await phone.waitForStatus(order, 'accepted');

    await fixture.restore(backup);
    await fixture.reconnect(phone);

    expect(await phone.waitForStatus(order, 'accepted')).toMatchObject({
      version: 2,
      comment: 'Corrected',
    });
    expect(listLiveDocuments()).toHaveLength(1);
  });

  test('shows the refusal of a later version that no phone returns', async () => {
    const {server, accounting, phone} = fixture;
    const order = await sendRefusedOrder();
    await fixture.restore(await server.createBackup());
    Object.assign(accounting.getDocuments()[0], {version: 3, reason: 'Later'});
    await fixture.reconnect(phone);

    await resendOrder(phone, order);

    expect((await phone.waitForStatus(order, 'error')).errorText).toBe('Later');
  });
});

test('a resend that waits on the phone keeps the number of its lost order', async () => {
  const {server, phone} = fixture;
  const backup = await server.createBackup();
  const order = await sendRefusedOrder();

  await fixture.restore(backup);
  await resendOrder(phone, order, {comment: 'Corrected'});
  await fixture.reconnect(phone);

  await phone.waitForStatus(order, 'accepted');
  expect(listLiveDocuments()).toMatchObject([
    {number: 'INV-1', comment: 'Corrected'},
  ]);
});

describe('invoice numbers', () => {
  test('of new orders pass those that a phone has yet to return', async () => {
    const {server, company} = fixture;
    const backup = await server.createBackup();
    const lostOrder = await sendUntil('accepted');

    await fixture.restore(backup);
    const otherPhone = await fixture.openPhone(company.otherRep);
    const newOrder = await sendUntil('accepted', otherPhone);

    expect(newOrder.number).not.toBe(lostOrder.number);
  });

  test('are kept by a phone that is offline across two restores', async () => {
    const {server, phone} = fixture;
    const firstBackup = await server.createBackup();
    const order = await sendUntil('accepted');
    await fixture.restore(firstBackup);

    await fixture.restore(await server.createBackup());
    await fixture.reconnect(phone);

    expect((await phone.waitForStatus(order, 'accepted')).number).toBe('INV-1');
    expect(await fixture.company.selectRows('orders')).toHaveLength(1);
  });

  test('are kept when one backup is restored twice', async () => {
    const {server, company, phone} = fixture;
    const backup = await server.createBackup();
    const firstOrder = await sendUntil('accepted');
    await fixture.restore(backup);
    await fixture.reconnect(phone);
    const secondOrder = await sendUntil('accepted');

    await fixture.restore(backup);
    await fixture.reconnect(phone);

    expect(
      await company.selectRows('orders').orderBy('invoiceNo').pluck('number'),
    ).toEqual([firstOrder.number, secondOrder.number]);
  });

  test('are replaced when another order has taken them', async () => {
    const {server, company, phone} = fixture;
    const backup = await server.createBackup();
    const lostOrder = await sendUntil('accepted');
    await fixture.restore(backup);
    await updateCompany(server.database, company.id, {nextInvoiceNo: 1});
    await sendUntil('accepted', await fixture.openPhone(company.otherRep));

    await fixture.reconnect(phone);

    expect((await phone.findOrder(lostOrder)).number).toBe('INV-2');
  });
});
