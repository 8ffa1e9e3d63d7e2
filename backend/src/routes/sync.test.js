import {createId} from '@routebook/domain';
import {
  listRecords,
  pullAll,
  pullPage,
  seedProducts,
  storeOrder,
  updateRow,
} from '../../../dev/testing/index.js';
import {setUpServerFixture} from '../../../dev/testing/serverFixture.js';
import {SYNCED_TABLES} from '../models/syncModel.js';
import {
  MAX_PAGE_BYTE_COUNT,
  MAX_PAGE_ROW_COUNT,
} from '../services/syncService.js';

const {server, company} = setUpServerFixture();

async function addOwnedRecords(rep) {
  const {api} = company.supervisor;
  const repId = rep.id;
  await storeOrder(company, rep);
  await api
    .put(`/routes/${createId()}`)
    .send({repId, date: '2026-01-15', stops: []})
    .expect(200);
  await api
    .put(`/plans/${createId()}`)
    .send({repId, month: '2026-01', targetSum: '1', targetVisits: 1})
    .expect(200);
}

describe('a full pull', () => {
  test('has the company, the caller and the totals', async () => {
    const page = await pullPage(company.rep);

    expect(page).toMatchObject({
      hasMore: false,
      resetRequired: false,
      pendingTables: [],
      totals: {
        users: 1,
        clients: 3,
        products: 3,
        plans: 0,
        routes: 0,
        orders: 0,
      },
      company: {id: company.id, mode: 'connected', currency: 'USD'},
      user: {id: company.rep.id, role: 'rep'},
    });
  });

  test('formats decimals as the app does', async () => {
    await updateRow(server, 'products', company.products[0], {
      price: '2.5',
      balance: '7.500',
    });

    const {products, clients} = await pullPage(company.rep);

    expect(products.at(-1)).toMatchObject({price: '2.50', balance: '7.5'});
    expect(clients[0].debt).toBe('0.00');
  });

  test('gives a rep only their own user, orders, routes and plans', async () => {
    await addOwnedRecords(company.rep);
    await addOwnedRecords(company.otherRep);
    const own = [{repId: company.rep.id}];

    expect(await pullPage(company.rep)).toMatchObject({
      users: [{id: company.rep.id}],
      orders: own,
      routes: own,
      plans: own,
    });
  });

  test('gives a supervisor the records of every rep', async () => {
    await addOwnedRecords(company.rep);
    await addOwnedRecords(company.otherRep);

    const page = await pullPage(company.supervisor);

    expect(SYNCED_TABLES.map(table => page[table].length)).toEqual([
      4, 3, 3, 2, 2, 2,
    ]);
  });

  test('shows accounting details to an admin alone', async () => {
    await storeOrder(company, company.rep);

    const adminPage = await pullPage(company.admin);
    const supervisorPage = await pullPage(company.supervisor);

    expect(adminPage.company.accounting.waitingOrderCount).toBe(1);
    expect(supervisorPage.company.accounting).toEqual({
      connector: null,
      status: 'notConfigured',
    });
  });

  test('holds no password or token hash', async () => {
    expect(JSON.stringify(await pullPage(company.admin))).not.toMatch(
      /argon2|hash/i,
    );
  });

  test('is compressed', async () => {
    const response = await company.rep.api.get('/sync');

    expect(response.headers['content-encoding']).toBe('gzip');
  });
});

