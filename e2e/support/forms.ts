import { screen } from '@testing-library/react-native';

import { fillField, findButton, launchApp, pressControl } from './device';
import { waitForRequests } from './requests';
import { createMember } from './server';

export const NEW_AD_PATH = '/classifieds/new';

/** Types `title` in the Ask form as a new member, waits until it is saved, and returns the member. */
export async function draftQuestion(title: string) {
  const account = await createMember('Ana', { language: 'en' });
  await launchApp({ path: '/questions/new?topic=banks', account });
  await waitForRequests();
  await fillField('Your question', title);
  await screen.findByText('Draft saved');
  return account;
}

/** Fills in the required fields of the open ad form. */
export async function fillAdForm() {
  await fillField('Title', 'Green sofa');
  await pressControl('Furniture', 'radio');
  await fillField('Price', '9.500');
  await fillField('Phone or WhatsApp', '099 123 456');
}

export async function submitAdForm() {
  await pressControl('Publish');
  await findButton('Mark as sold');
}
