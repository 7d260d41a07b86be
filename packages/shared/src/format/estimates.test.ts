import { expect, test } from 'vitest';

import { formatDelay, formatEstimatedStart } from './estimates';

test('an estimated start is rounded down to five minutes in the zone of the event', () => {
  expect(formatEstimatedStart({ estimatedStartAt: '2027-01-09T09:24:50Z' }, 'Europe/Paris')).toBe('About 10:20');
});

test.each([
  [2, 'on time'],
  [14, 'running 10 min late'],
  [-4, 'running 5 min early'],
])('a delay of %d minutes is "%s"', (delayMinutes, expected) => {
  expect(formatDelay({ delayMinutes })).toBe(expected);
});
