import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const handlers = {
  onOpen: jest.fn(),
  onMessage: jest.fn(),
  onClose: jest.fn(),
};

function openSocket() {
  const socket = { close: jest.fn(() => socket.onclose?.()) };
  global.WebSocket = jest.fn(() => socket);
  const closeSocket = createNetwork('https://api.example.com/').openLiveSocket(
    'jwt',
    handlers,
  );
  return { socket, closeSocket };
}

test('opens the live socket over TLS with the token in a header', () => {
  openSocket();

  expect(WebSocket).toHaveBeenCalledWith('wss://api.example.com/live', null, {
    headers: { Authorization: 'Bearer jwt' },
  });
});

test('reports a lost connection', () => {
  openSocket().socket.onclose();

  expect(handlers.onClose).toHaveBeenCalled();
});

test('does not report a close that the caller requested', () => {
  const { socket, closeSocket } = openSocket();

  closeSocket();

  expect(socket.close).toHaveBeenCalled();
  expect(handlers.onClose).not.toHaveBeenCalled();
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected=%s as %s', (isConnected, expected) => {
  const listener = jest.fn();
  createNetwork('https://api.example.com').onConnectivityChange(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(expected);
});
