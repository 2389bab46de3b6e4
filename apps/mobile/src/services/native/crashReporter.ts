import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '..';

/** Keeps the error types and stack traces. Messages and URLs can quote what a user typed. */
function removeUserContent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const exceptions = event.exception?.values?.map((exception) => ({
    ...exception,
    value: undefined,
  }));
  return {
    ...event,
    breadcrumbs: undefined,
    extra: undefined,
    message: undefined,
    request: undefined,
    user: undefined,
    exception: { values: exceptions },
  };
}

export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) {
    return { reportError: () => undefined };
  }
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    // Native breadcrumbs and native crashes bypass beforeSend.
    maxBreadcrumbs: 0,
    // The smallest queue that the native SDKs accept; older unsent events are dropped.
    maxCacheItems: 1,
    beforeSend: removeUserContent,
  });
  return { reportError: (error) => void Sentry.captureException(error) };
}
