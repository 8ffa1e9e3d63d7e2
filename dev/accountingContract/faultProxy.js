import {once} from 'node:events';
import {createServer} from 'node:http';
import {buffer} from 'node:stream/consumers';

const FORWARDED_HEADERS = ['authorization', 'content-type', 'dolapikey'];

/**
 * Starts a loopback proxy for `endpoint` that can break one write request.
 * `isWrite({method, body})` tells the writes from the reads.
 */
export async function startFaultProxy({endpoint, isWrite}) {
  const {origin, pathname} = new URL(endpoint);
  let fault = null;
  let heldRequest = null;
  let writeCount = 0;

  async function forwardRequest({method, url, headers, body}) {
    const response = await fetch(origin + url, {
      method,
      headers: Object.entries(headers).filter(([name]) =>
        FORWARDED_HEADERS.includes(name),
      ),
      body: body.length > 0 ? body : undefined,
    });
    return {status: response.status, text: await response.text()};
  }

  async function handleRequest(incoming, outgoing) {
    const {method, url, headers} = incoming;
    const request = {method, url, headers, body: await buffer(incoming)};
    const isBroken = isWrite(request) && writeCount++ === fault?.writeIndex;
    if (!isBroken) {
      const {status, text} = await forwardRequest(request);
      outgoing.writeHead(status).end(text);
      return;
    }
    if (fault.kind === 'lostResponse') {
      await forwardRequest(request);
    } else {
      heldRequest = request;
    }
    outgoing.destroy();
  }

  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    endpoint: `http://127.0.0.1:${server.address().port}${pathname}`,
    /**
     * Drops the connection of the write with this index, counted from now:
     * after it has run (`lostResponse`) or before (`heldRequest`).
     */
    setFault(kind, writeIndex) {
      fault = {kind, writeIndex};
      writeCount = 0;
    },
    /** Removes the fault; returns whether it occurred. */
    clearFault() {
      const hasOccurred = writeCount > fault.writeIndex;
      fault = null;
      return hasOccurred;
    },
    /** Runs the held request late, as a system does that was only slow. */
    releaseHeldRequest: () => forwardRequest(heldRequest),
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
