import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 5_000;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

function getCurrentMinute(): number {
  return Math.floor(Date.now() / millisecondsInMinute) * millisecondsInMinute;
}

/** The start of the current minute, in epoch milliseconds. The component renders again each minute. */
export function useCurrentMinute(): number {
  return useSyncExternalStore(subscribeToClock, getCurrentMinute);
}
