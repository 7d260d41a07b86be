import {
  type GameLogResponse,
  type GameResponse,
  getGameWinner,
  getMatchWinner,
  type ScoringResponse,
  type Side,
} from '@featherline/shared';

export const EMPTY_GAME: GameLogResponse = {
  startScore: { a: 0, b: 0 },
  rallyWinners: [],
  firstServingSide: null,
  firstServerId: null,
  firstReceiverId: null,
};

function addPoint({ a, b }: GameResponse, side: Side): GameResponse {
  return side === 'A' ? { a: a + 1, b } : { a, b: b + 1 };
}

export function getGameScore(game: GameLogResponse): GameResponse {
  return game.rallyWinners.reduce(addPoint, game.startScore);
}

export function hasPoints({ a, b }: GameResponse): boolean {
  return a + b > 0;
}

export function getLastGame(games: GameLogResponse[]): GameLogResponse {
  return games.at(-1) ?? EMPTY_GAME;
}

export function replaceLastGame(games: GameLogResponse[], game: GameLogResponse): GameLogResponse[] {
  return [...games.slice(0, -1), game];
}

/** Appends an empty game before the match and between games. At any other time it returns `games`. */
export function openNextGame(games: GameLogResponse[], scoring: ScoringResponse): GameLogResponse[] {
  const scores = games.map(getGameScore);
  const isGameDue = scores.every((score) => getGameWinner(score, scoring)) && !getMatchWinner(scores, scoring);
  return isGameDue ? [...games, EMPTY_GAME] : games;
}

export function appendRally(games: GameLogResponse[], winner: Side): GameLogResponse[] {
  const game = getLastGame(games);
  return replaceLastGame(games, { ...game, rallyWinners: [...game.rallyWinners, winner] });
}

/** Returns null if there is no rally to remove: the points of a `startScore` have no known order. */
export function removeLastRally(games: GameLogResponse[]): GameLogResponse[] | null {
  const gameIndex = games.map(getGameScore).findLastIndex(hasPoints);
  const game = games[gameIndex];
  if (!game || game.rallyWinners.length === 0) return null;
  return [...games.slice(0, gameIndex), { ...game, rallyWinners: game.rallyWinners.slice(0, -1) }];
}

/** Counts the rallies that were added, removed or corrected between two logs. */
export function countChangedRallies(previousGames: GameLogResponse[], games: GameLogResponse[]): number {
  const previousWinners = previousGames.flatMap((game) => game.rallyWinners);
  const winners = games.flatMap((game) => game.rallyWinners);
  const mismatchIndex = winners.findIndex((winner, index) => winner !== previousWinners[index]);
  const commonCount = mismatchIndex === -1 ? winners.length : mismatchIndex;
  return Math.max(previousWinners.length, winners.length) - commonCount;
}

/** Returns what `side` would win with the next rally. */
export function getDecidingPoint(
  games: GameLogResponse[],
  side: Side,
  scoring: ScoringResponse,
): 'game' | 'match' | null {
  const score = getGameScore(getLastGame(games));
  if (getGameWinner(score, scoring) || !getGameWinner(addPoint(score, side), scoring)) return null;
  return getMatchWinner(appendRally(games, side).map(getGameScore), scoring) ? 'match' : 'game';
}
