import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getChecklistProgress, updateChecklistProgress, updateGuide } from '@/api/generated';

import type { Account } from '../dev/server/accounts';
import { launchApp, pressControl, setAirplaneMode } from './support/app';
import { postGuide } from './support/posts';
import { createMember, createModerator } from './support/server';
import { submitSignIn } from './support/signIn';

let moderator: Account;

beforeEach(async () => {
  moderator = await createModerator('Martín');
});

function findCheckbox(name: string, checked: boolean) {
  return screen.findByRole('checkbox', { name, checked });
}

function waitForServerProgress({ client }: Account, expectedStepIds: string[]) {
  return waitFor(async () => {
    const { data } = await getChecklistProgress({ client });
    expect(new Set(data.completedStepIds)).toEqual(new Set(expectedStepIds));
  });
}

test("a visitor's progress is merged into the account at sign-in", async () => {
  const { steps } = await postGuide(moderator);
  const member = await createMember('Ana');
  await updateChecklistProgress({
    client: member.client,
    body: { completedStepIds: [steps[2].id] },
  });
  await launchApp({ path: '/checklist' });
  await pressControl('Book', 'checkbox');

  await pressControl('Sign in');
  await submitSignIn(member.user.email);

  await waitForServerProgress(member, [steps[0].id, steps[2].id]);
  expect(await screen.findByText('2 of 3 done')).toBeVisible();
});

test('progress survives a reworded and reordered guide', async () => {
  const { id, steps } = await postGuide(moderator);
  await launchApp({ path: `/guides/${id}` });
  await pressControl('Mark as done');

  await updateGuide({
    client: moderator.client,
    path: { id },
    body: { steps: [steps[1], { ...steps[0], title: 'Book online' }] },
  });
  await launchApp({ path: `/guides/${id}` });

  expect(await findCheckbox('Book online', true)).toBeVisible();
  expect(await findCheckbox('Attend', false)).toBeVisible();
});

test('offline changes, a reopened step included, survive a restart and then sync', async () => {
  const { steps } = await postGuide(moderator);
  const member = await createMember('Ana');
  await updateChecklistProgress({
    client: member.client,
    body: { completedStepIds: [steps[0].id] },
  });
  await launchApp({ path: '/checklist', account: member });
  await findCheckbox('Book', true);
  setAirplaneMode(true);
  await pressControl('Book', 'checkbox');
  await pressControl('Attend', 'checkbox');

  await launchApp({ path: '/checklist' });
  await screen.findByText(/You’re offline/);
  setAirplaneMode(false);

  await waitForServerProgress(member, [steps[1].id]);
});

test('rapid changes to one step leave its last state on the server', async () => {
  const { steps } = await postGuide(moderator);
  const member = await createMember('Ana');
  await launchApp({ path: '/checklist', account: member });
  await findCheckbox('Book', false);

  for (const name of ['Book', 'Book', 'Attend']) {
    fireEvent.press(screen.getByRole('checkbox', { name }));
  }

  await waitForServerProgress(member, [steps[1].id]);
});

test("another account on the same phone sees none of a member's progress", async () => {
  await postGuide(moderator);
  await launchApp({ path: '/checklist', account: await createMember('Ana') });
  await pressControl('Book', 'checkbox');

  await launchApp({ path: '/checklist', account: await createMember('Tom') });

  expect(await screen.findByText('0 of 3 done')).toBeVisible();
});

test('a tailoring answer removes a guide and survives a restart', async () => {
  await postGuide(moderator);
  await postGuide(moderator, { title: 'Find a school', audience: 'parents' });
  await launchApp({ path: '/checklist' });
  await screen.findByText('Find a school');
  await pressControl(/^Make it yours/);
  await pressControl('Are children moving with you? No', 'radio');

  await launchApp({ path: '/checklist' });

  expect(await screen.findByText('0 of 3 done')).toBeVisible();
  expect(screen.queryByText('Find a school')).toBeNull();
});
