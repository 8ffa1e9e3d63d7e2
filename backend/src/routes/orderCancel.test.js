import {createId} from '@routebook/domain';
import {
  buildOrderUpload,
  getOutcome,
  pullAll,
  storeOrder,
  updateRow,
} from '../../../dev/testing/index.js';
import {setUpServerFixture} from '../../../dev/testing/serverFixture.js';

const {server, company} = setUpServerFixture();

async function storeChangedOrder(changes) {
  return updateRow(
    server,
    'orders',
    await storeOrder(company, company.rep),
    changes,
  );
}

function postCancel(orderId, body) {
  return company.rep.api.post(`/orders/${orderId}/cancel`).send(body);
}

test.each(['queued', 'error'])(
  'a cancel ends a %s order that accounting does not have',
  async status => {
    const {id} = await storeChangedOrder({status});

    const {body} = await postCancel(id);

    expect(body).toMatchObject({status: 'cancelled', cancelRequested: false});
  },
);

test('a cancel is only requested when accounting may have the order', async () => {
  const {id} = await storeChangedOrder({mayExistInAccounting: true});

  const {body} = await postCancel(id);

  expect(body).toMatchObject({status: 'queued', cancelRequested: true});
});

test.each(['sent', 'accepted'])(
  'a cancel answers 409 for status %s',
  async status => {
    const {id} = await storeChangedOrder({status});

    const {body} = await postCancel(id).expect(409);

    expect(body.record).toMatchObject({status, cancelRequested: false});
  },
);

test('a cancel returns the same record when repeated', async () => {
  const {id} = await storeOrder(company, company.rep);
  const {body: order} = await postCancel(id).expect(200);

  const {body} = await postCancel(id);

  expect(body).toEqual(order);
});

test('a cancel answers 404 for an unknown id without a body', async () => {
  expect(getOutcome(await postCancel(createId()))).toBe('NOT_FOUND');
});

test('a cancel that overtakes the upload keeps the order cancelled', async () => {
  const upload = buildOrderUpload(company);
  await postCancel(upload.id, {order: upload}).expect(200);

  const order = await storeOrder(company, company.rep, upload);

  expect(order).toMatchObject({status: 'cancelled', number: 'INV-1'});
});

test('a cancel that races the upload leaves one cancelled order', async () => {
  const upload = buildOrderUpload(company);

  await Promise.all([
    storeOrder(company, company.rep, upload),
    postCancel(upload.id, {order: upload}).expect(200),
  ]);

  const {orders} = await pullAll(company.rep);
  expect(orders).toMatchObject([{status: 'cancelled', number: 'INV-1'}]);
});

test('a cancel refuses a body that holds another order', async () => {
  const response = await postCancel(createId(), {
    order: buildOrderUpload(company),
  });

  expect(getOutcome(response)).toBe('VALIDATION_FAILED');
});
