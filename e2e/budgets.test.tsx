import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import axios from 'axios';
import { Image } from 'expo-image';

import { getQuestion } from '@/api/generated';
import { getQuestionQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/api/queryClient';

import { loadDemoContent } from '../dev/demo';
import { uploadIllustration } from '../dev/demo/photos';
import { buildSvg } from '../dev/demo/svg';
import type { Account } from '../dev/server/accounts';
import { fillField, launchApp, network, pressControl } from './support/app';
import { countRenderedElements, expectWithinBudget } from './support/budget';
import { postAnswer, postQuestion, QUESTION_TITLE } from './support/posts';
import { waitForRequests } from './support/requests';
import { createMember, server } from './support/server';
import { waitUntilStored } from './support/storage';

const ROW_NUMBERS = [1, 2, 3, 4, 5];
/** The rental cards that fit wholly or partly on a 390 x 844 screen. */
const CARDS_PER_SCREEN = 3;
/** Fractal noise has detail at every scale, as a photograph does. */
const DETAILED_SVG = buildSvg(
  '<filter id="noise"><feTurbulence baseFrequency="0.04" numOctaves="6"/></filter><rect width="400" height="260" filter="url(#noise)"/>',
);

let author: Account;
let reader: Account;
let questionId: string;

beforeEach(async () => {
  [author, reader] = await Promise.all([createMember('Lucía'), createMember('Tom')]);
  questionId = (await postQuestion(author, { body: 'We land in March.' })).id;
});

describe('first render', () => {
  /** Runs `showScreen` while no response can arrive, and returns the bytes that arrived. */
  async function countReceivedBytes(showScreen: () => Promise<unknown>) {
    await waitForRequests();
    network.withholdResponses();
    const initialByteCount = network.byteCounts.received;
    await showScreen();
    expect(queryClient.isFetching()).toBeGreaterThan(0);
    return network.byteCounts.received - initialByteCount;
  }

  test('a cold start shows cached Home before any request finishes', async () => {
    await launchApp({ account: reader });
    await waitUntilStored(QUESTION_TITLE);

    const byteCount = await countReceivedBytes(async () => {
      await launchApp();
      await screen.findByText(QUESTION_TITLE);
    });

    expectWithinBudget('Bytes received before a cold start shows Home', byteCount, 0);
  });

  test('a detail screen opens with the data of its list', async () => {
    await launchApp({ path: '/questions' });
    const row = await screen.findByText(QUESTION_TITLE);

    const byteCount = await countReceivedBytes(() => {
      fireEvent.press(row);
      return screen.findByRole('heading', { name: QUESTION_TITLE });
    });

    expectWithinBudget('Bytes received before a detail screen shows its record', byteCount, 0);
  });
});

describe('renders in a thread', () => {
  const findAnswers = () => screen.getAllByTestId('answer');

  beforeEach(async () => {
    await Promise.all(
      ROW_NUMBERS.map((number) => postAnswer(author, questionId, `Answer ${number}`)),
    );
    await launchApp({ path: `/questions/${questionId}`, account: reader });
    await Promise.all([screen.findByText('Live'), screen.findByText('Answer 5')]);
  });

  test('an upvote renders one row', async () => {
    const rowCount = await countRenderedElements(findAnswers, () => {
      fireEvent.press(screen.getAllByText('Helpful')[2]);
      return screen.findByText('Helpful · 1');
    });

    expectWithinBudget('Rows rendered by an upvote', rowCount, 1);
  });

  test('a live answer renders one row', async () => {
    const rowCount = await countRenderedElements(findAnswers, async () => {
      await postAnswer(author, questionId, 'Live answer');
      await Promise.all([screen.findByText('Live answer'), screen.findByText('6 answers')]);
    });

    expectWithinBudget('Rows rendered by a live answer', rowCount, 1);
  });

  test('a keystroke in the composer renders no row', async () => {
    const rowCount = await countRenderedElements(findAnswers, () => fillField('Your answer', 'Y'));

    expectWithinBudget('Rows rendered by a keystroke in a thread', rowCount, 0);
  });
});

test('a save renders one row', async () => {
  const { accounts } = await loadDemoContent(server);
  await launchApp({ path: '/listings', account: accounts.tom });
  const findSaveButtons = () => screen.getAllByLabelText(/^(Save|Remove from saved)$/);
  await screen.findAllByLabelText('Save');

  const rowCount = await countRenderedElements(
    () => [...findSaveButtons(), ...screen.getAllByTestId('photo-card')],
    () => {
      fireEvent.press(findSaveButtons()[1]);
      return screen.findByLabelText('Remove from saved');
    },
  );

  expectWithinBudget('Rows rendered by a save', rowCount, 1);
});

test.each([
  ['/questions/new', 'Details'],
  ['/classifieds/new', 'Description'],
  ['/listings/new', 'Description'],
])('a keystroke in %s renders one field', async (path, label) => {
  await launchApp({ path, account: reader });
  await screen.findByLabelText(label);
  const findInputs = () => screen.root.findAll(({ type }) => String(type) === 'TextInput');

  const fieldCount = await countRenderedElements(findInputs, async () => {
    await fillField(label, 'ñ');
    await screen.findByText('Draft saved');
  });

  expectWithinBudget(`Fields rendered by a keystroke in ${path}`, fieldCount, 1);
});

test('a first Home and one screen of rentals transfer under 250 KB', async () => {
  await loadDemoContent(server);
  const detailedKey = await uploadIllustration(author, DETAILED_SVG);
  const listPhotoUrls = (): string[] =>
    screen
      .UNSAFE_getAllByType(Image)
      .map(({ props }) => props.source.uri)
      .filter(Boolean);

  await launchApp({ account: reader });
  await screen.findByText(QUESTION_TITLE);
  const homeUrls = listPhotoUrls();
  await pressControl('Rentals', 'tab');
  await screen.findAllByLabelText('Save');
  await waitForRequests();
  const rentalUrls = listPhotoUrls()
    .filter((url) => !homeUrls.includes(url))
    .slice(0, CARDS_PER_SCREEN);
  // Jest loads no images. Each is fetched at the app's width, with the detailed photo in place of the flat demo drawing.
  for (const url of [...homeUrls, ...rentalUrls]) {
    await axios.get(url.replace(/photos\/[\w-]+/, `photos/${detailedKey}`), {
      headers: { Authorization: `Bearer ${author.token}` },
      proxy: false,
    });
  }

  expect([homeUrls.length, rentalUrls.length]).toEqual([5, CARDS_PER_SCREEN]);
  const { sent, received } = network.byteCounts;
  expectWithinBudget('Bytes for a first Home and one screen of rentals', sent + received, 250_000);
});

describe('after 2,000 questions of 3,000 characters have been opened', () => {
  beforeEach(async () => {
    const { data: question } = await getQuestion({
      client: reader.client,
      path: { id: questionId },
    });
    await launchApp({ path: '/questions/new', account: reader });
    await waitForRequests();
    for (let number = 1; number <= 2000; number++) {
      const id = `question-${number}`;
      const body = 'cédula 🧉 '.repeat(333);
      queryClient.setQueryData(getQuestionQueryKey({ path: { id } }), { ...question, id, body });
    }
    await waitUntilStored('question-2000');
  });

  test("the stored data is inside Android's AsyncStorage limits", async () => {
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    const byteCounts = entries.map(([key, value]) => Buffer.byteLength(key + value));
    const totalByteCount = byteCounts.reduce((total, byteCount) => total + byteCount);

    expectWithinBudget(
      'Bytes in the largest stored entry after 2,000 items',
      Math.max(...byteCounts),
      2_000_000,
    );
    expectWithinBudget('Bytes stored after 2,000 items', totalByteCount, 6_000_000);
  });

  test('a draft survives a restart', async () => {
    await fillField('Details', 'Unsent text');
    await screen.findByText('Draft saved');

    await launchApp({ path: '/questions/new' });

    expect(await screen.findByLabelText('Details')).toHaveDisplayValue('Unsent text');
  });
});
