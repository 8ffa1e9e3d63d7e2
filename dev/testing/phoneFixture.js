/* global afterEach, beforeEach */
import {setUpConnectedCompany} from './serverFixture.js';
import {openTestPhone} from './testPhone.js';

/**
 * Registers Jest hooks that give each test a connected company and its rep's
 * synced phone. Returns `{server, company, accounting, phone, openPhone(user)}`,
 * which the hooks fill.
 */
export function setUpConnectedPhone() {
  const openPhones = [];
  const fixture = {
    ...setUpConnectedCompany(),
    async openPhone(user) {
      const phone = await openTestPhone({serverUrl: fixture.server.url, user});
      openPhones.push(phone);
      return phone;
    },
  };

  beforeEach(async () => {
    fixture.phone = await fixture.openPhone(fixture.company.rep);
  });
  afterEach(() => Promise.all(openPhones.splice(0).map(phone => phone.stop())));

  return fixture;
}

export const isOrderUpload = request => request.url === '/orders';

/** An `interceptRequest` that answers the matching requests with an API error. */
export function answerWithError(isMatching, status, code) {
  return async (request, send) =>
    isMatching(request)
      ? {status, data: {error: {code, message: `Injected ${code}`}}}
      : send(request);
}

/** An `interceptRequest` that delivers the matching requests but not their answers. */
export function dropResponses(isMatching) {
  return async (request, send) => {
    const response = await send(request);
    if (isMatching(request)) {
      throw new Error('Injected loss of the response');
    }
    return response;
  };
}
