import { buildPathFinder } from '../demoPosts';
import { denyLocation, pressButtons } from '../interactions';
import type { Scenario } from '../scenario';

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
  { name: 'detail', path: buildPathFinder('events', 'Mate'), account: 'member' },
  { name: 'detail-no-photo', path: buildPathFinder('events', 'Fútbol') },
  { name: 'cancelled', path: buildPathFinder('events', 'Sailing'), account: 'member' },
  {
    name: 'cancel-confirmation',
    path: buildPathFinder('events', 'Newcomer'),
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
  { name: 'edit', path: buildPathFinder('events', 'Newcomer', '/edit'), account: 'member' },
];
