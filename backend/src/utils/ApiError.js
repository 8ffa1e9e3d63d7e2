import {ERROR_STATUSES, getValidationProblems} from '@routebook/domain';

/** A refusal that the API reports. `code` is a key of `ERROR_STATUSES`. */
export class ApiError extends Error {
  constructor(code, message, {details, record} = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = ERROR_STATUSES[code];
    this.details = details;
    this.record = record;
  }

  toJSON() {
    const {code, message, details, record} = this;
    return {error: {code, message, details}, record};
  }
}

/** `problems` is a list of `{field, code, message}`. */
export function createValidationError(problems) {
  return new ApiError('VALIDATION_FAILED', problems[0].message, {
    details: problems,
  });
}

/** Returns `input` as the zod `schema` parses it, or throws VALIDATION_FAILED. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw createValidationError(getValidationProblems(result.error));
  }
  return result.data;
}
