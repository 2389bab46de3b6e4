import type { Page } from 'playwright-core';

/** Presses the first button with each of these accessible names, in order. */
export async function pressButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await page.getByRole('button', { name, exact: true }).first().click();
  }
}

/** Stores `value` under `key` in `localStorage` before each page load. */
export function presetStorageItem(page: Page, key: string, value: string): Promise<unknown> {
  return page.addInitScript((item) => localStorage.setItem(item.key, item.value), { key, value });
}

export function denyLocation(page: Page): Promise<unknown> {
  return presetStorageItem(page, 'dev/location', 'denied');
}
