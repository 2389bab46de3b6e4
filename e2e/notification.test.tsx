import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createAlert,
  createAnswer,
  createListing,
  createQuestion,
  type Currency,
  getNotificationSettings,
  listAlerts,
  listNotifications,
} from '@/api/generated';

import { buildSvg, uploadIllustration } from '../dev/demo/photos';
import { launchApp, pressControl } from './support/app';
import { createMember, executeSql } from './support/server';

async function createThread() {
  const [asker, resident] = await Promise.all([createMember('Ana'), createMember('Lucía')]);
  const { data: question } = await createQuestion({
    client: asker.client,
    body: { title: 'Which bank takes a passport?', topic: 'banks', city: 'montevideo' },
  });
  const postAnswer = () =>
    createAnswer({
      client: resident.client,
      path: { id: question.id },
      body: { body: 'Mine did, in Pocitos.' },
    });
  return { asker, postAnswer };
}

function waitForDispatch() {
  return waitFor(async () =>
    expect(await executeSql('SELECT id FROM notification_events')).toHaveLength(0),
  );
}

async function publishRental(currency: Currency, neighborhood: string) {
  const owner = await createMember('Owner');
  const photoKeys = [await uploadIllustration(owner, buildSvg(''))];
  await createListing({
    client: owner.client,
    body: {
      dealType: 'rent',
      kind: 'house',
      price: 900,
      currency,
      city: 'montevideo',
      neighborhood,
      address: 'Rivera 3000',
      lat: -34.9,
      lng: -56.15,
      contactPhone: '099123456',
      photoKeys,
    },
  });
}

test('an answer raises the bell on the Home of the asker', async () => {
  const { asker, postAnswer } = await createThread();
  await launchApp({ account: asker });
  await screen.findByText('Which bank takes a passport?');

  await postAnswer();

  expect(await screen.findByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
});

test('a notification opens its thread and becomes read', async () => {
  const { asker, postAnswer } = await createThread();
  await postAnswer();
  await launchApp({ account: asker });

  await pressControl('Notifications, 1 unread');
  await pressControl(/^Unread, Lucía answered/);
  await screen.findByText('Mine did, in Pocitos.');
  await pressControl('Back');

  expect(await screen.findByRole('button', { name: /^Lucía answered, Which/ })).toBeOnTheScreen();
});

test('a setting silences answers', async () => {
  const { asker, postAnswer } = await createThread();
  await launchApp({ path: '/profile/notifications', account: asker });
  fireEvent(
    await screen.findByLabelText('A question I asked or saved gets an answer'),
    'valueChange',
    false,
  );
  await waitFor(async () =>
    expect(
      (await getNotificationSettings({ client: asker.client })).data.disabledKinds,
    ).toHaveLength(1),
  );

  await postAnswer();
  await waitForDispatch();

  expect((await listNotifications({ client: asker.client })).data.items).toHaveLength(0);
});

test('Alert me saves the current filters', async () => {
  const member = await createMember('Ana');
  await publishRental('USD', 'Pocitos');
  await launchApp({ path: '/listings', account: member });

  await pressControl('No local guarantor needed');
  await pressControl('Alert me');
  await screen.findByRole('button', { name: 'Alert on' });

  expect((await listAlerts({ client: member.client })).data.items).toMatchObject([
    { filters: { city: 'montevideo', noLocalGuarantor: true } },
  ]);
});

test('an alert fires for a matching listing and not for another currency', async () => {
  const member = await createMember('Ana');
  await createAlert({
    client: member.client,
    body: { filters: { currency: 'USD', maxPrice: 1000 } },
  });
  await launchApp({ account: member });

  await publishRental('UYU', 'Cordón');
  await publishRental('USD', 'Pocitos');
  await waitForDispatch();
  await pressControl('Notifications, 1 unread');

  expect(await screen.findByText('House in Pocitos · US$ 900')).toBeOnTheScreen();
});

test('the profile removes an alert', async () => {
  const member = await createMember('Ana');
  await createAlert({ client: member.client, body: { filters: { kind: 'room' } } });
  await launchApp({ path: '/profile/alerts', account: member });

  await pressControl('Remove alert');
  await screen.findByText('Remove this alert?');
  await pressControl('Remove alert');

  expect(await screen.findByText('No alerts yet')).toBeOnTheScreen();
});
