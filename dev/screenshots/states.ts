import type { Page } from 'playwright-core';

import { type Launch, type Phone, PHONE_VIEWPORT } from './phone';
import {
  emptyLists,
  hideRecord,
  interceptContent,
  lengthenTexts,
  rewriteContent,
} from './responses';

const UUID_PATTERN = /[0-9a-f]{8}-[0-9a-f-]{27}/;
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
export const SMALL_VIEWPORT = { width: 320, height: 569 };

/** The states that every route is put in. The first four reuse the loaded screen. */
export const stateNames = [
  'dark',
  'small',
  'large-text',
  'offline',
  'spanish',
  'loading',
  'error',
  'empty',
  'long-text',
  'hidden',
  'not-found',
  'signed-out',
] as const;

export type StateName = (typeof stateNames)[number];

interface RouteCapture {
  phone: Phone;
  launch: Launch;
  saveScreenshot(): Promise<void>;
}

/** Multiplies the font size and line height tokens by `factor`, as the phone's text size setting does. */
function scaleTypeTokens(page: Page, factor: number): Promise<void> {
  return page.evaluate((scale) => {
    for (const rule of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
      if (!(rule instanceof CSSStyleRule)) continue;
      for (const property of [...rule.style].filter((name) =>
        /^--f-(size|lineHeight)/.test(name),
      )) {
        rule.style.setProperty(
          property,
          `${parseFloat(rule.style.getPropertyValue(property)) * scale}px`,
        );
      }
    }
    for (const input of document.querySelectorAll<HTMLElement>('input, textarea')) {
      input.style.fontSize = `${parseFloat(getComputedStyle(input).fontSize) * scale}px`;
    }
  }, factor);
}

/** Relaunches, and saves the screen if `selector` is visible; otherwise the route lacks that state. */
async function captureIfShown(
  { phone, launch, saveScreenshot }: RouteCapture,
  selector: string,
): Promise<void> {
  await phone.launchApp(launch);
  if (await phone.page.locator(selector).filter({ visible: true }).count()) await saveScreenshot();
  await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
}

export const stateCaptures: Record<StateName, (capture: RouteCapture) => Promise<void>> = {
  async dark({ phone, saveScreenshot }) {
    await phone.page.emulateMedia({ colorScheme: 'dark' });
    await phone.waitUntilIdle();
    await saveScreenshot();
    await phone.page.emulateMedia({ colorScheme: 'light' });
  },
  async small({ phone, saveScreenshot }) {
    await phone.page.setViewportSize(SMALL_VIEWPORT);
    await phone.waitUntilIdle();
    await saveScreenshot();
    await phone.page.setViewportSize(PHONE_VIEWPORT);
  },
  async 'large-text'({ phone, saveScreenshot }) {
    await scaleTypeTokens(phone.page, 2);
    await phone.waitUntilIdle();
    await saveScreenshot();
    await scaleTypeTokens(phone.page, 0.5);
  },
  async offline({ phone, saveScreenshot }) {
    await phone.page.context().setOffline(true);
    await phone.waitUntilIdle();
    if (await phone.page.getByText('You’re offline').filter({ visible: true }).count())
      await saveScreenshot();
    await phone.page.context().setOffline(false);
  },
  async spanish({ phone, launch, saveScreenshot }) {
    await phone.launchApp({ ...launch, language: 'es' });
    await saveScreenshot();
  },
  async loading(capture) {
    await interceptContent(capture.phone.page, () => undefined);
    await captureIfShown(capture, '[role=progressbar]');
  },
  async error(capture) {
    // The app retries a 5xx after a delay; this status shows the same message at once.
    await interceptContent(capture.phone.page, (route) =>
      route.fulfill({ status: 409, json: { code: 'internal' } }),
    );
    await captureIfShown(capture, '[aria-label=Retry]');
  },
  async empty(capture) {
    if (UUID_PATTERN.test(capture.launch.path)) return;
    await rewriteContent(capture.phone.page, emptyLists);
    await captureIfShown(capture, '#root');
  },
  async 'long-text'(capture) {
    await rewriteContent(capture.phone.page, lengthenTexts);
    await captureIfShown(capture, '#root');
  },
  async hidden(capture) {
    if (!UUID_PATTERN.test(capture.launch.path.slice(-36))) return;
    await rewriteContent(capture.phone.page, hideRecord);
    await captureIfShown(capture, '#root');
  },
  async 'not-found'({ phone, launch, saveScreenshot }) {
    if (!UUID_PATTERN.test(launch.path)) return;
    await phone.launchApp({ ...launch, path: launch.path.replace(UUID_PATTERN, UNKNOWN_ID) });
    await saveScreenshot();
  },
  async 'signed-out'(capture) {
    if (!capture.launch.account) return;
    await captureIfShown(
      { ...capture, launch: { path: capture.launch.path } },
      '[aria-label="Sign in"]',
    );
  },
};

/** A route with no loading state reads nothing from the server, so it lacks these too. */
export const contentStates: StateName[] = ['error', 'empty', 'long-text'];
