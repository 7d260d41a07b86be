import { expect, test } from 'vitest';

import { describeAuditRecord } from './auditLabels';

const RECORD = {
  entryName: 'Ivo',
  categoryName: 'MS A',
  match: { sideA: [{ name: 'Ivo' }], sideB: [{ name: 'Kit' }] },
};
const RESULT = { status: 'finished', games: [{ a: 21, b: 15 }] };

test.each([
  ['entry_edited', { field: 'isPaid', value: false }, 'marked Ivo as unpaid'],
  ['entry_edited', { field: 'seed', value: 2 }, 'made Ivo seed 2'],
  ['entry_edited', { field: 'seed', value: null }, 'removed the seed of Ivo'],
  ['entries_imported', { entryCount: 1 }, 'imported 1 entry'],
  ['seeds_changed', { seedCount: 0 }, 'cleared the seeds in MS A'],
  ['result_entered', { ...RESULT, status: 'retired' }, 'entered a retirement at 21–15 for Ivo v Kit'],
  ['result_corrected', { status: 'walkover', previous: RESULT }, 'corrected Ivo v Kit from 21–15 to a walkover'],
  ['result_cleared', { previous: RESULT }, 'cleared 21–15 from Ivo v Kit'],
])('%s with %j reads "%s"', (action, details, expectedSentence) => {
  expect(describeAuditRecord({ ...RECORD, action, details })).toBe(expectedSentence);
});

test('a record of a deleted match still reads as a sentence', () => {
  expect(describeAuditRecord({ action: 'result_entered', details: RESULT, match: null })).toBe(
    'entered 21–15 for a match',
  );
});
