import {createId} from '../ids.js';
import {orderContentSchema} from './orderSchemas.js';
import {getValidationProblems} from './validationProblems.js';

const createLine = fields => ({
  id: createId(),
  productId: createId(),
  qty: '1',
  price: '1',
  ...fields,
});
const parseOrder = fields =>
  orderContentSchema.safeParse({
    clientId: createId(),
    lines: [createLine()],
    ...fields,
  });

test('accepts a decimal comma', () => {
  const {data} = parseOrder({lines: [createLine({qty: '1,5', price: '2,40'})]});
  expect(data.lines[0]).toMatchObject({qty: '1.5', price: '2.40'});
});

test('accepts a price of zero', () => {
  expect(parseOrder({lines: [createLine({price: '0'})]}).success).toBe(true);
});

test.each([
  ['clientId', 'clientRequired', {clientId: null}],
  ['lines', 'linesRequired', {lines: []}],
  ['lines', 'tooManyLines', {lines: Array(1001).fill(null)}],
  ['lines.0.qty', 'notPositive', {lines: [createLine({qty: '0'})]}],
  ['lines.0.qty', 'maxDecimals3', {lines: [createLine({qty: '0.0001'})]}],
  ['lines.0.qty', 'numberTooLarge', {lines: [createLine({qty: '1000000000'})]}],
  ['lines.0.price', 'negative', {lines: [createLine({price: '-1'})]}],
  ['lines.0.price', 'invalidNumber', {lines: [createLine({price: 1.5})]}],
  ['deliveryDate', 'invalidDate', {deliveryDate: '2027-02-30'}],
  ['comment', 'textTooLong', {comment: 'x'.repeat(2001)}],
  ['comment', 'invalidCharacter', {comment: 'a\0b'}],
])('reports %s as %s', (field, code, fields) => {
  expect(getValidationProblems(parseOrder(fields).error)).toMatchObject([
    {field, code},
  ]);
});
