import type { Discipline, PlayerSummary } from '@featherline/shared';

const SIDE_KEYS = ['sideA', 'sideB'] as const;

export type LineUp = Record<(typeof SIDE_KEYS)[number], PlayerSummary[]>;

export function getSideSize(discipline: Discipline): number {
  if (discipline === '3v3') return 3;
  return discipline === 'MS' || discipline === 'WS' ? 1 : 2;
}

/** Doubles, given enough players for it. */
export function getDefaultDiscipline(attendeeCount: number): Discipline {
  return attendeeCount < 4 ? 'MS' : 'XD';
}

export function listPlayers({ sideA, sideB }: LineUp): PlayerSummary[] {
  return [...sideA, ...sideB];
}

export function hasPlayer(lineUp: LineUp, playerId: string): boolean {
  return listPlayers(lineUp).some(({ id }) => id === playerId);
}

export function isLineUpComplete(lineUp: LineUp, sideSize: number): boolean {
  return SIDE_KEYS.every((sideKey) => lineUp[sideKey].length === sideSize);
}

export function getPlayerIds(lineUp: LineUp) {
  return mapSides(lineUp, (players) => players.map(({ id }) => id));
}

/** Puts `player` in the first empty slot, if there is one. */
export function addPlayer(lineUp: LineUp, player: PlayerSummary, sideSize: number): LineUp {
  const sideKey = SIDE_KEYS.find((key) => lineUp[key].length < sideSize);
  return sideKey ? { ...lineUp, [sideKey]: [...lineUp[sideKey], player] } : lineUp;
}

export function removePlayer(lineUp: LineUp, playerId: string): LineUp {
  return mapSides(lineUp, (players) => players.filter(({ id }) => id !== playerId));
}

export function truncateSides(lineUp: LineUp, sideSize: number): LineUp {
  return mapSides(lineUp, (players) => players.slice(0, sideSize));
}

/** `incoming` takes the slot of `outgoing`. If both are in the line-up, they exchange slots. */
export function swapPlayers(lineUp: LineUp, outgoing: PlayerSummary, incoming: PlayerSummary): LineUp {
  const replacements = { [outgoing.id]: incoming, [incoming.id]: outgoing };
  return mapSides(lineUp, (players) => players.map((player) => replacements[player.id] ?? player));
}

/** The first name, unless another of `roster` shares it. */
export function formatShortName(player: PlayerSummary, roster: PlayerSummary[]): string {
  const firstName = getFirstName(player);
  const isShared = roster.some((other) => other.id !== player.id && getFirstName(other) === firstName);
  return isShared ? player.name : firstName;
}

function getFirstName({ name }: PlayerSummary): string {
  return name.split(' ')[0] ?? name;
}

function mapSides<Result>({ sideA, sideB }: LineUp, mapSide: (players: PlayerSummary[]) => Result) {
  return { sideA: mapSide(sideA), sideB: mapSide(sideB) };
}
