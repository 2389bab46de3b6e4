import type { Browser, Page } from 'playwright-core';

import type { Account } from '../server/accounts';

const IDLE_TIME_MS = 400;
const PENDING_REQUEST_TIMEOUT_MS = 2_500;

export const PHONE_VIEWPORT = { width: 390, height: 844 };

export interface Launch {
  path: string;
  account?: Account;
  language?: 'es';
}

/** A browser tab that emulates a phone. Reusing it avoids compiling the bundle again. */
export interface Phone {
  page: Page;
  /** Starts the app with empty storage. */
  launchApp(launch: Launch): Promise<void>;
  waitUntilIdle(): Promise<void>;
  /** Returns the console errors since the last call. */
  takeErrors(): string[];
}

/** Returns a function that waits until the page has made no request for IDLE_TIME_MS. */
function trackRequests(page: Page): () => Promise<void> {
  const pendingRequests = new Set<unknown>();
  let lastActivityTime = 0;
  function removeRequest(request: unknown): void {
    pendingRequests.delete(request);
    lastActivityTime = Date.now();
  }
  page.on('request', (request) => {
    if (request.isNavigationRequest()) pendingRequests.clear();
    pendingRequests.add(request);
    lastActivityTime = Date.now();
  });
  page.on('requestfinished', removeRequest);
  page.on('requestfailed', removeRequest);
  return async () => {
    lastActivityTime = Date.now();
    // A loading state holds its request open, so the wait for a pending request has a timeout.
    while (
      Date.now() - lastActivityTime <
      (pendingRequests.size > 0 ? PENDING_REQUEST_TIMEOUT_MS : IDLE_TIME_MS)
    ) {
      await page.evaluate('new Promise((resolve) => setTimeout(resolve, 100))');
    }
  };
}

/** Returns an array that receives the page's console errors. */
export function trackErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    // Chromium logs every failed request, which the error and offline states cause on purpose.
    if (
      message.type() === 'error' &&
      !/^(Failed to load resource|WebSocket connection to)/.test(message.text())
    )
      errors.push(message.text());
  });
  return errors;
}

export async function openPhone(
  browser: Browser,
  previewUrl: string,
  apiUrl: string,
): Promise<Phone> {
  const page = await browser.newPage({
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
    timezoneId: 'America/Montevideo',
  });
  // A development bundle connects to Metro, which is not running.
  await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
  const waitUntilIdle = trackRequests(page);
  const errors = trackErrors(page);

  async function launchApp({ path, account, language }: Launch): Promise<void> {
    await page.goto(`${previewUrl}/blank`);
    await page.evaluate(
      (values) => {
        localStorage.clear();
        Object.assign(localStorage, values);
      },
      {
        'dev/apiUrl': apiUrl,
        ...(account && { 'dev/token': account.token, user: JSON.stringify(account.user) }),
        ...(language && { preferences: JSON.stringify({ version: 1, state: { language } }) }),
      },
    );
    await page.goto(previewUrl + path);
    await page.locator('[role=button]').first().waitFor({ state: 'attached' });
    await waitUntilIdle();
  }

  return { page, launchApp, waitUntilIdle, takeErrors: () => errors.splice(0) };
}
