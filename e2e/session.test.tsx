import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getMe } from '@/api/generated';
import { client as appClient } from '@/api/generated/client.gen';

import { standInTokenStore } from '../dev/services/tokenStore';
import { findButton, launchApp, network, pressControl } from './support/app';
import { draftQuestion } from './support/forms';
import { postQuestion } from './support/posts';
import { createMember, executeSql } from './support/server';
import { submitSignIn, VISITOR_BUTTON } from './support/signIn';

async function confirmSignOut() {
  await pressControl('Sign out');
  await screen.findByText('Sign out of Rambla?');
  await pressControl('Sign out');
  await findButton(VISITOR_BUTTON);
}

test('a 401 goes to sign-in and back with the form intact', async () => {
  const account = await draftQuestion('Which bank is the quickest?');
  const submitButton = screen.getByRole('button', { name: 'Post question' });
  await executeSql('DELETE FROM sessions');
  fireEvent.press(submitButton);

  await screen.findByText('Sign in again');
  await submitSignIn(account.user.email);

  expect(await screen.findByLabelText('Your question')).toHaveDisplayValue(
    'Which bank is the quickest?',
  );
});

test('the 403 of a ban shows its message', async () => {
  await draftQuestion('Which bank is the quickest?');
  const submitButton = screen.getByRole('button', { name: 'Post question' });
  await executeSql('UPDATE users SET banned = true');
  fireEvent.press(submitButton);

  expect(await screen.findByText(/You can read and save, but not post/)).toBeVisible();
});

test('a cold start without a connection stays signed in with the cache readable', async () => {
  const account = await createMember('Ana');
  const { title } = await postQuestion(account);
  await launchApp({ path: '/profile/posts', account });
  await waitFor(async () =>
    expect(await AsyncStorage.getItem(`account/${account.user.id}/queries`)).toContain(title),
  );

  network.setConnected(false);
  await launchApp({ path: '/profile' });

  expect(await screen.findByText(/You’re offline/)).toBeVisible();
  expect(screen.getByText(account.user.email)).toBeVisible();
  await pressControl('My posts');
  expect(await screen.findByText(title)).toBeVisible();
});

test('a token that the keychain kept through a reinstall is discarded', async () => {
  await standInTokenStore.saveToken((await createMember('Ana')).token);

  await launchApp({ path: '/profile' });

  expect(screen.getByRole('button', { name: VISITOR_BUTTON })).toBeVisible();
  expect(await standInTokenStore.loadToken()).toBeNull();
});

test('signing out revokes the token', async () => {
  const account = await createMember('Ana');
  await launchApp({ path: '/profile', account });

  await confirmSignOut();

  await waitFor(() =>
    expect(getMe({ client: account.client })).rejects.toMatchObject({ status: 401 }),
  );
});

test('a response that arrives after an account switch is discarded', async () => {
  const [ana, tom] = [await createMember('Ana'), await createMember('Tom')];
  await postQuestion(ana, { title: 'A question by Ana' });
  await postQuestion(tom, { title: 'A question by Tom' });
  await launchApp({ path: '/profile', account: ana });
  let releaseResponse: (() => void) | undefined;
  appClient.getConfig().axios?.interceptors.response.use(async (response) => {
    if (response.config.url?.includes('/me/posts') && !releaseResponse) {
      await new Promise<void>((resolve) => (releaseResponse = resolve));
    }
    return response;
  });
  await pressControl('My posts');
  await waitFor(() => expect(releaseResponse).toBeDefined());
  await pressControl('Back');
  await confirmSignOut();
  await pressControl(VISITOR_BUTTON);
  await submitSignIn(tom.user.email);
  await pressControl('Profile');
  await pressControl('My posts');
  await screen.findByText('A question by Tom');

  await act(async () => releaseResponse?.());

  await expect(screen.findByText('A question by Ana', {}, { timeout: 500 })).rejects.toThrow();
  expect(screen.getByText('A question by Tom')).toBeVisible();
});

test('a draft is not shown to the next account', async () => {
  const tom = await createMember('Tom');
  await draftQuestion('A draft by Ana');
  await pressControl('Close');
  await pressControl('Profile');
  await confirmSignOut();
  await pressControl('Back');
  await pressControl('Q&A', 'tab');
  await pressControl('Ask');
  await submitSignIn(tom.user.email);

  expect(await screen.findByLabelText('Your question')).toHaveDisplayValue('');
});
