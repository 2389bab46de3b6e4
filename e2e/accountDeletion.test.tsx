import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import type { Account } from '../dev/server/accounts';
import { launchApp, pressControl } from './support/app';
import { draftQuestion } from './support/forms';
import { postAnswer, postQuestion } from './support/posts';
import { createMember, executeSql } from './support/server';

async function createAnsweredThread(answerer: Account) {
  const { id } = await postQuestion(await createMember('Tom'), {
    title: 'Where can I get a bus card?',
  });
  await postAnswer(answerer, id, 'At the terminal.');
  return `/questions/${id}`;
}

async function confirmDeletion() {
  await pressControl('Delete my account');
  await pressControl('Delete for good');
  await screen.findByText('Your account was deleted.');
}

test('acceptance check 11: the question is gone and the answer shows "former member"', async () => {
  const account = await createMember('Ana');
  const ownQuestion = await postQuestion(account);
  const threadPath = await createAnsweredThread(account);
  await launchApp({ path: '/profile', account });

  await pressControl('Delete account');
  await confirmDeletion();

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  await launchApp({ path: `/questions/${ownQuestion.id}` });
  expect(await screen.findByText('This isn’t here anymore')).toBeVisible();
  await launchApp({ path: threadPath });
  expect(await screen.findByText('At the terminal.')).toBeVisible();
  expect(screen.getByText(/Former member/)).toBeVisible();
});

test('answers are erased on request', async () => {
  const account = await createMember('Ana');
  await createAnsweredThread(account);
  await launchApp({ path: '/profile/delete', account });

  fireEvent(await screen.findByLabelText('Erase my answers too'), 'valueChange', true);
  await confirmDeletion();

  expect(await executeSql('SELECT id FROM answers')).toEqual([]);
});

test('nothing of the account stays in the storage of the device', async () => {
  const account = await draftQuestion('A draft by Ana');
  await launchApp({ path: '/profile/delete' });

  await confirmDeletion();

  const storage = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  for (const value of [account.user.id, account.user.email, account.token, 'A draft by Ana']) {
    expect(storage).not.toContain(value);
  }
});
