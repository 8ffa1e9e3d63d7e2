import {createBreakpoint} from '../../../../dev/testing/index.js';
import {setUpConnectedCompany} from '../../../../dev/testing/serverFixture.js';

const {company, accounting} = setUpConnectedCompany({hangMs: 0});

function getDocumentStatuses() {
  return accounting.getDocuments().map(document => document.status);
}

async function sendRefusedOrder() {
  accounting.configure({behavior: 'refuse', reason: 'Over the limit'});
  const order = await company.sendOrder();
  await company.waitForOrder(order, {status: 'error'});
  accounting.configure({behavior: 'accept'});
  return order;
}

async function sendOrderWithFailure(behavior) {
  accounting.configure({behavior});
  const order = await company.sendOrder();
  await company.waitForOrder(order, {failureCount: 1});
  accounting.configure({behavior: 'accept'});
  return order;
}

describe('submission', () => {
  test("sends the order with accounting's ids", async () => {
    const order = await company.sendOrder({
      deliveryDate: '2026-01-16',
      comment: 'Back door',
      lines: [{qty: '0.5', price: '2.01'}],
    });

    await company.waitForOrder(order, {status: 'accepted'});

    expect(accounting.getDocuments()).toMatchObject([
      {
        id: order.id,
        version: 1,
        number: 'INV-1',
        date: '2026-01-15',
        deliveryDate: '2026-01-16',
        comment: 'Back door',
        repName: 'Rep',
        clientExternalId: 'C1',
        lines: [
          {productExternalId: 'P1', qty: '0.5', price: '2.01', sum: '1.01'},
        ],
        total: '1.01',
      },
    ]);
  });

  test('stores the document number and the total with tax', async () => {
    accounting.configure({taxRate: '0.2'});

    const order = await company.sendOrder();

    expect(
      await company.waitForOrder(order, {status: 'accepted'}),
    ).toMatchObject({
      externalDocNo: 'SO-1001',
      total: '20.00',
      externalTotal: '24.00',
    });
  });

  test('accepts the orders behind a refused one', async () => {
    accounting.configure({
      decideOrder: ({number}) => number === 'INV-1' && {behavior: 'refuse'},
    });

    await company.sendOrder();
    await company.sendOrder();
    await company.waitForOrder(await company.sendOrder(), {status: 'accepted'});

    expect(
      await company.selectRows('orders').orderBy('invoiceNo'),
    ).toMatchObject([
      {status: 'error', errorText: 'Credit limit exceeded'},
      {status: 'accepted'},
      {status: 'accepted'},
    ]);
  });

  test('stores a refusal reason that PostgreSQL cannot hold as it is', async () => {
    accounting.configure({
      behavior: 'refuse',
      reason: `No\0${'!'.repeat(5000)}`,
    });

    const order = await company.sendOrder();

    const {errorText} = await company.waitForOrder(order, {status: 'error'});
    expect(errorText).toMatch(/^No!{1,1998}$/);
  });

  test('resends an edited order into the same document', async () => {
    const order = await sendRefusedOrder();

    await company.uploadOrder({...order, version: 2, comment: 'Edited'});

    await company.waitForOrder(order, {status: 'accepted', errorText: null});
    expect(accounting.getDocuments()).toMatchObject([
      {version: 2, number: 'INV-1', comment: 'Edited'},
    ]);
  });

  test('ignores a rejection that names another version', async () => {
    const order = await sendRefusedOrder();
    accounting.getDocuments()[0].version = 5;

    await company.uploadOrder({...order, version: 2});

    expect(await company.waitForOrder(order, {failureCount: 1})).toMatchObject({
      status: 'queued',
      errorText: null,
    });
  });
});

