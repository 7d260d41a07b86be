/** The state of one match's umpire pad, and its transitions. docs/match-day.md describes the protocol. */
import {
  type GameLogResponse,
  getGameWinner,
  getMatchWinner,
  getOpponent,
  isMatchComplete,
  type MatchResponse,
  type SaveRallyLogRequest,
  type Side,
  type UmpirePadResponse,
} from '@featherline/shared';

import { getInterval } from './intervals';
import {
  appendRally,
  countChangedRallies,
  getGameScore,
  getLastGame,
  openNextGame,
  removeLastRally,
  replaceLastGame,
} from './rallyLog';
import {
  applyServiceChoice,
  clearReplacedPlayers,
  computeService,
  type Service,
  type ServiceChoice,
} from './serviceOrder';

export interface PadState {
  /** Stored so that the pad opens without the server. Its score and `version` are not kept current. */
  match: MatchResponse;
  games: GameLogResponse[];
  /** Rises with every change to `games`, undo included. */
  sequenceNumber: number;
  /** What the server last confirmed. */
  saved: { games: GameLogResponse[]; sequenceNumber: number; version: number };
  isTakeover: boolean;
  /** A score that someone else wrote. The pad takes no rallies until the umpire has answered it. */
  conflict: UmpirePadResponse | null;
  saveError: { message: string; isRetryable: boolean } | null;
  initialLeftSide: Side;
  /** Epoch milliseconds. It stays set after that time, until the umpire resumes play. */
  intervalEndsAt: number | null;
}

export function hasUnsentChanges(pad: PadState): boolean {
  return pad.sequenceNumber > pad.saved.sequenceNumber;
}

export function countUnsentRallies(pad: PadState): number {
  return countChangedRallies(pad.saved.games, pad.games);
}

export function isSavePending(pad: PadState): boolean {
  return hasUnsentChanges(pad) && !pad.conflict;
}

/** Returns the latest version of the match whose log the pad has seen. */
export function getKnownVersion(pad: PadState): number {
  return pad.conflict?.rallyLog.version ?? pad.saved.version;
}

/** Returns the match with the pad's own score. */
export function getScoredMatch({ match, games }: PadState): MatchResponse {
  const scores = games.map(getGameScore);
  const winner = getMatchWinner(scores, match.scoring);
  return { ...match, games: scores, winner, status: winner ? 'finished' : 'live' };
}

/** Returns null after the end of a game, and until a game's first server is chosen. */
export function getCurrentService({ match, games }: PadState): Service | null {
  const game = getLastGame(games);
  return getGameWinner(getGameScore(game), match.scoring) ? null : computeService(game, match);
}

/** A result that no pad's log produced cannot be taken over. */
export function hasEnteredResult(snapshot: UmpirePadResponse): boolean {
  return snapshot.deviceId === null && isMatchComplete(snapshot.match);
}

function changeGames(pad: PadState, games: GameLogResponse[]): PadState {
  const saveError = pad.saveError?.isRetryable ? pad.saveError : null;
  return { ...pad, games, sequenceNumber: pad.sequenceNumber + 1, saveError, intervalEndsAt: null };
}

export function scoreRally(pad: PadState, winner: Side, nowMs: number): PadState {
  if (!getCurrentService(pad)) return pad;

  const games = appendRally(pad.games, winner);
  const interval = getInterval(games, pad.match.scoring);
  return { ...changeGames(pad, games), intervalEndsAt: interval && nowMs + interval.durationSeconds * 1000 };
}

export function undoRally(pad: PadState): PadState {
  const games = removeLastRally(pad.games);
  return games ? changeGames(pad, games) : pad;
}

/** Starts the next game, or corrects the service of the game in play. */
export function chooseService(pad: PadState, choice: ServiceChoice): PadState {
  const games = openNextGame(pad.games, pad.match.scoring);
  return changeGames(pad, replaceLastGame(games, applyServiceChoice(getLastGame(games), pad.match, choice)));
}

export function endInterval(pad: PadState): PadState {
  return { ...pad, intervalEndsAt: null };
}

export function swapEnds(pad: PadState): PadState {
  return { ...pad, initialLeftSide: getOpponent(pad.initialLeftSide) };
}

export function clearSaveError(pad: PadState): PadState {
  return { ...pad, saveError: null };
}

/** Replaces the pad's log with the server's, discarding whatever is unsent. */
export function adoptSnapshot(pad: PadState | undefined, snapshot: UmpirePadResponse, deviceId: string): PadState {
  const { games, version } = snapshot.rallyLog;
  const sequenceNumber = Math.max(pad?.sequenceNumber ?? 0, snapshot.sequenceNumber);
  const isScoredElsewhere = snapshot.deviceId !== null && snapshot.deviceId !== deviceId;
  return {
    match: snapshot.match,
    games,
    sequenceNumber,
    saved: { games, sequenceNumber, version },
    isTakeover: false,
    conflict: isScoredElsewhere || hasEnteredResult(snapshot) ? snapshot : null,
    saveError: null,
    initialLeftSide: pad?.initialLeftSide ?? 'A',
    intervalEndsAt: pad?.saved.version === version ? pad.intervalEndsAt : null,
  };
}

/** Applies the snapshot that explains a refused save. Unsent rallies stay until the umpire decides. */
export function applyConflict(pad: PadState, snapshot: UmpirePadResponse, deviceId: string): PadState {
  if (countUnsentRallies(pad) === 0) return adoptSnapshot(pad, snapshot, deviceId);
  return { ...pad, conflict: snapshot, saveError: null };
}

/** Applies a fetched snapshot. While a save is pending, only the server's answer to it can declare a conflict. */
export function applySnapshot(pad: PadState | undefined, snapshot: UmpirePadResponse, deviceId: string): PadState {
  if (!pad) return adoptSnapshot(pad, snapshot, deviceId);
  if (isSavePending(pad) || snapshot.rallyLog.version < getKnownVersion(pad)) return pad;
  return applyConflict(pad, snapshot, deviceId);
}

/** Makes this device the scorer, continuing from `games`: the log of `snapshot`, or the pad's own. */
export function takeOverScoring(pad: PadState, snapshot: UmpirePadResponse, games: GameLogResponse[]): PadState {
  const sequenceNumber = Math.max(pad.sequenceNumber, snapshot.sequenceNumber);
  const saved = { games: snapshot.rallyLog.games, sequenceNumber, version: snapshot.rallyLog.version };
  return changeGames({ ...pad, match: snapshot.match, sequenceNumber, saved, isTakeover: true, conflict: null }, games);
}

export function buildSaveRequest(pad: PadState, deviceId: string): SaveRallyLogRequest {
  const { sequenceNumber, isTakeover } = pad;
  const games = pad.games.map((game) => clearReplacedPlayers(game, pad.match));
  const { servingSide, serverId } = getCurrentService(pad) ?? {};
  return { version: pad.saved.version, deviceId, sequenceNumber, isTakeover, games, servingSide, serverId };
}

/** Records that the server saved `sentPad` as `version`. `pad` may have moved on since it was sent. */
export function acknowledgeSave(pad: PadState, sentPad: PadState, version: number): PadState {
  if (sentPad.sequenceNumber <= pad.saved.sequenceNumber) return pad;
  const saved = { games: sentPad.games, sequenceNumber: sentPad.sequenceNumber, version };
  return { ...pad, saved, isTakeover: false, saveError: null };
}
