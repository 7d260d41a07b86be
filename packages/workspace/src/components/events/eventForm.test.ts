import { expect, test } from 'vitest';

import { buildEventFormValues, buildEventRequest } from './eventForm';

const CLOSING_TIMES = [
  ['Europe/London', '2030-01-10T18:00', '2030-01-10T18:00:00.000Z'],
  ['Europe/London', '2030-07-10T18:00', '2030-07-10T17:00:00.000Z'],
  ['Asia/Kolkata', '2030-01-10T00:15', '2030-01-09T18:45:00.000Z'],
];

test.each(CLOSING_TIMES)('in %s, the typed time %s is sent as %s', (timeZone, localTime, instant) => {
  expect(buildEventRequest({ timeZone, registrationClosesAt: localTime }).registrationClosesAt).toBe(instant);
});

test.each(CLOSING_TIMES)('in %s, the form shows %s for %s', (timeZone, localTime, instant) => {
  expect(buildEventFormValues({ timeZone, registrationClosesAt: instant }).registrationClosesAt).toBe(localTime);
});

test('an empty closing time is sent as null', () => {
  expect(buildEventRequest(buildEventFormValues()).registrationClosesAt).toBeNull();
});
