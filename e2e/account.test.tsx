import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { createAnswer, createQuestion, getMe, signIn } from '@/api/generated';
import { client as appClient } from '@/api/generated/client.gen';
import { queryClient } from '@/api/queryClient';

import { type Account, createApiClient, TEST_PASSWORD } from '../dev/server/accounts';
import { sharedFiles } from '../dev/services/fileSharing';
import { standInTokenStore } from '../dev/services/tokenStore';
import { fillField, launchApp, network, pressControl, setAirplaneMode } from './support/app';
import { choosePickerOption } from './support/picker';
import { createMember, createModerator, executeSql, server, serverLog } from './support/server';
import { submitSignIn } from './support/signIn';

const NEW_PASSWORD = 'mate-amargo';
const VISITOR_BUTTON = 'Sign in or create an account';

async function askQuestion({ client }: Account, title = 'Which bank is the quickest?') {
  const body = { title, topic: 'banks', city: 'montevideo' } as const;
  return (await createQuestion({ client, body })).data;
}

async function createAnsweredThread(answerer: Account) {
  const { id } = await askQuestion(await createMember('Tom'), 'Where can I get a bus card?');
  await createAnswer({ client: answerer.client, path: { id }, body: { body: 'At the terminal.' } });
  return `/questions/${id}`;
}

/** Fills in the Ask form as a new member, once the requests of the launch have finished. */
async function writeQuestion(title: string) {
  const account = await createMember('Ana', { language: 'en' });
  await launchApp({ path: '/questions/new?topic=banks', account });
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await fillField('Your question', title);
  await screen.findByText('Draft saved');
  return account;
}

function receiveCode() {
  return waitFor(() => {
    const code = /mail to=.* body=.* (\d{8}) /.exec(serverLog.join('\n'))?.[1];
    if (!code) throw new Error('serverLog has no mailed code');
    return code;
  });
}

async function expectPassword(email: string, password: string) {
  const { data } = await signIn({ client: createApiClient(server.url), body: { email, password } });
  expect(data.user.email).toBe(email);
}

async function confirmSignOut() {
  await pressControl('Sign out');
  await screen.findByText('Sign out of Rambla?');
  await pressControl('Sign out');
  await screen.findByRole('button', { name: VISITOR_BUTTON });
}

async function confirmDeletion() {
  await pressControl('Delete my account');
  await pressControl('Delete for good');
  await screen.findByText('Your account was deleted.');
}

describe('signing in', () => {
  test('a new user signs up, sets up a profile and lands on Home in their city', async () => {
    await launchApp({ path: '/profile' });
    await pressControl(VISITOR_BUTTON);
    await pressControl('Create an account');
    await screen.findByText('Create your account');
    await fillField('Email', ' Lena@Example.com ');
    await fillField('Password', NEW_PASSWORD);
    await pressControl('Create account');
    await fillField('Display name', 'Lena');
    await pressControl('Punta del Este', 'radio');
    await choosePickerOption('Arrival month', '03');
    await choosePickerOption('Arrival year', '2024');
    fireEvent(await screen.findByLabelText('I already live here'), 'valueChange', true);
    await pressControl('Continue');

    expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeVisible();
    expect(screen.getByRole('button', { name: 'City: Punta del Este' })).toBeVisible();
    expect(await executeSql('SELECT * FROM users')).toMatchObject([
      {
        email: 'lena@example.com',
        display_name: 'Lena',
        home_city: 'punta_del_este',
        arrival_month: '2024-03',
        is_resident: true,
      },
    ]);
  });

  test('a first Google sign-in returns to the action after profile setup', async () => {
    await launchApp({ path: '/questions' });
    await pressControl('Ask');
    await pressControl('Continue with Google');
    await fillField('Display name', 'Lena');
    await pressControl('Continue');

    expect(await screen.findByLabelText('Your question')).toBeVisible();
  });

  test('a build with no Google client ID has no Google button', async () => {
    await launchApp({ path: '/sign-in', services: { googleSignIn: null } });

    await screen.findByLabelText('Password');

    expect(screen.queryByText('Continue with Google')).not.toBeOnTheScreen();
  });

  test('a wrong password shows its message and keeps the email', async () => {
    const { user } = await createMember('Ana');
    await launchApp({ path: '/sign-in' });
    await fillField('Email', user.email);
    await fillField('Password', 'a-guess');
    await pressControl('Sign in');

    expect(await screen.findByText('That email and password don’t match.')).toBeVisible();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(user.email);
  });

  test('a forgotten password is replaced with the mailed code', async () => {
    const { user } = await createMember('Ana');
    await launchApp({ path: '/sign-in' });
    await fillField('Email', user.email);
    await pressControl('Forgot password?');
    await pressControl('Send code');
    await fillField('8-digit code', await receiveCode());
    await fillField('New password', NEW_PASSWORD);
    await pressControl('Save password');
    await pressControl('Profile');

    expect(await screen.findByText(user.email)).toBeVisible();
    await expectPassword(user.email, NEW_PASSWORD);
  });
});

