import { onlineManager } from '@tanstack/react-query';

import { httpClient } from './httpClient';
import { openLiveConnection } from './liveConnection';

class FakeSocket {
  static instances: FakeSocket[] = [];
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;
  send = jest.fn();
  close = jest.fn();

  constructor(readonly url: string) {
    FakeSocket.instances.push(this);
  }

  receive(message: object): void {
    this.onmessage?.({ data: JSON.stringify(message) });
  }
}

const listeners = {
  onConnectionChange: jest.fn(),
  onTopicsChange: jest.fn(),
  onTokenRejected: jest.fn(),
};
let socket: FakeSocket;
let closeConnection: () => void;

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(globalThis, { WebSocket: FakeSocket });
  httpClient.defaults.baseURL = 'https://api.example.com';
  FakeSocket.instances = [];
  closeConnection = openLiveConnection('secret', listeners);
  socket = FakeSocket.instances[0]!;
  socket.onopen?.();
  socket.receive({ type: 'ready' });
});

afterEach(() => {
  closeConnection();
  jest.useRealTimers();
});

test('sends the token in the first message and not in the URL', () => {
  expect(socket.url).toBe('wss://api.example.com/live');
  expect(socket.send.mock.calls).toEqual([['{"type":"authenticate","token":"secret"}']]);
});

test('reports the changed topics', () => {
  socket.receive({ type: 'changed', topics: ['wallet'] });

  expect(listeners.onTopicsChange).toHaveBeenCalledWith(['wallet']);
});

test('reports each change of the connection', () => {
  socket.onclose?.({ code: 1006 });

  expect(listeners.onConnectionChange.mock.calls).toEqual([[true], [false]]);
});

test('reconnects after the server closes the socket', () => {
  socket.onclose?.({ code: 1006 });

  jest.advanceTimersByTime(1_000);

  expect(FakeSocket.instances).toHaveLength(2);
});

test('reconnects without delay when the app is back online', () => {
  onlineManager.setOnline(false);
  socket.onclose?.({ code: 1006 });

  onlineManager.setOnline(true);

  expect(FakeSocket.instances).toHaveLength(2);
});

test('reconnects when a ping gets no reply', () => {
  jest.advanceTimersByTime(51_000);

  expect(FakeSocket.instances).toHaveLength(2);
});

test('keeps the socket while pings get replies', () => {
  socket.send.mockImplementation(() => socket.receive({ type: 'pong' }));

  jest.advanceTimersByTime(120_000);

  expect(FakeSocket.instances).toHaveLength(1);
});

test('reports a rejected token', () => {
  socket.onclose?.({ code: 4401 });

  expect(listeners.onTokenRejected).toHaveBeenCalled();
});

test('does not reconnect after it is closed', () => {
  socket.onclose?.({ code: 1006 });

  closeConnection();
  jest.advanceTimersByTime(120_000);

  expect(FakeSocket.instances).toHaveLength(1);
});
