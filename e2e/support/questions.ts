import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createAnswer, createQuestion, type QuestionInput } from '@/api/generated';

import type { Account } from '../../dev/server/accounts';
import { launchApp, pressControl } from './app';
import { waitForRequests } from './requests';
import { createMember } from './server';

export const TITLE = 'Can I open a bank account with a passport?';
export const OFFLINE_TOAST = 'You can post again when you’re back online.';

export let asker: Account;
export let resident: Account;

beforeEach(async () => {
  asker = await createMember('Tom');
  resident = await createMember('Lucía', { isResident: true });
});

export async function postQuestion(overrides: Partial<QuestionInput> = {}) {
  const body: QuestionInput = { title: TITLE, topic: 'banks', city: 'montevideo', ...overrides };
  return (await createQuestion({ client: asker.client, body })).data.id;
}

export async function postAnswer(questionId: string, body: string) {
  return (await createAnswer({ client: resident.client, path: { id: questionId }, body: { body } }))
    .data.id;
}

/** Resolves once the thread is subscribed and refetched, so that any later change arrives as an event. */
export async function openThread(questionId: string, account?: Account) {
  await launchApp({ path: `/questions/${questionId}`, account });
  await screen.findByText('Live');
  await waitForRequests();
}

export function waitForTextRemoval(text: string) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

export async function chooseMenuAction(
  label: string,
  scope: Pick<typeof screen, 'findAllByRole'> = screen,
) {
  fireEvent.press((await scope.findAllByRole('button', { name: 'More options' }))[0]);
  await pressControl(label);
}
