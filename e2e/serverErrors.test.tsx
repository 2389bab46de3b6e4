import { screen } from '@testing-library/react-native';

import { listQuestions } from '@/api/generated';
import { client as appClient } from '@/api/generated/client.gen';

import { type Account, createAccount } from '../dev/server/accounts';
import { type StandInServer, startStandInServer } from '../dev/stand-in/process';
import {
  fillField,
  findButton,
  launchApp,
  pressControl,
  setUpDevice,
  tearDownDevice,
} from './support/device';
import { fillAdForm, NEW_AD_PATH, submitAdForm } from './support/forms';
import { fetchNewestAd, postAnswer, postQuestion, QUESTION_TITLE } from './support/posts';
import { waitForRequests } from './support/requests';
import { submitSignIn } from './support/signIn';
import { waitUntilStored } from './support/storage';
import { waitForTextRemoval } from './support/texts';

const INTERNAL_MESSAGE = 'Something went wrong on our side. Please try again.';
const UNREACHABLE_MESSAGE = 'We can’t reach Rambla. Check your connection and try again.';

let server: StandInServer;
let member: Account;

beforeAll(async () => {
  server = await startStandInServer();
});
beforeEach(async () => {
  await server.resetState();
  await setUpDevice(server.url);
  member = await createAccount(server, { email: 'tom@example.com', displayName: 'Tom' });
});
afterEach(tearDownDevice);
afterAll(() => server.stop());

describe('a form', () => {
  beforeEach(async () => {
    await launchApp({ path: '/questions/new?topic=banks', account: member });
    await fillField('Your question', QUESTION_TITLE);
    await waitForRequests();
  });

  test('a request with no response times out after 15 s and keeps the text', async () => {
    await server.setFault('createQuestion', { delayMs: 600_000 });

    await pressControl('Post question');

    expect(await screen.findByText(UNREACHABLE_MESSAGE)).toBeVisible();
    expect(screen.getByLabelText('Your question')).toHaveDisplayValue(QUESTION_TITLE);
    expect(appClient.getConfig().timeout).toBe(15_000);
  });

  test('a response that takes 5 s is awaited', async () => {
    await server.setFault('createQuestion', { delayMs: 5_000 });

    await pressControl('Post question');

    expect(screen.getByRole('button', { name: 'Post question' })).toBeBusy();
    expect(await screen.findByRole('heading', { name: QUESTION_TITLE })).toBeVisible();
  });

  test('401 opens Sign in and then returns to the form', async () => {
    await server.setFault('createQuestion', { status: 401, count: 1 });

    await pressControl('Post question');
    await screen.findByText('Sign in again');
    await submitSignIn(member.user.email);
    await pressControl('Post question');

    await screen.findByRole('heading', { name: QUESTION_TITLE });
    expect((await listQuestions({ client: member.client })).data.items).toHaveLength(1);
  });

  test.each([
    [{ status: 403, code: 'banned' }, 'Your account is suspended'],
    [{ status: 403 }, 'Your account can’t do this.'],
    [{ status: 429, retryAfterSeconds: 20 }, 'That’s a lot at once. Try again in 1 minute.'],
    [{ status: 429, retryAfterSeconds: 250 }, 'That’s a lot at once. Try again in 5 minutes.'],
    [{ status: 500 }, INTERNAL_MESSAGE],
  ])('%j is explained and not retried', async (fault, expectedMessage) => {
    await server.setFault('createQuestion', fault);

    await pressControl('Post question');

    expect(await screen.findByText(expectedMessage)).toBeVisible();
    expect(await server.getOperation('createQuestion')).toMatchObject({ requestCount: 1 });
  });
});

describe('a list', () => {
  beforeEach(() => postQuestion(member));

  test('a single 500 is retried without a message', async () => {
    await server.setFault('listQuestions', { status: 500, count: 1 });

    await launchApp({ path: '/questions' });

    expect(await screen.findByText(QUESTION_TITLE)).toBeVisible();
  });

  test('a repeated 500 offers Retry', async () => {
    await server.setFault('listQuestions', { status: 500, count: 2 });
    await launchApp({ path: '/questions' });
    await screen.findByText(INTERNAL_MESSAGE);

    await pressControl('Retry');

    expect(await screen.findByText(QUESTION_TITLE)).toBeVisible();
  });

  test('429 says how long to wait and is not retried', async () => {
    await server.setFault('listQuestions', { status: 429, retryAfterSeconds: 120 });

    await launchApp({ path: '/questions' });

    expect(await screen.findByText(/Try again in 2 minutes/)).toBeVisible();
    expect(await server.getOperation('listQuestions')).toMatchObject({ requestCount: 1 });
  });

  test('503 keeps the cached rows under the offline bar until the server is back', async () => {
    await launchApp({ path: '/questions' });
    await waitUntilStored('listQuestions');
    await server.setFault('all', { status: 503 });

    await launchApp({ path: '/questions' });

    await screen.findByText(/^You’re offline/);
    expect(screen.getByText(QUESTION_TITLE)).toBeVisible();
    await server.clearFaults();
    await waitForTextRemoval(/^You’re offline/);
  });
});

describe('an upload', () => {
  beforeEach(() => launchApp({ path: NEW_AD_PATH, account: member }));

  test('succeeds on its third retry', async () => {
    await server.setFault('uploadPhoto', { status: 500, count: 3 });

    await pressControl('Gallery');

    await findButton('Photo 1, Cover');
    expect(await server.getOperation('uploadPhoto')).toMatchObject({ requestCount: 4 });
  });

  test('stops after three retries', async () => {
    await server.setFault('uploadPhoto', { status: 500 });

    await pressControl('Gallery');

    await findButton(/Not sent/);
    expect(await server.getOperation('uploadPhoto')).toMatchObject({ requestCount: 4 });
  });

  test('that failed stays in the draft and is sent after a restart', async () => {
    await server.setFault('uploadPhoto', { status: 500 });
    await fillAdForm();
    await pressControl('Gallery');
    await findButton(/Not sent/);
    await server.clearFaults();

    await launchApp({ path: NEW_AD_PATH });
    await submitAdForm();

    expect((await fetchNewestAd(member))?.photoKeys).toHaveLength(1);
  });
});

test('a dropped socket reconnects and loads the answer that it missed', async () => {
  const { id } = await postQuestion(member);
  await launchApp({ path: `/questions/${id}` });
  await screen.findByText('Live');
  await waitForRequests();
  await server.setFault('openSocket', { status: 503 });
  await server.dropSockets();
  await screen.findByText('Connecting…');
  await postAnswer(member, id, 'Missed answer');

  await server.clearFaults();

  expect(await screen.findByText('Missed answer')).toBeVisible();
  expect(screen.getByText('Live')).toBeVisible();
});
