import { isPast } from 'date-fns/isPast';

import type { GameResponse, MatchResponse, PlayerSummary, ScoringResponse, Side } from '../api/schema.generated';
import { getOpponent, getPoints } from '../scoring/scoring';
import { formatDateTime, formatShortDate, formatTime, getCalendarDate } from './dates';
import { MATCH_STATUSES, type TonedLabel } from './labels';

export interface MatchSide {
  players: PlayerSummary[];
  /** A team's name or a placeholder, for a side without players. */
  label: string | null;
  seed: number | null;
  entryId: string | null;
}

export function getMatchSide(match: MatchResponse, side: Side): MatchSide {
  const matchSide =
    side === 'A'
      ? { players: match.sideA, label: match.labelA, seed: match.seedA, entryId: match.entryAId }
      : { players: match.sideB, label: match.labelB, seed: match.seedB, entryId: match.entryBId };
  // A rubber's `label` is its team's name; `players` takes precedence over it.
  return matchSide.players.length > 0 ? { ...matchSide, label: null } : matchSide;
}

export function isMatchComplete(match: Pick<MatchResponse, 'status'>): boolean {
  return match.status !== 'scheduled' && match.status !== 'live';
}

/** Whether a session ended or was cancelled with `match` still open. Such a match reads "Not finished". */
function isMatchAbandoned({ status, sessionEndAt }: MatchResponse): boolean {
  return status === 'live' && sessionEndAt !== null && isPast(sessionEndAt);
}

export function getMatchStatusLabel(match: MatchResponse): TonedLabel {
  if (isMatchAbandoned(match)) return { label: 'Not finished', tone: 'neutral' };
  if (isMatchComplete(match) && !match.winner) return { label: 'Not played', tone: 'neutral' };
  return MATCH_STATUSES[match.status];
}

export function includesPlayer(match: MatchResponse, playerId: string | undefined): boolean {
  return [...match.sideA, ...match.sideB].some((player) => player.id === playerId);
}

export function formatPlayerNames(players: Pick<PlayerSummary, 'name'>[], separator = ' / '): string {
  return players.map((player) => player.name).join(separator);
}

export function formatSideName({ players, label }: Pick<MatchSide, 'players' | 'label'>, separator?: string): string {
  return label ?? (formatPlayerNames(players, separator) || 'To be decided');
}

/** "21–15, 19–21", with the points of `firstSide` first. */
export function formatGames(games: GameResponse[], firstSide: Side = 'A'): string {
  return games.map((game) => `${getPoints(game, firstSide)}–${getPoints(game, getOpponent(firstSide))}`).join(', ');
}

export function formatScoring({ bestOf, gameTarget }: ScoringResponse): string {
  return bestOf === 1 ? `One game to ${gameTarget}` : `Best of ${bestOf} to ${gameTarget}`;
}

/** When the match was played or, until then, when it is planned. */
export function getMatchInstant(match: MatchResponse): string | null {
  return match.startedAt ?? match.finishedAt ?? match.scheduledAt;
}

export function getMatchDate(match: MatchResponse): string | null {
  const instant = getMatchInstant(match);
  return instant ? getCalendarDate(instant, match.timeZone) : match.scheduledDate;
}

/** The time for a match of today, the date for any other, and null when neither is known. */
export function formatMatchDateOrTime(match: MatchResponse): string | null {
  const instant = getMatchInstant(match);
  const date = getMatchDate(match);
  if (instant && date === getCalendarDate(Date.now(), match.timeZone)) return formatTime(instant, match.timeZone);
  return date && formatShortDate(date);
}

/** The whole match as one sentence, for screen readers. */
export function describeMatch(match: MatchResponse): string {
  const heading = [match.categoryName ?? match.discipline, match.round].filter(Boolean).join(' ');
  return [`${heading}: ${describeOutcome(match)}`, formatGames(match.games, match.winner ?? 'A'), match.court]
    .filter(Boolean)
    .join(', ');
}

function describeOutcome(match: MatchResponse): string {
  const getName = (side: Side) => formatSideName(getMatchSide(match, side), ' and ');
  const pairing = `${getName('A')} against ${getName('B')}`;

  if (match.status === 'live') return `${pairing}, ${isMatchAbandoned(match) ? 'not finished' : 'live'}`;
  if (match.status === 'scheduled') {
    return match.scheduledAt ? `${pairing}, ${formatDateTime(match.scheduledAt, match.timeZone)}` : pairing;
  }
  if (!match.winner) return `${pairing}, not played`;

  const suffix = { finished: '', walkover: ' by walkover', retired: ', who retired' }[match.status];
  return `${getName(match.winner)} beat ${getName(getOpponent(match.winner))}${suffix}`;
}
