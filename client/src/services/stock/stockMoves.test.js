import {sumDecimals} from '@routebook/domain';
import fc from 'fast-check';
import {openTestPhone} from '../../../../dev/testing/testPhone';

let phone;

async function openTraderPhone() {
  const traderPhone = await openTestPhone();
  const {catalogStore, clientStore} = traderPhone.stores;
  await clientStore.saveClient({name: 'Corner Shop'});
  await catalogStore.saveProduct({
    name: 'Apples',
    sku: 'A-1',
    unit: 'kg',
    price: '2',
    balance: '10',
  });
  await catalogStore.saveProduct({
    name: 'Pears',
    unit: 'kg',
    price: '3',
    balance: '5',
  });
  return traderPhone;
}

const getBalances = async () =>
  (await phone.listProducts()).map(product => product.balance);
const listMoves = productId =>
  phone.stores.catalogStore.listStockMoves(productId, {limit: 1000, offset: 0});

beforeEach(async () => {
  phone = await openTraderPhone();
});
afterEach(() => phone.stop());

describe('Send', () => {
  test('accepts and numbers each order', async () => {
    const orders = [await phone.sendOrder(), await phone.sendOrder()];

    expect(orders).toMatchObject([
      {status: 'accepted', number: 'INV-1'},
      {status: 'accepted', number: 'INV-2'},
    ]);
  });

  test('may take a balance below zero', async () => {
    await phone.sendOrder({lines: [{qty: '12.5'}]});

    expect(await getBalances()).toEqual(['-2.5', '5']);
  });

  test('tapped twice moves stock once', async () => {
    const draft = await phone.buildDraft();
    const {salesOrderStore} = phone.stores;

    await Promise.all([
      salesOrderStore.sendOrder(draft),
      salesOrderStore.sendOrder(draft),
    ]);

    expect(await getBalances()).toEqual(['8', '5']);
  });

  test('leaves a draft and both balances when the second stock move fails', async () => {
    const [apples, pears] = await phone.listProducts();
    const draft = await phone.saveDraft({
      lines: [{product: apples}, {product: pears}],
    });
    await phone.session.database.execute(
      `CREATE TRIGGER failSecondMove BEFORE INSERT ON stockMoves
       WHEN NEW.productId = '${pears.id}' BEGIN SELECT RAISE(FAIL, 'Injected failure'); END`,
    );

    await expect(phone.stores.salesOrderStore.sendOrder(draft)).rejects.toThrow(
      'Injected failure',
    );

    expect(await phone.findOrder(draft)).toMatchObject({
      status: 'draft',
      number: null,
    });
    expect(await getBalances()).toEqual(['10', '5']);
  });
});

test('cancelling an accepted order twice returns its stock once', async () => {
  const {id} = await phone.sendOrder();
  const {salesOrderStore} = phone.stores;

  await Promise.all([
    salesOrderStore.cancelOrder(id),
    salesOrderStore.cancelOrder(id),
  ]);

  expect(await getBalances()).toEqual(['10', '5']);
});

test.each([
  ['receipt', '14'],
  ['writeoff', '6'],
  ['count', '4'],
])('a %s of 4 takes a balance of 10 to %s', async (reason, expectedBalance) => {
  const [apples] = await phone.listProducts();

  await phone.stores.catalogStore.adjustStock(apples.id, {reason, qty: '4'});

  expect((await getBalances())[0]).toBe(expectedBalance);
});

test('a second product cannot take an SKU in use', async () => {
  const product = {name: 'Plums', sku: 'a-1', unit: 'kg', price: '1'};

  await expect(
    phone.stores.catalogStore.saveProduct(product),
  ).rejects.toMatchObject({code: 'SKU_IN_USE'});
});

test('the counter cannot go back to an issued number', async () => {
  await phone.sendOrder();

  await expect(
    phone.stores.companyStore.updateCompany({nextInvoiceNo: 1}),
  ).rejects.toMatchObject({code: 'INVOICE_NUMBER_IN_USE'});
});

test('the counter can restart under a new prefix', async () => {
  await phone.sendOrder();

  await phone.stores.companyStore.updateCompany({
    invoicePrefix: 'INV-2027-',
    nextInvoiceNo: 1,
  });

  expect((await phone.sendOrder()).number).toBe('INV-2027-1');
});

test('a balance equals the sum of its moves after any sequence of operations', async () => {
  const operationArbitrary = fc.record({
    type: fc.constantFrom(
      'receipt',
      'writeoff',
      'count',
      'edit',
      'send',
      'cancel',
    ),
    index: fc.nat(9),
    qty: fc
      .integer({min: 1, max: 99999})
      .map(thousandths => (thousandths / 1000).toFixed(3)),
  });

  async function applyOperation({type, index, qty}) {
    const {catalogStore, salesOrderStore} = phone.stores;
    const product = (await phone.listProducts())[index % 2];
    const orders = await phone.listOrders();
    if (type === 'send') {
      await phone.sendOrder({lines: [{product, qty}, {qty}]});
    } else if (type === 'edit') {
      await catalogStore.saveProduct({...product, balance: qty});
    } else if (type !== 'cancel') {
      await catalogStore.adjustStock(product.id, {reason: type, qty});
    } else if (orders.length > 0) {
      await salesOrderStore.cancelOrder(orders[index % orders.length].id);
    }
  }

  await fc.assert(
    fc.asyncProperty(
      fc.array(operationArbitrary, {maxLength: 20}),
      async operations => {
        await phone.stop();
        phone = await openTraderPhone();
        for (const operation of operations) {
          await applyOperation(operation);
        }
        for (const {id, balance} of await phone.listProducts()) {
          expect(sumDecimals((await listMoves(id)).map(move => move.qty))).toBe(
            balance,
          );
        }
      },
    ),
    {seed: 20270110, numRuns: 40},
  );
});
