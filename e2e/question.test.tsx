import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Share } from 'react-native';

import {
  addUpvote,
  createAnswer,
  createQuestion,
  deleteAnswer,
  deleteQuestion,
  getAnswer,
  listAnswers,
  listQuestions,
  type QuestionInput,
} from '@/api/generated';
import { socketTiming } from '@/api/socket/timing';

import type { Account } from '../dev/server/accounts';
import { fillField, launchApp, network, pressControl, setAirplaneMode } from './support/app';
import { choosePickerOption } from './support/picker';
import { waitForRequests } from './support/requests';
import { createMember, executeSql } from './support/server';
import { submitSignIn } from './support/signIn';
import { waitUntilStored } from './support/storage';

const TITLE = 'Can I open a bank account with a passport?';
const OFFLINE_TOAST = 'You can post again when you’re back online.';

let asker: Account;
let resident: Account;

beforeEach(async () => {
  asker = await createMember('Tom');
  resident = await createMember('Lucía', { isResident: true });
});

async function postQuestion(overrides: Partial<QuestionInput> = {}) {
  const body: QuestionInput = { title: TITLE, topic: 'banks', city: 'montevideo', ...overrides };
  return (await createQuestion({ client: asker.client, body })).data.id;
}

async function postAnswer(questionId: string, body: string) {
  return (await createAnswer({ client: resident.client, path: { id: questionId }, body: { body } }))
    .data.id;
}

/** Resolves once the thread is subscribed and refetched, so that any later change arrives as an event. */
async function openThread(questionId: string, account?: Account) {
  await launchApp({ path: `/questions/${questionId}`, account });
  await screen.findByText('Live');
  await waitForRequests();
}

function waitForTextRemoval(text: string) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

async function chooseMenuAction(
  label: string,
  scope: Pick<typeof screen, 'findAllByRole'> = screen,
) {
  fireEvent.press((await scope.findAllByRole('button', { name: 'More options' }))[0]);
  await pressControl(label);
}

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
    await fillField('Your question', TITLE);
    await fillField('Details', 'We land in March.');
    await choosePickerOption('Topic', 'banks');
    await choosePickerOption('City', 'punta_del_este');

    await pressControl('Post question');

    expect(await screen.findByRole('heading', { name: TITLE })).toBeVisible();
    expect((await listQuestions({ client: asker.client })).data.items).toMatchObject([
      { title: TITLE, body: 'We land in March.', topic: 'banks', city: 'punta_del_este' },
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

  test('the form is intact after an expired session and a new sign-in', async () => {
    await launchApp({ path: '/questions/new?topic=banks', account: asker });
    await fillField('Your question', TITLE);
    await waitForRequests();
    await executeSql('DELETE FROM sessions');

    await pressControl('Post question');
    await submitSignIn(asker.user.email);

    expect(await screen.findByDisplayValue(TITLE)).toBeVisible();
  });

  test('the asker edits the question', async () => {
    await openThread(await postQuestion(), asker);
    await chooseMenuAction('Edit');
    await fillField('Your question', 'Which bank takes a passport?');

    await pressControl('Save changes');

    expect(
      await screen.findByRole('heading', { name: 'Which bank takes a passport?' }),
    ).toBeVisible();
  });

  test('deleting a question says how many answers go with it', async () => {
    const questionId = await postQuestion();
    await Promise.all([postAnswer(questionId, 'Yes.'), postAnswer(questionId, 'No.')]);
    await openThread(questionId, asker);

    await chooseMenuAction('Delete');
    expect(await screen.findByText(/Its 2 answers will be deleted too/)).toBeVisible();
    await pressControl('Delete');

    await screen.findByText('Question deleted.');
    expect((await listQuestions({ client: asker.client })).data.items).toEqual([]);
  });
});

