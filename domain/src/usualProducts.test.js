import {addDaysToKey} from './dates.js';
import {getUsualProducts} from './usualProducts.js';

const TODAY = '2027-04-02';

function createOrder(daysAgo, {status = 'accepted', ...line} = {}) {
  return {
    date: addDaysToKey(TODAY, -daysAgo),
    status,
    lines: [{productId: 'beans', qty: '6', price: '18.50', ...line}],
  };
}

function createOrders(daysAgoList, fields) {
  return daysAgoList.map(daysAgo => createOrder(daysAgo, fields));
}

function getFirstProduct(orders) {
  return getUsualProducts(orders, TODAY)[0];
}

describe('regular buying', () => {
  test('is due when the interval has passed', () => {
    expect(getFirstProduct(createOrders([42, 28, 14]))).toMatchObject({
      intervalDays: 14,
      daysUntilDue: 0,
      isDue: true,
    });
  });

  test('counts the days that it is late', () => {
    expect(getFirstProduct(createOrders([87, 59, 31])).daysUntilDue).toBe(-3);
  });

  test.each([
    [6, true],
    [5, false],
    [0, false],
  ])('weekly, last bought %i days ago: isDue is %s', (daysAgo, isDue) => {
    const orders = createOrders([daysAgo, daysAgo + 7, daysAgo + 14]);
    expect(getFirstProduct(orders).isDue).toBe(isDue);
  });

  test('tolerates one missed purchase', () => {
    const orders = createOrders([42, 35, 21, 14, 7]);
    expect(getFirstProduct(orders).intervalDays).toBe(7);
  });

  test('follows a changed interval', () => {
    const orders = createOrders([
      ...[252, 222, 192, 162, 132, 102, 72],
      ...[42, 35, 28, 21, 14, 7],
    ]);
    expect(getFirstProduct(orders).intervalDays).toBe(7);
  });
});

test.each([
  ['irregular buying', [70, 66, 41, 30, 3]],
  ['a single purchase', [14]],
  ['two purchases', [28, 14]],
  ['lapsed buying', [43, 36, 29, 22]],
  ['three orders on two days', [28, 14, 14]],
])('claims no interval for %s', (_, daysAgoList) => {
  expect(getFirstProduct(createOrders(daysAgoList))).toMatchObject({
    intervalDays: null,
    daysUntilDue: null,
    isDue: false,
  });
});

test.each(['draft', 'cancelled', 'error'])('ignores %s orders', status => {
  expect(getUsualProducts([createOrder(1, {status})], TODAY)).toEqual([]);
});

test('counts an order that is still queued', () => {
  const queuedOrder = createOrder(0, {status: 'queued'});
  const orders = [...createOrders([21, 14, 7]), queuedOrder];
  expect(getFirstProduct(orders).isDue).toBe(false);
});

test('reports the last quantity and price', () => {
  const orders = [createOrder(9), createOrder(2, {qty: '4.5', price: '13.90'})];
  expect(getFirstProduct(orders)).toMatchObject({
    lastQty: '4.5',
    lastPrice: '13.90',
  });
});

test('one large purchase does not change the usual quantity', () => {
  const orders = [...createOrders([21, 14]), createOrder(7, {qty: '100'})];
  expect(getFirstProduct(orders).usualQty).toBe('6');
});

test('adds the quantities of one day', () => {
  const orders = [createOrder(3, {qty: '0.1'}), createOrder(3, {qty: '0.2'})];
  expect(getFirstProduct(orders).lastQty).toBe('0.3');
});

test('sorts late, then due, then recently bought products', () => {
  const orders = [
    createOrder(30, {productId: 'old'}),
    createOrder(1, {productId: 'recent'}),
    ...createOrders([21, 14, 7], {productId: 'due'}),
    ...createOrders([24, 17, 10], {productId: 'late'}),
  ];
  const productIds = getUsualProducts(orders, TODAY).map(
    usual => usual.productId,
  );
  expect(productIds).toEqual(['late', 'due', 'recent', 'old']);
});
