import {
  formatGames,
  formatMatchDateOrTime,
  formatTime,
  type MatchResponse,
  type UnavailablePlayer,
} from '@featherline/shared';

const NAME_LIST_FORMAT = new Intl.ListFormat('en-GB');

/** "Due 10:30", or null for an unscheduled match. */
export function formatPlannedStart(match: MatchResponse): string | null {
  const start = formatMatchDateOrTime(match);
  return start && `Due ${start}`;
}

function formatReason({ reason, court, availableAt }: UnavailablePlayer, timeZone: string | null): string {
  if (availableAt) return `resting until ${formatTime(availableAt, timeZone)}`;
  return `${reason === 'called' ? 'called to' : 'on'} ${court ?? 'court'}`;
}

/** A live match has no known end, so its score shows how far along it is. */
function formatProgress(match: MatchResponse | undefined): string {
  return match?.status === 'live' ? `, at ${formatGames(match.games.slice(-1))} in game ${match.games.length}` : '';
}

/** Returns one sentence for each match that occupies some of `players`. */
export function describeUnavailability(
  players: UnavailablePlayer[],
  activeMatches: MatchResponse[],
  timeZone: string | null,
) {
  const playersByMatchId = new Map(players.map((player) => [player.matchId, player]));

  return [...playersByMatchId].map(([matchId, player]) => {
    const names = players.filter((other) => other.matchId === matchId).map((other) => other.name);
    const subject = `${NAME_LIST_FORMAT.format(names)} ${names.length === 1 ? 'is' : 'are'}`;
    const progress = formatProgress(activeMatches.find((match) => match.id === matchId));
    return { matchId, reason: player.reason, message: `${subject} ${formatReason(player, timeZone)}${progress}` };
  });
}
