/** A file that the app refuses. The screens translate `code` with `details`. */
export class FileError extends Error {
  constructor(code, details = {}, options = undefined) {
    super(`File refused with code ${code} ${JSON.stringify(details)}`, options);
    this.name = 'FileError';
    this.code = code;
    this.details = details;
  }
}

/** Wraps a parser's own error in a FileError with `code`. */
export function toFileError(cause, code) {
  return cause instanceof FileError ? cause : new FileError(code, {}, {cause});
}
