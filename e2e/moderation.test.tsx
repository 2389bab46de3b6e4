import { fireEvent, screen } from '@testing-library/react-native';

import { createReport, getClassified, getMe, listClassifieds } from '@/api/generated';

import { launchApp, pressControl } from './support/app';
import { postAd } from './support/posts';
import { createMember, createModerator } from './support/server';
import { waitForTextRemoval } from './support/texts';

async function createReportedAd(reportCount: number) {
  const owner = await createMember('Rocco');
  const ad = await postAd(owner, { title: 'Phone at half price' });
  for (let index = 0; index < reportCount; index++) {
    const { client } = await createMember(`Reporter ${index}`);
    await createReport({
      client,
      body: { targetType: 'classified', targetId: ad.id, reason: 'scam' },
    });
  }
  return { owner, ad };
}

test('acceptance check 9: a fifth report hides the ad from others and labels it for its owner', async () => {
  const { owner, ad } = await createReportedAd(4);
  await launchApp({ path: '/classifieds', account: await createMember('Ana') });
  await pressControl(/Phone at half price/);

  await pressControl('More options');
  await pressControl('Report this post');
  await pressControl('Scam', 'radio');
  await pressControl('Send report');
  await screen.findByText('This isn’t here anymore');
  await pressControl('Back');

  await waitForTextRemoval('Phone at half price');
  await launchApp({ path: `/classifieds/${ad.id}`, account: owner });
  expect(await screen.findByText(/^Hidden\..*Reason: Scam$/)).toBeOnTheScreen();
  expect(screen.getByText('Phone at half price')).toBeOnTheScreen();
});

test('a moderator restores an auto-hidden ad from the queue', async () => {
  const { owner } = await createReportedAd(5);
  await launchApp({ path: '/moderation', account: await createModerator('Martín') });
  await screen.findByText('Auto-hidden');

  await pressControl('Restore');
  await screen.findByText('Restore this post');
  await pressControl('Restore');

  expect(await screen.findByText('All clear')).toBeOnTheScreen();
  expect((await listClassifieds({ client: owner.client })).data.items).toHaveLength(1);
});

test('a moderator bans a member and hides their posts from a detail screen', async () => {
  const { owner, ad } = await createReportedAd(0);
  await launchApp({ path: `/classifieds/${ad.id}`, account: await createModerator('Martín') });

  await pressControl('More options');
  await pressControl('Ban this member');
  await pressControl('Spam', 'radio');
  fireEvent(screen.getByLabelText('Also hide all their posts'), 'valueChange', true);
  await pressControl('Ban');
  await screen.findByText('The member is banned.');

  expect((await getMe({ client: owner.client })).data.banned).toBe(true);
  expect(
    (await getClassified({ client: owner.client, path: { id: ad.id } })).data.hiddenReason,
  ).toBe('spam');
});

test('blocking a member removes their ad until the block is undone', async () => {
  await createReportedAd(0);
  await launchApp({ path: '/classifieds', account: await createMember('Ana') });
  await pressControl(/Phone at half price/);

  await pressControl('More options');
  await pressControl('Block Rocco');
  await pressControl('Block');
  await screen.findByText('You blocked Rocco.');
  await waitForTextRemoval('Phone at half price');

  await pressControl('Profile');
  await pressControl(/Blocked members/);
  await pressControl('Unblock');
  await screen.findByText('You haven’t blocked anyone');
  await pressControl('Back');
  await pressControl('Back');
  expect(await screen.findByText('Phone at half price')).toBeOnTheScreen();
});
