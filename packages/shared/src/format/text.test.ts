import { expect, test } from 'vitest';

import { formatOrdinal } from './text';

test('ordinals take the English suffix', () => {
  expect([1, 2, 3, 4, 11, 22, 113].map(formatOrdinal)).toEqual(['1st', '2nd', '3rd', '4th', '11th', '22nd', '113th']);
});
