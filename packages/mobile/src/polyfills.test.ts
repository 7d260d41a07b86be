import { formatTime } from '@featherline/shared';

const MISSING_FROM_HERMES = ['ListFormat', 'Locale', 'PluralRules', 'supportedValuesOf'];

beforeAll(() => {
  for (const name of MISSING_FROM_HERMES) Reflect.deleteProperty(Intl, name);
  jest.requireActual('./polyfills');
});

test.each([
  ['Australia/Sydney', '23:00'],
  ['Asia/Kolkata', '17:30'],
  ['Europe/London', '12:00'],
  ['America/St_Johns', '8:30'],
  ['UTC', '12:00'],
])('with the polyfills, noon UTC in %s is %s', (timeZone, expected) => {
  expect(formatTime('2027-01-09T12:00:00Z', timeZone)).toBe(expected);
});

test('the time zone of the device is read before the polyfills load', () => {
  expect(jest.requireActual('./utils/deviceTimeZone').deviceTimeZone).toBe('Europe/London');
});
