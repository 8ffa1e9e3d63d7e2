import {i18n} from '../locales';
import {getErrorText} from './errorText';
import {formatQuantity} from './numberFormat';

/** Returns the user's text for a refused file, or for any other `error`. */
export function getFileErrorText(error) {
  if (error.name !== 'FileError') {
    return getErrorText(error);
  }
  const {limit = 0, rowNumber} = error.details;
  return i18n.t(`files.refusals.${error.code}`, {
    limit: formatQuantity(limit),
    rowNumber,
  });
}
