import { pressButtons } from '../interactions';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  { name: 'list', path: '/profile/saved', account: 'member' },
  {
    name: 'no-results',
    path: '/profile/saved',
    account: 'member',
    interact: (page) => pressButtons(page, 'Questions'),
  },
  { name: 'my-posts', path: '/profile/posts', account: 'member' },
  {
    name: 'my-ads',
    path: '/profile/posts',
    account: 'member',
    interact: (page) => pressButtons(page, 'Ads'),
  },
];
