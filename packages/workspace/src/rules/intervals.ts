/** Intervals (Law 16.2) and changes of ends (Law 8.1). */
import {
  type GameLogResponse,
  getGameWinner,
  getMatchWinner,
  getOpponent,
  type ScoringResponse,
  type Side,
} from '@featherline/shared';

import { getGameScore, getLastGame } from './rallyLog';

const MID_GAME_INTERVAL_SECONDS = 60;
const BETWEEN_GAMES_INTERVAL_SECONDS = 120;

export interface Interval {
  durationSeconds: number;
  hasChangeOfEnds: boolean;
}

/** The midpoint is 11 in a game to 21, and 8 in a game to 15. */
function hasReachedMidpoint(game: GameLogResponse, scoring: ScoringResponse): boolean {
  const { a, b } = getGameScore(game);
  return Math.max(a, b) >= Math.ceil(scoring.gameTarget / 2);
}

/** Returns the interval that follows the last rally of `games`, if there is one. */
export function getInterval(games: GameLogResponse[], scoring: ScoringResponse): Interval | null {
  if (getMatchWinner(games.map(getGameScore), scoring)) return null;

  const game = getLastGame(games);
  if (getGameWinner(getGameScore(game), scoring)) {
    return { durationSeconds: BETWEEN_GAMES_INTERVAL_SECONDS, hasChangeOfEnds: true };
  }

  const gameBeforeRally = { ...game, rallyWinners: game.rallyWinners.slice(0, -1) };
  if (!hasReachedMidpoint(game, scoring) || hasReachedMidpoint(gameBeforeRally, scoring)) return null;
  return { durationSeconds: MID_GAME_INTERVAL_SECONDS, hasChangeOfEnds: games.length === scoring.bestOf };
}

/** Returns the side on the umpire's left in the last of `games`. The only game of a match is a deciding game. */
export function getLeftSide(games: GameLogResponse[], scoring: ScoringResponse, initialLeftSide: Side): Side {
  const hasChangedMidGame = games.length === scoring.bestOf && hasReachedMidpoint(getLastGame(games), scoring);
  const changeCount = Math.max(games.length - 1, 0) + Number(hasChangedMidGame);
  return changeCount % 2 === 0 ? initialLeftSide : getOpponent(initialLeftSide);
}
