import { buildMatch } from '@testing';

import { buildResultSections, buildScheduleSections, getDefaultDate } from './matchFilters';

const summarizeSections = (sections) => sections.map(({ title, items }) => [title, ...items.map((match) => match.id)]);

test.each([
  ['2030-01-01', '2030-01-09'],
  ['2030-01-10', '2030-01-10'],
  ['2030-02-01', '2030-01-10'],
])('on %s the schedule opens at %s', (today, expected) => {
  expect(getDefaultDate(['2030-01-09', '2030-01-10'], today)).toBe(expected);
});

test('the schedule of a day lists live, upcoming, then finished matches', () => {
  const matches = [
    buildMatch({ id: 'finished', status: 'finished', finishedAt: '2030-01-09T09:30:00Z' }),
    buildMatch({ id: 'live', status: 'live', startedAt: '2030-01-09T09:40:00Z' }),
    buildMatch({ id: 'upcoming', scheduledAt: '2030-01-09T10:10:00Z' }),
    buildMatch({ id: 'next-day', scheduledAt: '2030-01-10T10:10:00Z' }),
    buildMatch({ id: 'unscheduled' }),
  ];

  expect(summarizeSections(buildScheduleSections(matches, '2030-01-09'))).toEqual([
    ['On court', 'live'],
    ['10:10', 'upcoming'],
    ['Time to be confirmed', 'unscheduled'],
    ['Finished', 'finished'],
  ]);
});

test('results are grouped by day, newest first', () => {
  const matches = [
    buildMatch({ id: 'first-day', status: 'walkover', scheduledDate: '2020-01-09' }),
    buildMatch({ id: 'second-day', status: 'finished', finishedAt: '2020-01-10T09:30:00Z' }),
    buildMatch({ id: 'unplayed' }),
  ];

  expect(summarizeSections(buildResultSections(matches))).toEqual([
    ['Fri 10 Jan 2020', 'second-day'],
    ['Thu 9 Jan 2020', 'first-day'],
  ]);
});
