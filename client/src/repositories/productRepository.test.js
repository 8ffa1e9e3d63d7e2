import {openTestPhone} from '../../../dev/testing/testPhone';

let phone;

const searchNames = async filter =>
  (await phone.listProducts(filter)).map(product => product.name);

beforeAll(async () => {
  phone = await openTestPhone();
  for (const fields of [
    {name: 'Творог 5%', balance: '3', group: 'Dairy'},
    {name: 'Rössle Sauerkraut', balance: '0.5', sku: 'NW_28'},
    {name: 'Milk 50 ml', balance: '0', group: 'Dairy'},
    {name: 'milk', balance: '1', sku: 'NW-29', barcode: '036000291452'},
  ]) {
    await phone.stores.catalogStore.saveProduct({
      unit: 'pcs',
      price: '1',
      ...fields,
    });
  }
});
afterAll(() => phone.stop());

test.each([
  ['творог', 'Творог 5%'],
  ['ROSSLE', 'Rössle Sauerkraut'],
  ['kraut röss', 'Rössle Sauerkraut'],
  ['5%', 'Творог 5%'],
  ['nw_2', 'Rössle Sauerkraut'],
  ['0002914', 'milk'],
])('the query %p finds only %p', async (query, expectedName) => {
  expect(await searchNames({query})).toEqual([expectedName]);
});

test('products are in name order, whatever their case', async () => {
  expect(await searchNames({})).toEqual([
    'milk',
    'Milk 50 ml',
    'Rössle Sauerkraut',
    'Творог 5%',
  ]);
});

test('the group and zero-stock filters combine', async () => {
  expect(await searchNames({group: 'Dairy', includeZeroStock: false})).toEqual([
    'Творог 5%',
  ]);
});

test('a UPC-A barcode is found in its EAN-13 form', async () => {
  expect(
    await phone.stores.catalogStore.findProductByBarcode('0036000291452'),
  ).toMatchObject({name: 'milk'});
});

test('a part of a barcode is no barcode match', async () => {
  expect(
    await phone.stores.catalogStore.findProductByBarcode('0360002'),
  ).toBeNull();
});
