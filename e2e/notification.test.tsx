import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createAlert,
  getNotificationSettings,
  listAlerts,
  listNotifications,
} from '@/api/generated';

import { findButton, launchApp, pressControl } from './support/app';
import { postAnswer, postQuestion, postRental, QUESTION_TITLE } from './support/posts';
import { createMember, executeSql } from './support/server';

async function createThread() {
  const [asker, resident] = await Promise.all([createMember('Ana'), createMember('Lucía')]);
  const { id } = await postQuestion(asker);
  const answerQuestion = () => postAnswer(resident, id, 'Mine did, in Pocitos.');
  return { asker, answerQuestion };
}

function waitForDispatch() {
  return waitFor(async () =>
    expect(await executeSql('SELECT id FROM notification_events')).toHaveLength(0),
  );
}

test('an answer raises the bell on the Home of the asker', async () => {
  const { asker, answerQuestion } = await createThread();
  await launchApp({ account: asker });
  await screen.findByText(QUESTION_TITLE);

  await answerQuestion();

  expect(await findButton('Notifications, 1 unread')).toBeOnTheScreen();
});

test('a notification opens its thread and becomes read', async () => {
  const { asker, answerQuestion } = await createThread();
  await answerQuestion();
  await launchApp({ account: asker });

  await pressControl('Notifications, 1 unread');
  await pressControl(/^Unread, Lucía answered/);
  await screen.findByText('Mine did, in Pocitos.');
  await pressControl('Back');

  expect(await findButton(/^Lucía answered, Can I open/)).toBeOnTheScreen();
});

test('a setting silences answers', async () => {
  const { asker, answerQuestion } = await createThread();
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

  await answerQuestion();
  await waitForDispatch();

  expect((await listNotifications({ client: asker.client })).data.items).toHaveLength(0);
});

test('Alert me saves the current filters', async () => {
  const member = await createMember('Ana');
  await postRental(await createMember('Owner'));
  await launchApp({ path: '/listings', account: member });

  await pressControl('No local guarantor needed');
  await pressControl('Alert me');
  await findButton('Alert on');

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

  const owner = await createMember('Owner');
  await postRental(owner, { price: 900, currency: 'UYU', neighborhood: 'Cordón' });
  await postRental(owner, { price: 900, currency: 'USD', neighborhood: 'Pocitos' });
  await waitForDispatch();
  await pressControl('Notifications, 1 unread');

  expect(await screen.findByText('Apartment in Pocitos · US$ 900')).toBeOnTheScreen();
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