describe('pages', () => {
  test('deliver each row once, with orders last', async () => {
    await storeOrder(company, company.rep);
    await seedProducts(server, company.id, Array(MAX_PAGE_ROW_COUNT).fill({}));

    const {pages, products} = await pullAll(company.rep);

    expect(pages).toMatchObject([
      {hasMore: true, pendingTables: ['products', 'orders'], orders: []},
      {hasMore: false, pendingTables: [], orders: [{number: 'INV-1'}]},
    ]);
    expect(listRecords(pages[0])).toHaveLength(MAX_PAGE_ROW_COUNT);
    expect(pages[1].totals).toBeUndefined();
    expect(new Set(products.map(({id}) => id)).size).toBe(products.length);
    expect(products).toHaveLength(pages[0].totals.products);
  });

  test('of long orders are bounded in size', async () => {
    for (let index = 0; index < 15; index += 1) {
      await storeOrder(company, company.rep, {lines: Array(1000).fill({})});
    }

    const {pages, orders} = await pullAll(company.rep);

    const byteCounts = pages.map(page => JSON.stringify(page).length);
    expect(Math.max(...byteCounts)).toBeLessThan(1.25 * MAX_PAGE_BYTE_COUNT);
    expect(orders).toHaveLength(15);
  });

  test('advance past a row that is larger than a page', async () => {
    await updateRow(server, 'products', company.products[0], {
      name: 'x'.repeat(2000),
    });
    await storeOrder(company, company.rep, {lines: Array(600).fill({})});
    await storeOrder(company, company.rep);

    const {pages} = await pullAll(company.rep);

    expect(pages.map(page => page.orders.length)).toEqual([1, 1]);
  });
});

describe('a later pull', () => {
  test('has only the changed rows', async () => {
    const {cursor} = await pullPage(company.rep);
    await updateRow(server, 'products', company.products[1], {price: '12.00'});

    const page = await pullPage(company.rep, cursor);

    expect(listRecords(page)).toMatchObject([
      {id: company.products[1].id, price: '12.00'},
    ]);
  });

  test('with nothing new is empty and under 1 KB', async () => {
    const {cursor} = await pullPage(company.admin);

    const page = await pullPage(company.admin, cursor);

    expect(listRecords(page)).toEqual([]);
    expect(JSON.stringify(page).length).toBeLessThan(1024);
  });

  test('resets for a cursor with a damaged end', async () => {
    const {cursor} = await pullPage(company.rep);

    const page = await pullPage(company.rep, cursor + '9'.repeat(30));

    expect(page.resetRequired).toBe(true);
  });

  test('resets after a role change', async () => {
    await storeOrder(company, company.otherRep);
    const {cursor} = await pullPage(company.rep);
    await updateRow(server, 'users', company.rep, {role: 'supervisor'});

    expect(await pullPage(company.rep, cursor)).toMatchObject({
      resetRequired: true,
      totals: {products: 3},
      orders: [{repId: company.otherRep.id}],
    });
  });

  test('resets once after the database epoch changes', async () => {
    const {cursor} = await pullPage(company.rep);
    await server.database('databaseState').update({epoch: createId()});

    const resetPage = await pullPage(company.rep, cursor);
    const nextPage = await pullPage(company.rep, resetPage.cursor);

    expect(resetPage.resetRequired).toBe(true);
    expect(resetPage.products).toHaveLength(3);
    expect(nextPage.resetRequired).toBe(false);
  });

  test.each(
    ['garbage', '2026-01-01T00:00:00Z', 'bnVsbA', '\0', ['a', 'b']].map(
      since => [since],
    ),
  )('resets for the cursor %j', async since => {
    const page = await pullPage(company.rep, since);

    expect(page.resetRequired).toBe(true);
    expect(page.products).toHaveLength(3);
  });
});

describe('lastSyncAt', () => {
  test('is not written again within a minute', async () => {
    const {user} = await pullPage(company.rep);

    expect(user.lastSyncAt).not.toBeNull();
    expect((await pullPage(company.rep)).user).toEqual(user);
  });

  test('reaches the supervisor once it is a minute old', async () => {
    const startTime = Date.now();
    await updateRow(server, 'users', company.rep, {
      lastSyncAt: new Date(startTime - 61000),
    });
    const {cursor} = await pullPage(company.supervisor);

    await pullPage(company.rep);

    const {users} = await pullPage(company.supervisor, cursor);
    expect(users).toMatchObject([{id: company.rep.id}]);
    expect(Date.parse(users[0].lastSyncAt)).toBeGreaterThanOrEqual(startTime);
  });
});
