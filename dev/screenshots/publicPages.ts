import path from 'node:path';

import type { Browser, BrowserContextOptions, Page } from 'playwright-core';

import { findPostLinks } from '../demo/postLinks';
import { runSql } from '../server/database';
import type { CaptureResult, CaptureRun } from './capture';
import { PHONE_VIEWPORT, trackErrors } from './phone';
import type { ScenarioContext } from './scenario';
import { SMALL_VIEWPORT, type StateName } from './states';

/** One of the HTML pages that the server renders. */
interface PublicPage {
  name: string;
  path: string;
  interact?(page: Page): Promise<unknown>;
}

const optionsByState: Partial<Record<StateName, BrowserContextOptions>> = {
  dark: { colorScheme: 'dark' },
  small: { viewport: SMALL_VIEWPORT },
  spanish: { locale: 'es-UY' },
};

async function submitForm(page: Page, values: Record<string, string> = {}): Promise<void> {
  for (const [name, value] of Object.entries(values)) {
    await page.locator(`[name=${name}]`).fill(value);
  }
  await Promise.all([page.waitForEvent('load'), page.getByRole('button').click()]);
}

export async function listPublicPages(demo: ScenarioContext): Promise<PublicPage[]> {
  const token = crypto.randomUUID();
  await runSql(
    demo.server.databaseUrl,
    `INSERT INTO notification_settings (user_id, unsubscribe_token) VALUES ($1, $2)
     ON CONFLICT (user_id) DO UPDATE SET unsubscribe_token = $2`,
    [demo.accounts.member.user.id, token],
  );
  const email = 'ana@example.com';
  return [
    { name: 'front', path: '/' },
    ...(await findPostLinks(demo)).map((link) => ({ name: link.type, path: link.path })),
    ...['terms', 'rules', 'privacy'].map((name) => ({ name, path: `/legal/${name}` })),
    { name: 'not-found', path: '/questions/unknown' },
    { name: 'deletion', path: '/delete-account' },
    {
      name: 'deletion-code',
      path: '/delete-account',
      interact: (page) => submitForm(page, { email }),
    },
    {
      name: 'deletion-error',
      path: '/delete-account/confirm',
      interact: (page) => submitForm(page, { email, code: '1' }),
    },
    { name: 'unsubscribe', path: `/unsubscribe/${token}` },
    { name: 'unsubscribed', path: `/unsubscribe/${token}`, interact: submitForm },
  ];
}

/** Writes `NAME.png`, and `NAME.STATE.png` for each of the run's states that an HTML page has. */
export async function capturePublicPage(
  { demo, states }: CaptureRun,
  browser: Browser,
  publicPage: PublicPage,
  outputDirectory: string,
): Promise<CaptureResult> {
  const result: CaptureResult = { filePaths: [], failures: [] };
  for (const state of [undefined, ...states.filter((name) => name in optionsByState)]) {
    const filePath = path.join(
      outputDirectory,
      [publicPage.name, state, 'png'].filter(Boolean).join('.'),
    );
    const page = await browser.newPage({
      viewport: PHONE_VIEWPORT,
      deviceScaleFactor: 2,
      locale: 'en-US',
      ...(state && optionsByState[state]),
    });
    const errors = trackErrors(page);
    await page.goto(demo.server.url + publicPage.path);
    await publicPage.interact?.(page);
    await page.screenshot({ path: filePath });
    if (await page.evaluate(() => document.documentElement.scrollWidth > innerWidth)) {
      errors.push('horizontal overflow');
    }
    await page.close();
    result.filePaths.push(filePath);
    result.failures.push(...errors.map((error) => `${filePath}: ${error}`));
  }
  return result;
}
