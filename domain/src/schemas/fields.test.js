import {
  createQuantitySchema,
  moneySchema,
  priceSchema,
  quantitySchema,
} from './fields.js';

const SCHEMAS = {
  sum: moneySchema,
  price: priceSchema,
  weight: quantitySchema,
  count: createQuantitySchema({scale: 0}),
};

test.each([
  ['sum', '10,000'],
  ['sum', '1,250'],
  ['price', '1,200'],
  ['count', '2,000'],
  ['weight', '2,000'],
])('the %s "%s" is refused, as it may mean thousands', (name, text) => {
  expect(SCHEMAS[name].safeParse(text).error.issues).toMatchObject([
    {message: 'ambiguousComma'},
  ]);
});

test.each([
  ['sum', '10,00', '10.00'],
  ['sum', '10.000', '10.00'],
  ['price', '0,120', '0.12'],
  ['price', '1,234', '1.234'],
  ['weight', '1,250', '1.25'],
])('the %s "%s" is read as %s', (name, text, expected) => {
  expect(SCHEMAS[name].parse(text)).toBe(expected);
});
