export const socket = {
  // The third argument is React Native's extension for handshake headers.
  connect: (url, token) =>
    new WebSocket(url, null, {headers: {Authorization: `Bearer ${token}`}}),
};
