import { expect, test } from 'vitest';

import { pickChangedFields } from './forms';

test('pickChangedFields keeps a cleared field and omits equal lists', () => {
  const changes = pickChangedFields(
    { seed: 1, players: [{ playerId: 'a' }] },
    { seed: null, players: [{ playerId: 'a' }] },
  );

  expect(changes).toEqual({ seed: null });
});
