import type { GameResponse, MatchResponse, ScoringResponse, Side } from '../api/schema.generated';

export const SIDES = ['A', 'B'] as const satisfies Side[];

export function getOpponent(side: Side): Side {
  return side === 'A' ? 'B' : 'A';
}

export function getPoints(game: GameResponse, side: Side): number {
  return side === 'A' ? game.a : game.b;
}

function endsGame(leadingPoints: number, trailingPoints: number, scoring: ScoringResponse): boolean {
  const hasWinningLead = leadingPoints >= scoring.gameTarget && leadingPoints - trailingPoints >= 2;
  return hasWinningLead || leadingPoints >= scoring.pointCap;
}

/** Returns null for an unfinished or impossible score. The server applies the same rule; both run `cases.json`. */
export function getGameWinner(game: GameResponse, scoring: ScoringResponse): Side | null {
  const leadingPoints = Math.max(game.a, game.b);
  const trailingPoints = Math.min(game.a, game.b);
  const isReachable =
    trailingPoints >= 0 && trailingPoints < scoring.pointCap && !endsGame(leadingPoints - 1, trailingPoints, scoring);

  if (!isReachable || !endsGame(leadingPoints, trailingPoints, scoring)) return null;
  return game.a > game.b ? 'A' : 'B';
}

export function countGamesWon(games: GameResponse[], side: Side, scoring: ScoringResponse): number {
  return games.filter((game) => getGameWinner(game, scoring) === side).length;
}

export function getMatchWinner(games: GameResponse[], scoring: ScoringResponse): Side | null {
  return SIDES.find((side) => countGamesWon(games, side, scoring) > scoring.bestOf / 2) ?? null;
}

export function isGameInPlay({ status, games, scoring }: MatchResponse, gameIndex: number): boolean {
  const game = games[gameIndex];
  return status === 'live' && gameIndex === games.length - 1 && game !== undefined && !getGameWinner(game, scoring);
}

export function hasWonGame({ status, games, scoring }: MatchResponse, gameIndex: number, side: Side): boolean {
  const game = games[gameIndex];
  if (!game) return false;
  // A tie's rubber count, or an irregular imported score, is no valid game but still has a leader.
  if (status === 'finished') return getPoints(game, side) > getPoints(game, getOpponent(side));
  return getGameWinner(game, scoring) === side;
}
