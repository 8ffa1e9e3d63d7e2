import {ApiError} from './ApiError';
import {ENDPOINTS} from './endpoints';

const DEFAULT_TIMEOUT_MS = 30000;

function isJsonOrEmpty(body, status) {
  return status !== 200 || typeof body === 'object';
}

function parseResponse({status, data: body}, {isExpectedBody = isJsonOrEmpty}) {
  if (status >= 200 && status < 300 && isExpectedBody(body, status)) {
    return body;
  }
  if (status >= 400 && typeof body?.error?.code === 'string') {
    throw new ApiError({...body.error, status, record: body.record});
  }
  throw new ApiError({
    code: 'INVALID_RESPONSE',
    message: `HTTP ${status} with a body that is not from a Routebook server`,
  });
}

/** The app's one HTTP client. Every failure is an ApiError. */
export class ApiClient {
  constructor({http, serverUrl, token = null}) {
    this.serverUrl = serverUrl;
    this.token = token;
    this.httpClient = http.createClient({
      baseURL: serverUrl,
      validateStatus: null,
    });
  }

  get eventsUrl() {
    return `${this.serverUrl.replace(/^http/, 'ws')}/events`;
  }

  /** Calls ENDPOINTS[`endpointName`]; `id` fills the `:id` of its path. */
  async call(endpointName, {id, body, query, headers, signal} = {}) {
    const endpoint = ENDPOINTS[endpointName];
    let response;
    try {
      response = await this.httpClient.request({
        method: endpoint.method,
        url: endpoint.path.replace(':id', id),
        params: query,
        data: body,
        headers: {
          ...headers,
          ...(this.token && {Authorization: `Bearer ${this.token}`}),
        },
        timeout: endpoint.timeout ?? DEFAULT_TIMEOUT_MS,
        signal,
      });
    } catch (error) {
      throw new ApiError({code: 'NETWORK_ERROR', message: error.message});
    }
    return parseResponse(response, endpoint);
  }
}
