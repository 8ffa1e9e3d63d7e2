/** What goes wrong between the phones, the server and accounting. */
import {setTimeout as sleep} from 'node:timers/promises';

const MAX_DELAY_MS = 40;
const NETWORK_WEIGHTS = {
  deliver: 8,
  dropRequest: 1,
  dropResponse: 2,
  delayResponse: 1,
  duplicate: 1,
  deliverAfterTimeout: 2,
};
const ACCOUNTING_WEIGHTS = {
  accept: 3,
  refuse: 7,
  timeoutBeforeStoring: 1,
  timeoutAfterStoring: 2,
};

export function createFaultyNetwork(random) {
  /** Functions that deliver a request whose sender has given up on it. */
  const lateRequests = [];

  const outcomes = {
    deliver: (request, send) => send(request),
    async dropRequest() {
      throw new Error('Injected loss of the request');
    },
    async dropResponse(request, send) {
      await send(request);
      throw new Error('Injected loss of the response');
    },
    async delayResponse(request, send) {
      const response = await send(request);
      await sleep(random.drawInteger(MAX_DELAY_MS));
      return response;
    },
    async duplicate(request, send) {
      const responses = await Promise.all([send(request), send(request)]);
      return random.pickItem(responses);
    },
    async deliverAfterTimeout(request, send) {
      lateRequests.push(() => send({...request, signal: undefined}));
      throw new Error('Injected timeout');
    },
  };

  return {
    interceptRequest: (request, send) =>
      outcomes[random.pickKey(NETWORK_WEIGHTS)](request, send),

    /** A request of a phone that is offline at this moment is lost. */
    deliverLateRequests: () =>
      Promise.allSettled(lateRequests.splice(0).map(deliver => deliver())),
  };
}

/** Returns settings of the mock accounting that refuse, delay and time out. */
export function createFaultyAccountingSettings(random) {
  async function decideWrite() {
    await sleep(random.drawInteger(MAX_DELAY_MS));
    return {
      behavior: random.pickKey(ACCOUNTING_WEIGHTS),
      pendingMs: random.pickItem([0, 0, MAX_DELAY_MS]),
    };
  }
  return {decideOrder: decideWrite, decideClient: decideWrite, hangMs: 1};
}
