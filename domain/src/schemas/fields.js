/**
 * Field schemas shared by the app's forms and the server. The message of each
 * zod issue is a code of `validationProblems.js`; the app translates it.
 */
import Big from 'big.js';
import {z} from 'zod';
import {
  countDecimals,
  parseDecimal,
  toMoney,
  toPrice,
  toQuantity,
} from '../decimals.js';
import {
  DECIMAL_UPPER_BOUND,
  MAX_PASSWORD_LENGTH,
  MAX_TEXT_LENGTH,
  MIN_PASSWORD_LENGTH,
  MONEY_SCALE,
  MONEY_UPPER_BOUND,
  PRICE_SCALE,
  QUANTITY_SCALE,
} from '../limits.js';

/** NUL and unpaired surrogates cannot be stored as PostgreSQL text. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\ud800-\udfff]/u;
const MAX_DECIMAL_LENGTH = 40;
const MAX_EMAIL_LENGTH = 254;

/** Maps an absent, null or empty value to null. */
export function makeOptional(schema) {
  return z.preprocess(
    value => (value === undefined || value === '' ? null : value),
    schema.nullable(),
  );
}

export const textSchema = z
  .string('required')
  .trim()
  .max(MAX_TEXT_LENGTH, 'textTooLong')
  .refine(text => !UNSTORABLE_CHARACTER_PATTERN.test(text), 'invalidCharacter');

export const requiredTextSchema = textSchema.min(1, 'required');

export const optionalTextSchema = textSchema
  .nullish()
  .transform(text => text || null);

export const idSchema = z.guid('invalidId').toLowerCase();

const isSupportedYear = text => text >= '1900' && text < '3000';

export const dateSchema = z.iso
  .date('invalidDate')
  .refine(isSupportedYear, 'invalidDate');

export const monthSchema = z
  .string('invalidDate')
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'invalidDate')
  .refine(isSupportedYear, 'invalidDate');

export const instantSchema = z.iso
  .datetime({offset: true, error: 'invalidDate'})
  .refine(isSupportedYear, 'invalidDate')
  .transform(text => new Date(text).toISOString());

export const latitudeSchema = z
  .number('invalidCoordinate')
  .min(-90, 'invalidCoordinate')
  .max(90, 'invalidCoordinate');

export const longitudeSchema = z
  .number('invalidCoordinate')
  .min(-180, 'invalidCoordinate')
  .max(180, 'invalidCoordinate');

export const emailSchema = z
  .string('required')
  .trim()
  .toLowerCase()
  .min(1, 'required')
  .max(MAX_EMAIL_LENGTH, 'invalidEmail')
  .pipe(z.email('invalidEmail'));

export const newPasswordSchema = z
  .string('required')
  .min(MIN_PASSWORD_LENGTH, 'passwordTooShort')
  .max(MAX_PASSWORD_LENGTH, 'passwordTooLong');

export const currencySchema = z
  .string('invalidCurrency')
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'invalidCurrency');

/**
 * Tells whether the comma in `text` more likely separates thousands: "10,000"
 * must not become 10. A weight such as "1,250" is often typed with its last 0.
 */
function hasAmbiguousComma(text, scale) {
  const pattern =
    scale === QUANTITY_SCALE
      ? /^-?[1-9]\d{0,2},000$/
      : /^-?[1-9]\d{0,2},\d\d0$/;
  return pattern.test(text);
}

function findDecimalProblem(value, {scale, sign, upperBound}) {
  if (value === null) {
    return 'invalidNumber';
  }
  const number = Big(value);
  if (sign === 'positive' && number.lte(0)) {
    return 'notPositive';
  }
  if (sign === 'nonNegative' && number.lt(0)) {
    return 'negative';
  }
  if (number.abs().gte(upperBound)) {
    return 'numberTooLarge';
  }
  return countDecimals(value) > scale ? `maxDecimals${scale}` : null;
}

/**
 * Builds a schema that parses a string with a decimal comma or point.
 * `sign` is 'positive', 'nonNegative' or 'any'.
 */
function createDecimalSchema({format, ...rules}) {
  return z
    .string('invalidNumber')
    .trim()
    .min(1, 'required')
    .max(MAX_DECIMAL_LENGTH, 'invalidNumber')
    .transform((text, context) => {
      const value = parseDecimal(text);
      const problem = hasAmbiguousComma(text, rules.scale)
        ? 'ambiguousComma'
        : findDecimalProblem(value, rules);
      if (problem) {
        context.issues.push({code: 'custom', message: problem, input: text});
        return z.NEVER;
      }
      return format(value);
    });
}

/** `scale` is the number of decimals that the product's unit allows. */
export function createQuantitySchema({
  scale = QUANTITY_SCALE,
  sign = 'positive',
} = {}) {
  return createDecimalSchema({
    scale,
    sign,
    upperBound: DECIMAL_UPPER_BOUND,
    format: toQuantity,
  });
}

function createMoneySchema(sign) {
  return createDecimalSchema({
    scale: MONEY_SCALE,
    sign,
    upperBound: MONEY_UPPER_BOUND,
    format: toMoney,
  });
}

export const quantitySchema = createQuantitySchema();
export const balanceSchema = createQuantitySchema({sign: 'any'});
export const moneySchema = createMoneySchema('nonNegative');
export const signedMoneySchema = createMoneySchema('any');

export const priceSchema = createDecimalSchema({
  scale: PRICE_SCALE,
  sign: 'nonNegative',
  upperBound: DECIMAL_UPPER_BOUND,
  format: toPrice,
});

/** Accepts an integer, or its digits as a form field holds them. */
export function createIntegerSchema(minimum) {
  return z.preprocess(
    value =>
      typeof value === 'string' && /^\s*\d+\s*$/.test(value)
        ? Number(value)
        : value,
    z
      .int('invalidInteger')
      .min(minimum, minimum > 0 ? 'notPositive' : 'negative')
      .lt(Number(DECIMAL_UPPER_BOUND), 'numberTooLarge'),
  );
}

/** Returns a refinement that rejects a list which repeats a value of `key`. */
export function hasUniqueValues(key) {
  return items => new Set(items.map(item => item[key])).size === items.length;
}

/** Checks the length first, so that an oversized list is refused quickly. */
export function createListSchema(itemSchema, maxLength, tooLongCode) {
  return z
    .array(z.unknown(), 'required')
    .max(maxLength, tooLongCode)
    .pipe(z.array(itemSchema));
}
