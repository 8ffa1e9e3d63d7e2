import {z} from 'zod';
import {
  AccountingError,
  createStatusError,
  parseResponseBody,
} from '../AccountingError.js';
import {RefusalError} from '../RefusalError.js';

const responseSchema = z.object({
  id: z.int(),
  result: z.unknown().optional(),
  error: z.tuple([z.string(), z.unknown()], z.unknown()).optional(),
});
const sessionSchema = z.tuple([z.int(), z.string()], z.unknown());

/** Tryton reports every exception with HTTP status 200. */
function createCallError(method, [type, details]) {
  if (type === 'UserError' || type === 'UserWarning') {
    // A warning starts with its key, and an error ends with a domain.
    const texts = type === 'UserError' ? details : details.slice(1);
    return new RefusalError(texts.slice(0, 2).filter(Boolean).join('\n'));
  }
  return new AccountingError('unavailable', `Tryton failed in ${method}`);
}

/** Returns `call(method, params)`, which logs in when it has no valid session. */
export function createTrytonRpc({httpClient, credentials}) {
  let authorization = null;

  function sendRequest(method, params, headers) {
    // With any other key, such as `jsonrpc`, Tryton answers in another format.
    const body = {id: 1, method, params};
    return httpClient.request({method: 'POST', path: '/', headers, body});
  }

  function parseResponse({status, body}) {
    if (status !== 200) {
      throw createStatusError(status);
    }
    return parseResponseBody(responseSchema, body);
  }

  async function logIn() {
    const {username, password} = credentials;
    const response = await sendRequest('common.db.login', [
      username,
      {password},
    ]);
    if (response.status === 429) {
      throw new AccountingError(
        'invalidCredentials',
        'Tryton blocks this login for a while after repeated wrong passwords',
      );
    }
    const {result, error} = parseResponse(response);
    if (error?.[0] === 'LoginException') {
      throw new AccountingError(
        'invalidCredentials',
        'Tryton requires more than a password for this login',
      );
    }
    if (error?.[0] === "'common.db.login'") {
      throw new AccountingError(
        'wrongAddress',
        'The endpoint must end in the name of the Tryton database',
      );
    }
    if (error) {
      throw createCallError('common.db.login', error);
    }
    const [userId, key] = parseResponseBody(sessionSchema, result);
    const token = `${encodeURIComponent(username)}:${userId}:${key}`;
    return `Session ${Buffer.from(token).toString('base64')}`;
  }

  async function sendAuthorizedRequest(method, params) {
    authorization ??= await logIn();
    return sendRequest(method, params, {Authorization: authorization});
  }

  return async function call(method, params) {
    let response = await sendAuthorizedRequest(method, params);
    if (response.status === 401) {
      authorization = null;
      response = await sendAuthorizedRequest(method, params);
    }
    const {result, error} = parseResponse(response);
    if (error) {
      throw createCallError(method, error);
    }
    return result;
  };
}
