import { EventEmitter } from 'node:events';

import { noop } from 'es-toolkit/function/noop';

import { nativeTcpTransport } from './native-tcp-transport';

class FakeSocket extends EventEmitter {
  destroyed = false;
  setNoDelay = jest.fn();

  connect(_options: object, onConnect: () => void) {
    this.once('connect', onConnect);
  }

  destroy() {
    this.destroyed = true;
  }
}

let mockSocket: FakeSocket;

jest.mock('react-native-tcp-socket', () => ({
  Socket: function Socket() {
    return mockSocket;
  },
}));

test.each([
  { events: ['connect'], expectedCallCount: 1 },
  { events: ['end', 'connect'], expectedCallCount: 0 },
])('calls setNoDelay $expectedCallCount times after $events', async ({ events, expectedCallCount }) => {
  mockSocket = new FakeSocket();
  const opening = nativeTcpTransport({ host: 'atlas.test', port: 22, timeoutMs: 1_000, onData: noop, onClose: noop });

  events.forEach((event) => mockSocket.emit(event));
  await opening.catch(noop);

  expect(mockSocket.setNoDelay).toHaveBeenCalledTimes(expectedCallCount);
});
