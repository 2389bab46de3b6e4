import { pressButtons } from '../interactions';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  { name: 'results', path: '/search?q=proof of address' },
  { name: 'start', path: '/search' },
  {
    name: 'recent',
    path: '/search',
    async interact(page) {
      for (const text of ['garantía de alquiler', 'pediatrician', 'bus card', '']) {
        await page.getByRole('searchbox').fill(text);
        await page.getByRole('searchbox').press('Enter');
      }
    },
  },
  { name: 'results-with-photos', path: '/search?q=muebles' },
  {
    name: 'section',
    path: '/search?q=ID card',
    interact: (page) => pressButtons(page, 'See all: Guides'),
  },
  { name: 'no-results', path: '/search?q=trombone tuning' },
  {
    name: 'similar-posts',
    path: '/questions/new?title=How do I open a bank account',
    account: 'member',
  },
];
