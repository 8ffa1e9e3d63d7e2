import {i18n} from '../locales';

/** Translates a validation code, the message of a zod issue. */
export function getValidationText(code) {
  const key = `validation.${code}`;
  return i18n.t(i18n.exists(key) ? key : 'validation.invalid');
}

/** Returns the user's text for a thrown error: coded, from zod, or unknown. */
export function getErrorText(error) {
  if (error.issues) {
    return getValidationText(error.issues[0].message);
  }
  const key = `errors.${error.code}`;
  return i18n.t(i18n.exists(key) ? key : 'errors.unknown', {
    ...error.details,
    reason: error.message,
  });
}
