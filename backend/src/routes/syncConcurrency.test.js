import {createId} from '@routebook/domain';
import {
  listRecords,
  pullAll,
  pullPage,
  storeOrder,
  waitForBlockedQuery,
} from '../../../dev/testing/index.js';
import {setUpServerFixture} from '../../../dev/testing/serverFixture.js';
import {updateSyncedRow, withCompanyLock} from '../models/revisionModel.js';

const {server, company} = setUpServerFixture();

test('a slow transaction is not passed by a later order', async () => {
  const firstOrder = await storeOrder(company, company.rep);
  let {cursor} = await pullPage(company.rep);
  let laterUpload;

  await withCompanyLock(server.database, company.id, async transaction => {
    await updateSyncedRow(transaction, 'orders', firstOrder, {
      status: 'sent',
    });
    laterUpload = storeOrder(company, company.rep);
    await waitForBlockedQuery(server);
    ({cursor} = await pullPage(company.rep, cursor));
  });
  await laterUpload;

  const {orders} = await pullPage(company.rep, cursor);
  expect(orders).toMatchObject([
    {number: 'INV-1', status: 'sent'},
    {number: 'INV-2'},
  ]);
});

async function writeOrders({api}) {
  for (let index = 0; index < 12; index += 1) {
    const clientId = createId();
    await api.put(`/clients/${clientId}`).send({name: 'New'}).expect(200);
    const order = await storeOrder(company, {api}, {clientId});
    if (index % 2 === 0) {
      await api.post(`/orders/${order.id}/cancel`).expect(200);
    }
  }
}

test('a reader misses nothing and never sees an order before its client', async () => {
  const {rep, otherRep, admin, supervisor} = company;
  const recordsById = new Map();
  const orphanOrders = [];
  let cursor;
  async function pullChanges() {
    const page = await pullAll(supervisor, cursor);
    cursor = page.cursor;
    listRecords(page).forEach(record => recordsById.set(record.id, record));
    orphanOrders.push(
      ...page.orders.filter(order => !recordsById.has(order.clientId)),
    );
  }

  let isWriting = true;
  const writers = Promise.all(
    [rep, rep, otherRep, otherRep, admin, admin].map(writeOrders),
  ).finally(() => {
    isWriting = false;
  });
  while (isWriting) {
    await pullChanges();
  }
  await writers;
  await pullChanges();

  const fullPull = await pullAll(supervisor);
  expect(fullPull.orders).toHaveLength(72);
  expect(recordsById).toEqual(
    new Map(listRecords(fullPull).map(record => [record.id, record])),
  );
  expect(orphanOrders).toEqual([]);
});

test('a change that commits while a page is read belongs to the next page', async () => {
  const {cursor} = await pullPage(company.rep);
  let pagePromise;

  await withCompanyLock(server.database, company.id, async transaction => {
    await transaction.raw('LOCK TABLE products');
    pagePromise = pullPage(company.rep, cursor);
    await waitForBlockedQuery(server);
    await updateSyncedRow(transaction, 'products', company.products[0], {
      price: '12.00',
    });
  });
  const page = await pagePromise;
  const nextPage = await pullPage(company.rep, page.cursor);

  expect(page.products).toEqual([]);
  expect(nextPage.products).toMatchObject([{price: '12.00'}]);
});
