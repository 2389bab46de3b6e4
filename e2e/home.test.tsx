import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import { Linking } from 'react-native';

import {
  type City,
  createEvent,
  createGuide,
  createNewsItem,
  createQuestion,
} from '@/api/generated';

import type { Account } from '../dev/server/accounts';
import { fillField, launchApp, pressControl, setAirplaneMode } from './support/app';
import { createMember, createModerator } from './support/server';
import { waitUntilStored } from './support/storage';

const POCITOS = { lat: -34.912, lng: -56.151 };

let moderator: Account;

beforeEach(async () => {
  moderator = await createModerator('Martín');
});

function publishNewsItem(headline: string, city?: City, { client } = moderator) {
  return createNewsItem({ client, body: { headline, body: 'The story.', language: 'en', city } });
}

function publishEvent(title: string, hoursAhead: number) {
  const [startAt, endAt] = [hoursAhead, hoursAhead + 1].map((hours) =>
    addHours(Date.now(), hours).toISOString(),
  );
  return createEvent({
    client: moderator.client,
    body: {
      title,
      startAt,
      endAt,
      venue: 'Playa Pocitos',
      city: 'montevideo',
      lat: -34.9,
      lng: -56.14,
    },
  });
}

function listTexts(pattern: RegExp) {
  return screen.getAllByText(pattern).map((element) => element.props.children);
}

describe('Home', () => {
  test('shows the latest 5 news items, the next 3 events and the 3 newest open questions', async () => {
    for (const number of [1, 2, 3, 4, 5, 6]) {
      await publishNewsItem(`Headline ${number}`);
      await publishEvent(`Event ${number}`, number);
      await createQuestion({
        client: moderator.client,
        body: { title: `Question ${number}`, topic: 'banks', city: 'montevideo' },
      });
    }

    await launchApp();
    await screen.findByText('Headline 6');

    expect(listTexts(/^Headline \d$/)).toEqual(
      [6, 5, 4, 3, 2].map((number) => `Headline ${number}`),
    );
    expect(listTexts(/^Event \d$/)).toEqual(['Event 1', 'Event 2', 'Event 3']);
    expect(listTexts(/^Question \d$/)).toEqual(['Question 6', 'Question 5', 'Question 4']);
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
    await publishNewsItem('Headline for everyone');
    await publishNewsItem('Headline for the capital', 'montevideo');
    await publishNewsItem('Headline for the coast', 'punta_del_este');
    await launchApp();

    await pressControl('City: Montevideo');
    await pressControl('Punta del Este');
    await screen.findByText('Headline for the coast');

    expect(listTexts(/^Headline/)).toEqual(['Headline for the coast', 'Headline for everyone']);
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

    expect(
      await screen.findByRole('button', { name: 'Top it up, Next step · Phones' }),
    ).toBeVisible();
  });

  test('never prompts for location', async () => {
    const locateDevice = jest.fn(async () => 'denied' as const);

    await launchApp({ services: { locator: { locateDevice } } });
    await screen.findByText('Upcoming events');

    expect(locateDevice.mock.calls).toEqual([[{ mayPrompt: false }]]);
  });

  test('a cold start shows cached content without waiting for the position or the server', async () => {
    await publishEvent('Sunset mate', 2);
    await launchApp({ services: { locator: { locateDevice: async () => POCITOS } } });
    await waitUntilStored('Sunset mate');
    setAirplaneMode(true);

    await launchApp({
      services: { locator: { locateDevice: () => new Promise(() => undefined) } },
    });

    expect(screen.getByText('Events near you')).toBeVisible();
    expect(screen.getByText('Sunset mate')).toBeVisible();
  });
});

describe('news', () => {
  test('a moderator publishes an item with an image, which a visitor reads in their language', async () => {
    await launchApp({ path: '/news/new', account: moderator });
    await pressControl('Spanish', 'radio');
    await fillField('Headline', 'Abren las playas');
    await fillField('Story', 'Vuelven los guardavidas.');
    fireEvent(screen.getByLabelText('Add an English version'), 'valueChange', true);
    await fillField('Headline in English', 'Beaches open');
    await fillField('Story in English', 'The lifeguards are back.');
    await pressControl('Gallery');
    await screen.findByRole('button', { name: /^Photo 1/ });
    await pressControl('Publish');
    await screen.findByRole('heading', { name: 'Beaches open' });

    await AsyncStorage.clear();
    await launchApp();
    await pressControl(/^Beaches open/);

    expect(await screen.findByText('The lifeguards are back.')).toBeVisible();
    expect(screen.getByTestId('photo-full')).toBeVisible();
  });

  test('the preview shows the unsaved text', async () => {
    await launchApp({ path: '/news/new', account: moderator });
    await fillField('Headline', 'Beaches open');

    await pressControl('Preview');

    expect(await screen.findByRole('heading', { name: 'Beaches open' })).toBeVisible();
  });

  test('a listed item opens offline', async () => {
    await publishNewsItem('Beaches open');
    await launchApp({ path: '/news' });
    await screen.findByText('Beaches open');
    setAirplaneMode(true);

    await pressControl(/^Beaches open/);

    expect(await screen.findByRole('heading', { name: 'Beaches open' })).toBeVisible();
  });

  test("a member gets 403 from the editor's routes and cannot open it", async () => {
    const member = await createMember('Ana');

    await launchApp({ path: '/news/new', account: member });

    expect(await screen.findByText('For moderators only')).toBeVisible();
    await expect(publishNewsItem('Headline', undefined, member)).rejects.toMatchObject({
      status: 403,
    });
  });
});

describe('bundled references', () => {
  test('the glossary finds a word typed without its accent', async () => {
    await launchApp({ path: '/glossary' });

    await fillField('Search words and meanings', 'CALEFON');
    fireEvent(screen.getByLabelText('Search words and meanings'), 'submitEditing');

    expect(screen.getByText('Calefón')).toBeVisible();
    expect(screen.queryByText('Aguinaldo')).toBeNull();
  });

  test('a tap on an emergency number opens the dialer', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await launchApp({ path: '/emergency' });

    await pressControl('Call Children at risk, 0800 5050');

    expect(openUrl).toHaveBeenCalledWith('tel:08005050');
  });
});
