import {AppError} from '../AppError';

/** SQLite's result texts, which both platforms pass on in the error message. */
const STORAGE_ERROR_PATTERNS = {
  STORAGE_FULL: /disk is full|SQLITE_FULL|no space left/i,
  DATABASE_DAMAGED: /malformed|not a database|corrupt/i,
};

/** Returns an AppError for a full disk or a damaged file, otherwise null. */
export function toStorageError(error) {
  const code = Object.keys(STORAGE_ERROR_PATTERNS).find(candidate =>
    STORAGE_ERROR_PATTERNS[candidate].test(error.message),
  );
  return code ? new AppError(code, error.message, {cause: error}) : null;
}
