/** Service order, by Laws 10 (singles) and 11 (doubles) of the Laws of Badminton. */
import {
  type GameLogResponse,
  getGameWinner,
  getOpponent,
  getPoints,
  type MatchResponse,
  type ScoringResponse,
  type Side,
} from '@featherline/shared';

import { getGameScore, getLastGame, hasPoints } from './rallyLog';

export type ServiceCourt = 'left' | 'right';
type Lineups = Pick<MatchResponse, 'sideA' | 'sideB'>;

/** The ids are null in 3v3, and in a doubles log that does not name its first server and receiver. */
export interface ServiceChoice {
  servingSide: Side;
  serverId: string | null;
  receiverId: string | null;
}

export interface Service extends ServiceChoice {
  /** As the players see it. The receiver stands diagonally opposite, in the court of the same name. */
  court: ServiceCourt;
}

/** Returns the players whose turn to serve is tracked, which is nobody in 3v3. */
export function getTrackedPlayerIds(lineups: Lineups, side: Side): string[] {
  const players = side === 'A' ? lineups.sideA : lineups.sideB;
  return players.length > 2 ? [] : players.map((player) => player.id);
}

function getServiceCourt(serverPoints: number): ServiceCourt {
  return serverPoints % 2 === 0 ? 'right' : 'left';
}

/** Returns the service of the next rally, or null if the log does not say which side serves. */
export function computeService(game: GameLogResponse, lineups: Lineups): Service | null {
  const servingSide = game.rallyWinners.at(-1) ?? game.firstServingSide;
  if (!servingSide) return null;

  const court = getServiceCourt(getPoints(getGameScore(game), servingSide));
  return {
    servingSide,
    court,
    serverId: findPlayerInCourt(game, lineups, servingSide, court),
    receiverId: findPlayerInCourt(game, lineups, getOpponent(servingSide), court),
  };
}

function findPlayerInCourt(game: GameLogResponse, lineups: Lineups, side: Side, court: ServiceCourt): string | null {
  const playerIds = getTrackedPlayerIds(lineups, side);
  if (playerIds.length < 2) return playerIds[0] ?? null;

  const { firstServingSide, rallyWinners } = game;
  const firstPlayerId = side === firstServingSide ? game.firstServerId : game.firstReceiverId;
  if (!firstServingSide || !firstPlayerId || !playerIds.includes(firstPlayerId)) return null;

  // Partners swap courts only after winning a rally on their own serve.
  const servingSides = [firstServingSide, ...rallyWinners];
  const swapCount = rallyWinners.filter((winner, index) => winner === side && servingSides[index] === side).length;
  const firstPlayerCourt = getServiceCourt(getPoints(game.startScore, firstServingSide) + swapCount);
  return firstPlayerCourt === court ? firstPlayerId : (playerIds.find((id) => id !== firstPlayerId) ?? null);
}

/** Returns the side that must serve next, or null when the toss or a score without rallies leaves it open. */
export function getRequiredServingSide(games: GameLogResponse[], scoring: ScoringResponse): Side | null {
  const game = getLastGame(games);
  if (hasPoints(getGameScore(game))) return game.rallyWinners.at(-1) ?? null;

  const previousGame = games.at(-2);
  return previousGame ? getGameWinner(getGameScore(previousGame), scoring) : null;
}

/** Sets the game's first server and receiver so that its next rally is served as in `choice`. The rallies stay. */
export function applyServiceChoice(game: GameLogResponse, lineups: Lineups, choice: ServiceChoice): GameLogResponse {
  const [firstWinner] = game.rallyWinners;
  const firstServingSide = firstWinner ? (game.firstServingSide ?? firstWinner) : choice.servingSide;
  const receiverIds = getTrackedPlayerIds(lineups, getOpponent(firstServingSide));

  const candidates = getTrackedPlayerIds(lineups, firstServingSide).flatMap((firstServerId) =>
    receiverIds.map((firstReceiverId) => ({ ...game, firstServingSide, firstServerId, firstReceiverId })),
  );
  const matchingGame = candidates.find((candidate) => {
    const service = computeService(candidate, lineups);
    return service?.serverId === choice.serverId && service.receiverId === choice.receiverId;
  });
  return matchingGame ?? { ...game, firstServingSide, firstServerId: null, firstReceiverId: null };
}

/** A line-up can be corrected during a match, and the server refuses a log that names a player who is not in it. */
export function clearReplacedPlayers(game: GameLogResponse, { sideA, sideB }: Lineups): GameLogResponse {
  const findPlayerId = (playerId: string | null) => [...sideA, ...sideB].find(({ id }) => id === playerId)?.id ?? null;
  return {
    ...game,
    firstServerId: findPlayerId(game.firstServerId),
    firstReceiverId: findPlayerId(game.firstReceiverId),
  };
}
