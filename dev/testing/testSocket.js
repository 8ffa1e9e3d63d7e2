import {once} from 'node:events';
import WebSocket from 'ws';
import {waitUntil} from './waitUntil.js';

/**
 * Opens the event socket. Rejects when the handshake is refused. `eventTypes`
 * collects what arrives, and `closeCode` resolves when the socket closes.
 */
export async function openEventSocket(url, token, options) {
  const socket = new WebSocket(`${url}/events`, {
    headers: token ? {Authorization: `Bearer ${token}`} : {},
    ...options,
  });
  const eventTypes = [];
  socket.on('message', data => eventTypes.push(JSON.parse(data).type));
  const closeCode = new Promise(resolve => socket.once('close', resolve));
  await once(socket, 'open');
  return {
    socket,
    eventTypes,
    closeCode,
    waitForEvent: type => waitUntil(() => eventTypes.includes(type)),
  };
}
