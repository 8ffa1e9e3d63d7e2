import {AppError} from '../AppError';

const RETRYABLE_CLIENT_STATUSES = [408, 412, 429];

/**
 * A failed call to the server. `status` is null when the server did not answer
 * (NETWORK_ERROR) or the answer is not its own (INVALID_RESPONSE).
 */
export class ApiError extends AppError {
  constructor({code, message, details, status = null, record = null}) {
    super(code, message, {details});
    this.name = 'ApiError';
    this.status = status;
    this.record = record;
  }

  /** The server is not accepting this session; the request itself may be fine. */
  get isAuthenticationFailure() {
    return this.status === 401 || this.code === 'USER_DEACTIVATED';
  }

  /** The server refused this request, and would refuse it again. */
  get isRejection() {
    return (
      this.status >= 400 &&
      this.status < 500 &&
      !RETRYABLE_CLIENT_STATUSES.includes(this.status) &&
      !this.isAuthenticationFailure
    );
  }
}
