import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Share } from 'react-native';

import { addUpvote, deleteAnswer, deleteQuestion, getAnswer, listAnswers } from '@/api/generated';
import { socketTiming } from '@/api/socket/timing';

import { fillField, launchApp, network, pressControl, setAirplaneMode } from './support/app';
import { postAnswer, postQuestion, QUESTION_TITLE } from './support/posts';
import { asker, chooseMenuAction, openThread, resident } from './support/questions';
import { waitForRequests } from './support/requests';
import { createMember, executeSql } from './support/server';
import { submitSignIn } from './support/signIn';
import { waitUntilStored } from './support/storage';

const OFFLINE_TOAST = 'You can post again when you’re back online.';

describe('a thread with one answer', () => {
  let questionId: string;
  let answerId: string;

  beforeEach(async () => {
    questionId = (await postQuestion(asker)).id;
    answerId = (await postAnswer(resident, questionId, 'First answer')).id;
  });

  async function fetchUpvoteCount() {
    return (await getAnswer({ client: asker.client, path: { id: answerId } })).data.upvotes;
  }

  test('acceptance check 2: an answer from another device appears within 3 s, with no refresh', async () => {
    await openThread(questionId, asker);

    await postAnswer(resident, questionId, 'Second answer');

    expect(await screen.findByText('Second answer', {}, { timeout: 3_000 })).toBeVisible();
  });

  test('acceptance check 3: accepting makes the question answered and pins the answer first', async () => {
    await postAnswer(resident, questionId, 'Second answer');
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

      await postAnswer(resident, questionId, 'Second answer');

      expect(await screen.findAllByText('Second answer')).toHaveLength(1);
    } finally {
      replacedProperties.forEach((property) => property.restore());
    }
  });

  test('Share sends the title and the link', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: 'sharedAction' });
    await openThread(questionId);

    await pressControl('Share');

    expect(share).toHaveBeenCalledWith({
      message: `${QUESTION_TITLE}\n${network.url}/questions/${questionId}`,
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
    await screen.findByText(QUESTION_TITLE);
    setAirplaneMode(true);

    await pressControl(/^Can I open/);

    await screen.findByText('No connection');
    await waitForRequests();
    expect(screen.getByRole('heading', { name: QUESTION_TITLE })).toBeVisible();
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

  test('another member’s edit link shows no form', async () => {
    await launchApp({ path: `/questions/${questionId}/edit`, account: resident });

    expect(await screen.findByText('Only its author can edit this')).toBeOnTheScreen();
  });
});
