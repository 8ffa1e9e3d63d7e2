import {i18n} from '../locales';
import {formatQuantity} from './numberFormat';

/** Translates a validation code, the message of a zod issue. */
export function getValidationText(code) {
  const key = `validation.${code}`;
  return i18n.t(i18n.exists(key) ? key : 'validation.invalid');
}

function getFileErrorText({code, details: {limit = 0, rowNumber}}) {
  return i18n.t(`files.refusals.${code}`, {
    limit: formatQuantity(limit),
    rowNumber,
  });
}

/** Returns the user's text for a thrown error: coded, from zod, or unknown. */
export function getErrorText(error) {
  if (error.issues) {
    return getValidationText(error.issues[0].message);
  }
  if (error.name === 'FileError') {
    return getFileErrorText(error);
  }
  const key = `errors.${error.code}`;
  return i18n.t(i18n.exists(key) ? key : 'errors.unknown', {
    ...error.details,
    reason: error.message,
  });
}
