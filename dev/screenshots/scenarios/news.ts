import { listNews } from '@/api/generated';

import type { DemoContext } from '../../demo/context';
import { pressButtons } from '../interactions';
import type { Scenario } from '../scenario';

async function findNewsPath({ accounts }: DemoContext): Promise<string> {
  const { data } = await listNews({ client: accounts.member.client });
  return `/news/${data.items[0]?.id}`;
}

const editScenario: Scenario = {
  name: 'edit',
  path: async (context) => `${await findNewsPath(context)}/edit`,
  account: 'moderator',
};

export const scenarios: Scenario[] = [
  { name: 'list', path: '/news' },
  { name: 'detail', path: findNewsPath },
  { name: 'new', path: '/news/new', account: 'moderator' },
  {
    name: 'form-errors',
    path: '/news/new',
    account: 'moderator',
    interact: (page) => pressButtons(page, 'Publish'),
  },
  editScenario,
  {
    ...editScenario,
    name: 'preview',
    interact: (page) => page.getByRole('button', { name: 'Preview' }).click(),
  },
];
