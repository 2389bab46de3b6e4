import { applyModerationAction, createAnswer, createQuestion, listAnswers } from '@/api/generated';

import type { DemoContext } from '../../demo/context';
import { buildPathFinder, findPostId } from '../demoPosts';
import { pressButtons } from '../interactions';
import type { Scenario } from '../scenario';

/** Creates a thread outside the default city, so that the other scenarios' lists do not show it. */
async function createLongestThread({ accounts }: DemoContext): Promise<string> {
  const repeatText = (length: number): string =>
    'Apostille, translation and residency paperwork. '.repeat(70).slice(0, length);
  const { data } = await createQuestion({
    client: accounts.tom.client,
    body: { title: repeatText(150), topic: 'neighborhoods', city: 'other' },
  });
  await createAnswer({
    client: accounts.camila.client,
    path: { id: data.id },
    body: { body: `${'W'.repeat(99)} ${repeatText(2900)}` },
  });
  return data.id;
}

export const scenarios: Scenario[] = [
  { name: 'list', path: '/questions', account: 'member' },
  { name: 'list-status', path: '/questions', interact: (page) => pressButtons(page, 'Status') },
  {
    name: 'list-no-results',
    path: '/questions',
    async interact(page) {
      await page.getByRole('searchbox').fill('xylophone');
      await page.getByText('No results').waitFor();
    },
  },
  { name: 'thread', path: buildPathFinder('questions', 'bank account'), account: 'member' },
  { name: 'thread-asker', path: buildPathFinder('questions', 'guarantor'), account: 'member' },
  { name: 'thread-empty-signed-out', path: buildPathFinder('questions', 'pediatricians') },
  {
    name: 'thread-composing',
    path: buildPathFinder('questions', 'Malvín'),
    account: 'resident',
    interact: (page) =>
      page
        .getByLabel('Your answer')
        .fill(
          'We raised two kids in Malvín. Walk the block at night before you sign, and ask which way the windows face.',
        ),
  },
  { name: 'thread-closed', path: buildPathFinder('questions', 'heat a flat'), account: 'member' },
  { name: 'thread-banned', path: buildPathFinder('questions', 'inscribir'), account: 'banned' },
  {
    name: 'thread-longest',
    path: async (context) => `/questions/${await createLongestThread(context)}`,
    account: 'tom',
  },
  {
    name: 'thread-hidden',
    account: 'tom',
    async path(context) {
      const targetId = await createLongestThread(context);
      await applyModerationAction({
        client: context.accounts.moderator.client,
        body: { action: 'hide', targetId, reason: 'spam' },
      });
      return `/questions/${targetId}`;
    },
  },
  {
    name: 'thread-delete',
    path: buildPathFinder('questions', 'bank account'),
    account: 'tom',
    interact: (page) => pressButtons(page, 'More options', 'Delete'),
  },
  { name: 'ask', path: '/questions/new', account: 'member' },
  {
    name: 'ask-similar',
    path: '/questions/new?topic=banks&title=Opening a bank account with a passport',
    account: 'member',
  },
  {
    name: 'ask-errors',
    path: '/questions/new?title=Help',
    account: 'member',
    interact: (page) => pressButtons(page, 'Post question'),
  },
  { name: 'edit', path: buildPathFinder('questions', 'guarantor', '/edit'), account: 'member' },
  {
    name: 'edit-not-author',
    path: buildPathFinder('questions', 'guarantor', '/edit'),
    account: 'resident',
  },
  {
    name: 'edit-answer',
    account: 'resident',
    async path(context) {
      const path = { id: await findPostId(context, 'questions', 'bank account') };
      const { data } = await listAnswers({ client: context.accounts.resident.client, path });
      return `/answers/${data.items[0]?.id}/edit`;
    },
  },
];
