import { focusManager, onlineManager } from '@tanstack/react-query';

import type { SocketMessage, SocketRequest } from '../generated';
import { getReconnectDelayMs, socketTiming } from './timing';

interface SocketHandlers {
  onOpen(): void;
  onMessage(message: SocketMessage): void;
  onClose(): void;
}

/** A WebSocket that is kept open while the app is in the foreground, until `close` is called. */
export class ReconnectingSocket {
  private socket: WebSocket | undefined;
  /** The connect timeout, the next ping, the pong timeout or the next attempt: one at a time. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private readonly unsubscribeFunctions: (() => void)[];

  constructor(
    private readonly url: string,
    private readonly handlers: SocketHandlers,
  ) {
    this.unsubscribeFunctions = [
      // The operating system suspends a background app's sockets without closing them.
      focusManager.subscribe((isFocused) => (isFocused ? this.connect() : this.disconnect())),
      onlineManager.subscribe((isOnline) => (isOnline ? this.connect() : this.scheduleReconnect())),
    ];
    this.connect();
  }

  /** Discards `request` unless the socket is open. */
  sendRequest(request: SocketRequest): void {
    if (this.socket?.readyState === WebSocket.OPEN) {
      this.socket.send(JSON.stringify(request));
    }
  }

  close(): void {
    this.unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    this.disconnect();
  }

  private connect(): void {
    if (this.socket || !focusManager.isFocused()) return;
    this.socket = new WebSocket(this.url);
    this.socket.onopen = () => {
      this.schedulePing();
      this.handlers.onOpen();
    };
    this.socket.onmessage = ({ data }) => {
      // Not reset on open, since a server without its database accepts and then closes.
      this.failureCount = 0;
      this.schedulePing();
      this.handlers.onMessage(JSON.parse(data) as SocketMessage);
    };
    this.socket.onclose = () => this.scheduleReconnect();
    // A close event follows every error event.
    this.socket.onerror = () => undefined;
    this.setTimer(socketTiming.connectTimeoutMs, () => this.scheduleReconnect());
  }

  private disconnect(): void {
    clearTimeout(this.timer);
    if (!this.socket) return;
    // A half-open socket emits its close event minutes later, so nothing waits for it.
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = undefined;
    this.handlers.onClose();
  }

  private scheduleReconnect(): void {
    this.disconnect();
    this.setTimer(getReconnectDelayMs(this.failureCount), () => this.connect());
    this.failureCount += 1;
  }

  private schedulePing(): void {
    this.setTimer(socketTiming.pingIntervalMs, () => {
      this.sendRequest({ type: 'ping' });
      this.setTimer(socketTiming.pongTimeoutMs, () => this.scheduleReconnect());
    });
  }

  private setTimer(delayMs: number, callback: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
