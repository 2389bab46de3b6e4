import type { Browser, BrowserContextOptions, Page } from 'playwright-core';

import type { DemoContext } from '../demo/context';
import type { Scenario } from './scenario';

const IDLE_TIME_MS = 450;
const IDLE_TIMEOUT_MS = 4_000;

const phoneViewport = { width: 390, height: 844 };

export const variants = {
  light: { viewport: phoneViewport, locale: 'en-US' },
  dark: { viewport: phoneViewport, locale: 'en-US', colorScheme: 'dark' },
  spanish: { viewport: phoneViewport, locale: 'es-UY' },
  small: { viewport: { width: 320, height: 569 }, locale: 'en-US' },
} satisfies Record<string, BrowserContextOptions>;

export type VariantName = keyof typeof variants;

export interface CaptureEnvironment {
  browser: Browser;
  previewUrl: string;
  demo: DemoContext;
}

/** Returns a function that waits until the page has made no request for IDLE_TIME_MS. */
function trackRequests(page: Page): () => Promise<void> {
  let pendingCount = 0;
  let lastActivityTime = 0;
  function recordActivity(change: number): void {
    pendingCount += change;
    lastActivityTime = Date.now();
  }
  page.on('request', () => recordActivity(1));
  page.on('requestfinished', () => recordActivity(-1));
  page.on('requestfailed', () => recordActivity(-1));
  return async () => {
    recordActivity(0);
    // A loading state holds its request open, so a pending request delays the capture only so long.
    while (Date.now() - lastActivityTime < (pendingCount > 0 ? IDLE_TIMEOUT_MS : IDLE_TIME_MS)) {
      await page.waitForTimeout(50);
      // After a click that draws no further frame, Chromium may never start an idle period.
      await page.evaluate(
        'new Promise((resolve) => requestIdleCallback(resolve, { timeout: 200 }))',
      );
    }
  };
}

/** Writes a screenshot to `filePath` and returns the faults that the page showed. */
export async function captureScenario(
  { browser, previewUrl, demo }: CaptureEnvironment,
  scenario: Scenario,
  variant: VariantName,
  filePath: string,
): Promise<string[]> {
  const account = scenario.account && demo.accounts[scenario.account];
  const storedValues = {
    'dev/apiUrl': demo.server.url,
    ...(account && { 'dev/token': account.token, user: JSON.stringify(account.user) }),
  };
  const localStorage = Object.entries(storedValues).map(([name, value]) => ({ name, value }));
  const context = await browser.newContext({
    ...variants[variant],
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
    timezoneId: 'America/Montevideo',
    storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
  });
  // A development bundle connects to Metro, which is not running.
  await context.routeWebSocket(/\/(hot|message)$/, () => undefined);
  const page = await context.newPage();
  const waitUntilIdle = trackRequests(page);
  const faults: string[] = [];
  page.on('pageerror', (error) => faults.push(error.message));
  page.on('console', (message) => {
    // Chromium logs every refused request, which the error states cause on purpose.
    if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
      faults.push(message.text());
  });
  try {
    const urlPath = typeof scenario.path === 'string' ? scenario.path : await scenario.path(demo);
    await scenario.prepare?.(page, demo);
    await page.goto(previewUrl + urlPath);
    await page.getByRole('button').first().waitFor();
    await waitUntilIdle();
    if (scenario.interact) {
      await scenario.interact(page, demo);
      await waitUntilIdle();
    }
    if (await page.evaluate('document.documentElement.scrollWidth > innerWidth'))
      faults.push('horizontal overflow');
  } catch (error) {
    faults.push(String(error));
  }
  await page.screenshot({ path: filePath });
  await context.close();
  return faults;
}