describe('timeouts', () => {
  test.each(['timeoutBeforeStoring', 'timeoutAfterStoring'])(
    'makes one document when a retry and "Sync now" follow a %s',
    async behavior => {
      const order = await sendOrderWithFailure(behavior);

      await Promise.all([company.uploadOrder(order), company.refresh()]);

      await company.waitForOrder(order, {status: 'accepted'});
      expect(await company.selectRows('orders')).toMatchObject([
        {number: 'INV-1', externalDocNo: 'SO-1001'},
      ]);
      expect(getDocumentStatuses()).toEqual(['accepted']);
    },
  );

  test('accepts the orders behind one that keeps failing', async () => {
    const failingOrder = await sendOrderWithFailure('timeoutBeforeStoring');

    await company.waitForOrder(await company.sendOrder(), {status: 'accepted'});

    expect((await company.getRow('orders', failingOrder)).status).toBe(
      'queued',
    );
  });
});

describe('a pending order', () => {
  test('is sent until a poll finds it accepted', async () => {
    accounting.configure({pendingMs: 60000});
    const order = await company.sendOrder();
    await company.waitForOrder(order, {status: 'sent'});

    accounting.getDocuments()[0].pendingUntil = 0;

    await company.waitForOrder(order, {status: 'accepted'});
    expect(
      accounting.requests.filter(({method}) => method === 'PUT'),
    ).toHaveLength(1);
  });

  test('keeps its revision while polls find no change', async () => {
    accounting.configure({pendingMs: 60000});
    const order = await company.sendOrder();
    const {revision} = await company.waitForOrder(order, {status: 'sent'});

    const polledOrder = await company.waitForOrder(order, {pollCount: 2});

    expect(polledOrder.revision).toBe(revision);
  });

  test('is submitted again if accounting has lost it', async () => {
    accounting.configure({pendingMs: 60000});
    const order = await company.sendOrder();
    await company.waitForOrder(order, {status: 'sent'});

    accounting.configure({pendingMs: 0});
    accounting.getDocuments().pop();

    await company.waitForOrder(order, {status: 'accepted'});
    expect(getDocumentStatuses()).toEqual(['accepted']);
  });
});

describe('cancel', () => {
  test('withdraws a refused order', async () => {
    const order = await sendRefusedOrder();

    await company.cancelOrder(order).expect(200);

    await company.waitForOrder(order, {
      status: 'cancelled',
      cancelRequested: false,
    });
    expect(getDocumentStatuses()).toEqual(['withdrawn']);
  });

  test('withdraws an order that timed out before accounting stored it', async () => {
    const order = await sendOrderWithFailure('timeoutBeforeStoring');

    await company.cancelOrder(order).expect(200);

    await company.waitForOrder(order, {status: 'cancelled'});
    expect(getDocumentStatuses()).toEqual(['withdrawn']);
  });

  test('lets an order go on that accounting stored before the timeout', async () => {
    const order = await sendOrderWithFailure('timeoutAfterStoring');

    await company.cancelOrder(order).expect(200);

    await company.waitForOrder(order, {
      status: 'accepted',
      cancelRequested: false,
    });
    expect(getDocumentStatuses()).toEqual(['accepted']);
  });

  test.each([
    ['accept', 'accepted', 'accepted'],
    ['refuse', 'cancelled', 'withdrawn'],
    ['timeoutBeforeStoring', 'cancelled', 'withdrawn'],
    ['timeoutAfterStoring', 'accepted', 'accepted'],
  ])(
    'during a call that ends in %s leaves the order %s',
    async (behavior, status, documentStatus) => {
      const breakpoint = createBreakpoint();
      accounting.configure({behavior, decideOrder: breakpoint.pause});
      const order = await company.sendOrder();
      await breakpoint.reached;

      await company.cancelOrder(order).expect(200);
      breakpoint.resume();

      await company.waitForOrder(order, {status, cancelRequested: false});
      expect(getDocumentStatuses()).toEqual([documentStatus]);
    },
  );

  test('stays requested until a failed withdrawal is repeated', async () => {
    const order = await sendRefusedOrder();
    accounting.configure({
      interceptRequest: ({method}) => method === 'DELETE' && 500,
    });
    await company.cancelOrder(order).expect(200);
    await company.waitForOrder(order, {cancelRequested: true, failureCount: 1});

    accounting.configure({interceptRequest: null});
    await company.refresh();

    await company.waitForOrder(order, {status: 'cancelled'});
    expect(getDocumentStatuses()).toEqual(['withdrawn']);
  });
});
