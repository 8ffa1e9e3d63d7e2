import {
  createIntegerSchema,
  DECIMAL_UPPER_BOUND,
  getClientSearchText,
  getProductSearchText,
  getValidationProblems,
  idSchema,
  makeOptional,
  MONEY_UPPER_BOUND,
  optionalTextSchema,
  QUANTITY_SCALE,
  requiredTextSchema,
  toMoney,
  toPrice,
  toQuantity,
} from '@routebook/domain';
import {z} from 'zod';

/** An index entry in PostgreSQL holds about 2,700 bytes. */
const MAX_EXTERNAL_ID_LENGTH = 255;
const DECIMAL_PATTERN = /^-?(\d{1,30}\.?|\d{0,30}\.\d{1,30})(e[+-]?\d{1,2})?$/i;
/** "1,500" is 1.5 in one locale and 1500 in another. */
const AMBIGUOUS_COMMA_PATTERN = /^[+-]?[1-9]\d{0,2},\d{3}$/;

/** Accounting systems send numbers and numeric strings interchangeably. */
function acceptNumber(schema) {
  return z.preprocess(
    value => (typeof value === 'number' ? String(value) : value),
    schema,
  );
}

/** Removes a plus sign and spaces between thousands, and replaces a comma. */
function normalizeDecimal(text) {
  return text.replace(/^\+|\s(?=\d{3})/g, '').replace(',', '.');
}

/** Extra decimals are rounded by `format`, unlike those that a user types. */
function createDecimalSchema(format, upperBound) {
  return acceptNumber(
    z
      .string('invalidNumber')
      .trim()
      .refine(text => !AMBIGUOUS_COMMA_PATTERN.test(text), 'invalidNumber')
      .overwrite(normalizeDecimal)
      .regex(DECIMAL_PATTERN, 'invalidNumber')
      .transform(format)
      .refine(text => Math.abs(text) < upperBound, 'numberTooLarge'),
  );
}

/**
 * An id goes back to accounting as it came, padding included. A number that is
 * no safe integer has lost digits in parsing.
 */
export const externalIdSchema = z.preprocess(
  value => (Number.isSafeInteger(value) ? String(value) : value),
  z
    .string('invalid')
    .regex(/\S/, 'required')
    .max(MAX_EXTERNAL_ID_LENGTH)
    .refine(id => id.isWellFormed() && !id.includes('\0'), 'invalidCharacter'),
);

export const externalMoneySchema = createDecimalSchema(
  toMoney,
  Number(MONEY_UPPER_BOUND),
);

const nullableTextSchema = acceptNumber(optionalTextSchema);
const blankableTextSchema = nullableTextSchema.transform(text => text ?? '');

const productRowSchema = z
  .object({
    externalId: externalIdSchema,
    sku: blankableTextSchema,
    name: acceptNumber(requiredTextSchema),
    unit: blankableTextSchema,
    group: nullableTextSchema,
    price: createDecimalSchema(toPrice, Number(DECIMAL_UPPER_BOUND)).refine(
      price => !price.startsWith('-'),
      'negative',
    ),
    balance: createDecimalSchema(toQuantity, Number(DECIMAL_UPPER_BOUND)),
    barcode: nullableTextSchema,
    qtyDecimals: makeOptional(createIntegerSchema(0)).transform(count =>
      Math.min(count ?? QUANTITY_SCALE, QUANTITY_SCALE),
    ),
  })
  .transform(row => ({...row, searchText: getProductSearchText(row)}));

const clientRowSchema = z
  .object({
    externalId: externalIdSchema,
    clientId: idSchema.nullable().catch(null),
    name: acceptNumber(requiredTextSchema),
    taxId: nullableTextSchema,
    address: blankableTextSchema,
    phone: nullableTextSchema,
    debt: externalMoneySchema,
    overdueDebt: externalMoneySchema,
  })
  .transform(row => ({...row, searchText: getClientSearchText(row)}));

/** Returns `{row}`, or `{skippedRow: {externalId, name, reason}}`. */
function parseRow(schema, item) {
  const {success, data, error} = schema.safeParse(item);
  if (success) {
    return {row: data};
  }
  return {
    skippedRow: {
      externalId: externalIdSchema.safeParse(item?.externalId).data ?? null,
      name: optionalTextSchema.safeParse(item?.name).data ?? null,
      reason: getValidationProblems(error)[0].message,
    },
  };
}

export function parseProductRow(item) {
  return parseRow(productRowSchema, item);
}

export function parseClientRow(item) {
  return parseRow(clientRowSchema, item);
}
