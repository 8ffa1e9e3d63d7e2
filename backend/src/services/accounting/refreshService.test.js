import {createId} from '@routebook/domain';
import {buildCatalog, createBreakpoint} from '../../../../dev/testing/index.js';
import {setUpConnectedCompany} from '../../../../dev/testing/serverFixture.js';

const {company, accounting} = setUpConnectedCompany({pageSize: 2});
let catalog;

beforeEach(() => {
  catalog = accounting.catalog;
});

function findByExternalId(table, externalId) {
  return company.selectRows(table).where({externalId}).first();
}

function getArchivedIds(table) {
  return company.selectRows(table).where({archived: true}).pluck('externalId');
}

/** Starts a refresh and holds it at its first request for `heldPath`. */
async function startHeldRefresh(heldPath) {
  const breakpoint = createBreakpoint();
  accounting.configure({
    interceptRequest: ({path}) => path === heldPath && breakpoint.pause(),
  });
  await company.rep.api.post('/company/accounting/refresh').expect(202);
  await breakpoint.reached;
  return breakpoint;
}

test('imports a list that is longer than a page and than a batch', async () => {
  accounting.configure({pageSize: 1500});
  catalog.products = buildCatalog({productCount: 1600}).products;

  await company.refresh();

  const revisions = await company.selectRows('products').pluck('revision');
  expect(new Set(revisions).size).toBe(1600);
});

test('normalizes numbers, absent fields and the search text', async () => {
  catalog.products.push({
    externalId: 9,
    name: ' Rössle ',
    price: 1.23456,
    balance: '-2.0005',
  });

  await company.refresh();

  expect(await findByExternalId('products', '9')).toMatchObject({
    name: 'Rössle',
    sku: '',
    price: '1.2346',
    balance: '-2.001',
    qtyDecimals: 3,
    searchText: 'rossle',
  });
});

test('gives a new revision only to the rows that changed', async () => {
  const {revision} = await company
    .selectRows('clients')
    .orderBy('revision', 'desc')
    .first();
  catalog.products[0].price = '10.000';
  catalog.products[1].price = '12.00';
  catalog.clients[0].debt = '-5.00';

  await company.refresh();

  const selectChanged = table =>
    company.selectRows(table).where('revision', '>', revision);
  expect(await selectChanged('products')).toMatchObject([
    {externalId: 'P2', price: '12.00'},
  ]);
  expect(await selectChanged('clients')).toMatchObject([
    {externalId: 'C1', debt: '-5.00'},
  ]);
});

test("keeps a client's note and coordinates", async () => {
  await company.selectRows('clients').update({note: 'Ours', lat: 1, lng: 2});
  catalog.clients[0].name = 'Renamed';

  await company.refresh();

  expect(await findByExternalId('clients', 'C1')).toMatchObject({
    name: 'Renamed',
    note: 'Ours',
    lat: 1,
    lng: 2,
  });
});

test('gives lost rows the same ids again', async () => {
  const ids = await company.selectRows('products').orderBy('id').pluck('id');
  await company.selectRows('products').delete();

  await company.refresh();

  expect(
    await company.selectRows('products').orderBy('id').pluck('id'),
  ).toEqual(ids);
});

test('gives an unknown clientId to the first row that names it', async () => {
  const clientId = createId();
  const [template] = catalog.clients;
  catalog.clients.push(
    {...template, clientId, externalId: 'C3'},
    {...template, clientId, externalId: 'C4'},
  );

  await company.refresh();

  expect((await findByExternalId('clients', 'C3')).id).toBe(clientId);
  expect((await findByExternalId('clients', 'C4')).id).not.toBe(clientId);
});

describe('invalid rows', () => {
  test('are skipped and reported', async () => {
    const [template] = catalog.products;
    catalog.products.push(
      {...template, externalId: 'A', price: 'free'},
      {...template, externalId: 'B', name: 'A\0'},
      {...template, externalId: 'C', price: '-1'},
      {...template, externalId: 'D', balance: 1e21},
      template,
      null,
      {...template, externalId: 'E'},
    );

    await company.refresh();

    const {skippedRowCount, skippedRows} = (await company.getRecord())
      .accounting;
    expect(skippedRowCount).toBe(6);
    expect(skippedRows[0]).toEqual({
      externalId: 'A',
      name: 'Product 1',
      reason: 'price must be a decimal string such as 1500.25',
    });
    expect(await company.getRows('products')).toHaveLength(4);
  });

  test('keep their last values', async () => {
    catalog.products[0].price = null;

    await company.refresh();

    expect(await findByExternalId('products', 'P1')).toMatchObject({
      price: '10.00',
      archived: false,
    });
  });

  test('archive nothing when the list holds no other row', async () => {
    catalog.products = [{id: 'P1'}];

    await company.refresh();

    expect(await getArchivedIds('products')).toEqual([]);
  });
});

describe('archiving', () => {
  test('archives the rows that accounting no longer lists', async () => {
    catalog.products.pop();
    catalog.clients.pop();

    await company.refresh();

    expect(await getArchivedIds('products')).toEqual(['P3']);
    expect(await getArchivedIds('clients')).toEqual(['C2']);
  });

  test('restores a row that is listed again', async () => {
    const product = catalog.products.pop();
    await company.refresh();

    catalog.products.push(product);
    await company.refresh();

    expect(await getArchivedIds('products')).toEqual([]);
  });

  test('a partial refresh archives nothing and keeps the timestamp', async () => {
    const {catalogRefreshedAt} = await company.getRecord();
    catalog.products.pop();
    catalog.clients.push({...catalog.clients[0], externalId: 'C3'});
    accounting.configure({
      interceptRequest: ({path, query}) =>
        path === '/clients' && query.cursor && 503,
    });

    await company.refresh();

    expect(await getArchivedIds('products')).toEqual([]);
    expect(await company.getRecord()).toMatchObject({
      catalogRefreshedAt,
      accounting: {status: 'unavailable'},
    });
  });

  test('does not archive a client that was linked during the refresh', async () => {
    catalog.clients.push({...catalog.clients[0], externalId: 'C3'});
    const breakpoint = createBreakpoint();
    accounting.configure({
      interceptRequest: ({path, query}) =>
        path === '/clients' && query.cursor && breakpoint.pause(),
    });
    const refreshed = company.refresh();
    await breakpoint.reached;

    await company.waitForRow('clients', await company.saveClient(), {
      syncState: 'synced',
    });
    catalog.clients.pop();
    breakpoint.resume();
    await refreshed;

    expect(await getArchivedIds('clients')).toEqual([]);
  });
});

describe('scheduling', () => {
  test('requests during a refresh share one following run', async () => {
    accounting.configure({pageSize: 10});
    accounting.requests.length = 0;
    const breakpoint = await startHeldRefresh('/products');

    await Promise.all(
      [1, 2, 3, 4].map(() =>
        company.rep.api.post('/company/accounting/refresh'),
      ),
    );
    breakpoint.resume();
    await company.waitForRefresh();

    expect(
      accounting.requests.filter(({path}) => path === '/products'),
    ).toHaveLength(2);
  });

  test('orders go on during a refresh', async () => {
    const breakpoint = await startHeldRefresh('/products');

    await company.waitForOrder(await company.sendOrder(), {status: 'accepted'});

    expect(accounting.getDocuments()).toHaveLength(1);
    breakpoint.resume();
  });
});
