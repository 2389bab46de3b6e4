import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import type { Account } from '../dev/server/accounts';
import { fillField, findButton, launchApp, pressControl, setAirplaneMode } from './support/app';
import { postNewsItem } from './support/posts';
import { createMember, createModerator } from './support/server';

let moderator: Account;

beforeEach(async () => {
  moderator = await createModerator('Martín');
});

test('a moderator publishes an item with an image, which a visitor reads in their language', async () => {
  await launchApp({ path: '/news/new', account: moderator });
  await pressControl('Spanish', 'radio');
  await fillField('Headline', 'Abren las playas');
  await fillField('Story', 'Vuelven los guardavidas.');
  fireEvent(screen.getByLabelText('Add an English version'), 'valueChange', true);
  await fillField('Headline in English', 'Beaches open');
  await fillField('Story in English', 'The lifeguards are back.');
  await pressControl('Gallery');
  await findButton(/^Photo 1/);
  await pressControl('Publish');
  await screen.findByRole('heading', { name: 'Beaches open' });

  await AsyncStorage.clear();
  await launchApp();
  await pressControl(/^Beaches open/);

  expect(await screen.findByText('The lifeguards are back.')).toBeVisible();
  expect(screen.getByTestId('photo-full')).toBeVisible();
});

test('the preview shows the unsaved text', async () => {
  await launchApp({ path: '/news/new', account: moderator });
  await fillField('Headline', 'Beaches open');

  await pressControl('Preview');

  expect(await screen.findByRole('heading', { name: 'Beaches open' })).toBeVisible();
});

test('a listed item opens offline', async () => {
  await postNewsItem(moderator, { headline: 'Beaches open' });
  await launchApp({ path: '/news' });
  await screen.findByText('Beaches open');
  setAirplaneMode(true);

  await pressControl(/^Beaches open/);

  expect(await screen.findByRole('heading', { name: 'Beaches open' })).toBeVisible();
});

test('a member cannot open the editor', async () => {
  await launchApp({ path: '/news/new', account: await createMember('Ana') });

  expect(await screen.findByText('For moderators only')).toBeVisible();
});
