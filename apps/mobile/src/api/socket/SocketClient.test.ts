import { focusManager, onlineManager } from '@tanstack/react-query';

import type { SocketMessage, SocketRequest } from '../generated';
import { SocketClient, type Subscription } from './SocketClient';
import { socketTiming } from './timing';

class FakeWebSocket {
  static readonly OPEN = 1;
  readyState = 0;
  requests: SocketRequest[] = [];
  close = jest.fn();
  onopen?: () => void;
  onclose?: () => void;
  onmessage?: (event: { data: string }) => void;

  constructor(readonly url: string) {
    sockets.push(this);
  }

  send(frame: string) {
    this.requests.push(JSON.parse(frame));
  }

  emitOpen() {
    this.readyState = FakeWebSocket.OPEN;
    this.onopen?.();
  }

  emitMessage(message: SocketMessage) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }
}

let sockets: FakeWebSocket[];
let subscriptions: Subscription[];
let client: SocketClient;

function addSubscription(questionId?: string) {
  const subscription = {
    questionId,
    onEvent: jest.fn(),
    onSubscribed: jest.fn(),
    onDisconnected: jest.fn(),
  };
  subscriptions.push(subscription);
  client.addSubscription(subscription);
  return subscription;
}

/** Closes the newest socket from the server's side and returns the delay before the next attempt. */
function measureReconnectDelayMs() {
  const startTime = Date.now();
  sockets[sockets.length - 1].onclose?.();
  jest.advanceTimersToNextTimer();
  return Date.now() - startTime;
}

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
  sockets = [];
  subscriptions = [];
  client = new SocketClient('https://rambla.example', 'secret');
});

afterEach(() => {
  subscriptions.forEach((subscription) => client.removeSubscription(subscription));
  jest.useRealTimers();
});

test('subscriptions share one socket, whose URL has no token', () => {
  addSubscription('a');
  addSubscription('b');

  expect(sockets.map(({ url }) => url)).toEqual(['wss://rambla.example/v1/ws']);
});

test('each connection authenticates and then subscribes', () => {
  addSubscription('a');
  sockets[0].emitOpen();
  measureReconnectDelayMs();
  sockets[1].emitOpen();

  const expectedRequests = [
    { type: 'authenticate', token: 'secret' },
    { type: 'subscribe', questionId: 'a' },
  ];
  expect(sockets.map(({ requests }) => requests)).toEqual([expectedRequests, expectedRequests]);
});

test('an event reaches only its thread', () => {
  const [thread, otherThread, user] = [
    addSubscription('a'),
    addSubscription('b'),
    addSubscription(),
  ];

  sockets[0].emitMessage({ type: 'question.updated', question: { id: 'a', status: 'hidden' } });

  expect([thread, otherThread, user].map(({ onEvent }) => onEvent.mock.calls.length)).toEqual([
    1, 0, 0,
  ]);
});

test('the authenticated reply confirms only the user subscription', () => {
  const [thread, user] = [addSubscription('a'), addSubscription()];

  sockets[0].emitMessage({ type: 'authenticated' });

  expect([thread, user].map(({ onSubscribed }) => onSubscribed.mock.calls.length)).toEqual([0, 1]);
});

test('a thread is unsubscribed when its last subscription is removed', () => {
  const [first, second] = [addSubscription('a'), addSubscription('a'), addSubscription()];
  const unsubscribeRequest = { type: 'unsubscribe', questionId: 'a' };
  sockets[0].emitOpen();

  client.removeSubscription(first);
  expect(sockets[0].requests).not.toContainEqual(unsubscribeRequest);
  client.removeSubscription(second);
  expect(sockets[0].requests).toContainEqual(unsubscribeRequest);
});

test('removing every subscription closes the socket and leaves no timer', () => {
  client.removeSubscription(addSubscription('a'));

  expect(sockets[0].close).toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});

test('the reconnect delay doubles up to 30 s', () => {
  addSubscription('a');

  for (const maxDelayMs of [1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]) {
    const delayMs = measureReconnectDelayMs();
    expect(delayMs).toBeGreaterThanOrEqual(maxDelayMs / 2);
    expect(delayMs).toBeLessThanOrEqual(maxDelayMs);
  }
});

test('a message resets the reconnect delay', () => {
  addSubscription('a');
  measureReconnectDelayMs();
  measureReconnectDelayMs();

  sockets[2].emitMessage({ type: 'pong' });

  expect(measureReconnectDelayMs()).toBeLessThanOrEqual(1_000);
});

test('a handshake that never completes is abandoned', () => {
  addSubscription('a');

  jest.advanceTimersByTime(socketTiming.connectTimeoutMs + socketTiming.baseReconnectDelayMs);

  expect(sockets).toHaveLength(2);
});

test.each([
  { receivesPong: true, expectedDisconnectCount: 0 },
  { receivesPong: false, expectedDisconnectCount: 1 },
])(
  'a ping with receivesPong=$receivesPong disconnects $expectedDisconnectCount times',
  ({ receivesPong, expectedDisconnectCount }) => {
    const { onDisconnected } = addSubscription('a');
    sockets[0].emitOpen();
    jest.advanceTimersByTime(socketTiming.pingIntervalMs);
    expect(sockets[0].requests).toContainEqual({ type: 'ping' });

    if (receivesPong) sockets[0].emitMessage({ type: 'pong' });
    jest.advanceTimersByTime(socketTiming.pongTimeoutMs);

    expect(onDisconnected).toHaveBeenCalledTimes(expectedDisconnectCount);
  },
);

test('the socket stays closed in the background and reopens in the foreground', () => {
  addSubscription('a');

  focusManager.setFocused(false);
  jest.runAllTimers();
  expect(sockets.map(({ close }) => close.mock.calls.length)).toEqual([1]);
  focusManager.setFocused(true);
  expect(sockets).toHaveLength(2);
});

test('coming back online reconnects without the backoff delay', () => {
  addSubscription('a');
  onlineManager.setOnline(false);

  onlineManager.setOnline(true);

  expect(sockets).toHaveLength(2);
});
