import type { Page } from 'playwright-core';

/** Presses the first button with each of these accessible names, in order. */
export async function pressButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await page.getByRole('button', { name, exact: true }).first().click();
  }
}

export function denyLocation(page: Page): Promise<unknown> {
  return page.addInitScript("localStorage.setItem('dev/location', 'denied')");
}
