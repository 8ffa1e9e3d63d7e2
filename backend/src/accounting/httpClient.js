import https from 'node:https';
import axios from 'axios';
import {
  RequestFilteringHttpAgent,
  RequestFilteringHttpsAgent,
} from 'request-filtering-agent';
import {AccountingError} from './AccountingError.js';

const DEFAULT_TIMEOUT_MS = 30 * 1000;
const MAX_RESPONSE_BYTES = 32 * 1024 * 1024;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

/** Error codes of a host name, port or certificate that cannot be right. */
const WRONG_ADDRESS_CODE_PATTERN = /^(ENOTFOUND|EPROTO|HPE_)|CERT|SSL|TLS|SIGN/;

// The agents check the address that a socket connects to, after DNS lookup.
const publicHttpsAgent = new RequestFilteringHttpsAgent({keepAlive: true});
const allowedHttpsAgent = new https.Agent({keepAlive: true});
const loopbackHttpAgent = new RequestFilteringHttpAgent({
  allowPrivateIPAddress: true,
  filter: (address, {range}) => range === 'loopback',
});

function removeBrackets(host) {
  return host.replace(/^\[(.*)\]$/, '$1');
}

function selectAgent({protocol, hostname}, allowedHosts) {
  const isAllowedHost = allowedHosts.some(
    host => removeBrackets(host.toLowerCase()) === removeBrackets(hostname),
  );
  if (protocol === 'https:') {
    return {httpsAgent: isAllowedHost ? allowedHttpsAgent : publicHttpsAgent};
  }
  if (protocol === 'http:' && isAllowedHost) {
    return {httpAgent: loopbackHttpAgent};
  }
  throw new AccountingError(
    'wrongAddress',
    'The endpoint must use HTTPS, unless it is a loopback host in ACCOUNTING_ALLOWED_HOSTS',
  );
}

/** Drops the axios error, which holds the URL and the request headers. */
function toAccountingError({code, message}) {
  if (message.includes('is not allowed')) {
    return new AccountingError(
      'wrongAddress',
      'The address of the endpoint is not allowed: a private host must be in ACCOUNTING_ALLOWED_HOSTS, and plain HTTP needs a loopback host',
    );
  }
  if (message.includes('maxContentLength')) {
    return new AccountingError(
      'unavailable',
      `The response exceeds ${MAX_RESPONSE_BYTES} bytes`,
    );
  }
  return new AccountingError(
    WRONG_ADDRESS_CODE_PATTERN.test(code) ? 'wrongAddress' : 'unavailable',
    `The connection to accounting failed with code ${code}`,
  );
}

/**
 * Creates the only way for a connector to reach `endpoint`.
 *
 * `request({method, path, query, headers, body})` resolves to `{status, body}`
 * for every status but a redirect; `body` is parsed JSON, or text if it is not
 * JSON. Everything else rejects with an AccountingError, except that an abort
 * of `signal` rejects with the signal's reason.
 */
export function createHttpClient({
  endpoint,
  allowedHosts,
  timeoutMs = DEFAULT_TIMEOUT_MS,
  signal,
}) {
  async function request({method = 'GET', path = '', query, headers, body}) {
    const agent = selectAgent(new URL(endpoint), allowedHosts);
    // Unlike the `timeout` option, a signal also ends a slowly sent body.
    const timeoutSignal = AbortSignal.timeout(timeoutMs);
    const response = await axios
      .request({
        ...agent,
        adapter: 'http',
        url: endpoint.replace(/\/+$/, '') + path,
        method,
        params: query,
        headers,
        data: body,
        proxy: false,
        maxRedirects: 0,
        maxContentLength: MAX_RESPONSE_BYTES,
        validateStatus: null,
        signal: AbortSignal.any([timeoutSignal, signal].filter(Boolean)),
      })
      .catch(error => {
        signal?.throwIfAborted();
        if (timeoutSignal.aborted) {
          throw new AccountingError(
            'unavailable',
            `Accounting did not answer within ${timeoutMs} ms`,
          );
        }
        throw toAccountingError(error);
      });
    if (REDIRECT_STATUSES.includes(response.status)) {
      throw new AccountingError(
        'wrongAddress',
        `The endpoint redirects with HTTP status ${response.status}; use the final address`,
      );
    }
    return {status: response.status, body: response.data};
  }

  return {request};
}
