import type { Page } from 'playwright-core';

import type { Scenario } from '../scenario';

async function submitSearch(page: Page, text: string): Promise<void> {
  await page.getByRole('searchbox').fill(text);
  await page.getByRole('searchbox').press('Enter');
}

export const scenarios: Scenario[] = [
  { name: 'start', path: '/search' },
  {
    name: 'recent',
    path: '/search',
    async interact(page) {
      for (const text of ['garantía de alquiler', 'pediatrician', 'bus card', '']) {
        await submitSearch(page, text);
      }
    },
  },
  { name: 'results', path: '/search', interact: (page) => submitSearch(page, 'ID card') },
  {
    name: 'results-with-photos',
    path: '/search',
    interact: (page) => submitSearch(page, 'pocitos'),
  },
  {
    name: 'section',
    path: '/search',
    async interact(page) {
      await submitSearch(page, 'muebles');
      await page.getByRole('button', { name: 'See all: Buy & sell' }).click();
    },
  },
  {
    name: 'no-results',
    path: '/search',
    interact: (page) => submitSearch(page, 'trombone tuning'),
  },
  {
    name: 'similar-posts',
    path: '/questions/new?title=How do I open a bank account',
    account: 'member',
  },
];
