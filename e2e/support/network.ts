import { once } from 'node:events';
import { globalAgent } from 'node:http';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { setImmediate } from 'node:timers/promises';

export type NetworkProxy = Awaited<ReturnType<typeof startNetworkProxy>>;

/** A TCP proxy between the app and the server, which a test uses to break the phone's connection. */
export async function startNetworkProxy(serverUrl: string) {
  const sockets = new Set<Socket>();
  let isConnected = true;
  let isWithholding = false;
  /** The app's traffic as it is on the wire, headers included. */
  const byteCounts = { sent: 0, received: 0 };
  const proxy = createServer((downstream) => {
    if (!isConnected) return void downstream.destroy();
    const upstream = connect(Number(new URL(serverUrl).port), '127.0.0.1');
    for (const [socket, peer] of [
      [downstream, upstream],
      [upstream, downstream],
    ]) {
      sockets.add(socket);
      socket.on('close', () => sockets.delete(socket));
      socket.on('error', () => peer.destroy());
      if (!isWithholding) socket.pipe(peer);
    }
    downstream.on('data', (chunk) => (byteCounts.sent += chunk.length));
    upstream.on('data', (chunk) => (byteCounts.received += chunk.length));
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');

  function setConnected(value: boolean) {
    isConnected = value;
    if (!isConnected) sockets.forEach((socket) => socket.destroy());
  }

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    setConnected,
    byteCounts,
    /** From now on every request stays pending. */
    withholdResponses() {
      isWithholding = true;
      sockets.forEach((socket) => socket.unpipe());
    },
    /** Stops forwarding on the open connections without closing them. New connections work. */
    dropPackets: () => sockets.forEach((socket) => socket.unpipe()),
    stop() {
      setConnected(false);
      proxy.close();
    },
  };
}

/** Closes this process's HTTP connections, and waits until their pending requests have failed. */
export async function closeHttpConnections() {
  const sockets = [globalAgent.sockets, globalAgent.freeSockets].flatMap((pool) =>
    Object.values(pool).flat(),
  );
  await Promise.all(
    sockets.map((socket) => new Promise((resolve) => socket?.once('close', resolve).destroy())),
  );
  await setImmediate();
}
