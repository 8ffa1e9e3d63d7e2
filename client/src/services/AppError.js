import {getValidationProblems, VALIDATION_MESSAGES} from '@routebook/domain';

/** An expected failure. The screens translate `code`; `message` is technical. */
export class AppError extends Error {
  constructor(code, message, {details, cause} = {}) {
    super(message, {cause});
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

/** `problems` is a list of `{field, code, message}`, as the server sends it. */
function createValidationError(problems) {
  const message = problems.map(problem => problem.message).join('; ');
  return new AppError('VALIDATION_FAILED', message, {details: problems});
}

/** Returns VALIDATION_FAILED for one `field`, with a validation `code`. */
export function createFieldError(field, code) {
  const message = `${field} ${VALIDATION_MESSAGES[code]}`;
  return createValidationError([{field, code, message}]);
}

/** Returns `input` parsed by the zod `schema`, or throws VALIDATION_FAILED. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw createValidationError(getValidationProblems(result.error));
  }
  return result.data;
}
