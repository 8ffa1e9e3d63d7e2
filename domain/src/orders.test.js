import {
  calculateOrderTotals,
  canCancelOrder,
  canEditOrder,
  hasSameOrderContent,
  ORDER_STATUSES,
} from './orders.js';

describe('calculateOrderTotals', () => {
  test('adds 2 × 1.50 and 0.333 × 3.00 to 4.00', () => {
    const lines = [
      {qty: '2', price: '1.50'},
      {qty: '0.333', price: '3.00'},
    ];
    expect(calculateOrderTotals(lines).total).toBe('4.00');
  });

  test('rounds a line sum half up', () => {
    const {lines} = calculateOrderTotals([{qty: '0.5', price: '2.01'}]);
    expect(lines[0].sum).toBe('1.01');
  });

  test('rounds each line before adding', () => {
    const lines = Array(3).fill({qty: '0.333', price: '1.00'});
    expect(calculateOrderTotals(lines).total).toBe('0.99');
  });
});

test('only a draft or a refused order can be edited', () => {
  expect(ORDER_STATUSES.filter(status => canEditOrder({status}))).toEqual([
    'draft',
    'error',
  ]);
});

test.each([
  ['connected', ['draft', 'queued', 'error']],
  ['free', ['draft', 'queued', 'accepted', 'error']],
])('in %s mode %j can be cancelled', (mode, expectedStatuses) => {
  expect(
    ORDER_STATUSES.filter(status => canCancelOrder({status}, mode)),
  ).toEqual(expectedStatuses);
});

describe('hasSameOrderContent', () => {
  const line = {id: 'line', productId: 'product', qty: '2', price: '1.50'};
  const order = {clientId: 'client', date: '2027-01-31', lines: [line]};

  test('ignores the spelling of decimals and of absent fields', () => {
    const copy = {...order, comment: null, lines: [{...line, price: '1.5'}]};
    expect(hasSameOrderContent(order, copy)).toBe(true);
  });

  test.each([
    ['client', {clientId: 'other'}],
    ['comment', {comment: 'Back door'}],
    ['delivery date', {deliveryDate: '2027-02-01'}],
    ['quantity', {lines: [{...line, qty: '3'}]}],
    ['line count', {lines: [line, line]}],
  ])('detects another %s', (_, changes) => {
    expect(hasSameOrderContent(order, {...order, ...changes})).toBe(false);
  });
});
