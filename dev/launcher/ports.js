import {once} from 'node:events';
import net from 'node:net';
import {networkInterfaces} from 'node:os';
import {pipeline} from 'node:stream';
import {StartupError} from '../../backend/src/utils/StartupError.js';

const DEFAULT_PORTS = {PORT: 3000, ACCOUNTING_PORT: 3001, PREVIEW_PORT: 5173};

/** Returns the port that the environment variable names, if it is free. */
export async function readFreePort(variableName) {
  const port = process.env[variableName] || DEFAULT_PORTS[variableName];
  const probe = net.createServer();
  try {
    await once(probe.listen(Number(port), '127.0.0.1'), 'listening');
  } catch (error) {
    throw new StartupError(
      `Cannot listen on port ${port} (${error.code}). Stop the program that uses it, or set ${variableName} to another port.`,
    );
  }
  const freePort = probe.address().port;
  await once(probe.close(), 'close');
  return freePort;
}

/**
 * The server refuses plain HTTP outside loopback, so a debug build on the LAN
 * reaches it through this relay. Returns `{url, close}`.
 */
export async function startLanRelay(port) {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({family, internal}) => family === 'IPv4' && !internal);
  if (!lanInterface) {
    throw new StartupError(
      '--lan needs a network interface with an IPv4 address.',
    );
  }
  const sockets = new Set();
  const relay = net.createServer(socket => {
    sockets.add(socket);
    pipeline(socket, net.connect(port, '127.0.0.1'), socket, () =>
      sockets.delete(socket),
    );
  });
  await once(relay.listen(port, lanInterface.address), 'listening');
  return {
    url: `http://${lanInterface.address}:${port}`,
    close() {
      relay.close();
      sockets.forEach(socket => socket.destroy());
    },
  };
}
