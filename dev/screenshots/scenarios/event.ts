import { listEvents } from '@/api/generated';

import { denyLocation, pressButtons } from '../interactions';
import type { Scenario } from '../scenario';

function findEventPath(title: string, suffix = ''): Scenario['path'] {
  return async ({ accounts }) => {
    const { data } = await listEvents({ client: accounts.member.client });
    return `/events/${data.items.find((event) => event.title.startsWith(title))?.id}${suffix}`;
  };
}

export const scenarios: Scenario[] = [
  { name: 'list', path: '/events', account: 'member' },
  {
    name: 'location-denied',
    path: '/events',
    account: 'member',
    prepare: denyLocation,
    interact: (page) => pressButtons(page, 'Near me'),
  },
  {
    name: 'going',
    path: '/events',
    account: 'member',
    interact: (page) => pressButtons(page, 'Going'),
  },
  {
    name: 'no-results',
    path: '/events',
    account: 'tom',
    interact: (page) => pressButtons(page, 'Going'),
  },
  {
    name: 'map',
    path: '/events',
    interact: (page) => pressButtons(page, 'Map', 'Residency paperwork evening'),
  },
  { name: 'detail', path: findEventPath('Mate'), account: 'member' },
  { name: 'detail-no-photo', path: findEventPath('Fútbol') },
  { name: 'cancelled', path: findEventPath('Sailing'), account: 'member' },
  {
    name: 'cancel-confirmation',
    path: findEventPath('Newcomer'),
    account: 'member',
    interact: (page) => pressButtons(page, 'More options', 'Cancel event'),
  },
  { name: 'new', path: '/events/new', account: 'member' },
  {
    name: 'form-errors',
    path: '/events/new',
    account: 'member',
    interact: (page) => pressButtons(page, 'Publish event'),
  },
  { name: 'edit', path: findEventPath('Newcomer', '/edit'), account: 'member' },
];
