import {
  answerWithError,
  dropResponses,
  isOrderUpload,
  setUpConnectedPhone,
} from '../../../../dev/testing/phoneFixture';

const fixture = setUpConnectedPhone();

async function createRefusedOrder() {
  const {phone, accounting} = fixture;
  accounting.configure({behavior: 'refuse'});
  const order = await phone.waitForStatus(await phone.sendOrder(), 'error');
  accounting.configure({behavior: 'accept'});
  return order;
}

async function resendAsSupervisor(order) {
  const {company} = fixture;
  await company.supervisor.api
    .post('/orders')
    .send({...order, version: order.version + 1, comment: 'By the supervisor'})
    .expect(200);
  await company.waitForOrder(order, {status: 'accepted'});
}

describe('a refused order', () => {
  test('keeps its number when it is corrected and resent', async () => {
    const {phone} = fixture;
    const order = await createRefusedOrder();

    await phone.stores.salesOrderStore.sendOrder({
      ...order,
      comment: 'Corrected',
    });

    expect(await phone.waitForStatus(order, 'accepted')).toMatchObject({
      number: order.number,
      comment: 'Corrected',
      version: 2,
    });
  });

  test('keeps an unsent edit when the server sends the order again', async () => {
    const {phone, company} = fixture;
    const order = await createRefusedOrder();
    await phone.stores.salesOrderStore.saveDraft({
      ...order,
      comment: 'Half done',
    });

    await company.admin.api
      .patch(`/users/${company.rep.id}`)
      .send({role: 'supervisor'})
      .expect(200);
    await phone.sync();

    expect(await phone.listOrders()).toMatchObject([
      {status: 'error', comment: 'Half done'},
    ]);
  });
});

describe("an edit that loses to a supervisor's resend", () => {
  async function expectEditKeptAsDraft(order) {
    const {phone, accounting} = fixture;
    expect(await phone.waitForStatus(order, 'accepted')).toMatchObject({
      comment: 'By the supervisor',
    });
    const drafts = await phone.listOrders({status: 'draft'});
    expect(drafts).toMatchObject([{comment: 'By the rep'}]);
    expect(await phone.stores.syncStore.listNotices()).toMatchObject([
      {type: 'editKeptAsDraft', draftId: drafts[0].id},
    ]);
    expect(accounting.getDocuments()).toHaveLength(1);
  }

  test.each([
    ['saved', 'saveDraft'],
    ['resent', 'sendOrder'],
  ])('becomes a draft if it was %s offline', async (_, methodName) => {
    const {phone} = fixture;
    const order = await createRefusedOrder();
    phone.controls.setOnline(false);
    await phone.stores.salesOrderStore[methodName]({
      ...order,
      comment: 'By the rep',
    });

    await resendAsSupervisor(order);
    phone.controls.setOnline(true);

    await expectEditKeptAsDraft(order);
  });

  test('becomes a draft, not a second order, if the editor was still open', async () => {
    const {phone} = fixture;
    const order = await createRefusedOrder();
    await resendAsSupervisor(order);
    await phone.sync();

    await phone.stores.salesOrderStore.sendOrder({
      ...order,
      comment: 'By the rep',
    });

    await expectEditKeptAsDraft(order);
  });
});

describe('cancel', () => {
  test('of an order that never left the phone does not reach the server', async () => {
    const {phone, company} = fixture;
    phone.controls.setOnline(false);
    const order = await phone.sendOrder();

    await phone.stores.salesOrderStore.cancelOrder(order.id);
    phone.controls.setOnline(true);

    await phone.waitForStatus(order, 'cancelled');
    expect(await company.selectRows('orders')).toEqual([]);
  });

  test('wins over an upload that is delivered after it', async () => {
    const {phone, company} = fixture;
    let delayedUpload;
    phone.interceptRequest = async request => {
      delayedUpload = isOrderUpload(request) ? request.data : delayedUpload;
      throw new Error('Injected timeout');
    };
    const order = await phone.sendOrder();
    await phone.sync();
    phone.interceptRequest = null;

    await phone.stores.salesOrderStore.cancelOrder(order.id);
    await phone.waitForStatus(order, 'cancelled');

    const {body} = await company.rep.api.post('/orders').send(delayedUpload);
    expect(body.status).toBe('cancelled');
  });

  test('of a refused order cancels it on the server', async () => {
    const {phone, company} = fixture;
    const order = await createRefusedOrder();

    await phone.stores.salesOrderStore.cancelOrder(order.id);

    await phone.waitForStatus(order, 'cancelled');
    expect(await company.getRow('orders', order)).toMatchObject({
      status: 'cancelled',
    });
  });

  test('of an order that our server rejected succeeds', async () => {
    const {phone} = fixture;
    phone.interceptRequest = answerWithError(
      isOrderUpload,
      422,
      'VALIDATION_FAILED',
    );
    const order = await phone.waitForStatus(await phone.sendOrder(), 'error');

    await phone.stores.salesOrderStore.cancelOrder(order.id);

    expect(await phone.waitForStatus(order, 'cancelled')).toMatchObject({
      cancelRequested: false,
    });
  });

  test('that comes too late leaves the order accepted and tells the rep', async () => {
    const {phone, company} = fixture;
    phone.interceptRequest = dropResponses(() => true);
    const order = await phone.sendOrder();
    await company.waitForOrder(order, {status: 'accepted'});

    await phone.stores.salesOrderStore.cancelOrder(order.id);
    phone.interceptRequest = null;

    expect(await phone.waitForStatus(order, 'accepted')).toMatchObject({
      cancelRequested: false,
    });
    expect(await phone.stores.syncStore.listNotices()).toMatchObject([
      {id: order.id, type: 'cancelTooLate'},
    ]);
  });
});
