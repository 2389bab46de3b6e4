import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  { name: 'list', path: '/glossary' },
  {
    name: 'no-results',
    path: '/glossary',
    interact: (page) => page.getByRole('searchbox').fill('championes'),
  },
  { name: 'emergency', path: '/emergency' },
];
