import {createId} from '@routebook/domain';
import {
  buildOrderUpload,
  getOutcome,
  pullAll,
  seedProducts,
  updateRow,
} from '../../../dev/testing/index.js';
import {setUpServerFixture} from '../../../dev/testing/serverFixture.js';

const {server, company} = setUpServerFixture();

function postOrder(upload, user = company.rep) {
  return user.api.post('/orders').send(upload);
}

/** Uploads an order, then changes it as the forwarding job would. */
async function storeUpload(changes = {}) {
  const upload = buildOrderUpload(company);
  const {body} = await postOrder(upload).expect(200);
  await updateRow(server, 'orders', body, changes);
  return upload;
}

describe('a new order', () => {
  test('is stored as queued, with a number and the product details', async () => {
    const upload = buildOrderUpload(company, {
      temporaryNumber: 'TMP-1',
      deliveryDate: '2026-01-20',
      comment: `Back door'; -- :id ?`,
      createdAt: '2026-01-15T08:00:00.000Z',
    });

    const {body} = await postOrder(upload).expect(200);

    expect(body).toEqual({
      ...upload,
      companyId: company.id,
      repId: company.rep.id,
      number: 'INV-1',
      status: 'queued',
      total: '20.00',
      externalDocNo: null,
      externalTotal: null,
      errorText: null,
      cancelRequested: false,
      updatedAt: expect.any(String),
      revision: expect.any(Number),
      lines: [
        {
          ...upload.lines[0],
          name: 'Product 1',
          sku: 'SKU-1',
          unit: 'kg',
          sum: '20.00',
        },
      ],
    });
  });

  test('adds the forwarding job of its company', async () => {
    await postOrder(buildOrderUpload(company)).expect(200);

    const jobKeys = await server.database('graphile_worker.jobs').pluck('key');
    expect(jobKeys).toContain(`forward:${company.id}`);
  });

  test.each([
    ['1.01', [{qty: '0.5', price: '2.01'}]],
    ['0.99', Array(3).fill({qty: '0.333', price: '1.00'})],
    ['999999998000000001.00', [{qty: '999999999', price: '999999999'}]],
  ])('totals %s, whatever total it claims', async (expectedTotal, lines) => {
    const {body} = await postOrder(
      buildOrderUpload(company, {lines, total: '5.00'}),
    );

    expect(body.total).toBe(expectedTotal);
  });

  test('keeps its local date when it was sent on the next UTC day', async () => {
    await postOrder(
      buildOrderUpload(company, {
        date: '2026-01-31',
        createdAt: '2026-01-31T23:30:00-06:00',
      }),
    );

    const {orders} = await pullAll(company.rep);
    expect(orders).toMatchObject([
      {date: '2026-01-31', createdAt: '2026-02-01T05:30:00.000Z'},
    ]);
  });

  test('keeps the product name that it was stored with', async () => {
    await storeUpload();
    await updateRow(server, 'products', company.products[0], {name: 'Renamed'});

    const {orders} = await pullAll(company.rep);
    expect(orders[0].lines[0].name).toBe('Product 1');
  });

  test('may name an archived client and product', async () => {
    await updateRow(server, 'clients', company.clients[0], {archived: true});
    await updateRow(server, 'products', company.products[0], {archived: true});

    const {body} = await postOrder(buildOrderUpload(company));

    expect(body.status).toBe('queued');
  });

  test('is refused when a quantity has more decimals than its unit', async () => {
    const [product] = await seedProducts(server, company.id, [
      {qtyDecimals: 0},
    ]);
    const lines = [{}, {productId: product.id, qty: '1.5'}];

    const {body} = await postOrder(buildOrderUpload(company, {lines})).expect(
      422,
    );

    expect(body.error.details).toMatchObject([
      {field: 'lines.1.qty', code: 'maxDecimals0'},
    ]);
  });

  test.each([
    ['UNKNOWN_CLIENT', {clientId: createId()}],
    ['UNKNOWN_PRODUCT', {lines: [{productId: createId()}]}],
    ['VALIDATION_FAILED', {lines: []}],
    ['VALIDATION_FAILED', {lines: Array(1001).fill({})}],
  ])('refused with %s uses no number', async (expectedCode, fields) => {
    const refusal = await postOrder(buildOrderUpload(company, fields));
    const {body} = await postOrder(buildOrderUpload(company));

    expect(getOutcome(refusal)).toBe(expectedCode);
    expect(body.number).toBe('INV-1');
  });
});

