import axios, {AxiosError} from 'axios';

function subscribeWithCurrentValue(deviceState, key, listener) {
  let isSubscribed = true;
  const unsubscribe = deviceState.subscribeToKey(key, listener);
  Promise.resolve().then(
    () => isSubscribed && listener(deviceState.get()[key]),
  );
  return () => {
    isSubscribed = false;
    unsubscribe();
  };
}

/** Stands for a socket whose handshake never reached the server. */
function createFailingSocket() {
  const socket = {close() {}};
  Promise.resolve().then(() => {
    socket.onerror?.({message: 'Network is unreachable'});
    socket.onclose?.({code: 1006});
  });
  return socket;
}

/** Real HTTP and WebSocket traffic, cut off while the fake phone is offline. */
export function createFakeConnectivity({deviceState, openSocket, records}) {
  const openSockets = new Set();

  function isConnected() {
    const {isOnline, isServerReachable} = deviceState.get();
    return isOnline && isServerReachable;
  }

  function assertConnected(config) {
    if (!isConnected()) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
  }

  async function sendRequest(config) {
    const requestLine = `${config.method.toUpperCase()} ${axios.getUri(config)}`;
    records.requests.push(requestLine);
    await deviceState.waitWhileMatching('heldRequestPattern', requestLine);
    assertConnected(config);
    const response = await axios.getAdapter(axios.defaults.adapter)(config);
    // Going offline in mid-request loses the response, not the request.
    assertConnected(config);
    return response;
  }

  function connect(url, token) {
    if (!isConnected()) {
      return createFailingSocket();
    }
    const socket = openSocket(url, token);
    openSockets.add(socket);
    socket.addEventListener('close', () => openSockets.delete(socket));
    // In Node an error event without a listener would throw.
    socket.addEventListener('error', () => openSockets.delete(socket));
    return socket;
  }

  deviceState.subscribe(() => {
    if (!isConnected()) {
      openSockets.forEach(socket => socket.close());
    }
  });

  return {
    network: {
      subscribe: listener =>
        subscribeWithCurrentValue(deviceState, 'isOnline', listener),
    },
    appState: {
      subscribe: listener =>
        deviceState.subscribeToKey('isForeground', listener),
    },
    http: {
      createClient: config => axios.create({...config, adapter: sendRequest}),
    },
    socket: {connect},
  };
}
