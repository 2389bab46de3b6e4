import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import {
  createGuide,
  createQuestion,
  getChecklistProgress,
  getGuide,
  type GuideInput,
  listGuides,
  updateChecklistProgress,
  updateGuide,
} from '@/api/generated';

import type { Account } from '../dev/server/accounts';
import { fillField, launchApp, pressControl, setAirplaneMode } from './support/app';
import { choosePickerOption } from './support/picker';
import { createMember, createModerator, executeSql } from './support/server';
import { submitSignIn } from './support/signIn';
import { waitUntilStored } from './support/storage';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => undefined) }));

let moderator: Account;

beforeEach(async () => {
  moderator = await createModerator('Martín');
});

async function publishGuide(overrides: Partial<GuideInput> = {}) {
  const body: GuideInput = {
    topic: 'cedula',
    language: 'en',
    phase: 'first_month',
    title: 'Get your card',
    steps: [
      { title: 'Book', body: 'Choose a DNIC office.', agency: 'DNIC', website: 'gub.uy/tramites' },
      { title: 'Attend', body: 'Bring your passport.' },
      { title: 'Collect', body: 'Return with the receipt.' },
    ],
    ...overrides,
  };
  return (await createGuide({ client: moderator.client, body })).data;
}

function findCheckbox(name: string, checked: boolean) {
  return screen.findByRole('checkbox', { name, checked });
}

function waitForServerProgress({ client }: Account, expectedStepIds: string[]) {
  return waitFor(async () => {
    const { data } = await getChecklistProgress({ client });
    expect(new Set(data.completedStepIds)).toEqual(new Set(expectedStepIds));
  });
}

describe('reading', () => {
  test('a guide that was never opened reads offline after one online launch', async () => {
    await publishGuide();
    await launchApp({ path: '/events' });
    await waitUntilStored('Return with the receipt.');
    setAirplaneMode(true);

    await launchApp({ path: '/guides' });
    await pressControl(/^Get your card/);
    await pressControl('Read all steps');

    expect(await screen.findByText(/You’re offline/)).toBeVisible();
    expect(screen.getByText('Return with the receipt.')).toBeVisible();
  });

  test('a reader gets their language, or the other one with a label', async () => {
    const step = { title: 'Agendate', body: 'En línea.' };
    await publishGuide({ language: 'es', title: 'Abrí una cuenta', steps: [step] });
    await publishGuide({
      language: 'es',
      title: 'Sacá tu cédula',
      translation: { title: 'Get your card' },
      steps: [{ ...step, translation: { title: 'Book', body: 'Online.' } }],
    });

    await launchApp({ path: '/guides' });

    expect(await screen.findByRole('button', { name: /^Abrí una cuenta/ })).toHaveTextContent(
      /In Spanish/,
    );
    expect(screen.getByRole('button', { name: /^Get your card/ })).not.toHaveTextContent(
      /In Spanish/,
    );
  });

  test('a tap on a local term explains it', async () => {
    await launchApp({ path: `/guides/${(await publishGuide()).id}` });

    fireEvent.press((await screen.findAllByRole('link', { name: 'DNIC' }))[0]);

    expect(await screen.findByText(/the office that issues the cédula/)).toBeVisible();
  });

  test('a step links to its official page', async () => {
    await launchApp({ path: `/guides/${(await publishGuide()).id}` });

    await pressControl('Official page on gub.uy, DNIC', 'link');

    expect(openBrowserAsync).toHaveBeenCalledWith('https://gub.uy/tramites');
  });

  test('"Ask about this" opens Ask with the topic filled in', async () => {
    await launchApp({
      path: `/guides/${(await publishGuide()).id}`,
      account: await createMember('Ana'),
    });

    await pressControl('Ask about this');

    expect(await screen.findByLabelText('Topic: Cédula')).toBeVisible();
  });
});

describe('checklist', () => {
  test("a visitor's progress is merged into the account at sign-in", async () => {
    const { steps } = await publishGuide();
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
    const { id, steps } = await publishGuide();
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
    const { steps } = await publishGuide();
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
    const { steps } = await publishGuide();
    const member = await createMember('Ana');
    await launchApp({ path: '/checklist', account: member });
    await findCheckbox('Book', false);

    for (const name of ['Book', 'Book', 'Attend']) {
      fireEvent.press(screen.getByRole('checkbox', { name }));
    }

    await waitForServerProgress(member, [steps[1].id]);
  });

  test("another account on the same phone sees none of a member's progress", async () => {
    await publishGuide();
    await launchApp({ path: '/checklist', account: await createMember('Ana') });
    await pressControl('Book', 'checkbox');

    await launchApp({ path: '/checklist', account: await createMember('Tom') });

    expect(await screen.findByText('0 of 3 done')).toBeVisible();
  });

  test('a tailoring answer removes a guide and survives a restart', async () => {
    await publishGuide();
    await publishGuide({ title: 'Find a school', audience: 'parents' });
    await launchApp({ path: '/checklist' });
    await screen.findByText('Find a school');
    await pressControl(/^Make it yours/);
    await pressControl('Are children moving with you? No', 'radio');

    await launchApp({ path: '/checklist' });

    expect(await screen.findByText('0 of 3 done')).toBeVisible();
    expect(screen.queryByText('Find a school')).toBeNull();
  });
});

