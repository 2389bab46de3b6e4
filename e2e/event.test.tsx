import { screen, waitFor } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';

import { addAttendance, getEvent, listEvents, savePost, updateEvent } from '@/api/generated';
import { buildWeekendQuery } from '@/features/event/schedule';

import type { Account } from '../dev/server/accounts';
import { sharedFiles } from '../dev/services/fileSharing';
import { fillField, findButton, launchApp, pressControl, setAirplaneMode } from './support/app';
import { postEvent } from './support/posts';
import { createMember } from './support/server';
import { submitSignIn } from './support/signIn';
import { waitForTextRemoval } from './support/texts';

const MADRID_OFFSET_MINUTES = -60;
const nextYear = new Date().getFullYear() + 1;
const puntaDelEste = { city: 'punta_del_este', lat: -34.96, lng: -54.94 } as const;
const deniedLocation = { locator: { locateDevice: async () => 'denied' as const } };

let organizer: Account;

beforeEach(async () => {
  organizer = await createMember('Lucía');
});

async function pickValue(button: RegExp, text: string) {
  await pressControl(button);
  await fillField(/^(YYYY-MM-DD|HH:MM)$/, text);
  await pressControl('Done');
}

async function fillNewEventForm() {
  await launchApp({ path: '/events/new', account: organizer });
  await fillField('Title', 'Night walk');
  await fillField('Venue', 'Playa Pocitos');
  await fillField('Address', 'Av. Brasil 2800');
  await screen.findByText(/in Pocitos/);
}

describe('the list', () => {
  test('acceptance check 7: with location denied, "Near me" lists events around the home city under a banner', async () => {
    await postEvent(organizer);
    await postEvent(organizer, { title: 'Beach cleanup', ...puntaDelEste });
    const account = await createMember('Jonas', { homeCity: 'punta_del_este' });
    await launchApp({ path: '/events', account, services: deniedLocation });
    await screen.findByText('Mate by the water');

    await pressControl('Near me');

    expect(await screen.findByText('Beach cleanup')).toBeVisible();
    expect(screen.getByText(/Location is off.*center of Punta del Este/)).toBeVisible();
    expect(screen.queryByText('Mate by the water')).toBeNull();
  });

  test('location is first requested by "Near me", which shows distances', async () => {
    await postEvent(organizer);
    const locateDevice = jest.fn(async () => ({ lat: -34.912, lng: -56.151 }));
    await launchApp({ path: '/events', services: { locator: { locateDevice } } });
    await screen.findByText('Parque Batlle');
    expect(locateDevice).not.toHaveBeenCalled();

    await pressControl('Near me');

    expect(await screen.findByText('Parque Batlle · 2 km')).toBeVisible();
  });

  test('with no location and no town, "Near me" lists every event', async () => {
    await postEvent(organizer, { title: 'Beach cleanup', ...puntaDelEste });
    const account = await createMember('Tom', { homeCity: 'other' });
    await launchApp({ path: '/events', account, services: deniedLocation });

    await pressControl('Near me');

    expect(await screen.findByText('Beach cleanup')).toBeVisible();
  });

  test('"This weekend" leaves out an event on the Monday after it', async () => {
    const monday = buildWeekendQuery(Date.now()).startsBefore;
    await postEvent(organizer, {
      title: 'Sunday night',
      startAt: addHours(monday, -1).toISOString(),
    });
    await postEvent(organizer, { title: 'Monday walk', startAt: monday });
    await launchApp({ path: '/events' });
    await screen.findByText('Monday walk');

    await pressControl('This weekend');

    expect(await screen.findByText('Sunday night')).toBeVisible();
    expect(screen.queryByText('Monday walk')).toBeNull();
  });

  test('"Going" lists the member’s events in any city', async () => {
    await postEvent(organizer);
    const { id } = await postEvent(organizer, { title: 'Beach cleanup', ...puntaDelEste });
    await addAttendance({ client: organizer.client, path: { id } });
    await launchApp({ path: '/events', account: organizer });

    await pressControl('Going');

    expect(await screen.findByText('Beach cleanup')).toBeVisible();
    expect(screen.queryByText('Mate by the water')).toBeNull();
  });

  test('a cancelled event stays listed, labelled, for a member who is going', async () => {
    const path = { id: (await postEvent(organizer)).id };
    const account = await createMember('Tom');
    await addAttendance({ client: account.client, path });
    await updateEvent({ client: organizer.client, path, body: { status: 'cancelled' } });

    await launchApp({ path: '/events', account });

    expect(await findButton(/^Mate by the water, Cancelled/)).toBeVisible();
  });

  test('a pin on the map previews its event', async () => {
    await postEvent(organizer);
    await launchApp({ path: '/events' });
    await pressControl('Map');

    await pressControl('Mate by the water');

    expect(await screen.findByText('Parque Batlle')).toBeVisible();
  });

  test.each(['/profile/posts', '/profile/saved'])('an event opens from %s', async (path) => {
    await savePost({ client: organizer.client, path: { id: (await postEvent(organizer)).id } });
    await launchApp({ path, account: organizer });

    await pressControl(/Mate by the water/);

    expect(await findButton('Add to calendar')).toBeVisible();
  });
});

