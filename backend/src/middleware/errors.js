import {ApiError} from '../utils/ApiError.js';

/** System errors of a socket, such as ECONNREFUSED. */
const CONNECTION_CODE_PATTERN = /^E(?!RR_)[A-Z_]+$/;
/** pg and knex report a lost connection without a code. */
const CONNECTION_MESSAGE_PATTERN =
  /Connection terminated|not queryable|timeout expired|Timeout acquiring/;

function isConnectionError({severity, code, message}) {
  return (
    severity === 'FATAL' ||
    CONNECTION_CODE_PATTERN.test(code) ||
    CONNECTION_MESSAGE_PATTERN.test(message)
  );
}

/** Converts any error to one that is safe to send, and logs a server fault. */
export function toApiError(error, logger) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.status === 413) {
    return new ApiError(
      'PAYLOAD_TOO_LARGE',
      `The request body exceeds ${error.limit} bytes.`,
    );
  }
  if (error.status >= 400 && error.status < 500) {
    return new ApiError(
      'MALFORMED_REQUEST',
      'The path cannot be decoded, or the body is not a UTF-8 JSON object.',
    );
  }
  logger.error({err: error}, 'Request failed');
  return isConnectionError(error)
    ? new ApiError('SERVICE_UNAVAILABLE', 'The database does not answer.')
    : new ApiError(
        'INTERNAL_ERROR',
        'The server failed to handle the request.',
      );
}

export function rejectUnknownRoute(request) {
  throw new ApiError('NOT_FOUND', `No ${request.method} route has this path.`);
}

export function sendError(error, request, response, next) {
  if (response.headersSent) {
    next(error);
    return;
  }
  const apiError = toApiError(error, request.context.logger);
  if (apiError.code === 'RATE_LIMITED') {
    response.set('Retry-After', String(apiError.details.retryAfterSeconds));
  }
  response.locals.errorCode = apiError.code;
  response.status(apiError.status).json(apiError);
}
