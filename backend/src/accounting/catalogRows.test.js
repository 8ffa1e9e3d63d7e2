import {parseProductRow} from './catalogRows.js';

function parseProduct(fields) {
  return parseProductRow({
    externalId: 'P1',
    name: 'Sugar',
    price: '1',
    balance: '1',
    ...fields,
  });
}

test.each([
  ['-.25', '-0.25'],
  ['+5.', '5'],
  [' 1.50 ', '1.5'],
  ['0E-8', '0'],
  ['12,50', '12.5'],
  ['0,125', '0.125'],
  ['1\u00a0234,500', '1234.5'],
  [0.1 + 0.2, '0.3'],
])('reads the decimal %j as %s', (balance, expected) => {
  expect(parseProduct({balance}).row.balance).toBe(expected);
});

test.each(['1,500', '1,234.50', '1.234,50', '1 2', '.', ''])(
  'skips a row with the decimal %j',
  balance => {
    expect(parseProduct({balance}).skippedRow.reason).toBe(
      'balance must be a decimal string such as 1500.25',
    );
  },
);

test('reads qtyDecimals from a string', () => {
  expect(parseProduct({qtyDecimals: '0'}).row.qtyDecimals).toBe(0);
});

test('keeps the padding of an externalId', () => {
  expect(parseProduct({externalId: '17   '}).row.externalId).toBe('17   ');
});

test.each([2 ** 53, ' ', 'P\0'])(
  'skips a row with the externalId %j',
  externalId => {
    expect(parseProduct({externalId}).skippedRow.reason).toMatch(/^externalId/);
  },
);
