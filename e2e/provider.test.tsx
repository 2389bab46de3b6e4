import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import {
  applyModerationAction,
  createProvider,
  createReview,
  type ProviderInput,
  savePost,
} from '@/api/generated';

import type { Account } from '../dev/server/accounts';
import { fillField, findButton, launchApp, pressControl, setAirplaneMode } from './support/app';
import { createMember, createModerator } from './support/server';
import { submitSignIn } from './support/signIn';
import { listMatchingTexts } from './support/texts';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => undefined) }));

let submitter: Account;
let moderator: Account;

beforeEach(async () => {
  [submitter, moderator] = await Promise.all([createMember('Lucía'), createModerator('Martín')]);
});

async function submitProvider(overrides: Partial<ProviderInput> = {}) {
  const { data } = await createProvider({
    client: submitter.client,
    body: {
      name: 'Estudio Ceibo',
      category: 'lawyer',
      city: 'montevideo',
      address: 'Rincón 520',
      lat: -34.906,
      lng: -56.204,
      ...overrides,
    },
  });
  return data.id;
}

async function addProvider(
  overrides: Partial<ProviderInput> = {},
  action: 'approve' | 'verify' = 'approve',
) {
  const id = await submitProvider(overrides);
  await applyModerationAction({ client: moderator.client, body: { action, targetId: id } });
  return id;
}

async function addReview(id: string, stars: number, text?: string) {
  const author = await createMember('Tom');
  await createReview({ client: author.client, path: { id }, body: { stars, text } });
  return author;
}

function expectListedNames(expectedNames: string[]) {
  return waitFor(() => expect(listMatchingTexts(/^Estudio \S+$/)).toEqual(expectedNames));
}

describe('reviews', () => {
  test('acceptance check 6: ratings of 4 and 5 show on the card as 4.5 from 2 reviews', async () => {
    await addProvider();

    for (const stars of [4, 5]) {
      await launchApp({ path: '/providers', account: await createMember('Tom') });
      await pressControl(/^Estudio Ceibo/);
      await pressControl('Write a review');
      await pressControl(`${stars} stars`, 'radio');
      await pressControl('Post review');
      await screen.findByText('Your review');
    }
    await pressControl('Back');

    const card = await findButton(/^Estudio Ceibo.*Rated 4.5 from 2 reviews/);
    expect(card).toHaveTextContent(/4\.5\(2\)/);
  });

  test('a visitor reaches the review form after signing in', async () => {
    await launchApp({ path: `/providers/${await addProvider()}` });

    await pressControl('Write a review');
    await submitSignIn(moderator.user.email);

    expect(await findButton('Post review')).toBeVisible();
  });

  test('editing a review changes the average', async () => {
    const id = await addProvider();
    await launchApp({ path: `/providers/${id}`, account: await addReview(id, 2) });

    await pressControl('Edit your review');
    await pressControl('4 stars', 'radio');
    await pressControl('Save changes');

    expect(await screen.findByText('4.0 out of 5')).toBeVisible();
  });

  test('deleting the only review leaves the provider unrated', async () => {
    const id = await addProvider();
    await launchApp({ path: `/providers/${id}`, account: await addReview(id, 2) });
    await screen.findByText('Your review');

    fireEvent.press(screen.getAllByRole('button', { name: 'More options' })[1]);
    await pressControl('Delete');
    await screen.findByText('Delete your review?');
    await pressControl('Delete');

    expect(await screen.findByText('No reviews yet')).toBeVisible();
  });

  test('the submitter is not offered a review', async () => {
    await launchApp({ path: `/providers/${await addProvider()}`, account: submitter });

    expect(await screen.findByText('You can’t review a service that you added.')).toBeVisible();
    expect(screen.queryByText('Write a review')).toBeNull();
  });

  test('the eleventh review is on the second page', async () => {
    const id = await addProvider();
    await addReview(id, 3, 'The oldest review');
    await Promise.all(Array.from({ length: 10 }, () => addReview(id, 5)));
    await launchApp({ path: `/providers/${id}` });

    await pressControl('Show more reviews');

    expect(await screen.findByText('The oldest review')).toBeVisible();
  });
});

