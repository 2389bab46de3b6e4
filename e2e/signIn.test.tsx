import { fireEvent, screen } from '@testing-library/react-native';

import { fillField, launchApp, pressControl } from './support/app';
import { waitForMailedCode } from './support/mail';
import { choosePickerOption } from './support/picker';
import { createMember, executeSql } from './support/server';
import { expectPasswordAccepted, NEW_PASSWORD, VISITOR_BUTTON } from './support/signIn';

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
  await fillField('8-digit code', await waitForMailedCode());
  await fillField('New password', NEW_PASSWORD);
  await pressControl('Save password');
  await pressControl('Profile');

  expect(await screen.findByText(user.email)).toBeVisible();
  await expectPasswordAccepted(user.email, NEW_PASSWORD);
});
