import {
  type GameResponse,
  getMatchWinner,
  getOpponent,
  type MatchResponse,
  type MatchStatus,
  type SaveResultRequest,
  type ScoringResponse,
  type Side,
} from '@featherline/shared';

import { acceptsScores } from '@/rules/matchReadiness';

export type ResultStatus = Exclude<MatchStatus, 'scheduled'>;
export type GameValues = Record<keyof GameResponse, string>;

export interface ResultValues {
  status: ResultStatus;
  games: GameValues[];
  /** The side that retired or gave the walkover. */
  forfeitingSide: Side | 'both' | '';
}

/** A match in play opens as `finished`, since its final score is the usual next input. */
export function buildResultValues(match: MatchResponse): ResultValues {
  const { status, games, winner, scoring } = match;
  const gameValues = Array.from({ length: scoring.bestOf }, (_, gameIndex) => ({
    a: String(games[gameIndex]?.a ?? ''),
    b: String(games[gameIndex]?.b ?? ''),
  }));

  if (status === 'walkover' || status === 'retired') {
    return { status, games: gameValues, forfeitingSide: winner ? getOpponent(winner) : 'both' };
  }
  return { status: acceptsScores(match) ? 'finished' : 'walkover', games: gameValues, forfeitingSide: '' };
}

function dropTrailingBlankGames(games: GameValues[]): GameValues[] {
  return games.slice(0, games.findLastIndex(({ a, b }) => a !== '' || b !== '') + 1);
}

export function parseGames(games: GameValues[]): GameResponse[] {
  return dropTrailingBlankGames(games)
    .filter(({ a, b }) => a !== '' && b !== '')
    .map(({ a, b }) => ({ a: Number(a), b: Number(b) }));
}

/** Returns the first blank field that the request needs. The server validates the scores themselves. */
export function findMissingValue({ status, games, forfeitingSide }: ResultValues) {
  const gameIndex = dropTrailingBlankGames(games).findIndex(({ a, b }) => a === '' || b === '');
  if (status !== 'walkover' && gameIndex >= 0) {
    return { path: `games.${gameIndex}`, message: 'Enter both scores' } as const;
  }
  if (status === 'walkover' && forfeitingSide === '') {
    return { path: 'forfeitingSide', message: 'Choose who didn’t play' } as const;
  }
  if (status === 'retired' && (forfeitingSide === '' || forfeitingSide === 'both')) {
    return { path: 'forfeitingSide', message: 'Choose who retired' } as const;
  }
  return null;
}

export function getResultWinner(
  { status, games, forfeitingSide }: ResultValues,
  scoring: ScoringResponse,
): Side | null {
  if (status === 'finished') return getMatchWinner(parseGames(games), scoring);
  if (status === 'live' || forfeitingSide === '' || forfeitingSide === 'both') return null;
  return getOpponent(forfeitingSide);
}

export function buildResultRequest(values: ResultValues, { version, scoring }: MatchResponse): SaveResultRequest {
  const games = values.status === 'walkover' ? [] : parseGames(values.games);
  return { version, status: values.status, games, winner: getResultWinner(values, scoring) };
}

/** Whether no further digit can follow `text` in a score of at most `pointCap`. */
export function isScoreComplete(text: string, pointCap: number): boolean {
  return text === '0' || text.length >= 2 || Number(text) * 10 > pointCap;
}
