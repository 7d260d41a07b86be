import { MAX_PERSISTED_LENGTH, serializeCache } from './persistence';

test('the persisted cache drops the oldest queries beyond its size limit', () => {
  const data = 'x'.repeat(MAX_PERSISTED_LENGTH * 0.4);
  const queries = [1, 3, 2].map((dataUpdatedAt) => ({ state: { data, dataUpdatedAt } }));

  const { clientState } = JSON.parse(serializeCache({ clientState: { queries } }));

  expect(clientState.queries.map((query) => query.state.dataUpdatedAt)).toEqual([3, 2]);
});
