import { setTimeout } from 'node:timers/promises';

import {
  type InferOutput,
  integer,
  maxValue,
  minValue,
  number,
  optional,
  pipe,
  strictObject,
  string,
} from 'valibot';

import { ProblemError } from './problem';

/** The target of a fault that applies to every operation and to `/readyz`. */
export const ALL_OPERATIONS = 'all';

const DEFAULT_CODES: Record<number, string> = {
  400: 'invalid_input',
  401: 'unauthenticated',
  403: 'forbidden',
  404: 'not_found',
  429: 'rate_limited',
};

const positiveInteger = optional(pipe(number(), integer(), minValue(1)));

export const faultSchema = strictObject({
  delayMs: positiveInteger,
  status: optional(pipe(number(), integer(), minValue(400), maxValue(599))),
  code: optional(string()),
  retryAfterSeconds: positiveInteger,
  /** The number of requests that it affects. If absent, it lasts until it is cleared. */
  count: positiveInteger,
});

export type Fault = InferOutput<typeof faultSchema>;

export const faults = new Map<string, Fault>();
export const requestCounts = new Map<string, number>();

/** Counts the request, waits for its fault's `delayMs`, and throws if the fault has a `status`. */
export async function applyFault(operationId: string): Promise<void> {
  requestCounts.set(operationId, (requestCounts.get(operationId) ?? 0) + 1);
  const target = faults.has(operationId) ? operationId : ALL_OPERATIONS;
  const fault = faults.get(target);
  if (!fault) return;
  if (fault.count !== undefined) fault.count -= 1;
  if (fault.count === 0) faults.delete(target);
  await setTimeout(fault.delayMs);
  if (fault.status) {
    const code = fault.code ?? DEFAULT_CODES[fault.status] ?? 'internal';
    throw new ProblemError(fault.status, code, `fault set for ${target}`, fault.retryAfterSeconds);
  }
}
