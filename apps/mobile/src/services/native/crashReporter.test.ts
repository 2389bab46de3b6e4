import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from './crashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const DSN = 'https://key@sentry.invalid/1';

beforeEach(() => jest.clearAllMocks());

test('Sentry stays off without a DSN', () => {
  createCrashReporter(undefined).reportError(new Error('failure'));

  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

test('an error reaches Sentry with a DSN', () => {
  const error = new Error('failure');

  createCrashReporter(DSN).reportError(error);

  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});

test('an event keeps its error type and stack trace, and no user content', async () => {
  createCrashReporter(DSN);
  const userText = 'Av. Brasil 2800';
  const stacktrace = { frames: [{ function: 'formatPrice' }] };

  const event = await jest.mocked(Sentry.init).mock.lastCall?.[0].beforeSend?.(
    {
      type: undefined,
      message: userText,
      breadcrumbs: [{ message: userText }],
      extra: { userText },
      request: { url: `/geocode?q=${userText}` },
      user: { username: userText },
      exception: { values: [{ type: 'TypeError', value: userText, stacktrace }] },
    },
    {},
  );

  expect(JSON.stringify(event)).not.toContain(userText);
  expect(event?.exception?.values).toEqual([{ type: 'TypeError', stacktrace }]);
});
