import { screen, waitFor } from '@testing-library/react-native';

import { applyModerationAction, listSavedIds, savePost } from '@/api/generated';

import type { Account } from '../dev/server/accounts';
import { findButton, launchApp, pressControl } from './support/app';
import { postAd, postAnswer, postQuestion } from './support/posts';
import { createMember, createModerator, executeSql } from './support/server';

let seller: Account;

beforeEach(async () => {
  seller = await createMember('Sofía');
});

test('a saved ad is listed in Saved', async () => {
  const { id } = await postAd(seller);
  const buyer = await createMember('Tom');
  await launchApp({ path: `/classifieds/${id}`, account: buyer });

  await pressControl('Save');

  await waitFor(async () =>
    expect((await listSavedIds({ client: buyer.client })).data.ids).toEqual([id]),
  );
  await launchApp({ path: '/profile/saved' });
  expect(await findButton(/^Green sofa/)).toBeVisible();
});

test('unsaving removes the row from Saved', async () => {
  await savePost({ client: seller.client, path: { id: (await postAd(seller)).id } });
  await launchApp({ path: '/profile/saved', account: seller });

  await pressControl('Remove from saved');

  expect(await screen.findByText('Nothing saved yet')).toBeVisible();
});

test('a refused save is undone and explained', async () => {
  await launchApp({ path: `/classifieds/${(await postAd(seller)).id}`, account: seller });
  await findButton('Save');
  await executeSql(`DELETE FROM posts WHERE type = 'classified'`);

  await pressControl('Save');

  await screen.findByText('This isn’t available anymore.');
  expect(await findButton('Save')).toBeVisible();
});

test('My posts says that the question of an answer is gone once it is hidden', async () => {
  const question = await postQuestion(await createMember('Tom'));
  await postAnswer(seller, question.id, 'Try BROU.');
  const { client } = await createModerator('Martín');
  await applyModerationAction({ client, body: { action: 'hide', targetId: question.id } });
  await launchApp({ path: '/profile/posts', account: seller });

  await pressControl('Answers');

  expect(await findButton(/^This isn’t here anymore, Answer, Try BROU/)).toBeVisible();
});
