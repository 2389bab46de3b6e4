import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'city-selector',
    path: '/',
    interact: (page) => page.getByRole('button', { name: 'City: Montevideo' }).click(),
  },
  { name: 'not-found', path: '/no-such-page' },
];
