import { STATUS_CODES } from 'node:http';

import type { Problem } from '@/api/generated';

/** An error that the server sends as the contract's `Problem`. */
export class ProblemError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(detail);
  }

  toJSON(): Problem {
    const { status, code, message } = this;
    return { title: STATUS_CODES[status] ?? 'Error', status, code, detail: message };
  }
}
