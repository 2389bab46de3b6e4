import { buildPathFinder } from '../demoPosts';
import { denyLocation, pressButtons } from '../interactions';
import type { Scenario } from '../scenario';

const findPendingPath = buildPathFinder('providers', 'Huella Viajera');

export const scenarios: Scenario[] = [
  { name: 'list', path: '/providers' },
  {
    name: 'nearest',
    path: '/providers',
    interact: (page) => pressButtons(page, /^Sort by/, 'Nearest'),
  },
  {
    name: 'location-denied',
    path: '/providers',
    prepare: denyLocation,
    interact: (page) => pressButtons(page, /^Sort by/, 'Nearest'),
  },
  {
    name: 'category-sheet',
    path: '/providers',
    interact: (page) => pressButtons(page, 'Category'),
  },
  {
    name: 'no-results',
    path: '/providers',
    interact: (page) => page.getByRole('searchbox').fill('astronaut'),
  },
  {
    name: 'map',
    path: '/providers',
    interact: (page) => pressButtons(page, 'Trusted only', 'Map', 'Ombú Contadores'),
  },
  { name: 'detail', path: buildPathFinder('providers', 'Ceibo') },
  {
    name: 'trusted-sheet',
    path: buildPathFinder('providers', 'Ceibo'),
    interact: (page) => pressButtons(page, /^Trusted/),
  },
  {
    name: 'reviews',
    path: buildPathFinder('providers', 'del Plata'),
    account: 'member',
    interact: (page) => page.getByText(/German diploma/).scrollIntoViewIfNeeded(),
  },
  { name: 'no-reviews', path: buildPathFinder('providers', 'Abedul') },
  { name: 'pending', path: findPendingPath, account: 'member' },
  { name: 'approval', path: findPendingPath, account: 'moderator' },
  {
    name: 'review-form',
    path: buildPathFinder('providers', 'del Plata', '/review'),
    account: 'member',
  },
  {
    name: 'review-errors',
    path: buildPathFinder('providers', 'Ceibo', '/review'),
    account: 'member',
    interact: (page) => pressButtons(page, 'Post review'),
  },
  { name: 'new', path: '/providers/new', account: 'member' },
  {
    name: 'form-errors',
    path: '/providers/new',
    account: 'member',
    interact: (page) => pressButtons(page, 'Send for approval'),
  },
  { name: 'edit', path: buildPathFinder('providers', 'Jacarandá', '/edit'), account: 'member' },
];
