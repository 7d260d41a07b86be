import { ApiError } from '@featherline/shared';
import { expect, test } from 'vitest';

import { buildSetupRequest, buildSetupValues, remapDayErrors } from './setupForm';

const SUNDAY = { date: '2027-01-10', startTime: '10:00', endTime: '16:00' };
const SINGLES = { id: 'singles', name: 'MS A', matchMinutes: 30 };
const DOUBLES = { id: 'doubles', name: 'MD A', matchMinutes: 30 };
const VALUES = buildSetupValues(
  { startDate: '2027-01-09', endDate: SUNDAY.date, categories: [SINGLES, DOUBLES] },
  { courtNames: ['Court 1'], restMinutes: 20, days: [SUNDAY] },
);

test('the request omits a day without play', () => {
  expect(buildSetupRequest(VALUES, VALUES).settings.days).toEqual([SUNDAY]);
});

test('the request holds only the changed match lengths', () => {
  const changedCategory = { ...DOUBLES, matchMinutes: 40 };

  expect(buildSetupRequest(VALUES, { ...VALUES, categories: [SINGLES, changedCategory] }).categories).toEqual([
    changedCategory,
  ]);
});

test('an error for the first day of the request maps to its index in the form', () => {
  const error = new ApiError(422, { fields: { 'days.0.endTime': 'Play must end after it starts' } });

  expect(Object.keys(remapDayErrors(error, VALUES).fields)).toEqual(['days.1.endTime']);
});
