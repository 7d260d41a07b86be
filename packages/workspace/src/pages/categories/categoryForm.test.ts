import { expect, test } from 'vitest';

import { buildCategoryFormValues, buildStandardCategories, renameForDiscipline } from './categoryForm';

test.each([
  ['MS A', 'WD', 'WD A'],
  ['', 'team', 'Team'],
  ['Veterans', 'XD', 'Veterans'],
  ['Teamwork Trophy', 'XD', 'Teamwork Trophy'],
])('the name "%s" with discipline %s becomes "%s"', (name, discipline, expectedName) => {
  expect(renameForDiscipline(name, discipline)).toBe(expectedName);
});

test('standard categories take the level and keep the customary order', () => {
  const categories = buildStandardCategories(buildCategoryFormValues(), ['XD', 'MS'], ' U15 ');

  expect(categories.map(({ name }) => name)).toEqual(['MS U15', 'XD U15']);
});
