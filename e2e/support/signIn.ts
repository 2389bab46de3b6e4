import { screen, waitFor } from '@testing-library/react-native';

import { TEST_PASSWORD } from '../../dev/server/accounts';
import { fillField, pressControl } from './device';

/** Completes the open sign-in screen and waits until it has closed. */
export async function submitSignIn(email: string, password = TEST_PASSWORD) {
  await fillField('Password', password);
  await fillField('Email', email);
  await pressControl('Sign in');
  await waitFor(() => expect(screen.queryAllByLabelText('Password').length).toBe(0));
}
