import { assert, property, string } from 'fast-check';

import type { CalendarEntry } from '@/services/calendar';

import { buildICalendar } from './icalendar';

const longText = string({ unit: 'grapheme', maxLength: 300, size: 'max' });

function buildFile(overrides: Partial<CalendarEntry> = {}) {
  const entry = {
    title: 'Mate',
    startDate: new Date('2027-03-10T22:00:00-03:00'),
    endDate: new Date('2027-03-11T00:00:00-03:00'),
    location: 'Playa Pocitos',
    notes: '',
    ...overrides,
  };
  return buildICalendar('event-id', entry, new Date(0));
}

test('times are written in UTC', () => {
  expect(buildFile()).toContain('\r\nDTSTART:20270311T010000Z\r\nDTEND:20270311T030000Z\r\n');
});

test('commas, semicolons and backslashes are escaped', () => {
  expect(buildFile({ title: 'a,b;c\\d' })).toContain('\r\nSUMMARY:a\\,b\\;c\\\\d\r\n');
});

test('a line break in the text cannot start a property', () => {
  expect(buildFile({ notes: 'a\r\nEND:VEVENT\rb\nc' })).toContain(
    '\r\nDESCRIPTION:a\\nEND:VEVENT\\nb\\nc\r\n',
  );
});

test('control characters are removed', () => {
  expect(buildFile({ title: 'a\u0007b\tc' })).toContain('\r\nSUMMARY:ab\tc\r\n');
});

test('every line is valid UTF-8 of at most 75 bytes', () => {
  assert(
    property(longText, (notes) => {
      for (const line of buildFile({ notes }).split('\r\n')) {
        const bytes = new TextEncoder().encode(line);
        expect(bytes.length).toBeLessThanOrEqual(75);
        expect(new TextDecoder().decode(bytes)).toBe(line);
      }
    }),
    { seed: 1 },
  );
});

test('unfolding and unescaping restores the text', () => {
  assert(
    property(longText, (notes) => {
      const value = /\r\nDESCRIPTION:([^\r]*)/.exec(
        buildFile({ notes }).replace(/\r\n /g, ''),
      )?.[1];
      expect(value?.replace(/\\([\\;,])/g, '$1')).toBe(notes);
    }),
    { seed: 1 },
  );
});
