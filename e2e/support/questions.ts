import { fireEvent, screen } from '@testing-library/react-native';

import type { Account } from '../../dev/server/accounts';
import { launchApp, pressControl } from './app';
import { waitForRequests } from './requests';
import { createMember } from './server';

export let asker: Account;
export let resident: Account;

beforeEach(async () => {
  asker = await createMember('Tom');
  resident = await createMember('Lucía', { isResident: true });
});

/** Resolves once the thread is subscribed and refetched, so that any later change arrives as an event. */
export async function openThread(questionId: string, account?: Account) {
  await launchApp({ path: `/questions/${questionId}`, account });
  await screen.findByText('Live');
  await waitForRequests();
}

export async function chooseMenuAction(
  label: string,
  scope: Pick<typeof screen, 'findAllByRole'> = screen,
) {
  fireEvent.press((await scope.findAllByRole('button', { name: 'More options' }))[0]);
  await pressControl(label);
}
