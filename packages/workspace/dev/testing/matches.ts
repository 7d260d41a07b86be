import { DEFAULT_SCORING } from '@featherline/shared';

import { EMPTY_GAME } from '../../src/rules/rallyLog';

/** Each player's id is their name. */
export function buildLineups(sideANames: string[], sideBNames: string[]) {
  const buildPlayer = (name) => ({ id: name, name });
  return { sideA: sideANames.map(buildPlayer), sideB: sideBNames.map(buildPlayer) };
}

export function buildMatch(fields = {}) {
  return { id: 'match', status: 'live', scoring: DEFAULT_SCORING, ...buildLineups(['Ann'], ['Bea']), ...fields };
}

/** `rallyWinners` has one letter for each rally, such as "AAB". Side A serves first. */
export function buildGame(rallyWinners = '', fields = {}) {
  return { ...EMPTY_GAME, firstServingSide: 'A', rallyWinners: [...rallyWinners], ...fields };
}

/** The sides alternate until the trailing side has its points, so the leader wins the last rally. */
export function buildGameAtScore(a: number, b: number) {
  return buildGame('AB'.repeat(Math.min(a, b)) + (a > b ? 'A' : 'B').repeat(Math.abs(a - b)));
}

export function buildSnapshot({
  games = [buildGame()],
  version = 1,
  deviceId = null,
  sequenceNumber = 0,
  ...matchFields
} = {}) {
  return { match: buildMatch({ version, ...matchFields }), rallyLog: { version, games }, deviceId, sequenceNumber };
}
