import { isAxiosError, isCancel } from 'axios';

import { i18n, translateCode } from '@/i18n';

import type { Problem } from './generated';

const UNREACHABLE_STATUSES = [502, 503, 504];
const SECONDS_PER_MINUTE = 60;

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** The server's error body. A proxy's error page has none of its fields. */
export function getProblem(error: unknown): Partial<Problem> | undefined {
  return isAxiosError<Partial<Problem>>(error) ? error.response?.data : undefined;
}

/** Whether the request failed for lack of a connection, timed out, or got a 502 to 504. */
export function isUnreachableError(error: unknown): boolean {
  const status = getErrorStatus(error);
  return (
    isAxiosError(error) && !isCancel(error) && (!status || UNREACHABLE_STATUSES.includes(status))
  );
}

/** A message for the user. Each feature translates its own codes under `errors` in its namespace. */
export function describeError(error: unknown): string {
  if (isUnreachableError(error)) {
    return i18n.t('errors.unreachable');
  }
  const retryAfterSeconds = isAxiosError(error)
    ? Number(error.response?.headers['retry-after'])
    : 0;
  return translateCode(`errors.${getProblem(error)?.code}`, i18n.t('errors.internal'), {
    count: Math.ceil(retryAfterSeconds / SECONDS_PER_MINUTE) || 1,
  });
}
