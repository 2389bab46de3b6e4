import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Account } from '../dev/server/accounts';
import { fillField, findButton, launchApp, pressControl, setAirplaneMode } from './support/app';
import { postAd, postQuestion } from './support/posts';
import { createMember } from './support/server';

const SEARCH_FIELD = 'Search all of Rambla';
const FEES_TITLE = '¿Qué incluyen los gastos comunes?';

let member: Account;

beforeEach(async () => {
  member = await createMember('Ana');
});

async function submitSearch(text: string) {
  await fillField(SEARCH_FIELD, text);
  fireEvent(screen.getByLabelText(SEARCH_FIELD), 'submitEditing');
}

test('the header search opens a Spanish question found with English words', async () => {
  await postQuestion(member, { title: FEES_TITLE });
  await launchApp();

  await pressControl('Search');
  await fillField(SEARCH_FIELD, 'building fees');
  await pressControl(/gastos comunes\?, Question/);

  expect(await screen.findByRole('heading', { name: FEES_TITLE })).toBeVisible();
});

test('the matching words are highlighted', async () => {
  await postQuestion(member, { title: '¿Dónde compro una guitarra criolla?' });
  await launchApp({ path: '/search' });

  await submitSearch('GITARRA');

  expect(await screen.findByTestId('highlight')).toHaveTextContent('guitarra');
});

test('results are grouped by section', async () => {
  await postQuestion(member, { title: '¿Dónde compro una guitarra criolla?' });
  await postAd(member, { title: 'Guitar', category: 'other', city: 'other' });
  await launchApp({ path: '/search' });

  await submitSearch('guitar');

  expect(await screen.findByRole('heading', { name: 'Buy & sell' })).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Questions' })).toBeVisible();
});

test('See all lists the rest of a section', async () => {
  await Promise.all(
    [1, 2, 3, 4].map((number) => postQuestion(member, { title: `Guitar lessons, part ${number}` })),
  );
  await launchApp({ path: '/search' });
  await submitSearch('guitar');

  await pressControl('See all: Questions');

  expect(await screen.findAllByRole('button', { name: /^Guitar lessons/ })).toHaveLength(4);
});

test('with no results, Ask the community opens the form with the text', async () => {
  await launchApp({ path: '/search', account: member });
  await submitSearch('trombone tuning');

  await pressControl('Ask the community');

  expect(await screen.findByLabelText('Your question')).toHaveDisplayValue('trombone tuning');
});

test('a search without a connection does not claim that nothing matches', async () => {
  await launchApp({ path: '/search' });
  setAirplaneMode(true);

  await submitSearch('cédula');

  expect(await screen.findByRole('heading', { name: 'No connection' })).toBeVisible();
});

describe('a recent search', () => {
  beforeEach(async () => {
    await launchApp({ path: '/search', account: member });
    await submitSearch('trombone');
    await screen.findByRole('heading', { name: 'No results' });
  });

  test('can be repeated after a restart', async () => {
    await launchApp({ path: '/search', account: member });

    await pressControl('trombone');

    expect(await screen.findByText(/Nothing matches “trombone”/)).toBeVisible();
  });

  test('is not shown to another account', async () => {
    await launchApp({ path: '/search', account: await createMember('Tom') });
    await submitSearch('violin');

    await pressControl('Clear search');

    await findButton('violin');
    expect(screen.queryByRole('button', { name: 'trombone' })).toBeNull();
  });

  test('can be removed', async () => {
    await pressControl('Clear search');

    await pressControl('Remove trombone from recent searches');

    await waitFor(() => expect(screen.queryByText('Recent searches')).not.toBeOnTheScreen());
  });
});

test('similar questions appear under the title on Ask', async () => {
  await postQuestion(member, { title: FEES_TITLE });
  await launchApp({ path: '/questions/new', account: member });

  await fillField('Your question', 'What do building fees include?');

  expect(await findButton(/gastos comunes\?, Question/)).toBeVisible();
});
