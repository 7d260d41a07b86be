import { parseTimeZoneName } from './deviceTimeZone';

test.each([
  ['Europe/London', 'Europe/London'],
  ['UTC', 'UTC'],
  ['GMT+01:00', null],
  ['Etc/Unknown', null],
])('the IANA name of the zone %s is %s', (timeZone, expected) => {
  expect(parseTimeZoneName(timeZone)).toBe(expected);
});
