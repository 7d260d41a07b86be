import { expect, test } from 'vitest';

import { parseEntryFilters } from './entryFilters';

const parseQueryString = (queryString) => parseEntryFilters(new URLSearchParams(queryString), [{ id: 'ms' }]);

test('each URL parameter becomes a filter', () => {
  expect(parseQueryString('search=lang&category=ms&status=approved&paid=no&mismatch=yes&sort=seed')).toEqual({
    query: 'lang',
    categoryId: 'ms',
    status: 'approved',
    isPaid: false,
    hasGenderMismatch: true,
    sort: 'seed',
  });
});

test('unknown values filter nothing', () => {
  expect(parseQueryString('category=deleted&status=lost&paid=maybe&sort=random')).toEqual({ sort: 'newest' });
});
