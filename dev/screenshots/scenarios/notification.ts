import { pressButtons } from '../interactions';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  { name: 'inbox', path: '/notifications', account: 'member' },
  { name: 'settings', path: '/profile/notifications', account: 'member' },
  {
    name: 'settings-resident',
    path: '/profile/notifications',
    account: 'resident',
    interact: (page) => page.getByText('With none selected').scrollIntoViewIfNeeded(),
  },
  { name: 'alerts', path: '/profile/alerts', account: 'member' },
  {
    name: 'alert-created',
    path: '/listings',
    account: 'tom',
    interact: (page) => pressButtons(page, 'Alert me'),
  },
];
