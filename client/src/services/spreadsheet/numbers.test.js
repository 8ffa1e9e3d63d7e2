import {toPrice} from '@routebook/domain';
import fc from 'fast-check';
import {IMPORT_FIELDS} from './importFields';
import {
  detectDecimalSeparator,
  formatPlainNumber,
  parseNumber,
} from './numbers';

describe('parseNumber', () => {
  test.each([
    ['18', '.', '18.00'],
    ['.5', '.', '0.50'],
    ['1,234.50', '.', '1234.50'],
    ['12,34,567.00', '.', '1234567.00'],
    ["1'234.50", '.', '1234.50'],
    ['1.234,50', ',', '1234.50'],
    ['1\u202f234,50 ₽', ',', '1234.50'],
    ['89,90 руб.', ',', '89.90'],
    ['$1,234', '.', '1234.00'],
    ['USD 7.25', '.', '7.25'],
    ['12 шт', ',', '12.00'],
    ['-$5.10', '.', '-5.10'],
    ['($5.10)', '.', '-5.10'],
    ['−5', '.', '-5.00'],
    ['5-', '.', '-5.00'],
    ['1.8E+01', '.', '18.00'],
    ['１８', '.', '18.00'],
  ])('reads %s with the separator "%s" as %s', (text, separator, expected) => {
    expect(toPrice(parseNumber(text, separator))).toBe(expected);
  });

  test.each([
    'about 5',
    '5%',
    '1.5k',
    '10-12',
    '2 x 5',
    '01.02.2027',
    '$',
    '.',
  ])('rejects %s', text => {
    expect(parseNumber(text, '.')).toBeNull();
    expect(parseNumber(text, ',')).toBeNull();
  });
});

describe('detectDecimalSeparator', () => {
  test.each([
    [['1,234', '2,50'], ','],
    [['1,234', '0,125'], ','],
    [['1,234', '2.50'], '.'],
    [['1,234', '1,234,567'], '.'],
  ])('decides %j from the unambiguous value', (texts, expected) => {
    expect(detectDecimalSeparator(texts).decimalSeparator).toBe(expected);
  });

  test.each([[['1,234', '15']], [['1,234', '2,50', '2.50']]])(
    'leaves %j to the trader',
    texts => {
      expect(detectDecimalSeparator(texts)).toEqual({
        decimalSeparator: null,
        ambiguousText: '1,234',
      });
    },
  );
});

test.each([
  ['products', 'price'],
  ['products', 'balance'],
  ['clients', 'debt'],
])('formatPlainNumber agrees with the schema of %s.%s', (entity, fieldName) => {
  const {schema, minDecimals} = IMPORT_FIELDS[entity][fieldName];
  fc.assert(
    fc.property(fc.stringMatching(/^(0|[1-9]\d{0,7})([.,]\d\d?)?$/), text => {
      expect(formatPlainNumber(text, minDecimals)).toBe(schema.parse(text));
    }),
    {seed: 3},
  );
});
