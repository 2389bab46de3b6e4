export const socketTiming = {
  connectTimeoutMs: 15_000,
  /** The idle time after which the app sends a ping. JavaScript cannot observe protocol pings. */
  pingIntervalMs: 20_000,
  pongTimeoutMs: 10_000,
  baseReconnectDelayMs: 1_000,
  maxReconnectDelayMs: 30_000,
};

/** Exponential backoff. The random factor spreads out the clients of a restarted server. */
export function getReconnectDelayMs(failureCount: number): number {
  const { baseReconnectDelayMs, maxReconnectDelayMs } = socketTiming;
  const delayMs = Math.min(baseReconnectDelayMs * 2 ** failureCount, maxReconnectDelayMs);
  return delayMs * (0.5 + Math.random() / 2);
}
