import { useTranslation } from 'react-i18next';

import type { Event } from '@/api/generated';
import { showToast } from '@/components/Toast';
import { buildPostPath } from '@/features/post/postTypes';
import { useServices } from '@/services';
import type { CalendarEntry } from '@/services/calendar';

import { buildICalendar } from './icalendar';

function buildCalendarEntry(event: Event, apiUrl: string): CalendarEntry {
  const link = apiUrl + buildPostPath({ id: event.id, type: 'event' });
  return {
    title: event.title,
    startDate: new Date(event.startAt),
    endDate: new Date(event.endAt),
    location: [event.venue, event.address].filter(Boolean).join(', '),
    notes: [event.description, link].filter(Boolean).join('\n\n'),
  };
}

/** Returns a function that adds an event to the phone's calendar, or else shares it as an .ics file. */
export function useCalendarExport(): (event: Event) => void {
  const { t } = useTranslation('event');
  const { apiUrl, calendar, fileSharing } = useServices();

  async function exportEvent(event: Event): Promise<void> {
    const entry = buildCalendarEntry(event, apiUrl);
    const result = await calendar.addEntry(entry);
    if (result === 'saved') {
      showToast(t('calendar.added'));
    } else if (result === 'unavailable') {
      showToast(t('calendar.sharingFile'), 'calendar-export');
      await fileSharing.shareTextFile({
        fileName: 'rambla-event.ics',
        mimeType: 'text/calendar',
        content: buildICalendar(event.id, entry, new Date()),
      });
    }
  }

  return (event) => {
    exportEvent(event).catch(() => showToast(t('calendar.failed'), 'alert-circle-outline'));
  };
}
