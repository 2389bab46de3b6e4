import { addHours } from 'date-fns/addHours';

import { addAttendance, createEvent, updateEvent } from '@/api/generated';
import type { Schedule } from '@/features/event/schedule';
import { convertToInstant, convertToUruguayTime, shiftDate } from '@/format/uruguayTime';

import type { DemoContext } from './context';
import { type DemoEvent, demoEvents } from './eventContent';
import { eventIllustrations } from './eventIllustrations';
import { uploadIllustration } from './photos';

function buildSchedule([day, time, durationHours]: DemoEvent['schedule']): Schedule {
  const today = convertToUruguayTime(Date.now()).date;
  const dayCount = day === 'sunday' ? 7 - new Date(today).getUTCDay() : day;
  const start = convertToInstant({ date: shiftDate(today, dayCount), time });
  return { startAt: start.toISOString(), endAt: addHours(start, durationHours).toISOString() };
}

async function loadEvent({ accounts }: DemoContext, event: DemoEvent): Promise<void> {
  const { title, description, city = 'montevideo', illustration } = event;
  const [venue, address, lat, lng] = event.location;
  const organizer = accounts[event.organizer];
  const imageKey =
    illustration && (await uploadIllustration(organizer, eventIllustrations[illustration]));
  const { data } = await createEvent({
    client: organizer.client,
    body: {
      ...buildSchedule(event.schedule),
      title,
      description,
      city,
      venue,
      address,
      lat,
      lng,
      imageKey,
    },
  });
  const path = { id: data.id };
  for (const name of event.attendees) {
    await addAttendance({ client: accounts[name].client, path });
  }
  if (event.isCancelled) {
    await updateEvent({ client: organizer.client, path, body: { status: 'cancelled' } });
  }
}

export async function loadEvents(context: DemoContext): Promise<void> {
  await Promise.all(demoEvents.map((event) => loadEvent(context, event)));
}
