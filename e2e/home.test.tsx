import { screen } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';

import { createGuide } from '@/api/generated';

import type { Account } from '../dev/server/accounts';
import { findButton, launchApp, pressControl, setAirplaneMode } from './support/app';
import { postEvent, postNewsItem, postQuestion } from './support/posts';
import { createModerator } from './support/server';
import { waitUntilStored } from './support/storage';
import { listMatchingTexts } from './support/texts';

const POCITOS = { lat: -34.912, lng: -56.151 };

let moderator: Account;

beforeEach(async () => {
  moderator = await createModerator('Martín');
});

test('shows the latest 5 news items, the next 3 events and the 3 newest open questions', async () => {
  for (const number of [1, 2, 3, 4, 5, 6]) {
    await postNewsItem(moderator, { headline: `Headline ${number}` });
    await postEvent(moderator, {
      title: `Event ${number}`,
      startAt: addHours(Date.now(), number).toISOString(),
    });
    await postQuestion(moderator, { title: `Question ${number}` });
  }

  await launchApp();
  await screen.findByText('Headline 6');

  expect(listMatchingTexts(/^Headline \d$/)).toEqual(
    [6, 5, 4, 3, 2].map((number) => `Headline ${number}`),
  );
  expect(listMatchingTexts(/^Event \d$/)).toEqual(['Event 1', 'Event 2', 'Event 3']);
  expect(listMatchingTexts(/^Question \d$/)).toEqual(['Question 6', 'Question 5', 'Question 4']);
});

test.each(['Q&A', 'Rentals', 'Services', 'Buy & sell', 'Events'])(
  'the %s tile selects its tab',
  async (name) => {
    await launchApp();

    await pressControl(name);

    expect(await screen.findByRole('tab', { name, selected: true })).toBeVisible();
  },
);

test.each([
  ['Guides', 'No guides yet'],
  ['News', 'No news yet'],
  ['Emergency', 'Emergency numbers'],
])('the %s tile opens its screen', async (name, expectedHeading) => {
  await launchApp();

  await pressControl(name);

  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeVisible();
});

test("shows the selected city's news and news with no city", async () => {
  await postNewsItem(moderator, { headline: 'Headline for everyone' });
  await postNewsItem(moderator, { headline: 'Headline for the capital', city: 'montevideo' });
  await postNewsItem(moderator, { headline: 'Headline for the coast', city: 'punta_del_este' });
  await launchApp();

  await pressControl('City: Montevideo');
  await pressControl('Punta del Este');
  await screen.findByText('Headline for the coast');

  expect(listMatchingTexts(/^Headline/)).toEqual([
    'Headline for the coast',
    'Headline for everyone',
  ]);
});

test('the next step opens in its guide and advances when done', async () => {
  const steps = [
    { title: 'Buy a SIM', body: 'Bring your passport.' },
    { title: 'Top it up', body: 'At any kiosk.' },
  ];
  await createGuide({
    client: moderator.client,
    body: { topic: 'everyday', title: 'Phones', phase: 'first_week', steps },
  });
  await launchApp();

  await pressControl('Buy a SIM, Next step · Phones');
  await pressControl('Mark as done');
  await pressControl('Back');

  expect(await findButton('Top it up, Next step · Phones')).toBeVisible();
});

test('never prompts for location', async () => {
  const locateDevice = jest.fn(async () => 'denied' as const);

  await launchApp({ services: { locator: { locateDevice } } });
  await screen.findByText('Upcoming events');

  expect(locateDevice.mock.calls).toEqual([[{ mayPrompt: false }]]);
});

test('a cold start shows cached content without waiting for the position or the server', async () => {
  await postEvent(moderator, { title: 'Sunset mate' });
  await launchApp({ services: { locator: { locateDevice: async () => POCITOS } } });
  await waitUntilStored('Sunset mate');
  setAirplaneMode(true);

  await launchApp({
    services: { locator: { locateDevice: () => new Promise(() => undefined) } },
  });

  expect(screen.getByText('Events near you')).toBeVisible();
  expect(screen.getByText('Sunset mate')).toBeVisible();
});
