import { expect, test } from 'vitest';

import { buildDayLayout, groupMatchesByDate } from './boardLayout';

const DAY = { date: '2027-01-09', startAt: '2027-01-09T09:00:00Z', endAt: '2027-01-09T10:30:00Z' };

function buildMatch(id, utcTime, fields = {}) {
  return { id, scheduledAt: `${DAY.date}T${utcTime}:00Z`, court: 'Court 1', durationMinutes: 30, ...fields };
}

function buildBoard(matches, settings = {}) {
  return { matches, settings: { days: [DAY], courtNames: ['Court 1'], timeZone: 'Europe/London', ...settings } };
}

function buildLayout(...matches) {
  return buildDayLayout(buildBoard(matches), DAY.date, matches);
}

function describeCells({ cells }) {
  return cells.map((cell) => `${cell.match?.id ?? 'free'} ${cell.timeLabel} +${cell.endMinute - cell.startMinute}`);
}

test('free cells fill the rows around a match that starts between rows', () => {
  const [column] = buildLayout(buildMatch('a', '09:50')).columns;

  expect(describeCells(column)).toEqual(['free 9:00 +30', 'free 9:30 +20', 'a 9:50 +30', 'free 10:20 +10']);
});

test('only overlapping matches share a court in lanes', () => {
  const [{ cells }] = buildLayout(buildMatch('a', '09:00'), buildMatch('b', '09:15'), buildMatch('c', '09:45')).columns;

  expect(cells.filter((cell) => cell.match).map((cell) => `${cell.laneIndex}/${cell.laneCount}`)).toEqual([
    '0/2',
    '1/2',
    '0/1',
  ]);
});

test('rows extend to matches outside the playing hours', () => {
  const { rows } = buildLayout(buildMatch('a', '08:45'), buildMatch('b', '10:30'));

  expect(rows.map((row) => row.timeLabel)).toEqual(['8:30', '9:00', '9:30', '10:00', '10:30']);
});

test('a match on an unknown court gets a column without free cells', () => {
  const [, column] = buildLayout(buildMatch('a', '09:00', { court: 'Annexe' })).columns;

  expect([column.court, ...describeCells(column)]).toEqual(['Annexe', 'a 9:00 +30']);
});

test('rows skip the hour that a clock change removes', () => {
  const day = { date: '2027-03-28', startAt: '2027-03-28T00:30:00Z', endAt: '2027-03-28T02:00:00Z' };

  const { rows } = buildDayLayout(buildBoard([buildMatch('a', '09:00')], { days: [day] }), day.date, []);

  expect(rows.map((row) => row.timeLabel)).toEqual(['0:30', '2:00', '2:30']);
});

test('matches are grouped by their date in the time zone of the event', () => {
  const match = buildMatch('a', '22:00');

  const matchesByDate = groupMatchesByDate(buildBoard([match], { timeZone: 'Australia/Sydney' }));

  expect(Object.fromEntries(matchesByDate)).toEqual({ '2027-01-09': [], '2027-01-10': [match] });
});
