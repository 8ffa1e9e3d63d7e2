import {getErrorText} from '../../../utils';

/** Our server's rejection is translated; accounting's reason is shown as given. */
export function getRefusalText({errorCode, errorText}) {
  return errorCode
    ? getErrorText({code: errorCode, message: errorText})
    : errorText;
}
