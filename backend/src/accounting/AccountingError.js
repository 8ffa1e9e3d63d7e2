/**
 * A call to accounting that gave no usable answer. `kind` is
 * invalidCredentials, missingRights, wrongAddress or unavailable. `message` is
 * logged and shown to the admin, so it never holds the endpoint or credentials.
 */
export class AccountingError extends Error {
  constructor(kind, message) {
    super(message);
    this.name = 'AccountingError';
    this.kind = kind;
  }
}

const KINDS_BY_HTTP_STATUS = {
  401: 'invalidCredentials',
  403: 'missingRights',
  404: 'wrongAddress',
  405: 'wrongAddress',
};

/** Classifies an HTTP `status` that the connector's protocol does not define. */
export function createStatusError(status) {
  return new AccountingError(
    KINDS_BY_HTTP_STATUS[status] ?? 'unavailable',
    `Accounting answered with HTTP status ${status}`,
  );
}

/** Returns `body` parsed by the zod `schema`, or throws an AccountingError. */
export function parseResponseBody(schema, body) {
  const {success, data, error} = schema.safeParse(body);
  if (success) {
    return data;
  }
  const field = error.issues[0].path.join('.') || 'body';
  throw new AccountingError(
    'wrongAddress',
    `The response does not follow the connector's protocol: ${field} is invalid`,
  );
}
