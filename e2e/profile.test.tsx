import { screen, waitFor, within } from '@testing-library/react-native';

import { getMe } from '@/api/generated';

import { TEST_PASSWORD } from '../dev/server/accounts';
import { sharedFiles } from '../dev/services/fileSharing';
import { fillField, findButton, launchApp, pressControl, setAirplaneMode } from './support/app';
import { waitForMailedCode } from './support/mail';
import { postQuestion } from './support/posts';
import { createMember, createModerator } from './support/server';
import { expectPasswordAccepted, NEW_PASSWORD } from './support/signIn';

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

  await expectPasswordAccepted(account.user.email, NEW_PASSWORD);
});

test('the email is confirmed with the mailed code', async () => {
  await launchApp({ path: '/profile/confirm-email', account: await createMember('Ana') });
  await pressControl('Send code');
  await fillField('8-digit code', await waitForMailedCode());
  await pressControl('Confirm');

  expect(await screen.findByText('Your email is confirmed')).toBeVisible();
});

test('the export is shared as a JSON file', async () => {
  const account = await createMember('Ana');
  const { title } = await postQuestion(account);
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

test('a visitor reads the child safety standards', async () => {
  await launchApp({ path: '/profile' });
  await pressControl('Community rules');

  expect(await screen.findByText('Child safety standards')).toBeVisible();
});

test('the community rules show the contact email of the operator', async () => {
  await launchApp({ path: '/legal/rules' });

  const contactRow = await findButton(/^Contact us/);
  expect(within(contactRow).getByText('hola@rambla.example')).toBeVisible();
});
