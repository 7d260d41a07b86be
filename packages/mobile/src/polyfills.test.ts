import './polyfills';

import { formatTime } from '@featherline/shared';

test.each([
  ['Australia/Sydney', '23:00'],
  ['Asia/Kolkata', '17:30'],
  ['Europe/London', '12:00'],
  ['America/St_Johns', '8:30'],
  ['UTC', '12:00'],
])('with the polyfills, noon UTC in %s is %s', (timeZone, expected) => {
  expect(formatTime('2027-01-09T12:00:00Z', timeZone)).toBe(expected);
});

test('the polyfills keep the time zone of the device', () => {
  expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe('Europe/London');
});
