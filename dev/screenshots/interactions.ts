import type { Page } from 'playwright-core';

/** Presses the buttons with these accessible names, in order. */
export async function pressButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await page.getByRole('button', { name, exact: true }).click();
  }
}