describe('editor', () => {
  test('a moderator publishes a guide that a visitor then reads', async () => {
    const title = 'How long did your card take?';
    await createQuestion({
      client: moderator.client,
      body: { title, topic: 'cedula', city: 'other' },
    });
    await launchApp({ path: '/guides/new', account: moderator });
    await fillField('Title', 'Renew your card');
    await choosePickerOption('Topic', 'cedula');
    await fillField('Step title', 'Book');
    await fillField('Instructions', 'Choose an office.');
    await pressControl('Link a question');
    await pressControl(title);
    await pressControl('Publish');
    await screen.findByText(/^Last reviewed/);

    await AsyncStorage.clear();
    await launchApp({ path: '/guides' });
    await pressControl(/^Renew your card/);

    expect(await screen.findByText('Choose an office.')).toBeVisible();
    expect(screen.getByText(title)).toBeVisible();
  });

  test('moving, removing and adding steps keeps the IDs of the others', async () => {
    const { id, steps } = await publishGuide();
    await launchApp({ path: `/guides/${id}/edit`, account: moderator });

    await pressControl('Move step 3 up');
    await pressControl('Step 1: Book');
    await pressControl('Remove step 1');
    await pressControl('Remove');
    await pressControl('Step 2: Attend');
    await fillField('Step title', 'Attend in person');
    await pressControl('Step 2: Attend in person');
    await pressControl('Add a step');
    await fillField('Step title', 'Renew');
    await fillField('Instructions', 'After two years.');
    await pressControl('Save changes');
    await screen.findByText('The guide is published.');

    expect((await getGuide({ client: moderator.client, path: { id } })).data.steps).toEqual([
      steps[2],
      { ...steps[1], title: 'Attend in person' },
      expect.objectContaining({ title: 'Renew' }),
    ]);
  });

  test('an error in a collapsed step is shown under its field', async () => {
    await launchApp({ path: `/guides/${(await publishGuide()).id}/edit`, account: moderator });
    await pressControl('Step 2: Attend');
    await fillField('Instructions', '');
    await pressControl('Step 2: Attend');

    await pressControl('Save changes');

    expect(await screen.findByText('Check the marked fields.')).toBeVisible();
    expect(screen.getByText('This is required.')).toBeVisible();
  });

  test('a reordering is kept in the draft across a restart', async () => {
    const path = `/guides/${(await publishGuide()).id}/edit`;
    await launchApp({ path, account: moderator });
    await pressControl('Move step 1 down');

    await launchApp({ path });

    expect(await screen.findByRole('button', { name: 'Step 1: Attend' })).toBeVisible();
  });

  test('a moderator publishes a starter guide from the drafts', async () => {
    await launchApp({ path: '/guides', account: moderator });

    await pressControl(/^Open a bank account/);
    await pressControl('Publish');
    await screen.findByText(/^Last reviewed/);

    const { data } = await listGuides({ client: moderator.client });
    expect(data.items.map((guide) => guide.title)).toEqual(['Open a bank account']);
  });

  test('marking a guide as reviewed updates its date', async () => {
    const { id } = await publishGuide();
    await executeSql("UPDATE guides SET last_reviewed_at = '2020-06-15'");
    await launchApp({ path: `/guides/${id}`, account: moderator });
    await screen.findByText(/^Last reviewed .* 2020$/);

    await pressControl('More options');
    await pressControl('Mark as reviewed');

    expect(await screen.findByText(/^Last reviewed (?!.*2020$)/)).toBeVisible();
  });

  test("a member gets 403 from the editor's routes and cannot open it", async () => {
    const { id } = await publishGuide();
    const member = await createMember('Ana');

    await launchApp({ path: `/guides/${id}/edit`, account: member });

    expect(await screen.findByText('For moderators only')).toBeVisible();
    await expect(
      updateGuide({ client: member.client, path: { id }, body: {} }),
    ).rejects.toMatchObject({ status: 403 });
  });
});
