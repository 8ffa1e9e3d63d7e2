import {getValidationProblems} from '@routebook/domain';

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
export function createValidationError(problems) {
  const message = problems.map(problem => problem.message).join('; ');
  return new AppError('VALIDATION_FAILED', message, {details: problems});
}

/** Returns `input` parsed by the zod `schema`, or throws VALIDATION_FAILED. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw createValidationError(getValidationProblems(result.error));
  }
  return result.data;
}