describe('the directory', () => {
  beforeEach(async () => {
    await addReview(await addProvider({ phone: '099 000 101' }), 5);
    await addProvider(
      { name: 'Estudio Ombú', category: 'accountant', languages: ['de'], lat: -34.91, lng: -56.15 },
      'verify',
    );
    await launchApp({ path: '/providers' });
    await expectListedNames(['Estudio Ceibo', 'Estudio Ombú']);
  });

  test.each([[['Trusted only']], [['Category', 'Accountant']], [['Language', 'German']]])(
    'filters by %j',
    async (controls) => {
      for (const control of controls) await pressControl(control);

      await expectListedNames(['Estudio Ombú']);
    },
  );

  test('finds a name typed without its accent', async () => {
    await fillField(/^Search lawyers/, 'ombu');

    await expectListedNames(['Estudio Ombú']);
  });

  test('"All of Uruguay" includes other cities', async () => {
    await addProvider({ name: 'Estudio Médano', city: 'punta_del_este' });

    await pressControl('Where: Montevideo');
    await pressControl('All of Uruguay');

    expect(await screen.findByText('Estudio Médano')).toBeVisible();
  });

  test('sorts by distance', async () => {
    await pressControl('Sort by: Top rated');
    await pressControl('Nearest');

    await expectListedNames(['Estudio Ombú', 'Estudio Ceibo']);
  });

  test('previews a provider from its pin on the map', async () => {
    await pressControl('Trusted only');
    await pressControl('Map');

    await pressControl('Estudio Ombú');

    expect(await screen.findByText('Accountant · Montevideo')).toBeVisible();
  });

  test('opens a listed provider offline, with its phone', async () => {
    setAirplaneMode(true);

    await pressControl(/^Estudio Ceibo/);

    await screen.findByText('No connection');
    expect(screen.getByRole('button', { name: 'Call' })).toBeVisible();
  });
});

describe('a provider', () => {
  test('is pending for the member who submits it', async () => {
    await launchApp({ path: '/providers/new', account: submitter });
    await fillField('Name', 'Estudio Ceibo');
    await pressControl('Lawyer', 'radio');
    await fillField('Address', 'Av. Brasil 2800');
    await screen.findByText(/in Pocitos/);

    await pressControl('Send for approval');

    expect(await screen.findByText(/^In review\. /)).toBeVisible();
    expect(screen.getByText('Lawyer · Pocitos')).toBeVisible();
  });

  test('is listed once a moderator approves it', async () => {
    await launchApp({ path: `/providers/${await submitProvider()}`, account: moderator });

    await pressControl('Approve');
    await screen.findByText(/^Approved/);

    await launchApp({ path: '/providers' });
    expect(await screen.findByText('Estudio Ceibo')).toBeVisible();
  });

  test('explains "Trusted", with the date, once a moderator verifies it', async () => {
    await launchApp({ path: `/providers/${await submitProvider()}`, account: moderator });

    await pressControl('Verify');
    await pressControl(/^Trusted/);

    expect(await screen.findByText(/^Verified on \d+ \w+ \d{4}$/)).toBeVisible();
  });

  test('loses "Trusted" and is pending again after its phone changes', async () => {
    await launchApp({ path: `/providers/${await addProvider({}, 'verify')}`, account: submitter });
    await pressControl('More options');
    await pressControl('Edit');

    await fillField('Phone', '099 000 102');
    await pressControl('Save changes');

    expect(await screen.findByText(/^In review\. /)).toBeVisible();
    expect(screen.queryByText('Trusted')).toBeNull();
  });

  test('opens its website in the in-app browser', async () => {
    await launchApp({
      path: `/providers/${await addProvider({ website: 'ceibo.example.com/en' })}`,
    });

    await pressControl('Website');

    expect(openBrowserAsync).toHaveBeenCalledWith('https://ceibo.example.com/en');
  });

  test.each(['/profile/posts', '/profile/saved'])('opens from %s', async (path) => {
    await savePost({ client: submitter.client, path: { id: await addProvider() } });
    await launchApp({ path, account: submitter });

    await pressControl(/Estudio Ceibo/);

    expect(await screen.findByText('Rincón 520')).toBeVisible();
  });
});
