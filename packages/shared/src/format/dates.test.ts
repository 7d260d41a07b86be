import { beforeAll, expect, test, vi } from 'vitest';

import { formatDateRange, formatDateTime, formatForeignTimeZone, formatWeekdayDate } from './dates';

beforeAll(() => {
  vi.setSystemTime('2027-01-09T12:00:00Z');
});

test.each([
  ['2027-02-13', '2027-02-13', '13 Feb'],
  ['2027-01-09', '2027-01-10', '9–10 Jan'],
  ['2026-03-03', '2026-03-08', '3–8 Mar 2026'],
  ['2027-01-30', '2027-02-02', '30 Jan – 2 Feb'],
])('the range from %s to %s is %s', (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate)).toBe(expected);
});

test('a calendar date does not shift in a zone west of UTC', () => {
  expect(formatWeekdayDate('2027-01-09')).toBe('Sat 9 Jan');
});

test('an instant is shown in the given time zone', () => {
  expect(formatDateTime('2027-01-08T22:05:00Z', 'Australia/Sydney')).toBe('Sat 9 Jan, 9:05');
});

test('an instant in an unknown time zone is shown in the zone of the device', () => {
  expect(formatDateTime('2027-01-08T22:05:00Z', 'Mars/Olympus_Mons')).toBe('Fri 8 Jan, 14:05');
});

test.each([
  ['America/New_York', 'New York time'],
  ['America/Tijuana', null],
  ['Mars/Olympus_Mons', null],
  [null, null],
])('on a device in Los Angeles, the zone %s is labelled %s', (timeZone, expected) => {
  expect(formatForeignTimeZone(timeZone)).toBe(expected);
});
