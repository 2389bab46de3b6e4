import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  { name: 'list', path: '/profile/saved', account: 'member' },
  { name: 'empty', path: '/profile/saved', account: 'banned' },
  { name: 'my-posts', path: '/profile/posts', account: 'member' },
  {
    name: 'my-ads',
    path: '/profile/posts',
    account: 'member',
    interact: (page) => page.getByRole('button', { name: 'Ads', exact: true }).click(),
  },
];
