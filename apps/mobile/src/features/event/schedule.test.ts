import {
  buildDefaultSchedule,
  buildWeekendQuery,
  hasEnded,
  moveEndTime,
  moveStart,
} from './schedule';
import { formatDayHeading, formatSchedule } from './scheduleText';

const MONTEVIDEO_OFFSET = 180;
const MADRID_OFFSET = -60;

/** Parses "03-10 22:00" as a time of 2027 in Uruguay. */
function parseTime(text: string) {
  return new Date(`2027-${text.replace(' ', 'T')}:00-03:00`);
}

function buildSchedule(start: string, end: string) {
  return { startAt: parseTime(start).toISOString(), endAt: parseTime(end).toISOString() };
}

function setPhoneOffset(offsetMinutes: number) {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(offsetMinutes);
}

beforeEach(() => setPhoneOffset(MONTEVIDEO_OFFSET));
afterEach(() => jest.restoreAllMocks());

test('a new event is on the next day in Uruguay and lasts two hours', () => {
  expect(buildDefaultSchedule(parseTime('03-10 23:30').getTime())).toEqual(
    buildSchedule('03-11 18:00', '03-11 20:00'),
  );
});

test('moving the start keeps the duration', () => {
  expect(moveStart(buildSchedule('03-10 18:00', '03-10 21:30'), parseTime('03-12 22:00'))).toEqual(
    buildSchedule('03-12 22:00', '03-13 01:30'),
  );
});

test.each([
  ['passes midnight', '03-10 23:00', '03-10 02:00', '03-11 02:00'],
  ['returns to the first day', '03-11 00:00', '03-11 23:30', '03-10 23:30'],
  ['keeps the last day of a multi-day event', '03-13 12:00', '03-13 09:00', '03-13 09:00'],
])('a new end time %s', (_, end, pickedEnd, expectedEnd) => {
  expect(moveEndTime(buildSchedule('03-10 22:00', end), parseTime(pickedEnd))).toEqual(
    buildSchedule('03-10 22:00', expectedEnd),
  );
});

test.each([
  ['03-10 19:00', false],
  ['03-10 22:01', true],
])('at %s, hasEnded is %s for an event from 18:00 to 22:00', (now, expected) => {
  const schedule = buildSchedule('03-10 18:00', '03-10 22:00');
  expect(hasEnded(schedule, parseTime(now).getTime())).toBe(expected);
});

test.each([
  ['Monday', '03-08 00:00'],
  ['Saturday', '03-13 12:00'],
  ['Sunday night, which is Monday in UTC', '03-14 23:30'],
])('on %s the weekend is Friday 12 March 18:00 to Sunday midnight', (_, now) => {
  expect(buildWeekendQuery(parseTime(now).getTime())).toEqual({
    endsAfter: '2027-03-12T21:00:00.000Z',
    startsBefore: '2027-03-15T03:00:00.000Z',
  });
});

test.each([
  ['en', '03-11 02:00', 'Wed 10 Mar · 22:00–02:00'],
  ['es', '03-10 23:00', 'Mié 10 mar · 22:00–23:00'],
  ['en', '03-12 13:00', 'Wed 10 Mar · 22:00 – Fri 12 Mar 13:00'],
] as const)('in %s, an event until %s reads "%s"', (language, end, expected) => {
  expect(formatSchedule(buildSchedule('03-10 22:00', end), language)).toBe(expected);
});

test('a phone in another zone labels the time', () => {
  setPhoneOffset(MADRID_OFFSET);
  expect(formatSchedule(buildSchedule('03-10 22:00', '03-10 23:00'), 'en')).toBe(
    'Wed 10 Mar · 22:00–23:00 Uruguay time',
  );
});

test.each([
  ['03-09 10:00', 'Happening now'],
  ['03-10 23:30', 'Today'],
  ['03-11 00:00', 'Tomorrow'],
  ['03-12 22:00', 'Friday 12 March'],
])('an event that starts at %s is listed under "%s"', (start, expected) => {
  const now = parseTime('03-10 22:00').getTime();
  expect(formatDayHeading(buildSchedule(start, '03-20 00:00'), now, 'en')).toBe(expected);
});