describe('invoice numbers', () => {
  test('20 concurrent orders with the counter at 41 get 41 to 60', async () => {
    await company.admin.api
      .patch('/company')
      .send({nextInvoiceNo: 41})
      .expect(200);

    const responses = await Promise.all(
      Array.from({length: 20}, () => postOrder(buildOrderUpload(company))),
    );

    expect(responses.map(({body}) => body.number).sort()).toEqual(
      Array.from({length: 20}, (_, index) => `INV-${41 + index}`),
    );
  });

  test('concurrent uploads of one order store it once and leave no gap', async () => {
    const upload = buildOrderUpload(company);

    const responses = await Promise.all(
      Array.from({length: 8}, () => postOrder(upload)),
    );
    await postOrder(buildOrderUpload(company));

    const {orders} = await pullAll(company.rep);
    expect(orders.map(order => order.number)).toEqual(['INV-1', 'INV-2']);
    expect(responses.map(({body}) => body)).toEqual(Array(8).fill(orders[0]));
  });
});

describe('a stored order', () => {
  test('is returned for a repeat, with its current status', async () => {
    const upload = await storeUpload({
      status: 'accepted',
      externalDocNo: 'SO-7',
    });

    const {body} = await postOrder(upload).expect(200);

    expect(body).toMatchObject({status: 'accepted', externalDocNo: 'SO-7'});
  });

  test('is returned for a repeat that would be invalid today', async () => {
    const upload = buildOrderUpload(company, {lines: [{qty: '1.5'}]});
    const {body: order} = await postOrder(upload);
    await updateRow(server, 'products', company.products[0], {qtyDecimals: 0});

    const {body} = await postOrder(upload);

    expect(body).toEqual(order);
  });

  test('in error takes a higher version and keeps its number', async () => {
    const upload = await storeUpload({status: 'error', errorText: 'No credit'});
    const {lines} = buildOrderUpload(company, {lines: [{qty: '1'}]});

    const {body} = await postOrder({...upload, version: 2, lines});

    expect(body).toMatchObject({
      version: 2,
      status: 'queued',
      errorText: null,
      number: 'INV-1',
      total: '10.00',
    });
  });

  test('keeps its rep when a supervisor resends it', async () => {
    const upload = await storeUpload({status: 'error'});

    const {body} = await postOrder({...upload, version: 2}, company.supervisor);

    expect(body).toMatchObject({version: 2, repId: company.rep.id});
  });

  test.each([
    ['other content in the same version', {status: 'error'}, {comment: 'New'}],
    ['a lower version', {status: 'error'}, {version: 0}],
    ['a higher version while queued', {status: 'queued'}, {version: 2}],
    ['a higher version while accepted', {status: 'accepted'}, {version: 2}],
    ['a higher version while cancelled', {status: 'cancelled'}, {version: 2}],
    [
      'a higher version during a cancel',
      {status: 'error', cancelRequested: true},
      {version: 2},
    ],
  ])('answers %s with 409 and the record', async (title, state, edit) => {
    const upload = await storeUpload(state);

    const {body} = await postOrder({...upload, ...edit}).expect(409);

    expect(body.error.code).toBe('ORDER_CONFLICT');
    expect(body.record).toMatchObject({...state, version: 1, comment: null});
  });
});
