import { listMyPosts, listProviders } from '@/api/generated';

import type { DemoContext } from '../../demo/context';
import { denyLocation, pressButtons } from '../interactions';
import type { Scenario } from '../scenario';

function findProviderPath(name: string, suffix = ''): Scenario['path'] {
  return async ({ accounts }) => {
    const { data } = await listProviders({ client: accounts.member.client });
    return `/providers/${data.items.find((provider) => provider.name.includes(name))?.id}${suffix}`;
  };
}

async function findPendingPath({ accounts }: DemoContext): Promise<string> {
  const { data } = await listMyPosts({
    client: accounts.member.client,
    query: { type: 'provider' },
  });
  return `/providers/${data.items.find((post) => post.status === 'pending')?.id}`;
}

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
  { name: 'detail', path: findProviderPath('Ceibo') },
  {
    name: 'trusted-sheet',
    path: findProviderPath('Ceibo'),
    interact: (page) => pressButtons(page, /^Trusted/),
  },
  {
    name: 'reviews',
    path: findProviderPath('del Plata'),
    account: 'member',
    interact: (page) => page.getByText(/German diploma/).scrollIntoViewIfNeeded(),
  },
  { name: 'no-reviews', path: findProviderPath('Abedul') },
  { name: 'pending', path: findPendingPath, account: 'member' },
  { name: 'approval', path: findPendingPath, account: 'moderator' },
  { name: 'review-form', path: findProviderPath('del Plata', '/review'), account: 'member' },
  {
    name: 'review-errors',
    path: findProviderPath('Ceibo', '/review'),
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
  { name: 'edit', path: findProviderPath('Jacarandá', '/edit'), account: 'member' },
];