describe('the session', () => {
  test('a 401 goes to sign-in and back with the form intact', async () => {
    const account = await writeQuestion('Which bank is the quickest?');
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
    await writeQuestion('Which bank is the quickest?');
    const submitButton = screen.getByRole('button', { name: 'Post question' });
    await executeSql('UPDATE users SET banned = true');
    fireEvent.press(submitButton);

    expect(await screen.findByText(/You can read and save, but not post/)).toBeVisible();
  });

  test('a cold start without a connection stays signed in with the cache readable', async () => {
    const account = await createMember('Ana');
    const { title } = await askQuestion(account);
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
    await askQuestion(ana, 'A question by Ana');
    await askQuestion(tom, 'A question by Tom');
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
    await writeQuestion('A draft by Ana');
    await pressControl('Close');
    await pressControl('Profile');
    await confirmSignOut();
    await pressControl('Back');
    await pressControl('Q&A', 'tab');
    await pressControl('Ask');
    await submitSignIn(tom.user.email);

    expect(await screen.findByLabelText('Your question')).toHaveDisplayValue('');
  });
});

describe('the profile', () => {
  test('an edit is saved and shown', async () => {
    const account = await createMember('Ana');
    await launchApp({ path: '/profile', account });
    await pressControl('Edit profile');
    await fillField('Display name', 'Ana María');
    await fillField('Phone', '099 123 456');
    await pressControl('Save changes');

    expect(await screen.findByRole('heading', { name: 'Ana María' })).toBeVisible();
    expect((await getMe({ client: account.client })).data.phone).toBe('+59899123456');
  });

  test('a language chosen offline applies at once and is saved to the account later', async () => {
    const account = await createMember('Ana', { language: 'en' });
    await launchApp({ path: '/profile', account });
    setAirplaneMode(true);
    await pressControl(/^Language/);
    await pressControl('Español');
    expect(await screen.findByText('Editar perfil')).toBeVisible();

    setAirplaneMode(false);

    await waitFor(async () =>
      expect((await getMe({ client: account.client })).data.language).toBe('es'),
    );
  });

  test('the password is changed', async () => {
    const account = await createMember('Ana');
    await launchApp({ path: '/profile/password', account });
    await fillField('Current password', TEST_PASSWORD);
    await fillField('New password', NEW_PASSWORD);
    await pressControl('Save password');
    await screen.findByText(/Password saved/);

    await expectPassword(account.user.email, NEW_PASSWORD);
  });

  test('the email is confirmed with the mailed code', async () => {
    await launchApp({ path: '/profile/confirm-email', account: await createMember('Ana') });
    await pressControl('Send code');
    await fillField('8-digit code', await receiveCode());
    await pressControl('Confirm');

    expect(await screen.findByText('Your email is confirmed')).toBeVisible();
  });

  test('the export is shared as a JSON file', async () => {
    const account = await createMember('Ana');
    const { title } = await askQuestion(account);
    await launchApp({ path: '/profile', account });
    await pressControl(/^Export my data/);

    await waitFor(() => expect(sharedFiles).toHaveLength(1));
    expect(JSON.parse(sharedFiles[0].content)).toMatchObject({
      user: { email: account.user.email },
      records: { question: [{ title }] },
    });
  });

  test('only a moderator has the moderation row', async () => {
    await launchApp({ path: '/profile', account: await createModerator('Martín') });
    expect(screen.getByRole('button', { name: 'Moderation' })).toBeVisible();

    await launchApp({ path: '/profile', account: await createMember('Ana') });
    expect(screen.queryByRole('button', { name: 'Moderation' })).not.toBeOnTheScreen();
  });

  test('a visitor reads the child safety standards and the contact', async () => {
    await launchApp({ path: '/profile' });
    await pressControl('Community rules');

    expect(await screen.findByText('Child safety standards')).toBeVisible();
    const contactRow = await screen.findByRole('button', { name: /^Contact us/ });
    expect(within(contactRow).getByText('hola@rambla.example')).toBeVisible();
  });
});

describe('account deletion', () => {
  test('acceptance check 11: the question is gone and the answer shows "former member"', async () => {
    const account = await createMember('Ana');
    const ownQuestion = await askQuestion(account);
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
    const account = await writeQuestion('A draft by Ana');
    await launchApp({ path: '/profile/delete' });

    await confirmDeletion();

    const storage = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    for (const value of [account.user.id, account.user.email, account.token, 'A draft by Ana']) {
      expect(storage).not.toContain(value);
    }
  });
});
