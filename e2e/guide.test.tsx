import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { getGuide, listGuides } from '@/api/generated';

import type { Account } from '../dev/server/accounts';
import { fillField, findButton, launchApp, pressControl, setAirplaneMode } from './support/app';
import { choosePickerOption } from './support/picker';
import { postGuide, postQuestion } from './support/posts';
import { createMember, createModerator, executeSql } from './support/server';
import { waitUntilStored } from './support/storage';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => undefined) }));

let moderator: Account;

beforeEach(async () => {
  moderator = await createModerator('Martín');
});

describe('reading', () => {
  test('a guide that was never opened reads offline after one online launch', async () => {
    await postGuide(moderator);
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
    await postGuide(moderator, { language: 'es', title: 'Abrí una cuenta', steps: [step] });
    await postGuide(moderator, {
      language: 'es',
      title: 'Sacá tu cédula',
      translation: { title: 'Get your card' },
      steps: [{ ...step, translation: { title: 'Book', body: 'Online.' } }],
    });

    await launchApp({ path: '/guides' });

    expect(await findButton(/^Abrí una cuenta/)).toHaveTextContent(/In Spanish/);
    expect(screen.getByRole('button', { name: /^Get your card/ })).not.toHaveTextContent(
      /In Spanish/,
    );
  });

  test('a tap on a local term explains it', async () => {
    await launchApp({ path: `/guides/${(await postGuide(moderator)).id}` });

    fireEvent.press((await screen.findAllByRole('link', { name: 'DNIC' }))[0]);

    expect(await screen.findByText(/the office that issues the cédula/)).toBeVisible();
  });

  test('a step links to its official page', async () => {
    await launchApp({ path: `/guides/${(await postGuide(moderator)).id}` });

    await pressControl('Official page on gub.uy, DNIC', 'link');

    expect(openBrowserAsync).toHaveBeenCalledWith('https://gub.uy/tramites');
  });

  test('"Ask about this" opens Ask with the topic filled in', async () => {
    await launchApp({
      path: `/guides/${(await postGuide(moderator)).id}`,
      account: await createMember('Ana'),
    });

    await pressControl('Ask about this');

    expect(await screen.findByLabelText('Topic: Cédula')).toBeVisible();
  });
});

describe('editor', () => {
  test('a moderator publishes a guide that a visitor then reads', async () => {
    const title = 'How long did your card take?';
    await postQuestion(moderator, { title, topic: 'cedula', city: 'other' });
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
    const { id, steps } = await postGuide(moderator);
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
    await launchApp({
      path: `/guides/${(await postGuide(moderator)).id}/edit`,
      account: moderator,
    });
    await pressControl('Step 2: Attend');
    await fillField('Instructions', '');
    await pressControl('Step 2: Attend');

    await pressControl('Save changes');

    expect(await screen.findByText('Check the marked fields.')).toBeVisible();
    expect(screen.getByText('This is required.')).toBeVisible();
  });

  test('a reordering is kept in the draft across a restart', async () => {
    const path = `/guides/${(await postGuide(moderator)).id}/edit`;
    await launchApp({ path, account: moderator });
    await pressControl('Move step 1 down');

    await launchApp({ path });

    expect(await findButton('Step 1: Attend')).toBeVisible();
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
    const { id } = await postGuide(moderator);
    await executeSql("UPDATE guides SET last_reviewed_at = '2020-06-15'");
    await launchApp({ path: `/guides/${id}`, account: moderator });
    await screen.findByText(/^Last reviewed .* 2020$/);

    await pressControl('More options');
    await pressControl('Mark as reviewed');

    expect(await screen.findByText(/^Last reviewed (?!.*2020$)/)).toBeVisible();
  });

  test('a member cannot open the editor', async () => {
    const { id } = await postGuide(moderator);

    await launchApp({ path: `/guides/${id}/edit`, account: await createMember('Ana') });

    expect(await screen.findByText('For moderators only')).toBeVisible();
  });
});
