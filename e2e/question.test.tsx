import { screen } from '@testing-library/react-native';

import { listQuestions } from '@/api/generated';

import { fillField, launchApp, pressControl } from './support/app';
import { choosePickerOption } from './support/picker';
import { postAnswer, postQuestion, QUESTION_TITLE } from './support/posts';
import { asker, chooseMenuAction, openThread, resident } from './support/questions';
import { submitSignIn } from './support/signIn';
import { waitForTextRemoval } from './support/texts';

describe('asking', () => {
  test('acceptance check 1: Ask opens Sign in, and then the Ask form', async () => {
    await launchApp();
    await pressControl('Q&A', 'tab');
    await screen.findByText('No questions yet');

    await pressControl('Ask');
    expect(await screen.findByText('Sign in to ask')).toBeVisible();
    await submitSignIn(asker.user.email);

    expect(await screen.findByLabelText('Your question')).toBeVisible();
  });

  test('posting stores the question and opens its thread', async () => {
    await launchApp({ path: '/questions/new', account: asker });
    await fillField('Your question', QUESTION_TITLE);
    await fillField('Details', 'We land in March.');
    await choosePickerOption('Topic', 'banks');
    await choosePickerOption('City', 'punta_del_este');

    await pressControl('Post question');

    expect(await screen.findByRole('heading', { name: QUESTION_TITLE })).toBeVisible();
    expect((await listQuestions({ client: asker.client })).data.items).toMatchObject([
      { title: QUESTION_TITLE, body: 'We land in March.', topic: 'banks', city: 'punta_del_este' },
    ]);
  });

  test.each([
    [150, '😀'.repeat(150)],
    [5, 'Use at least 10 characters.'],
  ])('a title of %i emoji is measured in code points', async (emojiCount, expectedText) => {
    await launchApp({ path: '/questions/new?topic=other', account: asker });
    await fillField('Your question', '😀'.repeat(emojiCount));

    await pressControl('Post question');

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  test('CRLF counts as one character', async () => {
    await launchApp({ path: '/questions/new', account: asker });

    await fillField('Details', `${'a\r\n'.repeat(1499)}ab`);

    expect(await screen.findByText('3000 / 3000')).toBeVisible();
  });

  test('the asker edits the question', async () => {
    await openThread((await postQuestion(asker)).id, asker);
    await chooseMenuAction('Edit');
    await fillField('Your question', 'Which bank takes a passport?');

    await pressControl('Save changes');

    expect(
      await screen.findByRole('heading', { name: 'Which bank takes a passport?' }),
    ).toBeVisible();
  });

  test('deleting a question says how many answers go with it', async () => {
    const { id } = await postQuestion(asker);
    await Promise.all([postAnswer(resident, id, 'Yes.'), postAnswer(resident, id, 'No.')]);
    await openThread(id, asker);

    await chooseMenuAction('Delete');

    expect(await screen.findByText(/Its 2 answers will be deleted too/)).toBeVisible();
  });

  test('the asker deletes the question', async () => {
    await openThread((await postQuestion(asker)).id, asker);

    await chooseMenuAction('Delete');
    await pressControl('Delete');

    await screen.findByText('Question deleted.');
    expect((await listQuestions({ client: asker.client })).data.items).toEqual([]);
  });
});

describe('the list', () => {
  const OTHER_TITLE = '¿Cuánto demora la cédula?';

  beforeEach(async () => {
    await postAnswer(resident, (await postQuestion(asker)).id, 'Yes.');
    await postQuestion(asker, { title: OTHER_TITLE, topic: 'cedula' });
    await postQuestion(asker, { title: 'Is Colonia quiet in winter?', city: 'other' });
    await launchApp({ path: '/questions' });
    await screen.findByText(QUESTION_TITLE);
  });

  test.each([
    ['topic', () => pressControl('Cédula', 'radio')],
    ['unanswered', () => pressControl('Status').then(() => pressControl('Unanswered'))],
    ['search', () => fillField('Search in English or Spanish', 'CEDULA')],
  ])('the %s filter leaves only the matching question', async (_, applyFilter) => {
    await applyFilter();

    await waitForTextRemoval(QUESTION_TITLE);
    expect(await screen.findByText(OTHER_TITLE)).toBeVisible();
  });

  test('another city’s question is listed only with "All of Uruguay"', async () => {
    expect(screen.queryByText('Is Colonia quiet in winter?')).toBeNull();

    await pressControl('All of Uruguay', 'checkbox');

    expect(await screen.findByText('Is Colonia quiet in winter?')).toBeVisible();
  });
});
