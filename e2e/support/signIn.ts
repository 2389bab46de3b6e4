import { screen, waitFor } from '@testing-library/react-native';

import { signIn } from '@/api/generated';

import { createApiClient, TEST_PASSWORD } from '../../dev/server/accounts';
import { fillField, pressControl } from './device';
import { server } from './server';

export const NEW_PASSWORD = 'mate-amargo';
export const VISITOR_BUTTON = 'Sign in or create an account';

/** Completes the open sign-in screen and waits until it has closed. */
export async function submitSignIn(email: string) {
  await fillField('Password', TEST_PASSWORD);
  await fillField('Email', email);
  await pressControl('Sign in');
  await waitFor(() => expect(screen.queryAllByLabelText('Password').length).toBe(0));
}

export async function expectPasswordAccepted(email: string, password: string) {
  const { data } = await signIn({ client: createApiClient(server.url), body: { email, password } });
  expect(data.user.email).toBe(email);
}
