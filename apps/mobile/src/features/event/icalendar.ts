import type { CalendarEntry } from '@/services/calendar';

/** RFC 5545 section 3.1 counts octets, without the line break. */
const MAX_LINE_BYTES = 75;
const LINE_BREAK = '\r\n';

/** RFC 5545 section 3.3.11. A TEXT value cannot hold control characters other than the tab. */
function escapeText(text: string): string {
  return text
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n|\r|\n/g, '\\n')
    .replace(/[^\t -~\u0080-\uffff]/g, '');
}

/** Breaks a long line between code points. Each continuation starts with a space. */
function foldLine(line: string): string {
  const encoder = new TextEncoder();
  let folded = '';
  let lineByteCount = 0;
  for (const codePoint of line) {
    const byteCount = encoder.encode(codePoint).length;
    if (lineByteCount + byteCount > MAX_LINE_BYTES) {
      folded += `${LINE_BREAK} `;
      lineByteCount = 1;
    }
    folded += codePoint;
    lineByteCount += byteCount;
  }
  return folded;
}

/** Formats as "20270311T010000Z". */
function formatUtcTime(date: Date): string {
  return date.toISOString().replace(/[-:]|\.\d+/g, '');
}

/** An .ics file with one event. Its `uid` lets a calendar update an earlier import of the event. */
export function buildICalendar(uid: string, entry: CalendarEntry, createdAt: Date): string {
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Rambla//Events//EN',
    'BEGIN:VEVENT',
    `UID:${uid}`,
    `DTSTAMP:${formatUtcTime(createdAt)}`,
    `DTSTART:${formatUtcTime(entry.startDate)}`,
    `DTEND:${formatUtcTime(entry.endDate)}`,
    `SUMMARY:${escapeText(entry.title)}`,
    `LOCATION:${escapeText(entry.location)}`,
    `DESCRIPTION:${escapeText(entry.notes)}`,
    'END:VEVENT',
    'END:VCALENDAR',
  ]
    .map((line) => foldLine(line) + LINE_BREAK)
    .join('');
}
