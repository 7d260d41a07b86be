import { expect, test } from 'vitest';

import { buildScheduleRequest, buildScheduleValues } from './scheduleValues';

const EVENT = { startDate: '2020-03-07', endDate: '2020-03-08', timeZone: 'Asia/Tokyo' };
const VALUES = { date: '2020-03-08', time: '08:30', court: 'Court 2' };
const SCHEDULE = { scheduledAt: '2020-03-07T23:30:00.000Z', court: 'Court 2' };

test('buildScheduleValues converts to the time zone of the event', () => {
  expect(buildScheduleValues(SCHEDULE, EVENT)).toEqual(VALUES);
});

test('buildScheduleValues defaults to startDate outside the event', () => {
  expect(buildScheduleValues({ scheduledAt: null, court: null }, EVENT).date).toBe('2020-03-07');
});

test('buildScheduleRequest converts from the time zone of the event', () => {
  expect(buildScheduleRequest(VALUES, EVENT.timeZone)).toEqual(SCHEDULE);
});

test('buildScheduleRequest sends null for blank values', () => {
  expect(buildScheduleRequest({ ...VALUES, time: '', court: ' ' }, EVENT.timeZone)).toEqual({
    scheduledAt: null,
    court: null,
  });
});