describe('the list', () => {
  const OTHER_TITLE = '¿Cuánto demora la cédula?';

  beforeEach(async () => {
    await postAnswer(await postQuestion(), 'Yes.');
    await postQuestion({ title: OTHER_TITLE, topic: 'cedula' });
    await postQuestion({ title: 'Is Colonia quiet in winter?', city: 'other' });
    await launchApp({ path: '/questions' });
    await screen.findByText(TITLE);
  });

  test.each([
    ['topic', () => pressControl('Cédula', 'radio')],
    ['unanswered', () => pressControl('Status').then(() => pressControl('Unanswered'))],
    ['search', () => fillField('Search in English or Spanish', 'CEDULA')],
  ])('the %s filter leaves only the matching question', async (_, applyFilter) => {
    await applyFilter();

    await waitForTextRemoval(TITLE);
    expect(await screen.findByText(OTHER_TITLE)).toBeVisible();
  });

  test('another city’s question is listed only with "All of Uruguay"', async () => {
    expect(screen.queryByText('Is Colonia quiet in winter?')).toBeNull();

    await pressControl('All of Uruguay', 'checkbox');

    expect(await screen.findByText('Is Colonia quiet in winter?')).toBeVisible();
  });
});

describe('a thread with one answer', () => {
  let questionId: string;
  let answerId: string;

  beforeEach(async () => {
    questionId = await postQuestion();
    answerId = await postAnswer(questionId, 'First answer');
  });

  async function fetchUpvoteCount() {
    return (await getAnswer({ client: asker.client, path: { id: answerId } })).data.upvotes;
  }

  test('acceptance check 2: an answer from another device appears within 3 s, with no refresh', async () => {
    await openThread(questionId, asker);

    await postAnswer(questionId, 'Second answer');

    expect(await screen.findByText('Second answer', {}, { timeout: 3_000 })).toBeVisible();
  });

  test('acceptance check 3: accepting makes the question answered and pins the answer first', async () => {
    await postAnswer(questionId, 'Second answer');
    await openThread(questionId, asker);

    fireEvent.press((await screen.findAllByRole('button', { name: 'Accept' }))[1]);

    expect(await screen.findByText('Answered')).toBeVisible();
    expect(await screen.findByText('Accepted answer')).toBeVisible();
    expect(screen.UNSAFE_getByType(FlashList).props.data[0].body).toBe('Second answer');
  });

  test('clearing the accepted answer reopens the question', async () => {
    await openThread(questionId, asker);
    await pressControl('Accept');

    await pressControl('Unaccept');

    expect(await screen.findByText('Open')).toBeVisible();
  });

  test('a resident’s answer has the "Lives here" badge', async () => {
    await openThread(questionId);

    expect(await screen.findByText('Lives here')).toBeVisible();
  });

  test('a posted answer shows once and clears the composer', async () => {
    await openThread(questionId, resident);
    await fillField('Your answer', 'Second answer');

    await pressControl('Post answer');

    await screen.findByText('2 answers');
    await waitFor(() => expect(screen.getByLabelText('Your answer')).toHaveDisplayValue(''));
    await waitForRequests();
    expect(screen.getAllByText('Second answer')).toHaveLength(1);
  });

  test('an unsent answer survives a restart', async () => {
    await openThread(questionId, resident);
    await fillField('Your answer', 'Unsent text');

    await openThread(questionId, resident);

    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('Unsent text');
  });

  test('a member who was banned while writing is told so', async () => {
    await openThread(questionId, resident);
    await fillField('Your answer', 'Second answer');
    await executeSql('UPDATE users SET banned = true');

    await pressControl('Post answer');

    expect(await screen.findByText(/Your account is suspended/)).toBeVisible();
  });

  test('a visitor gets the composer after signing in', async () => {
    await openThread(questionId);

    await pressControl('Write an answer');
    await submitSignIn(resident.user.email);

    expect(await screen.findByLabelText('Your answer')).toBeVisible();
  });

  test('the author edits the answer', async () => {
    await openThread(questionId, resident);
    await chooseMenuAction('Edit', within(await screen.findByTestId('answer')));
    fireEvent.changeText(await screen.findByDisplayValue('First answer'), 'Edited answer');

    await pressControl('Save changes');

    expect(await screen.findByText('Edited answer')).toBeVisible();
  });

  test('the author deletes the answer', async () => {
    await openThread(questionId, resident);

    await chooseMenuAction('Delete', within(await screen.findByTestId('answer')));
    await pressControl('Delete');

    expect(await screen.findByText('No answers yet')).toBeVisible();
  });

  test('an upvote toggles', async () => {
    await openThread(questionId, asker);

    await pressControl('Helpful');
    await waitFor(async () => expect(await fetchUpvoteCount()).toBe(1));
    await pressControl('Helpful · 1');

    await waitFor(async () => expect(await fetchUpvoteCount()).toBe(0));
  });

  test('a refused upvote is undone', async () => {
    await openThread(questionId, asker);
    await executeSql('UPDATE users SET banned = true');

    await pressControl('Helpful');

    await screen.findAllByText(/Your account is suspended/);
    expect(await screen.findByRole('button', { name: 'Helpful', selected: false })).toBeVisible();
  });

  test('another member’s upvote changes the count and keeps the viewer’s own', async () => {
    await addUpvote({ client: asker.client, path: { id: answerId } });
    await openThread(questionId, asker);

    await addUpvote({ client: (await createMember('Marco')).client, path: { id: answerId } });

    expect(
      await screen.findByRole('button', { name: 'Helpful · 2', selected: true }),
    ).toBeVisible();
  });

  test('an answer deleted on another device disappears', async () => {
    await openThread(questionId);

    await deleteAnswer({ client: resident.client, path: { id: answerId } });

    expect(await screen.findByText('No answers yet')).toBeVisible();
  });

  test('a question deleted on another device becomes not found', async () => {
    await openThread(questionId);

    await deleteQuestion({ client: asker.client, path: { id: questionId } });

    expect(await screen.findByText('This isn’t here anymore')).toBeVisible();
  });

  test('an answer missed on a half-open socket shows once after the heartbeat timeout', async () => {
    const replacedProperties = [
      jest.replaceProperty(socketTiming, 'pingIntervalMs', 200),
      jest.replaceProperty(socketTiming, 'pongTimeoutMs', 1_000),
    ];
    try {
      await openThread(questionId, asker);
      network.dropPackets();

      await postAnswer(questionId, 'Second answer');

      expect(await screen.findAllByText('Second answer', {}, { timeout: 60_000 })).toHaveLength(1);
    } finally {
      replacedProperties.forEach((property) => property.restore());
    }
  });

  test('Share sends the title and the link', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: 'sharedAction' });
    await openThread(questionId);

    await pressControl('Share');

    expect(share).toHaveBeenCalledWith({
      message: `${TITLE}\n${network.url}/questions/${questionId}`,
    });
  });

  test('a closed question offers a follow-up on the same topic', async () => {
    await executeSql('UPDATE questions SET is_closed = true');
    await launchApp({ path: `/questions/${questionId}`, account: resident });

    await pressControl('Ask a follow-up');

    expect(await screen.findByLabelText('Topic: Banks')).toBeVisible();
  });

  test('the profile counts the member’s answers', async () => {
    await launchApp({ path: '/profile', account: resident });

    expect(await screen.findByLabelText('Answers: 1')).toBeVisible();
  });

  test('acceptance check 8: offline, cached threads show and posting shows the toast', async () => {
    await launchApp({ path: '/questions', account: asker });
    await pressControl(/^Can I open/);
    await waitUntilStored('First answer');
    setAirplaneMode(true);

    await launchApp({ account: asker });
    await pressControl('Q&A', 'tab');
    expect(await screen.findByText(/You’re offline/)).toBeVisible();
    await pressControl(/^Can I open/);
    expect(await screen.findByText('First answer')).toBeVisible();
    await pressControl('Back');
    await pressControl('Ask');

    expect(await screen.findByText(OFFLINE_TOAST)).toBeVisible();
  });

  test('offline, a question that was only listed opens', async () => {
    await launchApp({ path: '/questions' });
    await screen.findByText(TITLE);
    setAirplaneMode(true);

    await pressControl(/^Can I open/);

    await screen.findByText('No connection');
    await waitForRequests();
    expect(screen.getByRole('heading', { name: TITLE })).toBeVisible();
  });

  test('offline, an answer stays in the composer and is not sent', async () => {
    await openThread(questionId, resident);
    await fillField('Your answer', 'Unsent text');
    setAirplaneMode(true);

    await pressControl('Post answer');

    expect(await screen.findByText(OFFLINE_TOAST)).toBeVisible();
    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('Unsent text');
    expect(
      (await listAnswers({ client: asker.client, path: { id: questionId } })).data.items,
    ).toHaveLength(1);
  });
});
