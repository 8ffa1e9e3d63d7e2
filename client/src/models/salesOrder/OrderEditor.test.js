import {MAX_ORDER_LINE_COUNT} from '@routebook/domain';
import {openTestPhone} from '../../../../dev/testing/testPhone';

let phone;
let store;
let client;
let apples;
let pears;

function saveProduct(fields) {
  return phone.stores.catalogStore.saveProduct({unit: 'kg', ...fields});
}

function openNewEditor() {
  return store.openEditor(store.createDraft(client.id));
}

/** Waits for the autosave that is already scheduled, and starts none. */
async function listStoredOrders(editor) {
  await editor.writer.mutex.waitForUnlock();
  return phone.listOrders();
}

async function reopenDraft(editor) {
  const [draft] = await listStoredOrders(editor);
  return store.openEditor(draft);
}

beforeEach(async () => {
  phone = await openTestPhone();
  store = phone.stores.salesOrderStore;
  await phone.stores.clientStore.saveClient({name: 'Corner Shop'});
  await saveProduct({name: 'Apples', price: '2', balance: '10'});
  await saveProduct({name: 'Pears', price: '3', balance: '2'});
  [client] = await phone.listClients();
  [apples, pears] = await phone.listProducts();
});
afterEach(() => phone.stop());

describe('autosave', () => {
  test('stores the last of many quick changes', async () => {
    const editor = await openNewEditor();
    for (let count = 0; count < 30; count += 1) {
      editor.addProduct(apples);
      await Promise.resolve();
    }
    expect(await listStoredOrders(editor)).toMatchObject([
      {status: 'draft', total: '60.00'},
    ]);
  });

  test('stores nothing for an order without lines', async () => {
    const editor = await openNewEditor();
    editor.setDeliveryDate('2027-05-01');
    expect(await listStoredOrders(editor)).toEqual([]);
  });

  test('deletes a draft when its last line is removed', async () => {
    const editor = await openNewEditor();
    const line = editor.addProduct(apples);
    expect(await listStoredOrders(editor)).toHaveLength(1);
    editor.decreaseLine(line);
    expect(await listStoredOrders(editor)).toEqual([]);
  });

  test('keeps a draft that has only a comment', async () => {
    const editor = await openNewEditor();
    editor.setComment('Call first');
    expect(await listStoredOrders(editor)).toMatchObject([
      {comment: 'Call first'},
    ]);
  });

  test('leaves a sent order unchanged', async () => {
    const editor = await openNewEditor();
    const line = editor.addProduct(apples);
    await editor.send();
    line.addQty('1');
    expect(await listStoredOrders(editor)).toMatchObject([
      {status: 'accepted', total: '2.00'},
    ]);
  });
});

describe('send', () => {
  test('called twice at once moves stock once', async () => {
    const editor = await openNewEditor();
    editor.addProduct(apples, '3');
    await Promise.all([editor.send(), editor.send()]);
    expect((await phone.listProducts())[0].balance).toBe('7');
  });

  test('names the line that blocks it', async () => {
    const editor = await openNewEditor();
    editor.addProduct(apples);
    editor.addProduct(pears, '1000000000');
    await editor.send();
    expect(editor.sendProblem).toEqual({
      code: 'numberTooLarge',
      lineName: 'Pears',
    });
  });

  test('drops its problem on the next change', async () => {
    const editor = await openNewEditor();
    await editor.send();
    expect(editor.sendProblem.code).toBe('linesRequired');
    editor.addProduct(apples);
    expect(editor.sendProblem).toBeNull();
  });
});

test('a full order takes no further product', async () => {
  const lines = Array(MAX_ORDER_LINE_COUNT).fill({product: apples});
  const editor = await store.openEditor(await phone.buildDraft({lines}));
  expect(editor.addProduct(pears)).toBeNull();
});

describe('a reopened draft', () => {
  test('takes a changed list price in one action', async () => {
    const firstEditor = await openNewEditor();
    firstEditor.addProduct(apples);
    await saveProduct({...apples, price: '2.5'});
    const editor = await reopenDraft(firstEditor);
    expect(editor).toMatchObject({outdatedPriceCount: 1, total: '2.00'});
    editor.applyListPrices();
    expect(editor).toMatchObject({outdatedPriceCount: 0, total: '2.50'});
  });

  test('does not mistake a typed price for a changed list price', async () => {
    const firstEditor = await openNewEditor();
    firstEditor.updateLine(firstEditor.addProduct(apples), {
      qty: '1',
      price: '1.80',
    });
    expect((await reopenDraft(firstEditor)).outdatedPriceCount).toBe(0);
  });
});

describe('a repeat', () => {
  let pastOrder;

  beforeEach(async () => {
    pastOrder = await phone.sendOrder({
      lines: [{product: apples, price: '1.50'}, {product: pears}],
    });
  });

  test('uses today’s prices and counts the changed ones', async () => {
    const editor = await store.openRepeatEditor(pastOrder);
    expect(editor).toMatchObject({total: '10.00', changedPriceCount: 1});
  });

  test('does not offer one client’s prices to another', async () => {
    const editor = await store.openRepeatEditor(pastOrder);
    const {clientStore} = phone.stores;
    const otherId = await clientStore.saveClient({name: 'Station Kiosk'});
    editor.setClient(await clientStore.findClient(otherId));
    expect(editor.changedPriceCount).toBe(0);
  });

  test('counts the products that are out of stock', async () => {
    expect((await store.openRepeatEditor(pastOrder)).outOfStockCount).toBe(1);
  });

  test('leaves out and names an archived product', async () => {
    await phone.stores.catalogStore.setProductArchived(pears.id, true);
    const editor = await store.openRepeatEditor(pastOrder);
    expect(editor).toMatchObject({lineCount: 1, omittedNames: ['Pears']});
  });

  test('stores no draft while it is untouched', async () => {
    const editor = await store.openRepeatEditor(pastOrder);
    expect(await listStoredOrders(editor)).toMatchObject([{id: pastOrder.id}]);
  });
});

test('adding the due products keeps a quantity that is already entered', async () => {
  const editor = await openNewEditor();
  const usual = {isDue: true, usualQty: '6'};
  editor.addProduct(apples, '2');
  editor.addDueProducts([
    {...apples, usual},
    {...pears, usual},
  ]);
  expect(editor.lines.map(line => line.qty)).toEqual(['2', '6']);
});
