import { pressButtons } from '../interactions';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'city-selector',
    path: '/',
    interact: (page) => pressButtons(page, 'City: Montevideo'),
  },
  {
    name: 'narrow-header',
    path: '/',
    account: 'member',
    prepare: (page) => page.setViewportSize({ width: 320, height: 569 }),
    interact: (page) => pressButtons(page, 'City: Montevideo', 'Punta del Este'),
  },
  { name: 'not-found', path: '/no-such-page' },
];
