import {socket} from './socket';

test('sends the token as a handshake header, not in the URL', () => {
  global.WebSocket = jest.fn();
  socket.connect('wss://orders.example.com/events', 'token-1');
  expect(WebSocket).toHaveBeenCalledWith(
    'wss://orders.example.com/events',
    null,
    {
      headers: {Authorization: 'Bearer token-1'},
    },
  );
});
