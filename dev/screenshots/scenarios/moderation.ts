import type { Page } from 'playwright-core';

import { listQuestions } from '@/api/generated';

import type { DemoContext } from '../../demo/context';
import type { Scenario } from '../scenario';

async function findReportedQuestionPath({ accounts }: DemoContext): Promise<string> {
  const { data } = await listQuestions({
    client: accounts.member.client,
    query: { q: 'residencia sin esperar', city: 'other' },
  });
  return `/questions/${data.items[0]?.id}`;
}

function pressButtons(...names: string[]): (page: Page) => Promise<void> {
  return async (page) => {
    for (const name of names) await page.getByRole('button', { name, exact: true }).first().click();
  };
}

const queue = { path: '/moderation', account: 'moderator' } as const;

export const scenarios: Scenario[] = [
  { name: 'queue', ...queue },
  { name: 'pending', ...queue, interact: pressButtons('New services') },
  { name: 'banned', ...queue, interact: pressButtons('Banned') },
  { name: 'log', ...queue, interact: pressButtons('Log') },
  { name: 'ban-sheet', ...queue, interact: pressButtons('Ban') },
  {
    name: 'post-menu',
    path: findReportedQuestionPath,
    account: 'moderator',
    interact: pressButtons('More options'),
  },
  {
    name: 'report-errors',
    path: findReportedQuestionPath,
    account: 'member',
    interact: pressButtons('More options', 'Report this post', 'Send report'),
  },
  { name: 'blocked', path: '/profile/blocked', account: 'member' },
  { name: 'hidden', ...queue, interact: pressButtons('Hidden') },
  { name: 'not-moderator', path: '/moderation', account: 'member' },
];
