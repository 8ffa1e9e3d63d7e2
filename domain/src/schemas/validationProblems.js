import {
  MAX_INVOICE_PREFIX_LENGTH,
  MAX_ORDER_LINE_COUNT,
  MAX_PASSWORD_LENGTH,
  MAX_ROUTE_STOP_COUNT,
  MAX_TEXT_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '../limits.js';

/** Technical English for each validation code. The app has its own wording. */
export const VALIDATION_MESSAGES = {
  required: 'is required',
  invalid: 'has an invalid type or value',
  textTooLong: `exceeds ${MAX_TEXT_LENGTH} characters`,
  prefixTooLong: `exceeds ${MAX_INVOICE_PREFIX_LENGTH} characters`,
  invalidCharacter: 'contains NUL or an unpaired surrogate',
  invalidId: 'must be a UUID',
  invalidDate: 'must be an ISO 8601 value in the years 1900 to 2999',
  invalidEmail: 'must be an e-mail address',
  invalidCurrency: 'must be a three-letter ISO 4217 code',
  invalidCoordinate: 'must be a coordinate in degrees, with both lat and lng',
  invalidNumber: 'must be a decimal string such as 1500.25',
  ambiguousComma: 'must not have a comma that may separate thousands',
  invalidInteger: 'must be an integer',
  notPositive: 'must be greater than 0',
  negative: 'must not be negative',
  numberTooLarge: 'exceeds the maximum value',
  maxDecimals0: 'must have no decimals',
  maxDecimals1: 'must have at most 1 decimal',
  maxDecimals2: 'must have at most 2 decimals',
  maxDecimals3: 'must have at most 3 decimals',
  maxDecimals4: 'must have at most 4 decimals',
  passwordTooShort: `must have at least ${MIN_PASSWORD_LENGTH} characters`,
  passwordTooLong: `exceeds ${MAX_PASSWORD_LENGTH} characters`,
  clientRequired: 'must be the UUID of a client',
  linesRequired: 'must have at least one line',
  tooManyLines: `exceeds ${MAX_ORDER_LINE_COUNT} lines`,
  tooManyStops: `exceeds ${MAX_ROUTE_STOP_COUNT} stops`,
  duplicateEntry: 'contains a duplicate',
};

/** Converts a ZodError to a list of distinct `{field, code, message}`. */
export function getValidationProblems(zodError) {
  const problems = zodError.issues.map(issue => {
    const field = issue.path.join('.');
    const code = Object.hasOwn(VALIDATION_MESSAGES, issue.message)
      ? issue.message
      : 'invalid';
    return {
      field,
      code,
      message: `${field || 'body'} ${VALIDATION_MESSAGES[code]}`,
    };
  });
  return [
    ...new Map(problems.map(problem => [problem.message, problem])).values(),
  ];
}