describe('attendance', () => {
  test('going is counted on the list after returning to it', async () => {
    await postEvent(organizer);
    await launchApp({ path: '/events', account: await createMember('Tom') });
    await pressControl(/^Mate by the water/);

    await pressControl('I’m going');
    await findButton('You’re going');
    await pressControl('Back');

    expect(await findButton(/^Mate by the water, Going.*1 going$/)).toBeVisible();
  });

  test('a visitor is marked as going after signing in', async () => {
    const { id } = await postEvent(organizer);
    await launchApp({ path: `/events/${id}` });

    await pressControl('I’m going');
    await submitSignIn(organizer.user.email);

    await findButton('You’re going');
    await waitFor(async () =>
      expect((await getEvent({ client: organizer.client, path: { id } })).data.isGoing).toBe(true),
    );
  });

  test('a member can stop going', async () => {
    const request = { client: organizer.client, path: { id: (await postEvent(organizer)).id } };
    await addAttendance(request);
    await launchApp({ path: `/events/${request.path.id}`, account: organizer });

    await pressControl('You’re going');

    await waitFor(async () => expect((await getEvent(request)).data.goingCount).toBe(0));
  });

  test('"Add to calendar" passes the event to the phone’s calendar', async () => {
    const event = await postEvent(organizer);
    const addEntry = jest.fn(async () => 'saved' as const);
    await launchApp({ path: `/events/${event.id}`, services: { calendar: { addEntry } } });

    await pressControl('Add to calendar');

    await screen.findByText('Added to your calendar.');
    expect(addEntry).toHaveBeenCalledWith(
      expect.objectContaining({
        title: event.title,
        startDate: new Date(event.startAt),
        location: event.venue,
      }),
    );
  });
});

describe('the organizer', () => {
  test('is told when the end is before the start', async () => {
    await fillNewEventForm();
    await pickValue(/^Start date/, `${nextYear}-03-10`);
    await pickValue(/^End date/, `${nextYear}-03-09`);

    await pressControl('Publish event');

    expect(await screen.findByText('The end must be later than the start.')).toBeVisible();
  });

  test('is told when the event is in the past', async () => {
    await fillNewEventForm();
    await pickValue(/^Start date/, `${nextYear - 2}-12-30`);

    await pressControl('Publish event');

    expect(await screen.findByText('That time has already passed.')).toBeVisible();
  });

  describe('with the event’s menu open', () => {
    beforeEach(async () => {
      await postEvent(organizer);
      await launchApp({ path: '/events', account: organizer });
      await pressControl(/^Mate by the water/);
      await pressControl('More options');
    });

    test('edits it', async () => {
      await pressControl('Edit');
      await fillField('Title', 'Mate in the park');
      await pressControl('Save changes');

      expect(await screen.findByRole('heading', { name: 'Mate in the park' })).toBeVisible();
    });

    test('cancels it', async () => {
      await pressControl('Cancel event');
      await screen.findByText('Cancel this event?');
      await pressControl('Cancel event');

      expect(await screen.findByText('The organizer cancelled this event.')).toBeVisible();
    });

    test('deletes it', async () => {
      await pressControl('Delete');
      await screen.findByText('Delete this event?');
      await pressControl('Delete');

      expect(await screen.findByText('No events yet')).toBeVisible();
    });
  });
});

describe('on a phone set to Madrid, an event created for 10 March at 22:00', () => {
  let offsetSpy: jest.SpyInstance;

  beforeEach(async () => {
    offsetSpy = jest
      .spyOn(Date.prototype, 'getTimezoneOffset')
      .mockReturnValue(MADRID_OFFSET_MINUTES);
    await fillNewEventForm();
    await pickValue(/^Start date/, `${nextYear}-03-10`);
    await pickValue(/^Start time/, '22:00');
    await pressControl('Publish event');
    await screen.findByRole('heading', { name: 'Night walk' });
  });
  afterEach(() => offsetSpy.mockRestore());

  test('is stored as 11 March 01:00Z and lasts two hours', async () => {
    expect((await listEvents({ client: organizer.client })).data.items).toMatchObject([
      { startAt: `${nextYear}-03-11T01:00:00Z`, endAt: `${nextYear}-03-11T03:00:00Z` },
    ]);
  });

  test('is shown in Uruguay time, with a label', () => {
    expect(screen.getByText(/10 March/)).toBeVisible();
    expect(screen.getByText('22:00–00:00 Uruguay time')).toBeVisible();
  });

  test('is shared as that instant in an .ics file when the calendar is denied', async () => {
    await pressControl('Add to calendar');

    await waitFor(() =>
      expect(sharedFiles.at(-1)?.content).toContain(`DTSTART:${nextYear}0311T010000Z`),
    );
  });
});

describe('as time passes', () => {
  let clockSpy: jest.SpyInstance | undefined;

  function advanceClock(hourCount: number) {
    const getRealTime = Date.now;
    clockSpy = jest
      .spyOn(Date, 'now')
      .mockImplementation(() => addHours(getRealTime(), hourCount).getTime());
  }

  afterEach(() => clockSpy?.mockRestore());

  test('a running event is listed, and leaves the cached list when it ends', async () => {
    await postEvent(organizer, { startAt: addHours(new Date(), -1).toISOString() });
    await launchApp({ path: '/events' });
    await screen.findByRole('heading', { name: 'Happening now' });
    setAirplaneMode(true);

    advanceClock(61 / 60);

    await waitForTextRemoval('Mate by the water');
  });

  test('a draft keeps the default date that it was written with', async () => {
    await fillNewEventForm();
    const label = screen.getByRole('button', { name: /^Start date/ }).props['aria-label'];

    advanceClock(24);
    await launchApp({ path: '/events/new' });

    expect(await screen.findByLabelText(label)).toBeVisible();
  });
});
